import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import type { RouteCandidate } from '../schemas/route';
import { ARRIVAL_RADIUS_M, MAX_ACCURACY_M } from './route-progress';

/** A start that the walker chose has an `accuracyM` of 0. */
export interface RouteOrigin extends Coordinates {
  accuracyM: number;
}

/** With a larger error, the walker may be on another street. */
const MAX_ORIGIN_ACCURACY_M = 100;
/** A nearer walker rejoins the line, or is rerouted once they start. */
const REPLAN_DISTANCE_M = 100;
const MIN_ROUTE_DISTANCE_M = 10;

export function isCoarseOrigin({ accuracyM }: RouteOrigin): boolean {
  return accuracyM > MAX_ORIGIN_ACCURACY_M;
}

/** Returns whether routes that were planned from `origin` are wrong for a walker at `position`. */
export function shouldReplaceOrigin(
  origin: RouteOrigin,
  position: RouteOrigin,
  destination: Coordinates,
): boolean {
  if (isCoarseOrigin(position)) return false;
  if (isAtDestination(origin, destination)) return !isAtDestination(position, destination);
  return isCoarseOrigin(origin) || calculateDistanceM(origin, position) > REPLAN_DISTANCE_M;
}

export function isAtDestination(origin: RouteOrigin, destination: Coordinates): boolean {
  return (
    origin.accuracyM <= MAX_ACCURACY_M &&
    calculateDistanceM(origin, destination) <= ARRIVAL_RADIUS_M
  );
}

/** Both ends of such a route snapped to the same part of a street. */
export function isEmptyRoute({ distanceM }: RouteCandidate): boolean {
  return distanceM < MIN_ROUTE_DISTANCE_M;
}
