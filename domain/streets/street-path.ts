import { type Coordinates, roundCoordinates } from '../geometry/coordinates';
import { sliceLine } from '../geometry/polyline';
import { type Arc, getArc, type StreetGraph, type StreetPosition } from './street-graph';
import { getDistanceToArcEndM, type SearchTree, traceArcs } from './street-search';

/** A walk along `arcs` that starts part of the way along the first and ends within the last. */
export interface StreetPath {
  arcs: Arc[];
  /** The length of the first arc that lies before the start. */
  skippedM: number;
  lengthM: number;
}

export function createPath(arcs: Arc[], start: StreetPosition, end: StreetPosition): StreetPath {
  const firstArc = arcs[0];
  const lastArc = arcs[arcs.length - 1];
  if (!firstArc || !lastArc) throw new RangeError('arcs must not be empty');
  const skippedM = firstArc.edge.lengthM - getDistanceToArcEndM(start, firstArc);
  const totalM = arcs.reduce((sumM, { edge }) => sumM + edge.lengthM, 0);
  const lengthM = Math.max(0, totalM - skippedM - getDistanceToArcEndM(end, lastArc));
  return { arcs, skippedM, lengthM };
}

/** Returns the shortest path to `end` in a tree searched from `start`, or null if it has none. */
export function findPathInTree(
  graph: StreetGraph,
  tree: SearchTree,
  start: StreetPosition,
  end: StreetPosition,
): StreetPath | null {
  const paths: StreetPath[] = [];
  if (start.edge === end.edge) {
    paths.push(createPath([getArc(graph, end.edge, end.offsetM < start.offsetM)], start, end));
  }
  for (const isReversed of [false, true]) {
    const lastArc = getArc(graph, end.edge, isReversed);
    const label = tree[lastArc.from.index];
    if (label) paths.push(createPath([...traceArcs(label), lastArc], start, end));
  }
  return paths.sort((first, second) => first.lengthM - second.lengthM)[0] ?? null;
}

/** Returns the path's geometry at polyline precision, so that encoding it changes nothing. */
export function getPathLine({ arcs, skippedM, lengthM }: StreetPath): Coordinates[] {
  const line: Coordinates[] = [];
  for (const { edge, isReversed } of arcs) {
    line.pop();
    line.push(...(isReversed ? [...edge.line].reverse() : edge.line));
  }
  return sliceLine(line, skippedM, skippedM + lengthM).map(roundCoordinates);
}
