import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { getFeatureStatus, isOpenStatus, type OpeningStatus } from '../hours/opening-hours';
import type { MapFeature } from '../schemas/feature';
import type { StreetGraph } from '../streets/street-graph';
import { calculateWalkedDistanceM, MAX_OMITTED_DISTANCE_M } from '../streets/walked-distances';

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

type StatusGetter = (feature: MapFeature) => OpeningStatus;

/** Calculates each status once, because the ranking is repeated far more often than `atMs` changes. */
export function createStatusGetter(atMs: number, timeZone: string): StatusGetter {
  const statusByFeature = new WeakMap<MapFeature, OpeningStatus>();
  return (feature) => {
    const status = statusByFeature.get(feature) ?? getFeatureStatus(feature, atMs, timeZone);
    statusByFeature.set(feature, status);
    return status;
  };
}

/** Returns a function that gives the distance from `position` to a safe space. */
export function createSafeSpaceMeasurer(graph: StreetGraph, position: Coordinates | null) {
  return (feature: MapFeature): MeasuredSafeSpace => {
    if (!position) return { feature, distanceM: null, isStraightLine: false };
    const walkedDistanceM = calculateWalkedDistanceM(graph, position, feature);
    const distanceM = Math.round(walkedDistanceM ?? calculateDistanceM(position, feature));
    return { feature, distanceM, isStraightLine: walkedDistanceM === null };
  };
}

/**
 * Leaves out the safe spaces that are farther than an open one, so that the search covers a few streets
 * and not the town. Their ranking has the same first item and the same least distance as the whole one.
 */
export function measureLeadingSafeSpaces(
  safeSpaces: readonly MapFeature[],
  position: Coordinates,
  measure: (feature: MapFeature) => MeasuredSafeSpace,
  getStatus: StatusGetter,
): MeasuredSafeSpace[] {
  const candidates = safeSpaces
    .map((feature) => ({ feature, straightM: calculateDistanceM(position, feature) }))
    .sort((first, second) => first.straightM - second.straightM);
  const measured: MeasuredSafeSpace[] = [];
  let nearestOpenM = Infinity;
  for (const { feature, straightM } of candidates) {
    if (straightM - MAX_OMITTED_DISTANCE_M > nearestOpenM) break;
    const safeSpace = measure(feature);
    measured.push(safeSpace);
    if (isOpenStatus(getStatus(feature))) {
      nearestOpenM = Math.min(nearestOpenM, safeSpace.distanceM ?? Infinity);
    }
  }
  return measured;
}

/** Orders safe spaces as open, hours not listed, then closed; by distance, or else by name. */
export function rankSafeSpaces(
  safeSpaces: readonly MeasuredSafeSpace[],
  getStatus: StatusGetter,
): RankedSafeSpace[] {
  return safeSpaces
    .map(({ feature, distanceM, isStraightLine }) => ({
      feature,
      distanceM,
      isStraightLine,
      status: getStatus(feature),
    }))
    .sort(
      (first, second) =>
        RANK_BY_STATE[first.status.state] - RANK_BY_STATE[second.status.state] ||
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        first.feature.name.localeCompare(second.feature.name),
    );
}
