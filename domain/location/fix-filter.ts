import { calculateDistanceM } from '../geometry/coordinates';
import type { LocationFix } from '../schemas/location';
import { SECOND_MS } from '../time';

/** Any newer fix replaces one this old, so that the filter cannot hold a wrong position. */
const MAX_HOLD_MS = 60 * SECOND_MS;
const ACCURATE_FIX_RADIUS_M = 100;
/** Faster than a car on a motorway, because a walker in danger may be in one. */
const MAX_PLAUSIBLE_SPEED_M_PER_S = 60;

function shouldReplaceFix(current: LocationFix, candidate: LocationFix): boolean {
  const intervalMs = candidate.recordedAt - current.recordedAt;
  if (intervalMs <= 0) return false;
  if (intervalMs >= MAX_HOLD_MS) return true;

  const isLessAccurate = candidate.accuracyM > current.accuracyM;
  if (!isLessAccurate) return true;
  if (candidate.accuracyM > Math.max(ACCURATE_FIX_RADIUS_M, 2 * current.accuracyM)) return false;

  const minDistanceM =
    calculateDistanceM(current, candidate) - current.accuracyM - candidate.accuracyM;
  return minDistanceM / (intervalMs / SECOND_MS) <= MAX_PLAUSIBLE_SPEED_M_PER_S;
}

/** Returns the best current position after a batch of fixes, which may be late or out of order. */
export function selectLatestFix(
  current: LocationFix | null,
  batch: readonly LocationFix[],
): LocationFix | null {
  let latest = current;
  for (const fix of [...batch].sort((first, second) => first.recordedAt - second.recordedAt)) {
    if (!latest || shouldReplaceFix(latest, fix)) latest = fix;
  }
  return latest;
}
