import { calculateDistanceM } from '../geometry/coordinates';
import type { LocationFix } from '../schemas/location';
import { SECOND_MS } from '../time';

export interface FixFilterState {
  fix: LocationFix;
  /** The last fix that disagreed with `fix`. If the next one agrees with it, `fix` was the outlier. */
  alternativeFix: LocationFix | null;
}

/** Any newer fix replaces one this old, so that the filter cannot hold a wrong position. */
const MAX_HOLD_MS = 60 * SECOND_MS;
const ACCURATE_FIX_RADIUS_M = 100;
/** Faster than a car on a motorway, because a walker in danger may be in one. */
const MAX_PLAUSIBLE_SPEED_M_PER_S = 60;
/** The furthest that GPS is expected to move a position that came from Wi-Fi. */
const MAX_CORRECTION_M = 1_000;

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const minDistanceM = calculateDistanceM(from, to) - from.accuracyM - to.accuracyM;
  const intervalS = (to.recordedAt - from.recordedAt) / SECOND_MS;
  return intervalS > 0 && minDistanceM <= MAX_PLAUSIBLE_SPEED_M_PER_S * intervalS;
}

function applyFix(state: FixFilterState, candidate: LocationFix): FixFilterState {
  const { fix, alternativeFix } = state;
  const intervalMs = candidate.recordedAt - fix.recordedAt;
  if (intervalMs <= 0) return state;
  const isInaccurate = candidate.accuracyM > Math.max(ACCURATE_FIX_RADIUS_M, 2 * fix.accuracyM);
  if (isInaccurate && intervalMs < MAX_HOLD_MS) return state;
  if (isReachable(fix, candidate)) return { fix: candidate, alternativeFix: null };

  const isCorrection =
    candidate.accuracyM <= fix.accuracyM && calculateDistanceM(fix, candidate) <= MAX_CORRECTION_M;
  const isConfirmed = alternativeFix !== null && isReachable(alternativeFix, candidate);
  return isCorrection || isConfirmed || intervalMs >= MAX_HOLD_MS
    ? { fix: candidate, alternativeFix: fix }
    : { fix, alternativeFix: candidate };
}

/** Finds the best current position after a batch of fixes, which may be late or out of order. */
export function filterFixes(
  state: FixFilterState | null,
  batch: readonly LocationFix[],
): FixFilterState | null {
  return [...batch]
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .reduce(
      (current, fix) => (current ? applyFix(current, fix) : { fix, alternativeFix: null }),
      state,
    );
}
