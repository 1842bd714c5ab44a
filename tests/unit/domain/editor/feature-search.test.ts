import { createFeatureSearch, FULL_FILTER } from '@domain/editor/feature-search';

import { buildFeature } from '../../../support/builders';

const searchFeatures = createFeatureSearch([
  buildFeature({ id: 'lamp', type: 'light', name: 'Café corner', assetId: 'SL0412' }),
  buildFeature({ id: 'cafe', name: 'Night Café', note: 'Side door' }),
  buildFeature({ id: 'camera', type: 'cctv', name: 'St Mary’s Bridge', active: false }),
]);

const searchIds = (query: string, filter = {}) =>
  searchFeatures(query, { ...FULL_FILTER, ...filter }).map(({ id }) => id);

describe('feature search', () => {
  it('lists inactive features first and lights last', () => {
    expect(searchIds('')).toEqual(['camera', 'cafe', 'lamp']);
  });

  it('matches every word in the name or note, ignoring accents and case', () => {
    expect(searchIds('DOOR cafe')).toEqual(['cafe']);
  });

  it('ignores apostrophes, which a phone’s keyboard types in its own form', () => {
    expect(searchIds("mary's")).toEqual(['camera']);
  });

  it('finds a feature by its asset id', () => {
    expect(searchIds('sl0412')).toEqual(['lamp']);
  });

  it('applies the filter', () => {
    expect(searchIds('', { types: ['cctv', 'light'], includesInactive: false })).toEqual(['lamp']);
  });
});
