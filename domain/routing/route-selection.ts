import type { Steps } from '../incremental-task';
import type { StreetGraph } from '../streets/street-graph';
import {
  listPathLegs,
  type PathLeg,
  type StreetPath,
  type TracedPath,
  tracePath,
} from '../streets/street-path';
import { getEdgeIndex } from '../streets/topology';
import {
  createRouteShape,
  isDistinctShape,
  measureHairpinM,
  type RouteShape,
  SHAPE_INTERVAL_M,
} from './route-shape';
import { countTurns } from './route-turns';
import { calculateUtility } from './route-utility';
import { assessSample, type SafetyNetwork } from './safety-network';
import {
  calculateRouteScore,
  compareRoutes,
  rankRoutes,
  type RouteSample,
  SAMPLE_INTERVAL_M,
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
  isolatedM: number;
  turnCount: number;
  utility: number;
}

const MAX_ROUTE_COUNT = 3;
/** Bounds the work spent on a pair that has few real alternatives. */
const MAX_CANDIDATE_COUNT = 200;
const CANDIDATES_PER_STEP = 5;
/**
 * The fraction of a route that must be distinct from each other route. It is lower for a safer
 * route.
 */
const MIN_SECOND_ROUTE_DISTINCT_RATIO = 0.1;
const MIN_THIRD_ROUTE_DISTINCT_RATIO = 0.2;
/** Routes split and merge gradually, so the fraction on unshared edges must be higher than that. */
const UNSHARED_EDGE_MARGIN = 1.4;
/** A smaller difference in isolated metres does not distinguish two routes. */
const MIN_ISOLATION_DIFFERENCE_M = 20;
/** A longer hairpin is rejected, unless the shortest route shows that it is unavoidable. */
const MAX_HAIRPIN_M = 30;

function addShape(traced: TracedPath): TracedRoute {
  return { traced, shape: createRouteShape(traced.line, traced.offsetsM) };
}

function sumOverLegs(
  legs: readonly PathLeg[],
  getValuePerM: (edgeIndex: number) => number,
): number {
  return legs.reduce((sum, leg) => sum + getValuePerM(leg.edge.index) * (leg.endM - leg.startM), 0);
}

function scoreRoute(
  network: SafetyNetwork,
  { traced, shape }: TracedRoute,
  shortestM: number,
): ScoredRoute {
  const { path, legs, line, offsetsM } = traced;
  const samples = sampleRoute(network.area, line, offsetsM);
  const hasArc = new Uint8Array(network.graph.topology.endJunctions.length);
  for (const arc of path.arcs) hasArc[arc] = 1;
  const measures = {
    lengthM: path.lengthM,
    pointMetres: sumOverLegs(legs, network.getEdgePoints),
    isolatedM: sumOverLegs(legs, network.getEdgeIsolation),
    turnCount: countTurns(line, offsetsM),
  };
  return {
    traced,
    shape,
    hasArc,
    samples,
    isolatedM: measures.isolatedM,
    turnCount: measures.turnCount,
    score: calculateRouteScore(samples),
    distanceM: Math.round(path.lengthM),
    utility: calculateUtility(measures, shortestM),
  };
}

function calculateUnsharedRatio(graph: StreetGraph, path: StreetPath, other: ScoredRoute): number {
  let unsharedM = 0;
  for (const arc of path.arcs) {
    if (!other.hasArc[arc]) unsharedM += graph.topology.lengthsM[getEdgeIndex(arc)]!;
  }
  return unsharedM / path.lengthM;
}

/** Returns the shape of `path`, or null when it mostly follows one of `others`. */
function traceDistinctRoute(
  graph: StreetGraph,
  path: StreetPath,
  others: readonly ScoredRoute[],
  minRatio: number,
): TracedRoute | null {
  // Comparing edges is cheap, and rejects most candidates before their geometry is built.
  const minUnsharedRatio = UNSHARED_EDGE_MARGIN * minRatio;
  if (others.some((other) => calculateUnsharedRatio(graph, path, other) < minUnsharedRatio))
    return null;
  const route = addShape(tracePath(graph, path));
  return others.every(({ shape }) => isDistinctShape(route.shape, shape, minRatio)) ? route : null;
}

function isLessIsolated(isolatedM: number, other: ScoredRoute): boolean {
  return isolatedM <= other.isolatedM - MIN_ISOLATION_DIFFERENCE_M;
}

/** Returns the score of `route` from the features that have a line of sight to it. */
function calculateVisibleScore({ traced: { legs }, samples }: ScoredRoute): number {
  let legIndex = 0;
  const visibleSamples = samples.map((sample, index) => {
    while (legIndex < legs.length - 1 && legs[legIndex]!.endM < index * SAMPLE_INTERVAL_M)
      legIndex++;
    return { ...sample, points: assessSample(legs[legIndex]!.edge, sample).points };
  });
  return calculateRouteScore(visibleSamples);
}

/**
 * Omits the routes whose score would rank them above the route of greatest utility. The shortest is
 * retained, unless its rank depends on features with no line of sight to it.
 */
function omitOverratedRoutes(routes: readonly ScoredRoute[], shortest: ScoredRoute): ScoredRoute[] {
  const best = routes.reduce((first, second) => (second.utility > first.utility ? second : first));
  return routes.filter((route) => {
    if (compareRoutes(route, best) >= 0) return true;
    if (route !== shortest) return false;
    if (!isLessIsolated(best.isolatedM, shortest)) return true;
    const visibleScore = calculateVisibleScore(shortest);
    return visibleScore === shortest.score || visibleScore > calculateVisibleScore(best);
  });
}

/** Returns up to three of `shortestPath` and `candidates` that clearly differ, safest first. */
export function* selectRoutesInSteps(
  network: SafetyNetwork,
  shortestPath: TracedPath,
  candidates: Iterable<StreetPath>,
): Steps<ScoredRoute[]> {
  const { graph } = network;
  const shortestM = shortestPath.path.lengthM;
  const shortest = scoreRoute(network, addShape(shortestPath), shortestM);
  const maxHairpinM = Math.max(MAX_HAIRPIN_M, measureHairpinM(shortest.shape) + SHAPE_INTERVAL_M);
  let selected = [shortest];
  let candidateCount = 0;

  function getMinDistinctRatio(path: StreetPath): number {
    if (selected.some((route) => route !== shortest)) return MIN_THIRD_ROUTE_DISTINCT_RATIO;
    // A route that avoids an underpass is offered even when it is otherwise not distinct.
    const isolatedM = sumOverLegs(listPathLegs(graph, path), network.getEdgeIsolation);
    return isLessIsolated(isolatedM, shortest) ? 0 : MIN_SECOND_ROUTE_DISTINCT_RATIO;
  }

  for (const path of candidates) {
    if (++candidateCount > MAX_CANDIDATE_COUNT) break;
    if (candidateCount % CANDIDATES_PER_STEP === 0) yield;
    const candidate = traceDistinctRoute(graph, path, selected, getMinDistinctRatio(path));
    if (!candidate || measureHairpinM(candidate.shape) > maxHairpinM) continue;

    yield;
    selected = omitOverratedRoutes(
      [...selected, scoreRoute(network, candidate, shortestM)],
      shortest,
    );
    if (selected.length === MAX_ROUTE_COUNT) break;
  }
  return rankRoutes(selected);
}
