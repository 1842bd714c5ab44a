import { appendToGroup } from '../append-to-group';
import { iterateInSteps, runAllSteps, type Steps } from '../incremental-task';
import {
  type Bounds,
  calculateBounds,
  calculateDistanceM,
  type Coordinates,
  expandBounds,
} from './coordinates';
import { type CellSize, listCellKeys } from './grid';
import { interpolateCoordinates, projectOntoSegment } from './polyline';

interface Segment<Owner> {
  owner: Owner;
  from: Coordinates;
  to: Coordinates;
}

interface SegmentMatch<Owner> extends Segment<Owner> {
  /** The point of the segment that is nearest. */
  position: Coordinates;
  distanceM: number;
}

export interface SegmentIndex<Owner> {
  findNearest(
    point: Coordinates,
    maxDistanceM: number,
    isAccepted?: (match: SegmentMatch<Owner>) => boolean,
  ): SegmentMatch<Owner> | null;
  /** Returns, in their original order, the owners that cross `bounds` and some that pass near it. */
  findCandidates(bounds: Bounds): Owner[];
}

/** Each cell's key, with the indexes of the lines that cross it. */
export type LineCells = [number, number[]][];

/** About 50 m square in Britain. The cells in `town/streets.json` depend on it. */
const CELL_SIZE: CellSize = { latDeg: 0.0005, lonDeg: 0.00075 };

/** Most points have a match this near, so the radius starts here and doubles. */
const INITIAL_RADIUS_M = 20;

/** Cuts the segment into parts of a cell's size, so that a diagonal does not fill its bounds. */
function listSegmentCellKeys(from: Coordinates, to: Coordinates): number[] {
  const rowCount = Math.abs(to.lat - from.lat) / CELL_SIZE.latDeg;
  const columnCount = Math.abs(to.lon - from.lon) / CELL_SIZE.lonDeg;
  const partCount = Math.floor(Math.max(rowCount, columnCount)) + 1;
  const keys: number[] = [];
  let start = from;
  for (let part = 1; part <= partCount; part++) {
    const end = interpolateCoordinates(from, to, part / partCount);
    keys.push(...listCellKeys(calculateBounds([start, end]), CELL_SIZE));
    start = end;
  }
  return keys;
}

export function* listLineCellsInSteps(
  lines: readonly (readonly Coordinates[])[],
): Steps<LineCells> {
  const indexesByCell = new Map<number, number[]>();
  yield* iterateInSteps(lines, (line, lineIndex) => {
    const keys = line.slice(1).flatMap((to, index) => listSegmentCellKeys(line[index]!, to));
    new Set(keys).forEach((key) => appendToGroup(indexesByCell, key, lineIndex));
  });
  return [...indexesByCell];
}

/** With `cells` given, an owner's `line` is read only when a query comes near it. */
export function createSegmentIndex<Owner extends { line: readonly Coordinates[] }>(
  owners: readonly Owner[],
  cells = runAllSteps(listLineCellsInSteps(owners.map(({ line }) => line))),
): SegmentIndex<Owner> {
  const indexesByCell = new Map(cells);

  function findCandidates(bounds: Bounds): Owner[] {
    const indexes = new Set<number>();
    const addIndex = (index: number) => indexes.add(index);
    listCellKeys(bounds, CELL_SIZE).forEach((key) => indexesByCell.get(key)?.forEach(addIndex));
    return [...indexes].sort((first, second) => first - second).map((index) => owners[index]!);
  }

  const findWithinRadius: SegmentIndex<Owner>['findNearest'] = (point, radiusM, isAccepted) => {
    const bounds = expandBounds(calculateBounds([point]), radiusM);
    const { minLon, minLat, maxLon, maxLat } = bounds;
    let nearest: SegmentMatch<Owner> | null = null;
    for (const owner of findCandidates(bounds)) {
      const { line } = owner;
      for (let index = 1; index < line.length; index++) {
        const from = line[index - 1]!;
        const to = line[index]!;
        const isOutside =
          (from.lat < minLat && to.lat < minLat) ||
          (from.lat > maxLat && to.lat > maxLat) ||
          (from.lon < minLon && to.lon < minLon) ||
          (from.lon > maxLon && to.lon > maxLon);
        if (isOutside) continue;
        const position = interpolateCoordinates(from, to, projectOntoSegment(point, from, to));
        const distanceM = calculateDistanceM(point, position);
        if (distanceM > (nearest?.distanceM ?? radiusM)) continue;
        const match = { owner, from, to, position, distanceM };
        if (!isAccepted || isAccepted(match)) nearest = match;
      }
    }
    return nearest;
  };

  return {
    findCandidates,
    findNearest(point, maxDistanceM, isAccepted) {
      for (let radiusM = INITIAL_RADIUS_M; radiusM < maxDistanceM; radiusM *= 2) {
        const nearest = findWithinRadius(point, radiusM, isAccepted);
        if (nearest) return nearest;
      }
      return findWithinRadius(point, maxDistanceM, isAccepted);
    },
  };
}
