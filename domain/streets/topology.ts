// The searches read this structure millions of times, so it is held in typed arrays. Every index
// comes from the structure itself, which is why the reads assert that the element exists.
import {
  calculateBearingDeg,
  calculateTurnDeg,
  type Coordinates,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../geometry/coordinates';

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
  line: Coordinates[];
  lengthM: number;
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

export function createTopology(junctionCount: number, edges: readonly TopologyEdge[]): Topology {
  const arcsByJunction = Array.from({ length: junctionCount }, (): Arc[] => []);
  const endJunctions = new Int32Array(2 * edges.length);
  const startBearingsDeg = new Float32Array(2 * edges.length);
  const lats = new Float64Array(junctionCount);
  const lons = new Float64Array(junctionCount);

  function addArc(arc: Arc, junction: number, [start, next]: Coordinates[]) {
    const arcs = arcsByJunction[junction];
    if (!arcs || !start || !next) {
      throw new RangeError(`Edge ${getEdgeIndex(arc)} needs 2 points and junctions that exist`);
    }
    arcs.push(arc);
    endJunctions[reverseArc(arc)] = junction;
    startBearingsDeg[arc] = calculateBearingDeg(start, next);
    lats[junction] = start.lat;
    lons[junction] = start.lon;
  }
  edges.forEach(({ fromJunction, toJunction, line }, index) => {
    addArc(getArc(index, false), fromJunction, line);
    addArc(getArc(index, true), toJunction, line.slice(-2).reverse());
  });

  const arcOffsets = new Int32Array(junctionCount + 1);
  arcsByJunction.forEach(({ length }, junction) => {
    arcOffsets[junction + 1] = arcOffsets[junction]! + length;
  });
  const maxAbsoluteLat = lats.reduce((max, lat) => Math.max(max, Math.abs(lat)), 0);
  return {
    junctionCount,
    arcOffsets,
    outgoingArcs: Int32Array.from(arcsByJunction.flat()),
    endJunctions,
    startBearingsDeg,
    lengthsM: Float64Array.from(edges, ({ lengthM }) => lengthM),
    isEdgeClosed: new Uint8Array(edges.length),
    isDeadEnd: Uint8Array.from(arcsByJunction, ({ length }) => Number(length === 1)),
    lats,
    lons,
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
