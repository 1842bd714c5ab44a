import type { Coordinates } from '../geometry/coordinates';
import { MAX_STREET_DISTANCE_M } from '../limits';
import { RefusalError } from '../refusal';
import type { RouteCandidate } from '../schemas/route';
import { snapToStreet, type StreetGraph, type StreetPosition } from '../streets/street-graph';
import { findPathInTree, type StreetPath, tracePath } from '../streets/street-path';
import { searchStreets } from '../streets/street-search';
import { estimateDistanceM } from '../streets/topology';
import { createUnscoredCandidate } from './route-candidate';

/** Throws a RefusalError when `position` is too far from every street. */
export function snapEndpoint(
  graph: StreetGraph,
  position: Coordinates,
  role: 'origin' | 'destination',
): StreetPosition {
  const streetPosition = snapToStreet(graph, position);
  if (streetPosition) return streetPosition;
  throw new RefusalError(
    `${role}_off_street`,
    `${role} is more than ${MAX_STREET_DISTANCE_M} m from any street`,
  );
}

/** Returns null when no path connects `start` and `end`. */
export function findShortestPath(
  { topology }: StreetGraph,
  start: StreetPosition,
  end: StreetPosition,
): StreetPath | null {
  const tree = searchStreets(topology, start, {
    goal: end,
    getRemainingM: (junction) => estimateDistanceM(topology, junction, end),
  });
  return findPathInTree(topology, tree, end);
}

/** Throws a RefusalError when no path connects `start` and `end`. */
export function requireShortestPath(
  graph: StreetGraph,
  start: StreetPosition,
  end: StreetPosition,
): StreetPath {
  const path = findShortestPath(graph, start, end);
  if (!path) throw new RefusalError('no_route', 'No path connects origin and destination');
  return path;
}

/** Returns the shortest route, unscored. Throws a RefusalError when there is none. */
export function planShortestRoute(
  graph: StreetGraph,
  origin: Coordinates,
  destination: Coordinates,
): RouteCandidate {
  const start = snapEndpoint(graph, origin, 'origin');
  const end = snapEndpoint(graph, destination, 'destination');
  return createUnscoredCandidate(
    graph,
    tracePath(graph, requireShortestPath(graph, start, end)),
    end,
  );
}
