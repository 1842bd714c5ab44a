import type { Polygon } from '../schemas/feature';
import type { Coordinates } from './coordinates';
import { projectOntoLine } from './polyline';

type Ring = Polygon['coordinates'][number];

/** Converts a GeoJSON ring of [lon, lat] positions. */
export function convertRingToCoordinates(ring: Ring): Coordinates[] {
  return ring.map(([lon, lat]) => ({ lat, lon }));
}

/** Applies the even-odd rule to all rings, so a point in a hole is outside. */
export function isInsidePolygon({ lat, lon }: Coordinates, polygon: Polygon): boolean {
  let isInside = false;
  for (const ring of polygon.coordinates) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      if (from && from[1] > lat !== to[1] > lat) {
        const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
        if (lon < crossingLon) isInside = !isInside;
      }
      from = to;
    }
  }
  return isInside;
}

/** Returns 0 for a point inside `polygon`. */
export function calculateDistanceToPolygonM(point: Coordinates, polygon: Polygon): number {
  if (isInsidePolygon(point, polygon)) return 0;
  return Math.min(
    ...polygon.coordinates.map(
      (ring) => projectOntoLine(point, convertRingToCoordinates(ring)).distanceM,
    ),
  );
}
