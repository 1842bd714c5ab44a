import { calculateBearingDeg, type Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, decodePolyline } from '../geometry/polyline';
import { listLineCellsInSteps } from '../geometry/segment-index';
import { iterateInSteps, type Steps } from '../incremental-task';
import { edgeRowSchema, type PrecomputedStreets, type StreetData } from './street-data';

/** Throws when a row of `edges` is invalid. */
export function* precomputeStreetsInSteps({
  junctionCount,
  edges,
  barriers,
}: StreetData): Steps<PrecomputedStreets> {
  const lines: Coordinates[][] = [];
  const lengthsM: number[] = [];
  const startBearingsDeg: number[] = [];
  const lats = new Array<number>(junctionCount).fill(0);
  const lons = new Array<number>(junctionCount).fill(0);

  function addArc(junction: number, [start, next]: Coordinates[]) {
    if (junction >= junctionCount || !start || !next) {
      throw new RangeError(`Edge ${lines.length} needs 2 points and junctions that exist`);
    }
    startBearingsDeg.push(Math.floor(calculateBearingDeg(start, next) * 1_000) / 1_000);
    lats[junction] = start.lat;
    lons[junction] = start.lon;
  }
  yield* iterateInSteps(edges, (row) => {
    const [fromJunction, toJunction, , , , polyline] = edgeRowSchema.parse(row);
    const line = decodePolyline(polyline);
    addArc(fromJunction, line);
    addArc(toJunction, line.slice(-2).reverse());
    lengthsM.push(calculateLineLengthM(line));
    lines.push(line);
  });

  const edgeCells = yield* listLineCellsInSteps(lines);
  const barrierCells = yield* listLineCellsInSteps(barriers.map(decodePolyline));
  return { lengthsM, startBearingsDeg, lats, lons, edgeCells, barrierCells };
}
