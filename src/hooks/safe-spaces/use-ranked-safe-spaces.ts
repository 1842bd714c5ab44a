import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { roundPosition } from '@domain/navigation/safe-space-proximity';
import {
  createSafeSpaceMeasurer,
  createStatusGetter,
  measureLeadingSafeSpaces,
  type RankedSafeSpace,
  rankSafeSpaces,
} from '@domain/routing/safe-space-ranking';
import type { MapFeature } from '@domain/schemas/feature';
import { selectOpenStreets } from '@domain/streets/open-streets';
import { SECOND_MS } from '@domain/time';

import { useStreetGraph } from '@/hooks/map/use-street-graph';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { PositionState } from '@/stores/location/position-store';

/** `leading` is far cheaper, and has only the safe spaces up to the nearest open one. */
type RankingExtent = 'all' | 'leading';

const HOURS_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

function selectRoundedPosition({ fix }: PositionState) {
  return fix && roundPosition(fix);
}

/** Returns the town's safe spaces, open and nearest first, or null until they have loaded. */
export function useRankedSafeSpaces(extent: RankingExtent = 'all'): RankedSafeSpace[] | null {
  const safeSpaces = useAppStore('features', (state) =>
    state.isLoaded || state.safeSpaces.length > 0 ? state.safeSpaces : null,
  );
  return useSafeSpaceRanking(safeSpaces, extent);
}

/** Returns `safeSpaces`, open and nearest first, or null until they and the streets have loaded. */
export function useSafeSpaceRanking(
  safeSpaces: readonly MapFeature[] | null,
  extent: RankingExtent = 'all',
): RankedSafeSpace[] | null {
  const { timeZone } = useServices().town.config;
  const fullGraph = useStreetGraph();
  const atMs = useNow(HOURS_REFRESH_INTERVAL_MS);
  const isStepFree = useAppStore('routeSettings', (state) => state.isStepFree);
  const closures = useAppStore('features', (state) => state.closures);
  const position = useAppStore('position', useShallow(selectRoundedPosition));

  const graph = useMemo(
    () => fullGraph && selectOpenStreets(fullGraph, { atMs, timeZone, isStepFree, closures }),
    [atMs, closures, fullGraph, isStepFree, timeZone],
  );
  const measure = useMemo(
    () => graph && createSafeSpaceMeasurer(graph, position),
    [graph, position],
  );
  const getStatus = useMemo(() => createStatusGetter(atMs, timeZone), [atMs, timeZone]);

  return useMemo(() => {
    if (!measure || !safeSpaces) return null;
    const measured =
      extent === 'leading' && position
        ? measureLeadingSafeSpaces(safeSpaces, position, measure, getStatus)
        : safeSpaces.map(measure);
    return rankSafeSpaces(measured, getStatus);
  }, [extent, getStatus, measure, position, safeSpaces]);
}
