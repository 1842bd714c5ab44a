import { type Coordinates, roundCoordinates } from '../geometry/coordinates';
import { sliceLine } from '../geometry/polyline';
import { type Edge, getEdge, type StreetGraph, type StreetPosition } from './street-graph';
import { getDistanceToArcEndM, type SearchTree, traceArcs } from './street-search';
import {
  type Arc,
  getArc,
  getEdgeIndex,
  getStartJunction,
  isReversedArc,
  reverseArc,
  type Topology,
} from './topology';

/** A walk that starts within the first of `arcs` and ends within the last. */
export interface StreetPath {
  arcs: Arc[];
  start: StreetPosition;
  lengthM: number;
}

/** The last arc and the length of a path. `junction` is null when the path stays on one edge. */
interface PathEnd {
  lastArc: Arc;
  junction: number | null;
  lengthM: number;
}

/** Returns how the shortest path of `tree` reaches `end`, or null when the search did not reach it. */
export function findPathEnd(
  topology: Topology,
  tree: SearchTree,
  end: StreetPosition,
): PathEnd | null {
  const { start } = tree;
  let shortest: PathEnd | null = null;
  if (start.edge === end.edge) {
    const lastArc = getArc(end.edge.index, end.offsetM < start.offsetM);
    shortest = { lastArc, junction: null, lengthM: Math.abs(end.offsetM - start.offsetM) };
  }
  for (const lastArc of [getArc(end.edge.index, false), getArc(end.edge.index, true)]) {
    const junction = getStartJunction(topology, lastArc);
    const lengthM = tree.lengthsM[junction]! + getDistanceToArcEndM(end, reverseArc(lastArc));
    if (lengthM < (shortest?.lengthM ?? Infinity)) shortest = { lastArc, junction, lengthM };
  }
  return shortest;
}

/** Returns the shortest path of `tree` to `end`, or null when the search did not reach it. */
export function findPathInTree(
  topology: Topology,
  tree: SearchTree,
  end: StreetPosition,
): StreetPath | null {
  const pathEnd = findPathEnd(topology, tree, end);
  if (!pathEnd) return null;
  const { lastArc, junction, lengthM } = pathEnd;
  const earlierArcs = junction === null ? [] : traceArcs(topology, tree, junction);
  return { arcs: [...earlierArcs, lastArc], start: tree.start, lengthM };
}

/** An edge, and the stretch of a path that lies on it. */
export interface PathLeg {
  arc: Arc;
  edge: Edge;
  startM: number;
  endM: number;
}

/** Returns the length of the path's first arc that lies before its start. */
function getSkippedM({ arcs, start }: StreetPath): number {
  return getDistanceToArcEndM(start, reverseArc(arcs[0]!));
}

export function listPathLegs(graph: StreetGraph, path: StreetPath): PathLeg[] {
  let offsetM = -getSkippedM(path);
  return path.arcs.map((arc) => {
    const edge = getEdge(graph, getEdgeIndex(arc));
    const startM = Math.max(0, offsetM);
    offsetM += edge.lengthM;
    return { arc, edge, startM, endM: Math.min(path.lengthM, offsetM) };
  });
}

/** Returns the path's geometry at polyline precision, so that encoding it changes nothing. */
export function getPathLine(graph: StreetGraph, path: StreetPath): Coordinates[] {
  const line: Coordinates[] = [];
  const legs = listPathLegs(graph, path);
  legs.forEach(({ arc, edge, startM, endM }, index) => {
    const arcLine = isReversedArc(arc) ? [...edge.line].reverse() : edge.line;
    const fromM = index === 0 ? getSkippedM(path) : 0;
    const isWhole = index > 0 && index < legs.length - 1;
    line.pop();
    line.push(
      ...(isWhole
        ? arcLine
        : sliceLine(arcLine, fromM, fromM + endM - startM).map(roundCoordinates)),
    );
  });
  return line;
}
