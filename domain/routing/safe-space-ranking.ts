import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { getOpeningStatus, type OpeningStatus } from '../hours/opening-hours';
import type { MapFeature } from '../schemas/feature';
import type { StreetGraph } from '../streets/street-graph';
import { calculateWalkedDistancesM } from '../streets/walked-distances';

export interface RankedSafeSpace {
  feature: MapFeature;
  status: OpeningStatus;
  /** Null when there is no position. */
  distanceM: number | null;
  /** True when the position or the safe space is off the street graph. */
  isStraightLine: boolean;
}

export interface SafeSpaceQuery {
  /** Features of other types and inactive ones are ignored. */
  features: Iterable<MapFeature>;
  position: Coordinates | null;
  graph: StreetGraph;
  atMs: number;
  timeZone: string;
}

const RANK_BY_STATE: Record<OpeningStatus['state'], number> = {
  open: 0,
  closes_soon: 0,
  not_listed: 1,
  closed: 2,
};

/** Orders safe spaces as open, hours not listed, then closed; by distance, or else by name. */
export function rankSafeSpaces(query: SafeSpaceQuery): RankedSafeSpace[] {
  const { features, position, graph, atMs, timeZone } = query;
  const safeSpaces = [...features].filter(({ type, active }) => active && type === 'safe_space');
  const walkedDistancesM = position ? calculateWalkedDistancesM(graph, position, safeSpaces) : [];

  return safeSpaces
    .map((feature, index): RankedSafeSpace => {
      const status = getOpeningStatus(feature.openingHours, atMs, timeZone);
      if (!position) return { feature, status, distanceM: null, isStraightLine: false };
      const walkedDistanceM = walkedDistancesM[index] ?? null;
      const distanceM = Math.round(walkedDistanceM ?? calculateDistanceM(position, feature));
      return { feature, status, distanceM, isStraightLine: walkedDistanceM === null };
    })
    .sort(
      (first, second) =>
        RANK_BY_STATE[first.status.state] - RANK_BY_STATE[second.status.state] ||
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        first.feature.name.localeCompare(second.feature.name),
    );
}
