// Distinguishes movement towards a destination from no movement or movement away, despite GPS
// noise.
import { z } from 'zod';

import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { type LocationFix, locationFixSchema } from '../schemas/location';
import { MINUTE_MS, SECOND_MS } from '../time';

const walkSampleSchema = locationFixSchema.extend({
  /** The straight line to the destination. */
  distanceM: z.number(),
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
/** More than one, because noise can hide a walker's progress for 30 s. */
const RECENT_SAMPLE_COUNT = 4;
const MAX_PENDING_FIX_AGE_MS = MINUTE_MS;

// A phone reports the radius that holds 68% of its fixes. These gains are multiples of the combined
// radius of two samples.
/** Six standard deviations, because a 10-minute stop gives thousands of noisy sample pairs. */
const HIGH_CONFIDENCE_GAIN = { accuracyRatio: 4, minM: 40 };
const LOW_CONFIDENCE_GAIN = { accuracyRatio: 1.5, minM: 15 };
/**
 * Below this, two samples may be of one position, even when one of them is the noisiest of a stop.
 */
const DISTINCT_GAIN = { accuracyRatio: 2.5, minM: 25 };
const FAST_PACE_M_PER_S = 2;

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

/** Returns how much nearer `to` is than `from`, along the route or directly. */
function calculateGainM(from: WalkSample, to: WalkSample): number {
  // The remaining route distance can jump, as at a reroute, so the displacement must confirm the
  // gain.
  const routeGainM =
    from.route && to.route
      ? Math.min(
          getRemainingDistanceM(from) - getRemainingDistanceM(to),
          calculateDistanceM(from, to),
        )
      : 0;
  return Math.max(routeGainM, from.distanceM - to.distanceM);
}

function exceedsGainThreshold(
  from: WalkSample,
  to: WalkSample,
  threshold: typeof HIGH_CONFIDENCE_GAIN,
): boolean {
  const accuracyM = Math.hypot(from.accuracyM, to.accuracyM);
  return calculateGainM(from, to) >= Math.max(threshold.minM, threshold.accuracyRatio * accuracyM);
}

/** Returns whether the samples show progress at the low-confidence threshold. */
export function isLikelyAdvancing({ samples }: WalkProgress): boolean {
  return samples.slice(-RECENT_SAMPLE_COUNT).some((recent) => {
    const gainCount = samples.filter((earlier) =>
      exceedsGainThreshold(earlier, recent, LOW_CONFIDENCE_GAIN),
    ).length;
    return gainCount > samples.length / 2;
  });
}

function selectMedian(fixes: WalkSample[]): WalkSample {
  const sumDistancesM = (fix: WalkSample) =>
    fixes.reduce((totalM, other) => totalM + calculateDistanceM(fix, other), 0);
  return fixes.reduce((best, fix) => (sumDistancesM(fix) <= sumDistancesM(best) ? fix : best));
}

function addSample({ progressAt, samples }: WalkProgress, sample: WalkSample): WalkProgress {
  const index = samples.findLastIndex((earlier) =>
    exceedsGainThreshold(earlier, sample, HIGH_CONFIDENCE_GAIN),
  );
  const laterSamples = [...samples.slice(index + 1), sample].slice(-MAX_SAMPLE_COUNT);
  const next = { progressAt, pendingFixes: [], samples: laterSamples };
  if (index < 0) return next;
  // A gain can reach high confidence long after it occurred, so its time is that of the first
  // sample at this position.
  const first =
    laterSamples.find((earlier) => !exceedsGainThreshold(earlier, sample, DISTINCT_GAIN)) ?? sample;
  if (first.recordedAt <= progressAt) return next;
  const remainderMs = (calculateGainM(first, sample) / FAST_PACE_M_PER_S) * SECOND_MS;
  const gainedAt = Math.min(sample.recordedAt, first.recordedAt + remainderMs);
  return { ...next, progressAt: Math.max(progressAt, gainedAt) };
}

/** Returns the progress after `fix`, and the sample that it completes, if any. */
export function trackProgress(
  progress: WalkProgress,
  fix: WalkSample,
): { progress: WalkProgress; sample: WalkSample | null } {
  const pendingFixes = [...progress.pendingFixes, fix].filter(
    ({ recordedAt }) => fix.recordedAt - recordedAt <= MAX_PENDING_FIX_AGE_MS,
  );
  if (pendingFixes.length < FIXES_PER_SAMPLE)
    return { progress: { ...progress, pendingFixes }, sample: null };
  const sample = selectMedian(pendingFixes);
  // With no earlier sample, the walker may have been walking until now.
  const known = progress.samples.length > 0 ? progress : createWalkProgress(sample.recordedAt);
  return { progress: addSample(known, sample), sample };
}
