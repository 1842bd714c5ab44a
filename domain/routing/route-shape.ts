import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/coordinates';
import { sampleLine } from '../geometry/polyline';

/** A route's outline: evenly spaced points, and the scale for cheap planar distances. */
export interface RouteShape {
  points: Coordinates[];
  metresPerLon: number;
}

export const SHAPE_INTERVAL_M = 10;
/** A wider bend goes round a block or an obstacle. */
const MAX_HAIRPIN_WIDTH_M = 40;
const HAIRPIN_LENGTH_RATIO = 3;
const MAX_EXCESS_PER_POINT_M = (1 + HAIRPIN_LENGTH_RATIO) * SHAPE_INTERVAL_M;
/** The two pavements of one street are within this distance, and count as the same way. */
const SAME_WAY_DISTANCE_M = 30;

export function createRouteShape(line: readonly Coordinates[], offsetsM?: number[]): RouteShape {
  const metresPerLon = METRES_PER_DEGREE * Math.cos((line[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  return { points: sampleLine(line, SHAPE_INTERVAL_M, offsetsM), metresPerLon };
}

function measureGapM(metresPerLon: number, from: Coordinates, to: Coordinates): number {
  const eastM = (to.lon - from.lon) * metresPerLon;
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Returns whether a point of the shape from `startIndex` on is within `radiusM` of `point`. */
export function passesNear(
  { points, metresPerLon }: RouteShape,
  startIndex: number,
  point: Coordinates,
  radiusM: number,
) {
  let index = startIndex;
  while (index < points.length) {
    const distanceM = measureGapM(metresPerLon, point, points[index]!);
    if (distanceM <= radiusM) return true;
    // The line cannot close the gap in fewer points than this.
    index += Math.ceil((distanceM - radiusM) / SHAPE_INTERVAL_M);
  }
  return false;
}

/**
 * Among the parts of the route that end within 40 m of their start, returns the most by which one is
 * longer than 3 times that distance.
 */
export function measureHairpinM({ points, metresPerLon }: RouteShape): number {
  let maxExcessM = 0;
  for (let startIndex = 0; startIndex < points.length; startIndex++) {
    const point = points[startIndex]!;
    let index = startIndex + 1;
    while (index < points.length) {
      const gapM = measureGapM(metresPerLon, point, points[index]!);
      const excessM = (index - startIndex) * SHAPE_INTERVAL_M - HAIRPIN_LENGTH_RATIO * gapM;
      if (gapM <= MAX_HAIRPIN_WIDTH_M && excessM > maxExcessM) maxExcessM = excessM;
      // Fewer points than this can neither close the gap nor exceed `maxExcessM`.
      const closingCount = (gapM - MAX_HAIRPIN_WIDTH_M) / SHAPE_INTERVAL_M;
      const exceedingCount = (maxExcessM - excessM) / MAX_EXCESS_PER_POINT_M;
      index += Math.max(1, Math.ceil(closingCount), Math.ceil(exceedingCount)) | 0;
    }
  }
  return maxExcessM;
}

/** Returns whether at least `minRatio` of `shape` runs away from `otherShape`. */
export function isDistinctShape(
  shape: RouteShape,
  otherShape: RouteShape,
  minRatio: number,
): boolean {
  let distinctCount = 0;
  for (const point of shape.points) {
    if (!passesNear(otherShape, 0, point, SAME_WAY_DISTANCE_M)) distinctCount++;
    if (distinctCount / shape.points.length >= minRatio) return true;
  }
  return false;
}
