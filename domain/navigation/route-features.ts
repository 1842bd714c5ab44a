import type { Coordinates } from '../geometry/coordinates';
import { createPointIndex } from '../geometry/point-index';
import { sampleLine } from '../geometry/polyline';
import { FEATURE_RADIUS_M, SAMPLE_INTERVAL_M } from '../routing/scoring';
import type { FeatureType, MapFeature } from '../schemas/feature';

/** Returns the features of `types` that are within scoring range of `line`. */
export function selectFeaturesAlong(
  features: readonly MapFeature[],
  line: readonly Coordinates[],
  types: readonly FeatureType[],
): MapFeature[] {
  const samples = sampleLine(line, SAMPLE_INTERVAL_M);
  return types.flatMap((type) => {
    const index = createPointIndex(samples, FEATURE_RADIUS_M[type]);
    return features.filter((feature) => feature.type === type && index.hasPointInRange(feature));
  });
}
