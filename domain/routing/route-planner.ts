import type { Coordinates } from '../geometry/coordinates';
import { isInsidePolygon } from '../geometry/polygon';
import { sampleLine } from '../geometry/polyline';
import { runAllSteps, type Steps } from '../incremental-task';
import type { RoutePlan } from '../schemas/route';
import { tracePath } from '../streets/street-path';
import { createScoredCandidates, createUnscoredCandidate } from './route-candidate';
import { selectRoutesInSteps } from './route-selection';
import type { SafetyNetwork } from './safety-network';
import { SAMPLE_INTERVAL_M } from './scoring';
import { requireShortestPath, snapEndpoint } from './shortest-route';
import { findViaPathsInSteps } from './via-paths';

export type PlannedRoutes = Pick<
  RoutePlan,
  'candidates' | 'unscoredReason' | 'canPlanThroughCentre'
>;

/** Returns up to three routes, safest first. Throws a RefusalError when there is none. */
export function* planRoutesInSteps(
  network: SafetyNetwork,
  origin: Coordinates,
  destination: Coordinates,
  isThroughCentre = false,
): Steps<PlannedRoutes> {
  const { graph, area } = network;
  const isInside = (point: Coordinates) => isInsidePolygon(point, area.boundary);
  const start = snapEndpoint(graph, origin, 'origin');
  const end = snapEndpoint(graph, destination, 'destination');
  const shortest = tracePath(graph, requireShortestPath(graph, start, end));

  if (isThroughCentre || isInside(destination)) {
    yield;
    const viaPaths = yield* findViaPathsInSteps(network, start, end, shortest.path.lengthM);
    yield;
    const routes = yield* selectRoutesInSteps(network, shortest, viaPaths);
    // A destination just inside the boundary may be reached entirely along streets outside it.
    if (routes.some(({ samples }) => samples.some((sample) => sample.isInside))) {
      yield;
      const candidates = createScoredCandidates(network, routes, end);
      return { candidates, unscoredReason: null, canPlanThroughCentre: false };
    }
  }
  return {
    candidates: [createUnscoredCandidate(graph, shortest, end)],
    unscoredReason: 'outside_area',
    canPlanThroughCentre: sampleLine(shortest.line, SAMPLE_INTERVAL_M).some(isInside),
  };
}

export function planRoutes(...args: Parameters<typeof planRoutesInSteps>): PlannedRoutes {
  return runAllSteps(planRoutesInSteps(...args));
}
