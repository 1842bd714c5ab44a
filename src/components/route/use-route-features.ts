import { useMemo } from 'react';

import type { Coordinates } from '@domain/geometry/coordinates';
import { selectFeaturesAlong } from '@domain/navigation/route-features';
import { findSafeSpace } from '@domain/navigation/safe-space-closure';
import type { FeatureType, MapFeature } from '@domain/schemas/feature';
import type { Destination } from '@domain/schemas/route';

import { useAppStore } from '@/hooks/use-app-context';

/** Lamps have no pins on a route's map, because the line itself shows where it is covered. */
export const ROUTE_FEATURE_TYPES: readonly FeatureType[] = ['safe_space', 'guardian', 'cctv'];

/** Returns the features along `line`, less the safe space that the destination's pin marks. */
export function useRouteFeatures(
  line: readonly Coordinates[] | undefined,
  destination: Destination,
): MapFeature[] {
  const features = useAppStore('features', (state) => state.features);
  const target = useAppStore('features', (state) => findSafeSpace(state.safeSpaces, destination));
  return useMemo(
    () =>
      (line ? selectFeaturesAlong(features, line, ROUTE_FEATURE_TYPES) : []).filter(
        ({ id }) => id !== target?.id,
      ),
    [features, line, target],
  );
}
