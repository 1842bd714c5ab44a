import Flatbush from 'flatbush';

import { calculateDistanceM, type Coordinates, offsetCoordinates } from './coordinates';

export interface PointIndex<Point> {
  findWithin(centre: Coordinates, radiusM: number): Point[];
  hasPointWithin(centre: Coordinates, radiusM: number): boolean;
}

/** Covers the difference between the planar bounding box and the great-circle radius. */
const BOX_MARGIN_FACTOR = 1.001;

/** Returns Flatbush's arguments for a circle: its bounding box, and a filter. */
function buildQuery(centre: Coordinates, radiusM: number) {
  const extentM = radiusM * BOX_MARGIN_FACTOR;
  const max = offsetCoordinates(centre, extentM, extentM);
  return [
    2 * centre.lon - max.lon,
    2 * centre.lat - max.lat,
    max.lon,
    max.lat,
    (_index: number, lon: number, lat: number) =>
      calculateDistanceM(centre, { lat, lon }) <= radiusM,
  ] as const;
}

export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
): PointIndex<Point> {
  if (points.length === 0) return { findWithin: () => [], hasPointWithin: () => false };

  const tree = new Flatbush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();

  return {
    findWithin: (centre, radiusM) =>
      tree.search(...buildQuery(centre, radiusM)).map((index) => points[index]!),
    hasPointWithin: (centre, radiusM) => tree.collides(...buildQuery(centre, radiusM)),
  };
}
