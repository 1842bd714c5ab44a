import type { FeatureType } from '@domain/schemas/feature';

import type { Tone } from './theme';

export const FEATURE_APPEARANCE = {
  cctv: { icon: 'cctv', tone: 'info' },
  light: { icon: 'lightbulb-on', tone: 'accent' },
  guardian: { icon: 'shield-account', tone: 'guardian' },
  safe_space: { icon: 'home-heart', tone: 'success' },
} as const satisfies Record<FeatureType, { icon: string; tone: Tone }>;

/** For a map with no feature pins. The array keeps its identity between renders. */
export const NO_FEATURE_TYPES: readonly FeatureType[] = [];
