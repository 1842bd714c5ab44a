// The spatial indexes are grids, which an interpreter builds and queries several times faster than
// an R-tree, and which `town:import` can store as JSON.
import type { Bounds } from './coordinates';

export interface CellSize {
  latDeg: number;
  lonDeg: number;
}

const MAX_COLUMN_COUNT = 0x8000;

/** Keeps a key a small integer. Cells 32,768 apart share one, so callers test each item's position. */
export function getCellKey(row: number, column: number): number {
  return ((row & 0x7fff) << 15) | (column & 0x7fff);
}

/** Returns the keys of the cells that overlap `bounds`. */
export function listCellKeys(bounds: Bounds, { latDeg, lonDeg }: CellSize): number[] {
  const keys: number[] = [];
  const firstColumn = Math.floor(bounds.minLon / lonDeg);
  // At a pole a few metres span any number of columns, and the keys repeat after MAX_COLUMN_COUNT.
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(bounds.maxLon / lonDeg) - firstColumn + 1,
  );
  const lastRow = Math.floor(bounds.maxLat / latDeg);
  for (let row = Math.floor(bounds.minLat / latDeg); row <= lastRow; row++) {
    for (let offset = 0; offset < columnCount; offset++) {
      keys.push(getCellKey(row, firstColumn + offset));
    }
  }
  return keys;
}
