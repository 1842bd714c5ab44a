import type { Coordinates } from '../geometry/coordinates';
import { createPointIndex, type PointIndex } from '../geometry/point-index';
import { isInsidePolygon } from '../geometry/polygon';
import { sampleLine } from '../geometry/polyline';
import { getOpeningStatus, isOpenStatus } from '../hours/opening-hours';
import { FEATURE_TYPES, type FeatureType, type MapFeature, type Polygon } from '../schemas/feature';
import type { RouteCandidate } from '../schemas/route';

/** A sample earns a type's points when a feature of that type is within its radius. */
export const FEATURE_RADIUS_M: Record<FeatureType, number> = {
  cctv: 30,
  light: 25,
  guardian: 100,
  safe_space: 150,
};

const FEATURE_POINTS: Record<FeatureType, number> = {
  cctv: 3,
  light: 2,
  guardian: 2,
  safe_space: 3,
};

const MAX_SAMPLE_POINTS = 10;
export const SAMPLE_INTERVAL_M = 20;
/** A route longer than this multiple of the shortest is dropped. */
export const MAX_LENGTH_RATIO = 1.5;

export type ScoringFeature = Pick<MapFeature, 'type' | 'lat' | 'lon'>;

/** The features that count, indexed by type, and the boundary within which they count. */
export interface ScoringArea {
  boundary: Polygon;
  indexes: Record<FeatureType, PointIndex<ScoringFeature>>;
}

export interface RouteSample extends Coordinates {
  isInside: boolean;
  /** The types that have a feature in range. Empty outside the boundary. */
  types: FeatureType[];
  points: number;
}

/** Returns the active features, less the safe spaces that are not known to be open at `atMs`. */
export function selectScoringFeatures(
  features: Iterable<MapFeature>,
  atMs: number,
  timeZone: string,
): MapFeature[] {
  return [...features].filter(
    ({ active, type, openingHours }) =>
      active &&
      (type !== 'safe_space' || isOpenStatus(getOpeningStatus(openingHours, atMs, timeZone))),
  );
}

export function createScoringArea(
  features: readonly ScoringFeature[],
  boundary: Polygon,
): ScoringArea {
  const createIndex = (type: FeatureType) =>
    createPointIndex(features.filter((feature) => feature.type === type));
  return {
    boundary,
    indexes: {
      cctv: createIndex('cctv'),
      light: createIndex('light'),
      guardian: createIndex('guardian'),
      safe_space: createIndex('safe_space'),
    },
  };
}

export function scoreSample({ boundary, indexes }: ScoringArea, point: Coordinates): RouteSample {
  const isInside = isInsidePolygon(point, boundary);
  const types = FEATURE_TYPES.filter(
    (type) => isInside && indexes[type].hasPointWithin(point, FEATURE_RADIUS_M[type]),
  );
  const points = types.reduce((sum, type) => sum + FEATURE_POINTS[type], 0);
  return { lat: point.lat, lon: point.lon, isInside, types, points };
}

export function sampleRoute(area: ScoringArea, line: readonly Coordinates[]): RouteSample[] {
  return sampleLine(line, SAMPLE_INTERVAL_M).map((point) => scoreSample(area, point));
}

/** Returns the mean over the samples inside the boundary, or 0 when there are none. */
function calculateMean(samples: readonly RouteSample[], getValue: (sample: RouteSample) => number) {
  const inside = samples.filter(({ isInside }) => isInside);
  return inside.reduce((sum, sample) => sum + getValue(sample), 0) / Math.max(1, inside.length);
}

/** Returns a whole number from 0 to 100, so that routes rank by the score that walkers see. */
export function calculateRouteScore(samples: readonly RouteSample[]): number {
  return Math.round(calculateMean(samples, ({ points }) => points * (100 / MAX_SAMPLE_POINTS)));
}

/** A stretch outside the boundary counts as uncovered, because nothing is known about it. */
function calculateMaxUncoveredDistanceM(samples: readonly RouteSample[]): number {
  let runLength = 0;
  let maxRunLength = 0;
  for (const { points } of samples) {
    runLength = points === 0 ? runLength + 1 : 0;
    maxRunLength = Math.max(maxRunLength, runLength);
  }
  return maxRunLength * SAMPLE_INTERVAL_M;
}

/** Returns the reasons behind the score of a route of `distanceM`. */
export function calculateCoverage(
  area: ScoringArea,
  samples: readonly RouteSample[],
  distanceM: number,
): NonNullable<RouteCandidate['coverage']> {
  const calculateRatio = (type: FeatureType) =>
    calculateMean(samples, ({ types }) => Number(types.includes(type)));
  const safeSpaces = new Set<ScoringFeature>();
  for (const sample of samples.filter(({ types }) => types.includes('safe_space'))) {
    for (const safeSpace of area.indexes.safe_space.findWithin(
      sample,
      FEATURE_RADIUS_M.safe_space,
    )) {
      safeSpaces.add(safeSpace);
    }
  }
  return {
    litRatio: calculateRatio('light'),
    cctvRatio: calculateRatio('cctv'),
    openSafeSpaceCount: safeSpaces.size,
    maxUncoveredDistanceM: Math.min(distanceM, calculateMaxUncoveredDistanceM(samples)),
  };
}

interface ScoredDistance {
  score: number;
  distanceM: number;
}

/** Orders by highest score, then by shortest distance. */
export function compareRoutes(first: ScoredDistance, second: ScoredDistance): number {
  return second.score - first.score || first.distanceM - second.distanceM;
}

/** Drops routes more than 50% longer than the shortest, and returns the rest safest first. */
export function rankRoutes<Route extends ScoredDistance>(routes: readonly Route[]): Route[] {
  const shortestM = Math.min(...routes.map(({ distanceM }) => distanceM));
  return routes
    .filter(({ distanceM }) => distanceM <= shortestM * MAX_LENGTH_RATIO)
    .sort(compareRoutes);
}
