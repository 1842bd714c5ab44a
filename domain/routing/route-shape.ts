import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/coordinates';
import { sampleLine } from '../geometry/polyline';

/** A route's outline: evenly spaced points in planar metres, for cheap comparisons. */
export type RouteShape = { x: number; y: number }[];

const SHAPE_INTERVAL_M = 10;
const BACKTRACK_WALKED_M = 150;
const BACKTRACK_GAP_M = 40;
/** The two pavements of one street are within this distance, and count as the same way. */
const SAME_WAY_DISTANCE_M = 30;

/** Shapes are comparable when their lines start at the same point. */
export function createRouteShape(line: readonly Coordinates[]): RouteShape {
  const metresPerLon = METRES_PER_DEGREE * Math.cos((line[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  return sampleLine(line, SHAPE_INTERVAL_M).map(({ lat, lon }) => ({
    x: lon * metresPerLon,
    y: lat * METRES_PER_DEGREE,
  }));
}

/** Returns whether a point of `shape` from `startIndex` on is within `radiusM` of `point`. */
function passesNear(shape: RouteShape, startIndex: number, point: RouteShape[0], radiusM: number) {
  let index = startIndex;
  for (let other = shape[index]; other; other = shape[index]) {
    const distanceM = Math.sqrt((other.x - point.x) ** 2 + (other.y - point.y) ** 2);
    if (distanceM <= radiusM) return true;
    // The line cannot close the gap in fewer points than this.
    index += Math.ceil((distanceM - radiusM) / SHAPE_INTERVAL_M);
  }
  return false;
}

/** Returns whether 150 m or more of the route ends within 40 m of where it began. */
export function hasBacktrack(shape: RouteShape): boolean {
  const indexGap = BACKTRACK_WALKED_M / SHAPE_INTERVAL_M;
  return shape.some((point, index) => passesNear(shape, index + indexGap, point, BACKTRACK_GAP_M));
}

/** Returns the fraction of `shape` that runs away from `otherShape`. */
export function calculateDistinctRatio(shape: RouteShape, otherShape: RouteShape): number {
  const distinct = shape.filter((point) => !passesNear(otherShape, 0, point, SAME_WAY_DISTANCE_M));
  return distinct.length / shape.length;
}
