import { createLineLocator } from '../geometry/polyline';
import type { Polygon } from '../schemas/feature';
import { type Edge, getEdge, type StreetGraph } from '../streets/street-graph';
import {
  createScoringArea,
  FEATURE_POINTS,
  type RouteSample,
  type ScoringArea,
  type ScoringFeature,
  scoreSample,
} from './scoring';

/** A street graph with the features that count now. Reuse it until they or the boundary change. */
export interface SafetyNetwork {
  graph: StreetGraph;
  area: ScoringArea;
  /** Returns the mean points, from 0 to 10, of the features with a line of sight to an edge. */
  getEdgePoints(edgeIndex: number): number;
  /** Returns the isolated fraction of an edge. A tunnel has twice the weight. */
  getEdgeIsolation(edgeIndex: number): number;
  /** Returns the search's cost for a metre of an edge, which falls as its points rise. */
  getEdgeWeight(edgeIndex: number): number;
}

const EDGE_SAMPLE_INTERVAL_M = 10;
/** A metre costs `exp(-0.45 × points)`. A linear cost would barely move a route off the shortest. */
const WEIGHT_DECAY_PER_POINT = 0.45;
const ISOLATION_PENALTY = 0.3;
/** A tunnel is worse than other isolated ways, because it has no way out to the side. */
const TUNNEL_ISOLATION = 2;
const UNSCORED = -1;

/**
 * Scoring ignores line of sight. Here an isolated open-air way counts only a camera, and a light
 * together with a camera. With both, it is not isolated.
 */
export function assessSample({ isTunnel, isolation }: Edge, { points, types }: RouteSample) {
  if (!isTunnel && !isolation) return { points, isIsolated: false };
  const isWatched = !isTunnel && isolation !== 'passage' && types.includes('cctv');
  if (!isWatched) return { points: 0, isIsolated: true };
  const isLit = types.includes('light');
  return { points: FEATURE_POINTS.cctv + (isLit ? FEATURE_POINTS.light : 0), isIsolated: !isLit };
}

function measureEdge(area: ScoringArea, edge: Edge) {
  if (edge.isTunnel) return { points: 0, isolation: TUNNEL_ISOLATION };
  const locatePoint = createLineLocator(edge.line);
  const sampleCount = Math.max(1, Math.round(edge.lengthM / EDGE_SAMPLE_INTERVAL_M));
  let totalPoints = 0;
  let isolatedCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const position = locatePoint(((index + 0.5) / sampleCount) * edge.lengthM);
    const { points, isIsolated } = assessSample(edge, scoreSample(area, position));
    totalPoints += points;
    isolatedCount += Number(isIsolated);
  }
  return { points: totalPoints / sampleCount, isolation: isolatedCount / sampleCount };
}

/**
 * Edges are scored on first use, so a request after an edit scores only the edges that it visits.
 */
export function createSafetyNetwork(
  graph: StreetGraph,
  features: readonly ScoringFeature[],
  boundary: Polygon,
): SafetyNetwork {
  const area = createScoringArea(features, boundary);
  const points = new Float64Array(graph.edges.length);
  const isolations = new Float64Array(graph.edges.length);
  const weights = new Float64Array(graph.edges.length).fill(UNSCORED);

  function scoreEdge(edgeIndex: number) {
    const edge = measureEdge(area, getEdge(graph, edgeIndex));
    points[edgeIndex] = edge.points;
    isolations[edgeIndex] = edge.isolation;
    weights[edgeIndex] =
      Math.exp(-WEIGHT_DECAY_PER_POINT * edge.points) * (1 + ISOLATION_PENALTY * edge.isolation);
  }
  const createGetter = (values: Float64Array) => (edgeIndex: number) => {
    if (weights[edgeIndex] === UNSCORED) scoreEdge(edgeIndex);
    return values[edgeIndex]!;
  };
  return {
    graph,
    area,
    getEdgePoints: createGetter(points),
    getEdgeIsolation: createGetter(isolations),
    getEdgeWeight: createGetter(weights),
  };
}
