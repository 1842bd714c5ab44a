import { appendToGroup } from '../append-to-group';
import {
  calculatePlanarDistanceM,
  type Coordinates,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from './coordinates';
import { getCellKey } from './grid';

/** Finds the points that are within the index's radius of `centre`. */
export interface PointIndex<Point> {
  findInRange(centre: Coordinates): Point[];
  hasPointInRange(centre: Coordinates): boolean;
}

/** Covers the difference in the scale of longitude across a circle. */
const EXTENT_MARGIN_FACTOR = 1.001;

/** A cell is as wide as a circle of `radiusM`, so a query reads four cells. */
export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
  radiusM: number,
): PointIndex<Point> {
  if (points.length === 0) return { findInRange: () => [], hasPointInRange: () => false };

  const maxAbsoluteLat = points.reduce((max, { lat }) => Math.max(max, Math.abs(lat)), 0);
  const latExtent = (radiusM * EXTENT_MARGIN_FACTOR) / METRES_PER_DEGREE;
  const lonExtent = latExtent / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  const getRow = (lat: number) => Math.floor(lat / (2 * latExtent));
  const getColumn = (lon: number) => Math.floor(lon / (2 * lonExtent));
  const pointsByCell = new Map<number, Point[]>();
  points.forEach((point) =>
    appendToGroup(pointsByCell, getCellKey(getRow(point.lat), getColumn(point.lon)), point),
  );

  let cachedKey = -1;
  let cachedCells: Point[][] = [];
  /** Returns the occupied cells of a square of four. Queries along a line ask for the same in turn. */
  function getCells(row: number, column: number): Point[][] {
    if (getCellKey(row, column) === cachedKey) return cachedCells;
    cachedKey = getCellKey(row, column);
    cachedCells = [];
    for (let corner = 0; corner < 4; corner++) {
      const cell = pointsByCell.get(getCellKey(row + (corner >> 1), column + (corner & 1)));
      if (cell) cachedCells.push(cell);
    }
    return cachedCells;
  }

  /** Returns the first point in range, or with `matches` appends all of them to it. */
  function searchCells(centre: Coordinates, matches?: Point[]): Point | undefined {
    const minLat = centre.lat - latExtent;
    const maxLat = centre.lat + latExtent;
    const minLon = centre.lon - lonExtent;
    const maxLon = centre.lon + lonExtent;
    const cells = getCells(getRow(minLat), getColumn(minLon));
    for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
      const cell = cells[cellIndex]!;
      for (let index = 0; index < cell.length; index++) {
        const point = cell[index]!;
        const { lat, lon } = point;
        if (lat < minLat || lat > maxLat || lon < minLon || lon > maxLon) continue;
        if (calculatePlanarDistanceM(centre, point) > radiusM) continue;
        if (!matches) return point;
        matches.push(point);
      }
    }
    return undefined;
  }

  let lastMatch: Point | undefined;
  return {
    findInRange(centre) {
      const matches: Point[] = [];
      searchCells(centre, matches);
      return matches;
    },
    hasPointInRange(centre) {
      // Callers query along a line, so the last match is often still in range.
      if (lastMatch && calculatePlanarDistanceM(centre, lastMatch) <= radiusM) return true;
      lastMatch = searchCells(centre);
      return lastMatch !== undefined;
    },
  };
}
