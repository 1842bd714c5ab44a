import proj4 from 'proj4';

import type { Coordinates } from '../geometry/coordinates';

/** EPSG:27700. Without the `towgs84` datum shift, positions are about 100 m out. */
const BRITISH_NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m +no_defs';

const gridConverter = proj4(BRITISH_NATIONAL_GRID, 'WGS84');

const SQUARE_SIZE_M = 100_000;

/** For each row of 100 km squares from the south, the first and last column that contains land. */
// prettier-ignore
const LAND_COLUMNS_BY_ROW: readonly [number, number][] = [
  [0, 5], [1, 6], [1, 6], [2, 6], [2, 5], [1, 5], [1, 4], [0, 3], [0, 4], [0, 3], [1, 4], [3, 4], [4, 4],
];

/** Returns null for a grid reference in a square with no British land. */
export function convertGridReference(easting: number, northing: number): Coordinates | null {
  const landColumns = LAND_COLUMNS_BY_ROW[Math.floor(northing / SQUARE_SIZE_M)];
  const column = Math.floor(easting / SQUARE_SIZE_M);
  if (!landColumns || column < landColumns[0] || column > landColumns[1]) return null;
  const { x, y } = gridConverter.forward({ x: easting, y: northing });
  return { lat: y, lon: x };
}
