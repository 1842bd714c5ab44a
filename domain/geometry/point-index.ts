import Flatbush from 'flatbush';

import {
  calculatePlanarDistanceM,
  type Coordinates,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from './coordinates';

/** Finds the points that are within the index's radius of `centre`. */
export interface PointIndex<Point> {
  findInRange(centre: Coordinates): Point[];
  hasPointInRange(centre: Coordinates): boolean;
}

/** Covers the difference in the scale of longitude across a circle. */
const BOX_MARGIN_FACTOR = 1.001;
/** A query for one position tests fewer boxes with this than with Flatbush's default of 16. */
const NODE_SIZE = 4;

/** Indexes the bounding box of the circle of `radiusM` around each point. */
export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
  radiusM: number,
): PointIndex<Point> {
  if (points.length === 0) return { findInRange: () => [], hasPointInRange: () => false };

  const tree = new Flatbush(points.length, NODE_SIZE);
  const latExtent = (radiusM * BOX_MARGIN_FACTOR) / METRES_PER_DEGREE;
  for (const { lat, lon } of points) {
    const lonExtent = latExtent / Math.cos(lat * RADIANS_PER_DEGREE);
    tree.add(lon - lonExtent, lat - latExtent, lon + lonExtent, lat + latExtent);
  }
  tree.finish();

  const isInRange = (centre: Coordinates, index: number) =>
    calculatePlanarDistanceM(centre, points[index]!) <= radiusM;
  let lastMatchIndex: number | null = null;

  return {
    findInRange: (centre) =>
      tree
        .search(centre.lon, centre.lat, centre.lon, centre.lat, (index) => isInRange(centre, index))
        .map((index) => points[index]!),
    hasPointInRange(centre) {
      // Callers query along a line, so the last match is often still in range.
      if (lastMatchIndex !== null && isInRange(centre, lastMatchIndex)) return true;
      lastMatchIndex = null;
      return tree.collides(centre.lon, centre.lat, centre.lon, centre.lat, (index) => {
        if (isInRange(centre, index)) lastMatchIndex = index;
        return lastMatchIndex !== null;
      });
    },
  };
}
