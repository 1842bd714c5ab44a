import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { measureDoorToDoor, WALKING_SPEED_M_PER_S } from '../routing/route-candidate';
import { getGuidance, type Guidance } from './guidance';
import type { ActiveWalk } from './walk';

const NEAR_END_DISTANCE_M = 100;

/** Past the line's end, what remains is the straight line from `position` to the destination. */
export function getWalkGuidance(walk: ActiveWalk, position: Coordinates | null): Guidance {
  const { destination, route, progress } = walk;
  const guidance = getGuidance(route, progress.offsetM);
  if (progress.status !== 'past_end') {
    const { distanceM, durationS } = measureDoorToDoor({
      distanceM: guidance.remainingDistanceM,
      durationS: guidance.remainingDurationS,
      approachM: progress.hasJoined ? 0 : route.approachM,
      shortfallM: route.shortfallM,
    });
    return { ...guidance, remainingDistanceM: distanceM, remainingDurationS: durationS };
  }
  const remainingDistanceM = position
    ? calculateDistanceM(position, destination)
    : route.shortfallM;
  const remainingDurationS = remainingDistanceM / WALKING_SPEED_M_PER_S;
  return { ...guidance, remainingDistanceM, remainingDurationS };
}

/** Returns whether the walker may already be at the destination, such as at another entrance. */
export function isNearEnd(walk: ActiveWalk, position: Coordinates | null): boolean {
  const { destination, route, progress } = walk;
  return (
    route.distanceM - progress.offsetM <= NEAR_END_DISTANCE_M ||
    (position !== null && calculateDistanceM(position, destination) <= NEAR_END_DISTANCE_M)
  );
}
