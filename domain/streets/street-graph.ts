import type { Coordinates } from '../geometry/coordinates';
import { LazyLine, projectOntoLine } from '../geometry/polyline';
import { createSegmentIndex, type SegmentIndex } from '../geometry/segment-index';
import { mapInSteps, runAllSteps, type Steps } from '../incremental-task';
import { MAX_STREET_DISTANCE_M } from '../limits';
import type { OpeningHours } from '../schemas/feature';
import { type BarrierIndex, createBarrierIndex } from './barrier-index';
import { precomputeStreetsInSteps } from './precompute-streets';
import { type Isolation, type StreetData, streetDataSchema, type WayKind } from './street-data';
import { createTopology, type Topology, type TopologyEdge } from './topology';

/** A stretch of way between two junctions. */
export class Edge extends LazyLine implements TopologyEdge {
  readonly fromJunction: number;
  readonly toJunction: number;
  readonly name: string | null;
  readonly kind: WayKind;
  readonly isTunnel: boolean;
  readonly isolation: Isolation | null;
  /** Null when the edge is always open. Edges with equal hours share one object. */
  readonly hours: OpeningHours | null;

  constructor(
    data: StreetData,
    readonly index: number,
    readonly lengthM: number,
  ) {
    // The row is read by index, because destructuring is several times slower in an interpreter.
    const row = data.edges[index]!;
    super(row[5]);
    this.fromJunction = row[0];
    this.toJunction = row[1];
    this.name = row[2] === null ? null : (data.names[row[2]] ?? null);
    this.kind = row[3];
    this.isTunnel = row[4];
    this.isolation = row[6] ?? null;
    this.hours = typeof row[7] === 'number' ? (data.hours[row[7]] ?? null) : null;
  }
}

export interface StreetGraph {
  edges: Edge[];
  topology: Topology;
  segmentIndex: SegmentIndex<Edge>;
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

/** Throws when `json` is not StreetData. */
export function* parseStreetGraphInSteps(json: unknown): Steps<StreetGraph> {
  const data = streetDataSchema.parse(json);
  yield;
  const precomputed = data.precomputed ?? (yield* precomputeStreetsInSteps(data));
  const edges = yield* mapInSteps(
    precomputed.lengthsM,
    (lengthM, index) => new Edge(data, index, lengthM),
  );
  const topology = createTopology(edges, precomputed);
  yield;
  return {
    edges,
    topology,
    segmentIndex: createSegmentIndex(edges, precomputed.edgeCells),
    barrierIndex: createBarrierIndex(data.barriers, precomputed.barrierCells),
    restrictedEdges: edges.filter((edge) => edge.hours || edge.kind === 'steps'),
  };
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
 * null when there is none within MAX_STREET_DISTANCE_M. A position above a tunnel is not in it.
 */
export function snapToStreet(graph: StreetGraph, position: Coordinates): StreetPosition | null {
  const match = graph.segmentIndex.findNearest(
    position,
    MAX_STREET_DISTANCE_M,
    ({ owner, position: nearest }) =>
      !owner.isTunnel &&
      !graph.topology.isEdgeClosed[owner.index] &&
      !graph.barrierIndex.isObstructed(position, nearest),
  );
  if (!match) return null;
  const { owner: edge, position: nearest, distanceM } = match;
  const { offsetM } = projectOntoLine(nearest, edge.line);
  return { lat: nearest.lat, lon: nearest.lon, edge, offsetM, snapDistanceM: distanceM };
}

export function findNearestStreetName(graph: StreetGraph, position: Coordinates): string | null {
  const match = graph.segmentIndex.findNearest(
    position,
    MAX_NAMED_STREET_DISTANCE_M,
    ({ owner }) => owner.name !== null && !owner.isTunnel,
  );
  return match?.owner.name ?? null;
}
