import type { Coordinates } from '../geometry/coordinates';
import { isInsidePolygon } from '../geometry/polygon';
import type { RoutePlan } from '../schemas/route';
import { tracePath } from '../streets/street-path';
import { selectRoutes } from './route-selection';
import type { SafetyNetwork } from './safety-network';
import { calculateCoverage } from './scoring';
import { createUnscoredCandidate, findShortestPath, snapEndpoint } from './shortest-route';
import { generateViaPaths } from './via-paths';

export type PlannedRoutes = Pick<RoutePlan, 'candidates' | 'unscoredReason'>;

/** Returns up to three routes, safest first. Throws a RefusalError when there is none. */
export function planRoutes(
  network: SafetyNetwork,
  origin: Coordinates,
  destination: Coordinates,
): PlannedRoutes {
  const { graph, area } = network;
  const start = snapEndpoint(graph, origin, 'origin');
  const end = snapEndpoint(graph, destination, 'destination');
  const shortestPath = findShortestPath(graph, start, end);

  if (isInsidePolygon(destination, area.boundary)) {
    const viaPaths = generateViaPaths(network, start, end, shortestPath.lengthM);
    const routes = selectRoutes(network, shortestPath, viaPaths);
    // A destination just inside the boundary may be reached entirely along streets outside it.
    if (routes.some(({ samples }) => samples.some(({ isInside }) => isInside))) {
      const candidates = routes.map(({ traced, samples, score, distanceM }) => ({
        ...createUnscoredCandidate(graph, traced),
        score,
        coverage: calculateCoverage(area, samples, distanceM),
      }));
      return { candidates, unscoredReason: null };
    }
  }
  const candidates = [createUnscoredCandidate(graph, tracePath(graph, shortestPath))];
  return { candidates, unscoredReason: 'outside_area' };
}
