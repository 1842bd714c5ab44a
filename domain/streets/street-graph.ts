import { calculateBearingDeg, type Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, decodePolyline, projectOntoLine } from '../geometry/polyline';
import { createSegmentIndex, type SegmentIndex } from '../geometry/segment-index';
import { MAX_STREET_DISTANCE_M } from '../limits';
import type { StreetData, WayKind } from './street-data';

export interface Junction extends Coordinates {
  index: number;
  /** The arcs that leave this junction. */
  arcs: Arc[];
}

/** A stretch of way between two junctions. */
export interface Edge {
  index: number;
  name: string | null;
  kind: WayKind;
  isTunnel: boolean;
  line: Coordinates[];
  lengthM: number;
}

/** An edge in one direction of travel. */
export interface Arc {
  edge: Edge;
  from: Junction;
  to: Junction;
  /** Whether it runs against the order of `edge.line`. */
  isReversed: boolean;
  startBearingDeg: number;
  endBearingDeg: number;
}

export interface StreetGraph {
  junctionCount: number;
  /** Indexed by `2 × edge.index`, plus 1 when reversed. */
  arcs: Arc[];
  edgeCount: number;
  /** Leaves out tunnels, because a position above one is not in it. */
  surfaceIndex: SegmentIndex<Edge>;
}

/** A point of the graph that a position was snapped to. */
export interface StreetPosition extends Coordinates {
  edge: Edge;
  /** The distance along `edge.line`. */
  offsetM: number;
  /** The distance from the position that was snapped. */
  snapDistanceM: number;
}

const MAX_NAMED_STREET_DISTANCE_M = 150;

function reverseBearing(bearingDeg: number): number {
  return (bearingDeg + 180) % 360;
}

export function createStreetGraph({ junctionCount, names, edges }: StreetData): StreetGraph {
  const junctions = new Array<Junction | undefined>(junctionCount);
  const getJunction = (index: number, { lat, lon }: Coordinates) =>
    (junctions[index] ??= { lat, lon, index, arcs: [] });

  const arcs: Arc[] = [];
  const surfaceEdges: Edge[] = [];
  edges.forEach(([fromIndex, toIndex, nameIndex, kind, isTunnel, polyline], index) => {
    const line = decodePolyline(polyline);
    const [first, second] = line;
    const [penultimate, last] = line.slice(-2);
    if (!first || !second || !penultimate || !last) {
      throw new RangeError(`edges[${index}] must have at least 2 points, has ${line.length}`);
    }
    const name = nameIndex === null ? null : (names[nameIndex] ?? null);
    const edge = { index, name, kind, isTunnel, line, lengthM: calculateLineLengthM(line) };
    const from = getJunction(fromIndex, first);
    const to = getJunction(toIndex, last);
    const startBearingDeg = calculateBearingDeg(first, second);
    const endBearingDeg = calculateBearingDeg(penultimate, last);
    const forward = { edge, from, to, isReversed: false, startBearingDeg, endBearingDeg };
    const reversed = {
      edge,
      from: to,
      to: from,
      isReversed: true,
      startBearingDeg: reverseBearing(endBearingDeg),
      endBearingDeg: reverseBearing(startBearingDeg),
    };
    from.arcs.push(forward);
    to.arcs.push(reversed);
    arcs.push(forward, reversed);
    if (!isTunnel) surfaceEdges.push(edge);
  });
  const surfaceIndex = createSegmentIndex(surfaceEdges);
  return { junctionCount, arcs, edgeCount: edges.length, surfaceIndex };
}

export function getArc(graph: StreetGraph, edge: Edge, isReversed: boolean): Arc {
  const arc = graph.arcs[2 * edge.index + Number(isReversed)];
  if (!arc) throw new RangeError(`Edge ${edge.index} does not belong to graph`);
  return arc;
}

/** Returns null when `position` is more than MAX_STREET_DISTANCE_M from every edge. */
export function snapToStreet(graph: StreetGraph, position: Coordinates): StreetPosition | null {
  const edge = graph.surfaceIndex.findNearest(position, MAX_STREET_DISTANCE_M)?.owner;
  if (!edge) return null;
  const { position: nearest, offsetM, distanceM } = projectOntoLine(position, edge.line);
  return { lat: nearest.lat, lon: nearest.lon, edge, offsetM, snapDistanceM: distanceM };
}

export function findNearestStreetName(graph: StreetGraph, position: Coordinates): string | null {
  const match = graph.surfaceIndex.findNearest(
    position,
    MAX_NAMED_STREET_DISTANCE_M,
    ({ owner }) => owner.name !== null,
  );
  return match?.owner.name ?? null;
}
