import { createLineLocator } from '../geometry/polyline';
import type { Polygon } from '../schemas/feature';
import { type Edge, getEdge, type StreetGraph } from '../streets/street-graph';
import { createScoringArea, type ScoringArea, type ScoringFeature, scoreSample } from './scoring';

/** A street graph with the features that count now. Reuse it until they or the boundary change. */
export interface SafetyNetwork {
  graph: StreetGraph;
  area: ScoringArea;
  /** Returns the mean sample points along an edge, from 0 to 10. It guides the search only. */
  getEdgePoints(edgeIndex: number): number;
  /** Returns the search's cost for a metre of an edge, which falls as its points rise. */
  getEdgeWeight(edgeIndex: number): number;
}

const EDGE_SAMPLE_INTERVAL_M = 10;
/** A metre costs `exp(-0.4 × points)`. A linear cost would barely move a route off the shortest. */
const WEIGHT_DECAY_PER_POINT = 0.4;
const TUNNEL_WEIGHT = 2;
const UNSCORED = -1;

function calculateEdgePoints(area: ScoringArea, { line, lengthM, isTunnel }: Edge): number {
  // Features above ground are within range of a tunnel, but neither light nor watch it.
  if (isTunnel) return 0;
  const locatePoint = createLineLocator(line);
  const sampleCount = Math.max(1, Math.round(lengthM / EDGE_SAMPLE_INTERVAL_M));
  let totalPoints = 0;
  for (let index = 0; index < sampleCount; index++) {
    totalPoints += scoreSample(area, locatePoint(((index + 0.5) / sampleCount) * lengthM)).points;
  }
  return totalPoints / sampleCount;
}

/** Edges are scored on first use, so a route after an edit pays only for the streets near it. */
export function createSafetyNetwork(
  graph: StreetGraph,
  features: readonly ScoringFeature[],
  boundary: Polygon,
): SafetyNetwork {
  const area = createScoringArea(features, boundary);
  const points = new Float64Array(graph.edges.length).fill(UNSCORED);
  const weights = new Float64Array(graph.edges.length).fill(UNSCORED);

  function scoreEdge(edgeIndex: number) {
    const edge = getEdge(graph, edgeIndex);
    const edgePoints = calculateEdgePoints(area, edge);
    points[edgeIndex] = edgePoints;
    weights[edgeIndex] = edge.isTunnel
      ? TUNNEL_WEIGHT
      : Math.exp(-WEIGHT_DECAY_PER_POINT * edgePoints);
  }
  const createGetter = (values: Float64Array) => (edgeIndex: number) => {
    if (values[edgeIndex] === UNSCORED) scoreEdge(edgeIndex);
    return values[edgeIndex]!;
  };
  return { graph, area, getEdgePoints: createGetter(points), getEdgeWeight: createGetter(weights) };
}
