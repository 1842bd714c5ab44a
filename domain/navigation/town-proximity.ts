import { type Coordinates, expandBounds, isWithinBounds } from '../geometry/coordinates';
import { MAX_STREET_DISTANCE_M } from '../limits';
import type { TownConfig } from '../schemas/town';

/** Returns whether `position` is close enough to the town's streets for a route to start there. */
export function isNearTown(position: Coordinates, town: Pick<TownConfig, 'bounds'>): boolean {
  return isWithinBounds(position, expandBounds(town.bounds, MAX_STREET_DISTANCE_M));
}
