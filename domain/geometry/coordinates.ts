import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const boundsSchema = z.object({
  minLat: latitudeSchema,
  minLon: longitudeSchema,
  maxLat: latitudeSchema,
  maxLon: longitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle (haversine) distance. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latTerm + lonScale * lonTerm));
}

/** A cheaper `calculateDistanceM` for short distances: within 1 mm of it up to 2 km. */
export function calculatePlanarDistanceM(from: Coordinates, to: Coordinates): number {
  const east = (to.lon - from.lon) * Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  return METRES_PER_DEGREE * Math.sqrt(east * east + north * north);
}

/** Returns the bearing clockwise from north, in [0, 360). Accurate at town scale. */
export function calculateBearingDeg(from: Coordinates, to: Coordinates): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the point `eastM` and `northM` from `origin`. Accurate at town scale. */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** The inverse of `offsetCoordinates`. */
export function calculateOffsetM(origin: Coordinates, point: Coordinates) {
  return {
    eastM: (point.lon - origin.lon) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function calculateBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { minLat: Infinity, minLon: Infinity, maxLat: -Infinity, maxLon: -Infinity };
  for (const { lat, lon } of points) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
  return bounds;
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const southWest = offsetCoordinates(
    { lat: bounds.minLat, lon: bounds.minLon },
    -marginM,
    -marginM,
  );
  const northEast = offsetCoordinates({ lat: bounds.maxLat, lon: bounds.maxLon }, marginM, marginM);
  return {
    minLat: southWest.lat,
    minLon: southWest.lon,
    maxLat: northEast.lat,
    maxLon: northEast.lon,
  };
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return (
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon
  );
}

/** Returns the turn from one bearing to another in [-180, 180). A right turn is positive. */
export function calculateTurnDeg(fromBearingDeg: number, toBearingDeg: number): number {
  const turnDeg = toBearingDeg - fromBearingDeg;
  if (turnDeg >= 180) return turnDeg - 360;
  return turnDeg < -180 ? turnDeg + 360 : turnDeg;
}

/** Rounds to 6 decimal places (about 0.1 m), the precision of polylines and of `town/`. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
}
