import Flatbush from 'flatbush';

import { calculateDistanceM, type Coordinates, offsetCoordinates } from './coordinates';

export interface PointIndex<Point> {
  findWithin(centre: Coordinates, radiusM: number): Point[];
  hasPointWithin(centre: Coordinates, radiusM: number): boolean;
}

/** Covers the difference between the planar bounding box and the great-circle radius. */
const BOX_MARGIN_FACTOR = 1.001;

export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
): PointIndex<Point> {
  if (points.length === 0) return { findWithin: () => [], hasPointWithin: () => false };

  const tree = new Flatbush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();

  function buildQuery(centre: Coordinates, radiusM: number) {
    const extentM = radiusM * BOX_MARGIN_FACTOR;
    const min = offsetCoordinates(centre, -extentM, -extentM);
    const max = offsetCoordinates(centre, extentM, extentM);
    const isWithinRadius = (_index: number, lon: number, lat: number) =>
      calculateDistanceM(centre, { lat, lon }) <= radiusM;
    return [min.lon, min.lat, max.lon, max.lat, isWithinRadius] as const;
  }

  return {
    findWithin: (centre, radiusM) =>
      tree.search(...buildQuery(centre, radiusM)).flatMap((index) => points[index] ?? []),
    hasPointWithin: (centre, radiusM) => tree.collides(...buildQuery(centre, radiusM)),
  };
}
