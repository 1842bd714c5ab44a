import type { FeatureType } from '../schemas/feature';

/** A sample earns a type's points when a feature of that type is within its radius. */
export const FEATURE_RADIUS_M: Record<FeatureType, number> = {
  cctv: 30,
  light: 25,
  guardian: 100,
  safe_space: 150,
};

export const FEATURE_POINTS: Record<FeatureType, number> = {
  cctv: 3,
  light: 2,
  guardian: 2,
  safe_space: 3,
};

export const MAX_SAMPLE_POINTS = 10;
export const SAMPLE_INTERVAL_M = 20;
