import { useMemo } from 'react';

import type { Coordinates } from '@domain/geometry/coordinates';
import { selectFeaturesAlong } from '@domain/navigation/route-features';
import { findSafeSpace } from '@domain/navigation/safe-space-closure';
import { selectScoringFeatures } from '@domain/routing/scoring';
import type { FeatureType, MapFeature } from '@domain/schemas/feature';
import type { Destination } from '@domain/schemas/route';
import { MINUTE_MS } from '@domain/time';

import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';

/** Lamps have no pins on a route's map, because the line itself shows where it is covered. */
export const ROUTE_FEATURE_TYPES: readonly FeatureType[] = ['safe_space', 'guardian', 'cctv'];

/**
 * Returns the features along `line` that count in its score now, less the safe space that the
 * destination's pin marks.
 */
export function useRouteFeatures(
  line: readonly Coordinates[] | undefined,
  destination: Destination,
): MapFeature[] {
  const features = useAppStore('features', (state) => state.features);
  const target = useAppStore('features', (state) => findSafeSpace(state.safeSpaces, destination));
  const { timeZone } = useServices().town.config;
  const now = useNow(MINUTE_MS);
  const featuresAlongLine = useMemo(
    () => (line ? selectFeaturesAlong(features, line, ROUTE_FEATURE_TYPES) : []),
    [features, line],
  );
  return useMemo(
    () =>
      selectScoringFeatures(featuresAlongLine, now, timeZone).filter(({ id }) => id !== target?.id),
    [featuresAlongLine, now, target, timeZone],
  );
}
