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

  /** Returns the first point in range, or with `matches` appends all of them to it. */
  function searchCells(centre: Coordinates, matches?: Point[]): Point | undefined {
    const minLat = centre.lat - latExtent;
    const maxLat = centre.lat + latExtent;
    const minLon = centre.lon - lonExtent;
    const maxLon = centre.lon + lonExtent;
    const row = getRow(minLat);
    const column = getColumn(minLon);
    for (let corner = 0; corner < 4; corner++) {
      const cell = pointsByCell.get(getCellKey(row + (corner >> 1), column + (corner & 1)));
      for (let index = 0; cell && index < cell.length; index++) {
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
