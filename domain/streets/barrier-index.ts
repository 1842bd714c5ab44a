import { calculatePlanarDistanceM, type Coordinates } from '../geometry/coordinates';
import { interpolateCoordinates, LazyLine } from '../geometry/polyline';
import { createSegmentIndex, type LineCells } from '../geometry/segment-index';

export interface BarrierIndex {
  /**
   * Returns whether the straight line enters water or crosses a railway. It may leave water, because
   * a moored venue or an inaccurate fix is in it.
   */
  isObstructed(start: Coordinates, end: Coordinates): boolean;
}

/** Absorbs rounding, so that a barrier that crosses at the very end of a line is found. */
const SEARCH_MARGIN_M = 1;
/** A position this near a way is on it, even where the way is a bridge or a level crossing. */
const MAX_ON_WAY_DISTANCE_M = 6;

/** Returns a positive number when `point` is left of the line, and a negative one when it is right. */
function calculateSide(from: Coordinates, to: Coordinates, point: Coordinates): number {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon)
  );
}

/** Each of `polylines` has the obstacle on its right. */
export function createBarrierIndex(polylines: readonly string[], cells: LineCells): BarrierIndex {
  const index = createSegmentIndex(
    polylines.map((polyline) => new LazyLine(polyline)),
    cells,
  );
  return {
    isObstructed(start, end) {
      const distanceM = calculatePlanarDistanceM(start, end);
      if (distanceM <= MAX_ON_WAY_DISTANCE_M) return false;
      const crossing = index.findNearest(
        interpolateCoordinates(start, end, 0.5),
        distanceM / 2 + SEARCH_MARGIN_M,
        ({ from, to }) =>
          calculateSide(from, to, start) > 0 &&
          calculateSide(from, to, end) < 0 &&
          calculateSide(start, end, from) * calculateSide(start, end, to) <= 0,
      );
      return crossing !== null;
    },
  };
}
