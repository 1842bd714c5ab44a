// The searches read this structure millions of times, so it is held in typed arrays. Every index
// comes from the structure itself, which is why the reads assert that the element exists.
import {
  calculateTurnDeg,
  type Coordinates,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../geometry/coordinates';
import type { PrecomputedStreets } from './street-data';

/** An edge in one direction: `2 × edgeIndex` along its line, plus 1 against it. */
export type Arc = number;

export const getArc = (edgeIndex: number, isReversed: boolean): Arc =>
  2 * edgeIndex + Number(isReversed);
export const getEdgeIndex = (arc: Arc): number => arc >> 1;
export const isReversedArc = (arc: Arc): boolean => (arc & 1) === 1;
export const reverseArc = (arc: Arc): Arc => arc ^ 1;

export interface TopologyEdge {
  fromJunction: number;
  toJunction: number;
}

export interface Topology {
  junctionCount: number;
  /** The arcs that leave junction j are `outgoingArcs[arcOffsets[j]]` up to `arcOffsets[j + 1]`. */
  arcOffsets: Int32Array;
  outgoingArcs: Int32Array;
  /** By arc. */
  endJunctions: Int32Array;
  startBearingsDeg: Float32Array;
  /** By edge. */
  lengthsM: Float64Array;
  isEdgeClosed: Uint8Array;
  /** By junction. */
  isDeadEnd: Uint8Array;
  lats: Float64Array;
  lons: Float64Array;
  /** The smallest value in the town, so that planar distances never overestimate. */
  metresPerLon: number;
}

const MIN_TURN_DEG = 40;

export function createTopology(
  edges: readonly TopologyEdge[],
  { lengthsM, startBearingsDeg, lats, lons }: PrecomputedStreets,
): Topology {
  const junctionCount = lats.length;
  const arcCount = 2 * edges.length;
  const endJunctions = new Int32Array(arcCount);
  const arcCounts = new Int32Array(junctionCount);
  edges.forEach(({ fromJunction, toJunction }, index) => {
    endJunctions[2 * index] = toJunction;
    endJunctions[2 * index + 1] = fromJunction;
    arcCounts[fromJunction]!++;
    arcCounts[toJunction]!++;
  });

  const arcOffsets = new Int32Array(junctionCount + 1);
  const isDeadEnd = new Uint8Array(junctionCount);
  for (let junction = 0; junction < junctionCount; junction++) {
    arcOffsets[junction + 1] = arcOffsets[junction]! + arcCounts[junction]!;
    if (arcCounts[junction] === 1) isDeadEnd[junction] = 1;
  }
  const outgoingArcs = new Int32Array(arcCount);
  const nextOffsets = arcOffsets.slice();
  for (let arc = 0; arc < arcCount; arc++) {
    outgoingArcs[nextOffsets[endJunctions[reverseArc(arc)]!]!++] = arc;
  }

  const maxAbsoluteLat = lats.reduce((max, lat) => Math.max(max, Math.abs(lat)), 0);
  return {
    junctionCount,
    arcOffsets,
    outgoingArcs,
    endJunctions,
    startBearingsDeg: new Float32Array(startBearingsDeg),
    lengthsM: new Float64Array(lengthsM),
    isEdgeClosed: new Uint8Array(edges.length),
    isDeadEnd,
    lats: new Float64Array(lats),
    lons: new Float64Array(lons),
    metresPerLon: METRES_PER_DEGREE * Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE),
  };
}

export function getEndJunction(topology: Topology, arc: Arc): number {
  return topology.endJunctions[arc]!;
}

export function getStartJunction(topology: Topology, arc: Arc): number {
  return topology.endJunctions[reverseArc(arc)]!;
}

export function countArcs({ arcOffsets }: Topology, junction: number): number {
  return arcOffsets[junction + 1]! - arcOffsets[junction]!;
}

export function isTurn({ startBearingsDeg }: Topology, previousArc: Arc, arc: Arc): boolean {
  const backDeg = startBearingsDeg[reverseArc(previousArc)]!;
  return Math.abs(calculateTurnDeg(backDeg, startBearingsDeg[arc]!)) <= 180 - MIN_TURN_DEG;
}

/** Returns a lower bound on the walked distance from `junction` to `point`. */
export function estimateDistanceM(
  topology: Topology,
  junction: number,
  point: Coordinates,
): number {
  const eastM = (topology.lons[junction]! - point.lon) * topology.metresPerLon;
  const northM = (topology.lats[junction]! - point.lat) * METRES_PER_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}
