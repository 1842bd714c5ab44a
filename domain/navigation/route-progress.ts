import { z } from 'zod';

import type { Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, projectOntoLine, sliceLine } from '../geometry/polyline';
import type { LocationFix } from '../schemas/location';
import { SECOND_MS } from '../time';

export const routeProgressSchema = z.object({
  /** `approaching` means that the walker has yet to reach the line, as from inside a building. */
  status: z.enum(['approaching', 'on_route', 'off_route', 'arrived']),
  /** The distance walked along the line. */
  offsetM: z.number(),
  /** The time of the latest fix that matched the line, or of the start. */
  matchedAt: z.number(),
  /** False until a fix has matched the line. */
  hasJoined: z.boolean(),
  /** The least distance to the line before joining it. */
  closestDistanceM: z.number().nullable(),
  /** The current run of consecutive fixes that did not match. */
  misses: z.object({ count: z.number(), firstAt: z.number() }).nullable(),
});
export type RouteProgress = z.infer<typeof routeProgressSchema>;

const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 20 * SECOND_MS;
const MIN_TOLERANCE_M = 30;
const ARRIVAL_DISTANCE_M = 15;

// A fix is matched only near the current offset, so that a later part of the route that passes
// close by is not taken for progress.
const LOOK_BEHIND_M = 30;
const LOOK_AHEAD_M = 30;
/** Smaller backward movements are GPS noise, and would repeat a turn that was just made. */
const MIN_BACKTRACK_M = 15;

// After a short cut or a gap in the fixes, the walker is found further along the line.
const REJOIN_MISS_COUNT = 3;
const MIN_REJOIN_DISTANCE_M = 150;
const RUNNING_SPEED_M_PER_S = 3;

const OFF_ROUTE_MISS_COUNT = 4;
const OFF_ROUTE_DELAY_MS = 5 * SECOND_MS;

export function createRouteProgress(startedAt: number): RouteProgress {
  return {
    status: 'on_route',
    offsetM: 0,
    matchedAt: startedAt,
    hasJoined: false,
    closestDistanceM: null,
    misses: null,
  };
}

/** Returns whether `fix` is too inaccurate or too old to say where on the route the walker is. */
export function isWeakFix(fix: LocationFix, now: number): boolean {
  return fix.accuracyM > MAX_ACCURACY_M || now - fix.recordedAt > MAX_FIX_AGE_MS;
}

function getToleranceM(fix: LocationFix): number {
  return Math.max(MIN_TOLERANCE_M, fix.accuracyM);
}

/** Returns the offset of `fix` on the line between `fromM` and `toM`, or null if it is too far off. */
function matchFix(line: readonly Coordinates[], fix: LocationFix, fromM: number, toM: number) {
  const startM = Math.max(0, fromM);
  const { offsetM, distanceM } = projectOntoLine(fix, sliceLine(line, startM, toM));
  return distanceM <= getToleranceM(fix) ? startM + offsetM : null;
}

function findOffsetM(line: readonly Coordinates[], progress: RouteProgress, fix: LocationFix) {
  const { offsetM, matchedAt, misses } = progress;
  const nearbyOffsetM = matchFix(line, fix, offsetM - LOOK_BEHIND_M, offsetM + LOOK_AHEAD_M);
  if (nearbyOffsetM !== null || (misses?.count ?? 0) + 1 < REJOIN_MISS_COUNT) return nearbyOffsetM;

  const elapsedS = (fix.recordedAt - matchedAt) / SECOND_MS;
  const reachM = Math.max(MIN_REJOIN_DISTANCE_M, elapsedS * RUNNING_SPEED_M_PER_S);
  return matchFix(line, fix, offsetM - reachM, offsetM + reachM);
}

function recordMiss(
  line: readonly Coordinates[],
  progress: RouteProgress,
  fix: LocationFix,
): RouteProgress {
  const misses = {
    count: (progress.misses?.count ?? 0) + 1,
    firstAt: progress.misses?.firstAt ?? fix.recordedAt,
  };
  const isSustained =
    misses.count >= OFF_ROUTE_MISS_COUNT && fix.recordedAt - misses.firstAt >= OFF_ROUTE_DELAY_MS;
  if (progress.hasJoined) {
    return { ...progress, misses, status: isSustained ? 'off_route' : 'on_route' };
  }

  const { distanceM } = projectOntoLine(fix, sliceLine(line, 0, LOOK_AHEAD_M));
  const closestDistanceM = Math.min(distanceM, progress.closestDistanceM ?? Infinity);
  const isMovingAway = distanceM > closestDistanceM + getToleranceM(fix);
  const status = isSustained && isMovingAway ? 'off_route' : 'approaching';
  return { ...progress, misses, closestDistanceM, status };
}

/** Returns the progress of a walker who is known to be `offsetM` along `line` at time `now`. */
export function moveToOffset(
  line: readonly Coordinates[],
  offsetM: number,
  now: number,
): RouteProgress {
  const hasArrived = calculateLineLengthM(line) - offsetM <= ARRIVAL_DISTANCE_M;
  return {
    ...createRouteProgress(now),
    status: hasArrived ? 'arrived' : 'on_route',
    offsetM,
    hasJoined: true,
  };
}

/** Returns the progress along `line` after `fix`. A weak fix changes nothing. */
export function advanceProgress(
  line: readonly Coordinates[],
  progress: RouteProgress,
  fix: LocationFix,
  now: number,
): RouteProgress {
  if (progress.status === 'arrived' || isWeakFix(fix, now)) return progress;

  const offsetM = findOffsetM(line, progress, fix);
  if (offsetM === null) return recordMiss(line, progress, fix);
  const isNoise = offsetM < progress.offsetM && progress.offsetM - offsetM < MIN_BACKTRACK_M;
  return moveToOffset(line, isNoise ? progress.offsetM : offsetM, fix.recordedAt);
}
