import { type Coordinates, roundCoordinates } from '../geometry/coordinates';
import { measureOffsetsM, sliceLine } from '../geometry/polyline';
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
function buildPathLine(path: StreetPath, legs: readonly PathLeg[]): Coordinates[] {
  const line: Coordinates[] = [];
  legs.forEach(({ arc, edge, startM, endM }, index) => {
    let legLine = isReversedArc(arc) ? edge.line.slice().reverse() : edge.line;
    if (index === 0 || index === legs.length - 1) {
      const fromM = index === 0 ? getSkippedM(path) : 0;
      legLine = sliceLine(legLine, fromM, fromM + endM - startM).map(roundCoordinates);
    }
    line.pop();
    for (const point of legLine) line.push(point);
  });
  return line;
}

/** A path with its geometry, which is built and measured once for scoring and for the prompts. */
export interface TracedPath {
  path: StreetPath;
  legs: PathLeg[];
  line: Coordinates[];
  /** By point of `line`: the distance from its start. */
  offsetsM: number[];
}

export function tracePath(graph: StreetGraph, path: StreetPath): TracedPath {
  const legs = listPathLegs(graph, path);
  const line = buildPathLine(path, legs);
  return { path, legs, line, offsetsM: measureOffsetsM(line) };
}
