import type { StreetGraph } from '../streets/street-graph';
import { type StreetPath, type TracedPath, tracePath } from '../streets/street-path';
import { getEdgeIndex } from '../streets/topology';
import { calculatePathMerit } from './route-merit';
import { createRouteShape, hasBacktrack, isDistinctShape, type RouteShape } from './route-shape';
import type { SafetyNetwork } from './safety-network';
import {
  calculateRouteScore,
  compareRoutes,
  rankRoutes,
  type RouteSample,
  sampleRoute,
} from './scoring';

interface TracedRoute {
  traced: TracedPath;
  shape: RouteShape;
}

export interface ScoredRoute extends TracedRoute {
  /** By arc: 1 when the route takes it. */
  hasArc: Uint8Array;
  samples: RouteSample[];
  score: number;
  distanceM: number;
  merit: number;
}

const MAX_ROUTE_COUNT = 3;
/** Bounds the work spent on a pair that has few real alternatives. */
const MAX_CANDIDATE_COUNT = 200;
/** The share of a route that must be away from each other one. A safer route needs less. */
const MIN_SECOND_ROUTE_DISTINCT_RATIO = 0.1;
const MIN_THIRD_ROUTE_DISTINCT_RATIO = 0.2;
/** Routes split and merge gradually, so the share on other edges must be higher than that. */
const UNSHARED_EDGE_MARGIN = 1.4;

function addShape(traced: TracedPath): TracedRoute {
  return { traced, shape: createRouteShape(traced.line, traced.offsetsM) };
}

function scoreRoute(network: SafetyNetwork, { traced, shape }: TracedRoute): ScoredRoute {
  const { path, line, offsetsM } = traced;
  const samples = sampleRoute(network.area, line, offsetsM);
  const hasArc = new Uint8Array(network.graph.topology.endJunctions.length);
  for (const arc of path.arcs) hasArc[arc] = 1;
  return {
    traced,
    shape,
    hasArc,
    samples,
    score: calculateRouteScore(samples),
    distanceM: Math.round(path.lengthM),
    merit: calculatePathMerit(network, traced),
  };
}

function calculateUnsharedRatio(graph: StreetGraph, path: StreetPath, other: ScoredRoute): number {
  let unsharedM = 0;
  for (const arc of path.arcs) {
    if (!other.hasArc[arc]) unsharedM += graph.topology.lengthsM[getEdgeIndex(arc)]!;
  }
  return unsharedM / path.lengthM;
}

/** Returns whether `route` would rank first only because it is padded. */
function isPadded(route: ScoredRoute, selected: readonly ScoredRoute[]): boolean {
  const [safest] = rankRoutes(selected);
  return safest !== undefined && compareRoutes(route, safest) < 0 && route.merit <= safest.merit;
}

/** Returns the shortest route and up to two clearly different `candidates`, safest first. */
export function selectRoutes(
  network: SafetyNetwork,
  shortestPath: TracedPath,
  candidates: Iterable<StreetPath>,
): ScoredRoute[] {
  const { graph } = network;
  const shortest = scoreRoute(network, addShape(shortestPath));
  const selected = [shortest];
  let candidateCount = 0;

  for (const path of candidates) {
    if (++candidateCount > MAX_CANDIDATE_COUNT) break;
    const minRatio =
      selected.length === 1 ? MIN_SECOND_ROUTE_DISTINCT_RATIO : MIN_THIRD_ROUTE_DISTINCT_RATIO;
    // Comparing edges is cheap, and rejects most candidates before their geometry is built.
    const minUnsharedRatio = UNSHARED_EDGE_MARGIN * minRatio;
    if (selected.some((other) => calculateUnsharedRatio(graph, path, other) < minUnsharedRatio))
      continue;

    const candidate = addShape(tracePath(graph, path));
    if (!selected.every(({ shape }) => isDistinctShape(candidate.shape, shape, minRatio))) continue;
    if (hasBacktrack(candidate.shape) && !hasBacktrack(shortest.shape)) continue;

    const route = scoreRoute(network, candidate);
    if (!isPadded(route, selected)) selected.push(route);
    if (selected.length === MAX_ROUTE_COUNT) break;
  }
  return rankRoutes(selected);
}
