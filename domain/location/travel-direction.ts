import { calculateBearingDeg, calculateDistanceM } from '../geometry/coordinates';
import type { LocationFix } from '../schemas/location';
import { MINUTE_MS } from '../time';

export const DIRECTION_WINDOW_MS = MINUTE_MS;
const MIN_TRAVEL_DISTANCE_M = 25;

/**
 * Returns the bearing to `fix` from the newest of `pings` (oldest first) in the minute before it
 * that is farther away than the error of both can explain, or null when there is none.
 */
export function calculateTravelBearingDeg(
  pings: readonly LocationFix[],
  fix: LocationFix,
): number | null {
  const origin = pings.findLast((ping) => {
    const ageMs = fix.recordedAt - ping.recordedAt;
    const minDistanceM = Math.max(MIN_TRAVEL_DISTANCE_M, ping.accuracyM + fix.accuracyM);
    return (
      ageMs > 0 && ageMs <= DIRECTION_WINDOW_MS && calculateDistanceM(ping, fix) > minDistanceM
    );
  });
  return origin ? calculateBearingDeg(origin, fix) : null;
}
