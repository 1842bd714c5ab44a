import {
  type Bounds,
  calculateBounds,
  calculateOffsetM,
  type Coordinates,
  expandBounds,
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
  const centre = { lat, lon: (column * GRID_STEP_DEG) / lonScale };

  return {
    key: `${row}_${column}`,
    bounds: expandBounds(calculateBounds([centre]), MAP_RADIUS_PX / PIXELS_PER_METRE),
    projectPosition(target) {
      const { eastM, northM } = calculateOffsetM(centre, target);
      return { x: Math.round(eastM * PIXELS_PER_METRE), y: Math.round(-northM * PIXELS_PER_METRE) };
    },
  };
}
