import type { Coordinates } from '../geometry/coordinates';
import { encodePolyline } from '../geometry/polyline';
import { MAX_STREET_DISTANCE_M } from '../limits';
import { RefusalError } from '../refusal';
import type { RouteCandidate } from '../schemas/route';
import { snapToStreet, type StreetGraph, type StreetPosition } from '../streets/street-graph';
import {
  findPathInTree,
  type StreetPath,
  type TracedPath,
  tracePath,
} from '../streets/street-path';
import { searchStreets } from '../streets/street-search';
import { estimateDistanceM } from '../streets/topology';
import { buildRouteSteps } from './route-steps';

export const WALKING_SPEED_M_PER_S = 1.35;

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

export function findShortestPath(
  { topology }: StreetGraph,
  start: StreetPosition,
  end: StreetPosition,
): StreetPath {
  const tree = searchStreets(topology, start, {
    goal: end,
    getRemainingM: (junction) => estimateDistanceM(topology, junction, end),
  });
  const path = findPathInTree(topology, tree, end);
  if (!path) throw new RefusalError('no_route', 'No path connects origin and destination');
  return path;
}

export function createUnscoredCandidate(graph: StreetGraph, traced: TracedPath): RouteCandidate {
  const { path, line } = traced;
  return {
    polyline: encodePolyline(line),
    distanceM: Math.round(path.lengthM),
    durationS: Math.round(path.lengthM / WALKING_SPEED_M_PER_S),
    score: null,
    coverage: null,
    steps: buildRouteSteps(graph, traced),
  };
}

/** Returns the shortest route, unscored. Throws a RefusalError when there is none. */
export function planShortestRoute(
  graph: StreetGraph,
  origin: Coordinates,
  destination: Coordinates,
): RouteCandidate {
  const start = snapEndpoint(graph, origin, 'origin');
  const end = snapEndpoint(graph, destination, 'destination');
  return createUnscoredCandidate(graph, tracePath(graph, findShortestPath(graph, start, end)));
}
