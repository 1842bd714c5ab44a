import { calculateDistanceM } from '../geometry/coordinates';
import type { LocationFix, PingContext } from '../schemas/location';
import { MINUTE_MS, SECOND_MS } from '../time';

const PING_INTERVAL_MS = 30 * SECOND_MS;
const SOS_PING_INTERVAL_MS = 10 * SECOND_MS;
/** A fix that comes slightly early must not postpone the ping by a whole fix interval. */
const FIX_JITTER_MS = SECOND_MS / 2;
const PING_DISTANCE_M = 25;
const STALE_LOCATION_MS = 2 * MINUTE_MS;

export function isPingDue(lastPing: LocationFix, fix: LocationFix, context: PingContext): boolean {
  const intervalMs = context === 'sos' ? SOS_PING_INTERVAL_MS : PING_INTERVAL_MS;
  // The difference is negative after a correction of a phone clock that was ahead.
  return (
    Math.abs(fix.recordedAt - lastPing.recordedAt) >= intervalMs - FIX_JITTER_MS ||
    calculateDistanceM(lastPing, fix) >= PING_DISTANCE_M
  );
}

export function isLocationStale(recordedAt: number, now: number): boolean {
  return now - recordedAt > STALE_LOCATION_MS;
}
