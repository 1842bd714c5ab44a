import type { Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, decodePolyline, projectOntoLine } from '../geometry/polyline';
import { createSegmentIndex, type SegmentIndex } from '../geometry/segment-index';
import { runAllSteps, type Steps } from '../incremental-task';
import { MAX_STREET_DISTANCE_M } from '../limits';
import type { OpeningHours } from '../schemas/feature';
import { type BarrierIndex, createBarrierIndex } from './barrier-index';
import {
  type EdgeRow,
  edgeRowSchema,
  type Isolation,
  streetFileSchema,
  type WayKind,
} from './street-data';
import { createTopology, type Topology, type TopologyEdge } from './topology';

/** A stretch of way between two junctions. */
export interface Edge extends TopologyEdge {
  index: number;
  name: string | null;
  kind: WayKind;
  isTunnel: boolean;
  isolation: Isolation | null;
  /** Null when the edge is always open. Edges with equal hours share one object. */
  hours: OpeningHours | null;
}

export interface StreetGraph {
  edges: Edge[];
  topology: Topology;
  /** Leaves out tunnels, because a position above one is not in it. */
  surfaceIndex: SegmentIndex<Edge>;
  barrierIndex: BarrierIndex;
  /** The edges that have hours or steps. */
  restrictedEdges: Edge[];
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
const EDGES_PER_STEP = 1_000;

function createEdge(
  row: EdgeRow,
  index: number,
  names: readonly string[],
  weeks: readonly OpeningHours[],
): Edge {
  const [
    fromJunction,
    toJunction,
    nameIndex,
    kind,
    isTunnel,
    polyline,
    isolation = null,
    hoursIndex = null,
  ] = row;
  const name = nameIndex === null ? null : (names[nameIndex] ?? null);
  const hours = hoursIndex === null ? null : (weeks[hoursIndex] ?? null);
  const line = decodePolyline(polyline);
  const lengthM = calculateLineLengthM(line);
  return { index, fromJunction, toJunction, name, kind, isTunnel, isolation, hours, line, lengthM };
}

/** Throws when `json` is not StreetData. */
export function* parseStreetGraphInSteps(json: unknown): Steps<StreetGraph> {
  const { junctionCount, names, edges: rows, hours, barriers } = streetFileSchema.parse(json);
  const edges: Edge[] = [];
  for (const row of rows) {
    if (edges.length % EDGES_PER_STEP === 0) yield;
    edges.push(createEdge(edgeRowSchema.parse(row), edges.length, names, hours));
  }
  yield;
  const topology = createTopology(junctionCount, edges);
  yield;
  const surfaceIndex = createSegmentIndex(edges.filter(({ isTunnel }) => !isTunnel));
  yield;
  const barrierIndex = createBarrierIndex(barriers.map(decodePolyline));
  const restrictedEdges = edges.filter((edge) => edge.hours || edge.kind === 'steps');
  return { edges, topology, surfaceIndex, barrierIndex, restrictedEdges };
}

/** Throws when `json` is not StreetData. */
export function parseStreetGraph(json: unknown): StreetGraph {
  return runAllSteps(parseStreetGraphInSteps(json));
}

export function getEdge({ edges }: StreetGraph, edgeIndex: number): Edge {
  const edge = edges[edgeIndex];
  if (!edge) throw new RangeError(`edgeIndex must be below ${edges.length}, received ${edgeIndex}`);
  return edge;
}

/**
 * Returns the nearest point of an open edge that is not across water or a railway from `position`, or
 * null when there is none within MAX_STREET_DISTANCE_M.
 */
export function snapToStreet(graph: StreetGraph, position: Coordinates): StreetPosition | null {
  const match = graph.surfaceIndex.findNearest(
    position,
    MAX_STREET_DISTANCE_M,
    ({ owner, position: nearest }) =>
      !graph.topology.isEdgeClosed[owner.index] &&
      !graph.barrierIndex.isObstructed(position, nearest),
  );
  if (!match) return null;
  const { owner: edge, position: nearest, distanceM } = match;
  const { offsetM } = projectOntoLine(nearest, edge.line);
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
