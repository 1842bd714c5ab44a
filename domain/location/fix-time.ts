import type { LocationFix } from '../schemas/location';
import { SECOND_MS } from '../time';

const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;

/**
 * Dates a fix from a phone whose clock is ahead at `receivedAt`, when the server stored it.
 * Otherwise it would stay "live" after that phone had stopped publishing.
 */
export function limitFixTime<Fix extends LocationFix>(fix: Fix, receivedAt = Infinity): Fix {
  const isAhead = fix.recordedAt > receivedAt + CLOCK_TOLERANCE_MS;
  return isAhead ? { ...fix, recordedAt: receivedAt } : fix;
}

/** Returns `first` when both have the same time. */
export function selectNewerFix(
  first: LocationFix | null,
  second: LocationFix | null,
): LocationFix | null {
  return first && first.recordedAt >= (second?.recordedAt ?? 0) ? first : second;
}
