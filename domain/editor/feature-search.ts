import { splitIntoTerms } from '../places/search-terms';
import { FEATURE_TYPES, type FeatureType, type MapFeature } from '../schemas/feature';

export interface FeatureFilter {
  types: readonly FeatureType[];
  includesInactive: boolean;
}

export const FULL_FILTER: FeatureFilter = { types: FEATURE_TYPES, includesInactive: true };

const buildSearchText = ({ name, note, assetId }: MapFeature) =>
  splitIntoTerms(`${name} ${note ?? ''} ${assetId ?? ''}`).join(' ');

/**
 * Returns a search for features whose name, note or asset id contains every word. Inactive features come
 * first, because they need review, and then the types of which a town has fewest.
 */
export function createFeatureSearch(features: readonly MapFeature[]) {
  const typeOrder: FeatureType[] = ['safe_space', 'guardian', 'cctv', 'light'];
  const entries = features
    .map((feature) => ({ feature, text: buildSearchText(feature) }))
    .sort(
      (first, second) =>
        Number(first.feature.active) - Number(second.feature.active) ||
        typeOrder.indexOf(first.feature.type) - typeOrder.indexOf(second.feature.type) ||
        Number(first.text > second.text) - Number(first.text < second.text),
    );

  return (query: string, { types, includesInactive }: FeatureFilter): MapFeature[] => {
    const terms = splitIntoTerms(query);
    return entries
      .filter(({ feature }) => types.includes(feature.type) && (feature.active || includesInactive))
      .filter(({ text }) => terms.every((term) => text.includes(term)))
      .map(({ feature }) => feature);
  };
}
