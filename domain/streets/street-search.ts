import FlatQueue from 'flatqueue';

import { type Arc, getArc, type StreetGraph, type StreetPosition } from './street-graph';

/** The end of a path from the search's start to the junction `arc.to`. */
export interface Label {
  arc: Arc;
  /** Null on the start's own edge, of which only a part is walked. */
  parent: Label | null;
  cost: number;
  lengthM: number;
}

/** The cheapest label found for each junction, by junction index. */
export type SearchTree = (Label | undefined)[];

export interface SearchStrategy {
  /** Returns the cost of walking `lengthM` of `arc` after `previousArc`. */
  getCost(arc: Arc, lengthM: number, previousArc: Arc | null): number;
  /** For A*: returns a lower bound on the cost that remains after `arc`. */
  estimateRemainingCost?(arc: Arc): number;
  /** Returns whether a path of `lengthM` that ends with `arc` is worth keeping. */
  isAllowed?(arc: Arc, lengthM: number): boolean;
  /** Called for each junction in order of `priority`. Returning true ends the search. */
  isFinished?(label: Label, priority: number): boolean;
}

/** Returns the distance from `position` to the end of `arc`, which lies on the position's edge. */
export function getDistanceToArcEndM(position: StreetPosition, arc: Arc): number {
  return arc.isReversed ? position.offsetM : arc.edge.lengthM - position.offsetM;
}

/** Runs Dijkstra's algorithm, or A* when `strategy` has an estimate, outwards from `start`. */
export function searchStreets(
  graph: StreetGraph,
  start: StreetPosition,
  strategy: SearchStrategy,
): SearchTree {
  const tree: SearchTree = new Array(graph.junctionCount);
  const queue = new FlatQueue<Label>();

  function relaxArc(arc: Arc, arcLengthM: number, parent: Label | null) {
    const best = tree[arc.to.index];
    const parentCost = parent?.cost ?? 0;
    if (best && best.cost <= parentCost) return;
    const lengthM = (parent?.lengthM ?? 0) + arcLengthM;
    if (strategy.isAllowed?.(arc, lengthM) === false) return;
    const cost = parentCost + strategy.getCost(arc, arcLengthM, parent?.arc ?? null);
    if (best && best.cost <= cost) return;
    const label = { arc, parent, cost, lengthM };
    tree[arc.to.index] = label;
    queue.push(label, cost + (strategy.estimateRemainingCost?.(arc) ?? 0));
  }

  for (const isReversed of [false, true]) {
    const arc = getArc(graph, start.edge, isReversed);
    relaxArc(arc, getDistanceToArcEndM(start, arc), null);
  }
  for (;;) {
    const priority = queue.peekValue();
    const label = queue.pop();
    if (!label || priority === undefined) return tree;
    const isSuperseded = tree[label.arc.to.index] !== label;
    if (isSuperseded) continue;
    if (strategy.isFinished?.(label, priority)) return tree;
    for (const arc of label.arc.to.arcs) relaxArc(arc, arc.edge.lengthM, label);
  }
}

/** Returns the arcs from the search's start to `label`. */
export function traceArcs(label: Label): Arc[] {
  const arcs: Arc[] = [];
  for (let current: Label | null = label; current; current = current.parent) arcs.push(current.arc);
  return arcs.reverse();
}
