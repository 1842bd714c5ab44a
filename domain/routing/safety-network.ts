import { createLineLocator } from '../geometry/polyline';
import type { Polygon } from '../schemas/feature';
import type { Edge, StreetGraph } from '../streets/street-graph';
import { createScoringArea, type ScoringArea, type ScoringFeature, scoreSample } from './scoring';

/** A street graph with the features that count now. Reuse it until they or the boundary change. */
export interface SafetyNetwork {
  graph: StreetGraph;
  area: ScoringArea;
  /** Returns the mean sample points along `edge`, from 0 to 10. It guides the search only. */
  getEdgePoints(edge: Edge): number;
}

const EDGE_SAMPLE_INTERVAL_M = 10;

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
  const pointsByEdge = new Array<number | undefined>(graph.edgeCount);
  return {
    graph,
    area,
    getEdgePoints: (edge) => (pointsByEdge[edge.index] ??= calculateEdgePoints(area, edge)),
  };
}
