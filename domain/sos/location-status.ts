import { SECOND_MS } from '../time';

/** Three missed pings at the SOS rate. */
const LIVE_LOCATION_MAX_AGE_MS = 30 * SECOND_MS;

export type LocationStatus =
  { state: 'unavailable' } | { state: 'connecting' } | { state: 'live' | 'stale'; ageMs: number };

/**
 * Returns whether the walker's position is reaching the server. `confirmedFixAt` is server time.
 */
export function getLocationStatus(
  hasFix: boolean,
  confirmedFixAt: number | null,
  now: number,
): LocationStatus {
  if (confirmedFixAt === null) return { state: hasFix ? 'connecting' : 'unavailable' };
  const ageMs = Math.max(0, now - confirmedFixAt);
  return { state: hasFix && ageMs <= LIVE_LOCATION_MAX_AGE_MS ? 'live' : 'stale', ageMs };
}
