import { canHaveHours } from '../editor/feature-fields';
import type { Coordinates } from '../geometry/coordinates';
import { createPointIndex, type PointIndex } from '../geometry/point-index';
import { isInsidePolygon } from '../geometry/polygon';
import { sampleLine } from '../geometry/polyline';
import { getFeatureStatus, isOpenStatus } from '../hours/opening-hours';
import { FEATURE_TYPES, type FeatureType, type MapFeature, type Polygon } from '../schemas/feature';
import type { RouteCandidate, RouteStretch } from '../schemas/route';

/** A sample receives a type's points when a feature of that type is within its radius. */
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

const MAX_SAMPLE_POINTS = 10;
export const SAMPLE_INTERVAL_M = 20;
/** A route longer than this multiple of the shortest is dropped. */
export const MAX_LENGTH_RATIO = 1.5;

type Coverage = NonNullable<RouteCandidate['coverage']>;

export type ScoringFeature = Pick<MapFeature, 'type' | 'lat' | 'lon'>;

/** The features of one type, and the points that a sample in range of one receives. */
interface FeatureLayer {
  type: FeatureType;
  points: number;
  index: PointIndex<ScoringFeature>;
}

/** The features that count, indexed by type, and the boundary within which they count. */
export interface ScoringArea {
  boundary: Polygon;
  layers: FeatureLayer[];
}

export interface RouteSample {
  position: Coordinates;
  isInside: boolean;
  /** The types that have a feature in range. Empty outside the boundary. */
  types: FeatureType[];
  points: number;
}

/** Returns the active features, less the guardians off duty and the safe spaces not known to be open. */
export function selectScoringFeatures(
  features: Iterable<MapFeature>,
  atMs: number,
  timeZone: string,
): MapFeature[] {
  return [...features].filter(
    (feature) =>
      feature.active &&
      (!canHaveHours(feature.type) || isOpenStatus(getFeatureStatus(feature, atMs, timeZone))),
  );
}

export function createScoringArea(
  features: readonly ScoringFeature[],
  boundary: Polygon,
): ScoringArea {
  const layers = FEATURE_TYPES.map((type) => ({
    type,
    points: FEATURE_POINTS[type],
    index: createPointIndex(
      features.filter((feature) => feature.type === type),
      FEATURE_RADIUS_M[type],
    ),
  }));
  return { boundary, layers };
}

export function scoreSample({ boundary, layers }: ScoringArea, point: Coordinates): RouteSample {
  const isInside = isInsidePolygon(point, boundary);
  const types: FeatureType[] = [];
  let points = 0;
  for (const layer of layers) {
    if (!isInside || !layer.index.hasPointInRange(point)) continue;
    types.push(layer.type);
    points += layer.points;
  }
  return { position: point, isInside, types, points };
}

export function sampleRoute(
  area: ScoringArea,
  line: readonly Coordinates[],
  offsetsM?: number[],
): RouteSample[] {
  return sampleLine(line, SAMPLE_INTERVAL_M, offsetsM).map((point) => scoreSample(area, point));
}

/** Returns the mean over the samples inside the boundary, or 0 when there are none. */
function calculateMean(samples: readonly RouteSample[], getValue: (sample: RouteSample) => number) {
  let sum = 0;
  let insideCount = 0;
  for (const sample of samples) {
    if (!sample.isInside) continue;
    sum += getValue(sample);
    insideCount++;
  }
  return sum / Math.max(1, insideCount);
}

/** Returns a whole number from 0 to 100, so that routes rank by the score that walkers see. */
export function calculateRouteScore(samples: readonly RouteSample[]): number {
  return Math.round(calculateMean(samples, ({ points }) => points * (100 / MAX_SAMPLE_POINTS)));
}

function countFeaturesInRange(
  { layers }: ScoringArea,
  samples: readonly RouteSample[],
  type: FeatureType,
): number {
  const index = layers.find((layer) => layer.type === type)?.index;
  const features = new Set<ScoringFeature>();
  for (const { position, types } of samples) {
    if (types.includes(type))
      index?.findInRange(position).forEach((feature) => features.add(feature));
  }
  return features.size;
}

/** Returns the reasons behind a route's score. */
export function calculateCoverage(
  area: ScoringArea,
  samples: readonly RouteSample[],
  stretches: readonly RouteStretch[],
): Coverage {
  const gapsM = stretches.map(({ kind, startM, endM }) => (kind === 'gap' ? endM - startM : 0));
  const calculateRatio = (type: FeatureType) =>
    calculateMean(samples, ({ types }) => Number(types.includes(type)));
  return {
    litRatio: calculateRatio('light'),
    cctvRatio: calculateRatio('cctv'),
    guardianRatio: calculateRatio('guardian'),
    safeSpaceRatio: calculateRatio('safe_space'),
    openSafeSpaceCount: countFeaturesInRange(area, samples, 'safe_space'),
    maxUncoveredDistanceM: Math.max(0, ...gapsM),
  };
}

/** What one type of feature adds to a score out of 100. */
export interface ScorePart {
  type: FeatureType;
  /** The fraction of the route that has a feature of this type in range. */
  ratio: number;
  points: number;
  maxPoints: number;
}

/** Returns parts whose whole-number `points` add up to the score. */
export function listScoreParts(coverage: Coverage): ScorePart[] {
  const ratios: [FeatureType, number][] = [
    ['light', coverage.litRatio],
    ['cctv', coverage.cctvRatio],
    ['guardian', coverage.guardianRatio],
    ['safe_space', coverage.safeSpaceRatio],
  ];
  let total = 0;
  return ratios.map(([type, ratio]) => {
    const maxPoints = FEATURE_POINTS[type] * (100 / MAX_SAMPLE_POINTS);
    const previousTotal = total;
    total += ratio * maxPoints;
    // A total of exactly n.5 can sum to just below it, and must round up as the score does.
    const points = Math.round(total + 1e-9) - Math.round(previousTotal + 1e-9);
    return { type, ratio, points, maxPoints };
  });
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
