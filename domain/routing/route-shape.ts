import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/coordinates';
import { sampleLine } from '../geometry/polyline';

/** A route's outline: evenly spaced points, and the scale for cheap planar distances. */
export interface RouteShape {
  points: Coordinates[];
  metresPerLon: number;
}

const SHAPE_INTERVAL_M = 10;
const BACKTRACK_WALKED_M = 150;
const BACKTRACK_GAP_M = 40;
/** The two pavements of one street are within this distance, and count as the same way. */
const SAME_WAY_DISTANCE_M = 30;

export function createRouteShape(line: readonly Coordinates[], offsetsM?: number[]): RouteShape {
  const metresPerLon = METRES_PER_DEGREE * Math.cos((line[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  return { points: sampleLine(line, SHAPE_INTERVAL_M, offsetsM), metresPerLon };
}

/** Returns whether a point of the shape from `startIndex` on is within `radiusM` of `point`. */
function passesNear(
  { points, metresPerLon }: RouteShape,
  startIndex: number,
  point: Coordinates,
  radiusM: number,
) {
  let index = startIndex;
  while (index < points.length) {
    const other = points[index]!;
    const eastM = (other.lon - point.lon) * metresPerLon;
    const northM = (other.lat - point.lat) * METRES_PER_DEGREE;
    const distanceM = Math.sqrt(eastM * eastM + northM * northM);
    if (distanceM <= radiusM) return true;
    // The line cannot close the gap in fewer points than this.
    index += Math.ceil((distanceM - radiusM) / SHAPE_INTERVAL_M);
  }
  return false;
}

/** Returns whether 150 m or more of the route ends within 40 m of where it began. */
export function hasBacktrack(shape: RouteShape): boolean {
  const indexGap = BACKTRACK_WALKED_M / SHAPE_INTERVAL_M;
  return shape.points.some((point, index) =>
    passesNear(shape, index + indexGap, point, BACKTRACK_GAP_M),
  );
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
