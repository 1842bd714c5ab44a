import {
  type Bounds,
  type Coordinates,
  expandBounds,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@domain/geometry/coordinates';

export const PIXELS_PER_METRE = 1.4;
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
  projectPosition(position: Coordinates): Point;
}

export function createMapProjection(position: Coordinates): MapProjection {
  const row = Math.round(position.lat / GRID_STEP_DEG);
  const lat = row * GRID_STEP_DEG;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const column = Math.round((position.lon * lonScale) / GRID_STEP_DEG);
  const lon = (column * GRID_STEP_DEG) / lonScale;
  const pixelsPerDegree = METRES_PER_DEGREE * PIXELS_PER_METRE;
  return {
    key: `${row}_${column}`,
    bounds: expandBounds(
      { minLat: lat, minLon: lon, maxLat: lat, maxLon: lon },
      MAP_RADIUS_PX / PIXELS_PER_METRE,
    ),
    projectPosition: (target) => ({
      x: Math.round((target.lon - lon) * lonScale * pixelsPerDegree),
      y: Math.round((lat - target.lat) * pixelsPerDegree),
    }),
  };
}
