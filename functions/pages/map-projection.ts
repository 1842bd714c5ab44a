import {
  type Bounds,
  calculateBounds,
  calculateOffsetM,
  type Coordinates,
  expandBounds,
  RADIANS_PER_DEGREE,
} from '@domain/geometry/coordinates';

/** In pixels per metre. */
export const STREET_SCALE = 1.4;
const ROUTE_SCALES = [STREET_SCALE, 1, 0.7, 0.5, 0.35, 0.25];
/** The square that a route must fit, which the narrowest phone shows whole. */
const ROUTE_SIZE_PX = 270;
/** The map is a square of twice this size, with (0, 0) at its centre. The page clips it. */
export const MAP_RADIUS_PX = 440;

/** The centre snaps to a grid of about 55 m, so that the streets are not sent for each small move. */
const GRID_STEP_DEG = 0.0005;

export interface Point {
  x: number;
  y: number;
}

export interface MapProjection {
  /** Equal for two projections that show the same area. */
  key: string;
  bounds: Bounds;
  pixelsPerMetre: number;
  projectPosition(position: Coordinates): Point;
}

export function createMapProjection(
  position: Coordinates,
  pixelsPerMetre = STREET_SCALE,
): MapProjection {
  const row = Math.round(position.lat / GRID_STEP_DEG);
  const lat = row * GRID_STEP_DEG;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const column = Math.round((position.lon * lonScale) / GRID_STEP_DEG);
  const centre = { lat, lon: (column * GRID_STEP_DEG) / lonScale };

  return {
    key: `${row}_${column}_${pixelsPerMetre}`,
    pixelsPerMetre,
    bounds: expandBounds(calculateBounds([centre]), MAP_RADIUS_PX / pixelsPerMetre),
    projectPosition(target) {
      const { eastM, northM } = calculateOffsetM(centre, target);
      return { x: Math.round(eastM * pixelsPerMetre), y: Math.round(-northM * pixelsPerMetre) };
    },
  };
}

/** Shows all of `route` with the walker, or the walker's streets when it is too long for that. */
export function createRouteProjection(
  walker: Coordinates,
  route: readonly Coordinates[],
): MapProjection {
  const { minLat, minLon, maxLat, maxLon } = calculateBounds([walker, ...route]);
  const { eastM, northM } = calculateOffsetM(
    { lat: minLat, lon: minLon },
    { lat: maxLat, lon: maxLon },
  );
  const scale = ROUTE_SCALES.find((value) => Math.max(eastM, northM) * value <= ROUTE_SIZE_PX);
  if (!scale) return createMapProjection(walker);
  return createMapProjection({ lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 }, scale);
}
