import type { Steps } from '../incremental-task';
import type { StreetPosition } from '../streets/street-graph';
import type { StreetPath } from '../streets/street-path';
import {
  getDistanceToArcEndM,
  searchStreetsInSteps,
  type SearchTree,
  traceArcs,
} from '../streets/street-search';
import {
  type Arc,
  estimateDistanceM,
  getEdgeIndex,
  getEndJunction,
  getStartJunction,
  isTurn,
  reverseArc,
  type Topology,
} from '../streets/topology';
import { calculateUtility } from './route-utility';
import type { SafetyNetwork } from './safety-network';
import { MAX_LENGTH_RATIO } from './scoring';

/** A path that follows the forward tree, takes `arc`, then follows the backward tree. */
interface ViaArc {
  arc: Arc;
  lengthM: number;
  utility: number;
}

const TURN_COST = 6;
/** Several changes of direction at the junctions of one crossing make a single turn. */
const TURNS_PER_JUNCTION_TURN = 0.6;
/**
 * Assumes a typical detour over the straight line, which prunes unusable areas from the forward
 * tree.
 */
const TYPICAL_DETOUR_RATIO = 1.15;
/**
 * A plateau is a stretch that both trees share. A path with a long one is the best way through its
 * area, while a path without one is another path plus a redundant detour.
 */
const MIN_PLATEAU_RATIO = 0.01;
/** An edge with no junction on it is in neither tree, so part of its length counts as plateau. */
const VIA_ARC_PLATEAU_RATIO = 0.2;

/** Returns, by junction, the totals along the tree's path. */
function accumulateMeasures(network: SafetyNetwork, tree: SearchTree) {
  const { topology } = network.graph;
  const { start, lastArcs, lengthsM, settledJunctions } = tree;
  const pointMetres = new Float32Array(topology.junctionCount);
  const isolatedM = new Float32Array(topology.junctionCount);
  const turnCounts = new Uint16Array(topology.junctionCount);
  for (const junction of settledJunctions) {
    const arc = lastArcs[junction]!;
    const edgeIndex = getEdgeIndex(arc);
    const isFirst = edgeIndex === start.edge.index;
    const arcM = isFirst ? lengthsM[junction]! : topology.lengthsM[edgeIndex]!;
    pointMetres[junction] = network.getEdgePoints(edgeIndex) * arcM;
    isolatedM[junction] = network.getEdgeIsolation(edgeIndex) * arcM;
    if (isFirst) continue;
    const parent = getStartJunction(topology, arc);
    pointMetres[junction]! += pointMetres[parent]!;
    isolatedM[junction]! += isolatedM[parent]!;
    turnCounts[junction] = turnCounts[parent]! + Number(isTurn(topology, lastArcs[parent]!, arc));
  }
  return { pointMetres, isolatedM, turnCounts };
}

/** Returns, by junction, the length of the forward path's end that the backward tree shares. */
function measurePlateausM({ graph }: SafetyNetwork, forward: SearchTree, backward: SearchTree) {
  const plateausM = new Float64Array(graph.topology.junctionCount);
  for (const junction of forward.settledJunctions) {
    const arc = forward.lastArcs[junction]!;
    const parent = getStartJunction(graph.topology, arc);
    if (backward.lastArcs[parent] === reverseArc(arc)) {
      plateausM[junction] = plateausM[parent]! + graph.topology.lengthsM[getEdgeIndex(arc)]!;
    }
  }
  return plateausM;
}

function listViaArcs(
  network: SafetyNetwork,
  forward: SearchTree,
  backward: SearchTree,
  shortestM: number,
): ViaArc[] {
  const { topology } = network.graph;
  const { arcOffsets, outgoingArcs, isEdgeClosed } = topology;
  const end = backward.start;
  const head = accumulateMeasures(network, forward);
  const tail = accumulateMeasures(network, backward);
  const plateausM = measurePlateausM(network, forward, backward);

  const viaArcs: ViaArc[] = [];
  for (const junction of backward.settledJunctions) {
    const previousEdgeIndex = getEdgeIndex(forward.lastArcs[junction]!);
    for (let offset = arcOffsets[junction]!; offset < arcOffsets[junction + 1]!; offset++) {
      const arc = outgoingArcs[offset]!;
      const edgeIndex = getEdgeIndex(arc);
      if (isEdgeClosed[edgeIndex]) continue;
      const next = getEndJunction(topology, arc);
      const isLast = edgeIndex === end.edge.index;
      const isUTurn =
        edgeIndex === previousEdgeIndex || (!isLast && backward.lastArcs[next] === arc);
      // An arc of the forward tree gives the same path as the first arc after it that is not.
      if (isUTurn || (!isLast && forward.lastArcs[next] === arc)) continue;

      const arcM = isLast
        ? getDistanceToArcEndM(end, reverseArc(arc))
        : topology.lengthsM[edgeIndex]!;
      const lengthM = forward.lengthsM[junction]! + arcM + (isLast ? 0 : backward.lengthsM[next]!);
      if (lengthM > MAX_LENGTH_RATIO * shortestM) continue;
      const plateauM = backward.lastArcs[junction] === reverseArc(arc) ? plateausM[junction]! : 0;
      if (!isLast && plateauM + VIA_ARC_PLATEAU_RATIO * arcM < MIN_PLATEAU_RATIO * shortestM)
        continue;

      const measures = {
        lengthM,
        pointMetres: head.pointMetres[junction]! + network.getEdgePoints(edgeIndex) * arcM,
        isolatedM: head.isolatedM[junction]! + network.getEdgeIsolation(edgeIndex) * arcM,
        turnCount:
          head.turnCounts[junction]! + Number(isTurn(topology, forward.lastArcs[junction]!, arc)),
      };
      if (!isLast) {
        measures.pointMetres += tail.pointMetres[next]!;
        measures.isolatedM += tail.isolatedM[next]!;
        measures.turnCount +=
          tail.turnCounts[next]! +
          Number(isTurn(topology, arc, reverseArc(backward.lastArcs[next]!)));
      }
      measures.turnCount *= TURNS_PER_JUNCTION_TURN;
      viaArcs.push({ arc, lengthM, utility: calculateUtility(measures, shortestM) });
    }
  }
  return viaArcs;
}

/** Returns a function that tells whether a path's arcs pass through a junction twice. */
function createLoopDetector(topology: Topology): (arcs: readonly Arc[]) => boolean {
  const lastPathIds = new Int32Array(topology.junctionCount);
  let pathId = 0;
  return (arcs) => {
    pathId++;
    for (let index = 1; index < arcs.length; index++) {
      const junction = getStartJunction(topology, arcs[index]!);
      if (lastPathIds[junction] === pathId) return true;
      lastPathIds[junction] = pathId;
    }
    return false;
  };
}

/**
 * Returns loop-free paths in order of estimated utility. Two searches that prefer covered streets, one
 * from each end, give a path through every arc that both reach.
 */
export function* findViaPathsInSteps(
  network: SafetyNetwork,
  start: StreetPosition,
  end: StreetPosition,
  shortestM: number,
): Steps<Iterable<StreetPath>> {
  const { topology } = network.graph;
  const options = {
    getEdgeWeight: network.getEdgeWeight,
    turnCost: TURN_COST,
    maxLengthM: MAX_LENGTH_RATIO * shortestM,
  };
  const forward = yield* searchStreetsInSteps(topology, start, {
    ...options,
    getRemainingM: (junction) => TYPICAL_DETOUR_RATIO * estimateDistanceM(topology, junction, end),
  });
  const backward = yield* searchStreetsInSteps(topology, end, {
    ...options,
    getRemainingM: (junction) => forward.lengthsM[junction]!,
  });

  yield;
  const viaArcs = listViaArcs(network, forward, backward, shortestM);
  viaArcs.sort((first, second) => second.utility - first.utility);
  return generatePaths(topology, forward, backward, viaArcs);
}

function* generatePaths(
  topology: Topology,
  forward: SearchTree,
  backward: SearchTree,
  viaArcs: readonly ViaArc[],
): Generator<StreetPath> {
  const hasLoop = createLoopDetector(topology);
  for (const { arc, lengthM } of viaArcs) {
    const arcs = traceArcs(topology, forward, getStartJunction(topology, arc));
    arcs.push(arc);
    if (getEdgeIndex(arc) !== backward.start.edge.index) {
      const tailArcs = traceArcs(topology, backward, getEndJunction(topology, arc));
      for (const tailArc of tailArcs.reverse()) arcs.push(reverseArc(tailArc));
    }
    if (!hasLoop(arcs)) yield { arcs, start: forward.start, lengthM };
  }
}
