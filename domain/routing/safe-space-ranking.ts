import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { getFeatureStatus, type OpeningStatus } from '../hours/opening-hours';
import type { MapFeature } from '../schemas/feature';
import type { StreetGraph } from '../streets/street-graph';
import { createWalkedDistanceCalculator } from '../streets/walked-distances';

interface MeasuredSafeSpace {
  feature: MapFeature;
  /** Null when there is no position. */
  distanceM: number | null;
  /** True when the position or the safe space is off the street graph. */
  isStraightLine: boolean;
}

export interface RankedSafeSpace extends MeasuredSafeSpace {
  status: OpeningStatus;
}

const RANK_BY_STATE: Record<OpeningStatus['state'], number> = {
  open: 0,
  closes_soon: 0,
  not_listed: 1,
  closed: 2,
};

/** Returns a function that gives the distance from a position to each of `safeSpaces`. */
export function createSafeSpaceMeasurer(graph: StreetGraph, safeSpaces: readonly MapFeature[]) {
  const calculateWalkedDistancesM = createWalkedDistanceCalculator(graph, safeSpaces);

  return (position: Coordinates | null): MeasuredSafeSpace[] => {
    if (!position) {
      return safeSpaces.map((feature) => ({ feature, distanceM: null, isStraightLine: false }));
    }
    const walkedDistancesM = calculateWalkedDistancesM(position);
    return safeSpaces.map((feature, index) => {
      const walkedDistanceM = walkedDistancesM[index] ?? null;
      const distanceM = Math.round(walkedDistanceM ?? calculateDistanceM(position, feature));
      return { feature, distanceM, isStraightLine: walkedDistanceM === null };
    });
  };
}

/** Orders safe spaces as open, hours not listed, then closed; by distance, or else by name. */
export function rankSafeSpaces(
  safeSpaces: readonly MeasuredSafeSpace[],
  atMs: number,
  timeZone: string,
): RankedSafeSpace[] {
  return safeSpaces
    .map(({ feature, distanceM, isStraightLine }) => ({
      feature,
      distanceM,
      isStraightLine,
      status: getFeatureStatus(feature, atMs, timeZone),
    }))
    .sort(
      (first, second) =>
        RANK_BY_STATE[first.status.state] - RANK_BY_STATE[second.status.state] ||
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        first.feature.name.localeCompare(second.feature.name),
    );
}
