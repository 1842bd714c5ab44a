import type { Coordinates } from '../geometry/coordinates';
import { hasSameItems } from '../has-same-items';
import { runAllSteps, type Steps } from '../incremental-task';
import { RefusalError } from '../refusal';
import type { MapFeature, Polygon } from '../schemas/feature';
import type { RouteCandidate, RoutePreferences } from '../schemas/route';
import type { StreetClosure } from '../schemas/street-closure';
import { selectOpenStreets } from '../streets/open-streets';
import { snapToStreet, type StreetGraph } from '../streets/street-graph';
import type { Town } from '../town/town';
import { type PlannedRoutes, planRoutesInSteps } from './route-planner';
import { createSafetyNetwork, type SafetyNetwork } from './safety-network';
import { selectScoringFeatures } from './scoring';
import { planShortestRoute, findShortestPath, snapEndpoint } from './shortest-route';

/** What the partnership has mapped. A feature that has not changed keeps its identity. */
export interface SafetyMap {
  features: readonly MapFeature[];
  boundary: Polygon | null;
  closures?: readonly StreetClosure[];
}

interface PlanRequest {
  origin: Coordinates;
  destination: Coordinates;
  preferences?: Partial<RoutePreferences>;
}

/** The planner of both the server and the phone. Each method throws a RefusalError for no route. */
export interface TownPlanner {
  planRoutes(safetyMap: SafetyMap, request: PlanRequest, atMs: number): PlannedRoutes;
  planRoutesInSteps(safetyMap: SafetyMap, request: PlanRequest, atMs: number): Steps<PlannedRoutes>;
  planShortestRoute(
    request: PlanRequest,
    atMs: number,
    closures?: SafetyMap['closures'],
  ): RouteCandidate;
}

/** An end whose nearest step-free way is this much farther than its nearest way needs the steps. */
const MAX_STEP_FREE_SNAP_EXCESS_M = 30;

/** Throws the ordinary refusal when there is no route even with steps. */
function requireStepFreeRoute(
  graph: StreetGraph,
  stepFreeGraph: StreetGraph,
  request: PlanRequest,
) {
  const [start, end] = (['origin', 'destination'] as const).map((role) => {
    const maxDistanceM =
      snapEndpoint(graph, request[role], role).snapDistanceM + MAX_STEP_FREE_SNAP_EXCESS_M;
    const position = snapToStreet(stepFreeGraph, request[role]);
    return position && position.snapDistanceM <= maxDistanceM ? position : null;
  });
  if (start && end && findShortestPath(stepFreeGraph, start, end)) return;
  planShortestRoute(graph, request.origin, request.destination);
  throw new RefusalError('no_step_free_route', 'Every path from origin to destination has steps');
}

/** Keeps the scored edges between calls, until the boundary or the features that count change. */
export function createTownPlanner(town: Pick<Town, 'config' | 'getStreetGraph'>): TownPlanner {
  const { timeZone } = town.config;
  let cached: { features: MapFeature[]; boundaryJson: string; network: SafetyNetwork } | undefined;

  function getNetwork(features: MapFeature[], boundary: Polygon): SafetyNetwork {
    const boundaryJson = JSON.stringify(boundary);
    if (cached?.boundaryJson !== boundaryJson || !hasSameItems(cached.features, features)) {
      const network = createSafetyNetwork(town.getStreetGraph(), features, boundary);
      cached = { features, boundaryJson, network };
    }
    return cached.network;
  }

  function getOpenGraph(
    request: PlanRequest,
    atMs: number,
    closures: SafetyMap['closures'],
  ): StreetGraph {
    const selectGraph = (isStepFree: boolean) =>
      selectOpenStreets(town.getStreetGraph(), { atMs, timeZone, isStepFree, closures });
    const graph = selectGraph(false);
    if (!request.preferences?.isStepFree) return graph;
    const stepFreeGraph = selectGraph(true);
    requireStepFreeRoute(graph, stepFreeGraph, request);
    return stepFreeGraph;
  }

  const planner: TownPlanner = {
    *planRoutesInSteps({ features, boundary, closures }, request, atMs) {
      if (!boundary || features.length === 0) {
        const candidates = [planner.planShortestRoute(request, atMs, closures)];
        return { candidates, unscoredReason: 'no_boundary', canPlanThroughCentre: false };
      }
      const { origin, destination, preferences } = request;
      const graph = getOpenGraph(request, atMs, closures);
      yield;
      const network = getNetwork(selectScoringFeatures(features, atMs, timeZone), boundary);
      yield;
      return yield* planRoutesInSteps(
        { ...network, graph },
        origin,
        destination,
        preferences?.isThroughCentre,
      );
    },
    planRoutes: (...args) => runAllSteps(planner.planRoutesInSteps(...args)),
    planShortestRoute: (request, atMs, closures) =>
      planShortestRoute(getOpenGraph(request, atMs, closures), request.origin, request.destination),
  };
  return planner;
}
