// Tells walking towards a destination from standing still or heading away, in spite of GPS noise.
import { z } from 'zod';

import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { WALKING_SPEED_M_PER_S } from '../routing/route-candidate';
import { type LocationFix, locationFixSchema } from '../schemas/location';
import { MINUTE_MS, SECOND_MS } from '../time';

const walkSampleSchema = locationFixSchema.extend({
  /** The straight line to the destination. */
  distanceM: z.number(),
  /** `lengthM` identifies the route, because offsets on two routes cannot be compared. */
  route: z.object({ lengthM: z.number(), offsetM: z.number() }).nullable(),
});
export type WalkSample = z.infer<typeof walkSampleSchema>;

export const walkProgressSchema = z.object({
  /** When the walker last got nearer to the destination. */
  progressAt: z.number(),
  /** The fixes that will make the next sample. */
  pendingFixes: z.array(walkSampleSchema),
  /** The samples that no later one has improved on, oldest first. */
  samples: z.array(walkSampleSchema),
});
export type WalkProgress = z.infer<typeof walkProgressSchema>;

/** A sample is the median of this many fixes, so that two outliers in a row change nothing. */
const FIXES_PER_SAMPLE = 5;
const MAX_SAMPLE_COUNT = 60;
/** A longer interval between two fixes is a gap in the signal. */
const MAX_INTERVAL_MS = MINUTE_MS;
/** The walker's pace in a gap is unknown, so progress across one counts as at most this old. */
const MAX_GAP_PROGRESS_AGE_MS = 3 * MINUTE_MS;
const MIN_ERROR_M = 20;

export function createWalkProgress(progressAt: number): WalkProgress {
  return { progressAt, pendingFixes: [], samples: [] };
}

export function createWalkSample(
  fix: LocationFix,
  destination: Coordinates,
  route: WalkSample['route'],
): WalkSample {
  return { ...fix, distanceM: calculateDistanceM(fix, destination), route };
}

export function getRemainingDistanceM({ distanceM, route }: WalkSample): number {
  return Math.max(distanceM, route ? route.lengthM - route.offsetM : 0);
}

/** A phone reports the radius that holds 68% of fixes. Twice that holds 99%. */
function getErrorM({ accuracyM }: WalkSample): number {
  return Math.max(MIN_ERROR_M, 2 * accuracyM);
}

/** Returns how much nearer `to` is, along the route or directly, or 0 if noise could explain it. */
function calculateGainM(from: WalkSample, to: WalkSample): number {
  const routeGainM =
    from.route && from.route.lengthM === to.route?.lengthM
      ? Math.min(to.route.offsetM - from.route.offsetM, 2 * calculateDistanceM(from, to))
      : 0;
  const gainM = Math.max(routeGainM, from.distanceM - to.distanceM);
  return gainM >= getErrorM(from) + getErrorM(to) ? gainM : 0;
}

function selectMedian(fixes: WalkSample[]): WalkSample {
  const sumDistancesM = (fix: WalkSample) =>
    fixes.reduce((totalM, other) => totalM + calculateDistanceM(fix, other), 0);
  return fixes.reduce((best, fix) => (sumDistancesM(fix) <= sumDistancesM(best) ? fix : best));
}

function addSample({ progressAt, samples }: WalkProgress, sample: WalkSample): WalkProgress {
  const index = samples.findLastIndex((earlier) => calculateGainM(earlier, sample) > 0);
  const remainingSamples = [...samples.slice(index + 1), sample].slice(-MAX_SAMPLE_COUNT);
  const next = { progressAt, pendingFixes: [], samples: remainingSamples };
  const from = samples[index];
  if (!from) return next;

  // The gain may have been made well before it could be told from noise.
  const walkingMs = (calculateGainM(from, sample) / WALKING_SPEED_M_PER_S) * SECOND_MS;
  const estimatedAt = Math.min(sample.recordedAt, from.recordedAt + walkingMs);
  const isAcrossGap =
    from === samples.at(-1) && sample.recordedAt - from.recordedAt > MAX_INTERVAL_MS;
  const earliestAt = isAcrossGap ? sample.recordedAt - MAX_GAP_PROGRESS_AGE_MS : progressAt;
  return { ...next, progressAt: Math.max(progressAt, earliestAt, estimatedAt) };
}

/** Returns the progress after `fix`, and the sample that it completes, if any. */
export function trackProgress(
  progress: WalkProgress,
  fix: WalkSample,
): { progress: WalkProgress; sample: WalkSample | null } {
  const pendingFixes = [...progress.pendingFixes, fix].filter(
    ({ recordedAt }) => fix.recordedAt - recordedAt <= MAX_INTERVAL_MS,
  );
  if (pendingFixes.length < FIXES_PER_SAMPLE)
    return { progress: { ...progress, pendingFixes }, sample: null };
  const sample = selectMedian(pendingFixes);
  // With no earlier sample, the walker may have been walking until now.
  const known = progress.samples.length > 0 ? progress : createWalkProgress(sample.recordedAt);
  return { progress: addSample(known, sample), sample };
}
