import FlatQueue from 'flatqueue';

import type { Steps } from '../incremental-task';
import type { StreetPosition } from './street-graph';
import {
  type Arc,
  getArc,
  getEdgeIndex,
  getStartJunction,
  isReversedArc,
  isTurn,
  type Topology,
} from './topology';

/** The cheapest path found from `start` to each junction. Dead ends are left out. */
export interface SearchTree {
  start: StreetPosition;
  /** By junction: the path's last arc, or NO_ARC. A path's first arc is on `start.edge`. */
  lastArcs: Int32Array;
  /** By junction: the path's length, or Infinity. */
  lengthsM: Float64Array;
  /** The junctions whose path is final. Each comes after the junctions on its path. */
  settledJunctions: number[];
}

export interface SearchOptions {
  /** Returns the cost of a metre of an edge. The default is 1. */
  getEdgeWeight?(edgeIndex: number): number;
  turnCost?: number;
  /** Returns the distance that remains after a junction, or a lower bound. The default is 0. */
  getRemainingM?(junction: number): number;
  /** A path is dropped when its length plus the remaining distance exceeds this. */
  maxLengthM?: number;
  /** Makes the search A*, which ends once the shortest path here is known. Weights must be 1. */
  goal?: StreetPosition;
}

/** A search that goes only as far as its caller needs. */
export interface StreetSearch {
  tree: SearchTree;
  /** Settles up to `count` more junctions. Returns false once the search has ended. */
  advance(count: number): boolean;
  /** Returns the cost below which every path is final. */
  getFinalCost(): number;
}

const NO_ARC = -1;
const JUNCTIONS_PER_STEP = 100;

/** Returns the distance from `position` to the end of `arc`, which lies on the position's edge. */
export function getDistanceToArcEndM(position: StreetPosition, arc: Arc): number {
  return isReversedArc(arc) ? position.offsetM : position.edge.lengthM - position.offsetM;
}

/** Starts Dijkstra's algorithm from `start`. A turn is judged from the cheapest arc into a junction. */
export function startStreetSearch(
  topology: Topology,
  start: StreetPosition,
  options: SearchOptions = {},
): StreetSearch {
  const { getEdgeWeight, turnCost = 0, getRemainingM, maxLengthM = Infinity, goal } = options;
  const { junctionCount, arcOffsets, outgoingArcs, endJunctions, isEdgeClosed } = topology;
  const lastArcs = new Int32Array(junctionCount).fill(NO_ARC);
  const lengthsM = new Float64Array(junctionCount).fill(Infinity);
  const costs = getEdgeWeight || turnCost > 0 ? new Float64Array(junctionCount) : lengthsM;
  // By junction: 1 when no arc into it needs relaxing, because it is settled or a dead end.
  const isFinal = topology.isDeadEnd.slice();
  const edgeLengthsM = topology.lengthsM;
  const settledJunctions: number[] = [];
  const queue = new FlatQueue<number>();

  function relaxArc(arc: Arc, arcLengthM: number, previousLengthM: number, previousCost: number) {
    const junction = endJunctions[arc]!;
    const lengthM = previousLengthM + arcLengthM;
    const totalM = getRemainingM ? lengthM + getRemainingM(junction) : lengthM;
    if (totalM > maxLengthM) return;
    const cost =
      previousCost + (getEdgeWeight ? arcLengthM * getEdgeWeight(getEdgeIndex(arc)) : arcLengthM);
    if (lastArcs[junction] !== NO_ARC && cost >= costs[junction]!) return;
    costs[junction] = cost;
    lengthsM[junction] = lengthM;
    lastArcs[junction] = arc;
    queue.push(junction, goal ? totalM : cost);
  }

  const startEdgeIndex = start.edge.index;
  for (const arc of [getArc(startEdgeIndex, false), getArc(startEdgeIndex, true)]) {
    relaxArc(arc, getDistanceToArcEndM(start, arc), 0, 0);
  }
  let goalLengthM = Infinity;

  function settleJunction(junction: number) {
    isFinal[junction] = 1;
    settledJunctions.push(junction);

    const lengthM = lengthsM[junction]!;
    const cost = costs[junction]!;
    const endOffset = arcOffsets[junction + 1]!;
    for (let offset = arcOffsets[junction]!; offset < endOffset; offset++) {
      const arc = outgoingArcs[offset]!;
      if (goal && getEdgeIndex(arc) === goal.edge.index) {
        const arcEndM = lengthM + goal.edge.lengthM;
        goalLengthM = Math.min(goalLengthM, arcEndM - getDistanceToArcEndM(goal, arc));
      }
      if (isFinal[endJunctions[arc]!]) continue;
      const edgeIndex = getEdgeIndex(arc);
      if (isEdgeClosed[edgeIndex] || edgeIndex === startEdgeIndex) continue;
      const hasTurnCost = turnCost > 0 && isTurn(topology, lastArcs[junction]!, arc);
      relaxArc(arc, edgeLengthsM[edgeIndex]!, lengthM, hasTurnCost ? cost + turnCost : cost);
    }
  }

  return {
    tree: { start, lastArcs, lengthsM, settledJunctions },
    advance(count) {
      const maxSettledCount = settledJunctions.length + count;
      while (settledJunctions.length < maxSettledCount) {
        if (queue.length === 0 || (goal && queue.peekValue()! >= goalLengthM)) return false;
        const junction = queue.pop()!;
        if (!isFinal[junction]) settleJunction(junction);
      }
      return true;
    },
    getFinalCost: () => queue.peekValue() ?? Infinity,
  };
}

export function* searchStreetsInSteps(
  ...args: Parameters<typeof startStreetSearch>
): Steps<SearchTree> {
  const search = startStreetSearch(...args);
  while (search.advance(JUNCTIONS_PER_STEP)) yield;
  return search.tree;
}

export function searchStreets(...args: Parameters<typeof startStreetSearch>): SearchTree {
  const search = startStreetSearch(...args);
  search.advance(Infinity);
  return search.tree;
}

/** Returns the arcs from the tree's start to `junction`, which the search must have reached. */
export function traceArcs(topology: Topology, tree: SearchTree, junction: number): Arc[] {
  let arc = tree.lastArcs[junction]!;
  const arcs = [arc];
  while (getEdgeIndex(arc) !== tree.start.edge.index) {
    arc = tree.lastArcs[getStartJunction(topology, arc)]!;
    arcs.push(arc);
  }
  return arcs.reverse();
}
