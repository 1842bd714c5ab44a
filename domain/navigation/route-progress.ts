import { z } from 'zod';

import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, projectOntoLine, sliceLine } from '../geometry/polyline';
import type { LocationFix } from '../schemas/location';
import { SECOND_MS } from '../time';

export const routeProgressSchema = z.object({
  /**
   * `approaching` means that the walker has yet to reach the line, as from inside a building.
   * `past_end` means that they are between the line's end and a destination that it stops short of.
   */
  status: z.enum(['approaching', 'on_route', 'off_route', 'past_end', 'arrived']),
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
  /** The time of the first of the current run of fixes that are near the destination. */
  nearSince: z.number().nullable().default(null),
});
export type RouteProgress = z.infer<typeof routeProgressSchema>;

/** A route's line, and the destination that the line ends as near to as the streets allow. */
export interface RouteGeometry {
  line: readonly Coordinates[];
  destination: Coordinates;
}

export const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 20 * SECOND_MS;
const MIN_TOLERANCE_M = 30;

/** The distance left along the line at which its end is reached. */
const LINE_END_DISTANCE_M = 15;
/** A walker this near the destination is at it, wherever the line is. */
export const ARRIVAL_RADIUS_M = 20;
/** A line that ends within this distance reaches its destination. A larger gap is a shortfall. */
const MAX_ARRIVAL_SHORTFALL_M = 50;
const OFF_LINE_ARRIVAL_DELAY_MS = 3 * SECOND_MS;
/** Longer than it takes to walk through the arrival radius on a part of the line that passes it. */
const ON_LINE_ARRIVAL_DELAY_MS = 35 * SECOND_MS;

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

/**
 * `originDistanceM` is how far from the line's start the walker was when the route was planned, so
 * that one who has moved away since is off route. It is null when they chose the start themselves.
 */
export function createRouteProgress(
  startedAt: number,
  originDistanceM: number | null = null,
): RouteProgress {
  return {
    status: 'on_route',
    offsetM: 0,
    matchedAt: startedAt,
    hasJoined: false,
    closestDistanceM: originDistanceM,
    misses: null,
    nearSince: null,
  };
}

/** Returns whether `route` ends too far from its destination for its end to be the arrival. */
export function hasShortfall({ shortfallM }: { shortfallM: number }): boolean {
  return shortfallM > MAX_ARRIVAL_SHORTFALL_M;
}

function calculateShortfallM({ line, destination }: RouteGeometry): number {
  return calculateDistanceM(line.at(-1) ?? destination, destination);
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
  const maxAdvanceM = Math.max(MIN_REJOIN_DISTANCE_M, elapsedS * RUNNING_SPEED_M_PER_S);
  return matchFix(line, fix, offsetM - maxAdvanceM, offsetM + maxAdvanceM);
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
    return { ...progress, misses, status: isSustained ? 'off_route' : progress.status };
  }

  const { distanceM } = projectOntoLine(fix, sliceLine(line, 0, LOOK_AHEAD_M));
  const closestDistanceM = Math.min(distanceM, progress.closestDistanceM ?? Infinity);
  const isMovingAway = distanceM > closestDistanceM + getToleranceM(fix);
  const status = isSustained && isMovingAway ? 'off_route' : 'approaching';
  return { ...progress, misses, closestDistanceM, status };
}

/** Returns the progress of a walker who is known to be `offsetM` along the line at time `now`. */
export function moveToOffset(geometry: RouteGeometry, offsetM: number, now: number): RouteProgress {
  const progress = { ...createRouteProgress(now), offsetM, hasJoined: true };
  if (calculateLineLengthM(geometry.line) - offsetM > LINE_END_DISTANCE_M) return progress;
  const shortfallM = calculateShortfallM(geometry);
  return { ...progress, status: hasShortfall({ shortfallM }) ? 'past_end' : 'arrived' };
}

/** No route exists past the line's end, so any movement towards the destination is accepted. */
function isPastEnd(geometry: RouteGeometry, progress: RouteProgress, fix: LocationFix): boolean {
  const shortfallM = calculateShortfallM(geometry);
  const marginM = progress.status === 'past_end' ? getToleranceM(fix) : 0;
  return (
    hasShortfall({ shortfallM }) &&
    calculateDistanceM(fix, geometry.destination) <= shortfallM + marginM
  );
}

function followLine(
  geometry: RouteGeometry,
  progress: RouteProgress,
  fix: LocationFix,
): RouteProgress {
  const offsetM = findOffsetM(geometry.line, progress, fix);
  if (offsetM !== null) {
    const isNoise = offsetM < progress.offsetM && progress.offsetM - offsetM < MIN_BACKTRACK_M;
    return moveToOffset(geometry, isNoise ? progress.offsetM : offsetM, fix.recordedAt);
  }
  return isPastEnd(geometry, progress, fix)
    ? moveToOffset(geometry, calculateLineLengthM(geometry.line), fix.recordedAt)
    : recordMiss(geometry.line, progress, fix);
}

function isNearDestination(geometry: RouteGeometry, fix: LocationFix, isOnLine: boolean): boolean {
  const distanceM = calculateDistanceM(fix, geometry.destination);
  if (isOnLine) {
    // A route may start beside its destination, as across a fence, and GPS cannot tell the two apart.
    const hasLeftStart = calculateDistanceM(fix, geometry.line[0] ?? fix) > ARRIVAL_RADIUS_M;
    return hasLeftStart && distanceM <= ARRIVAL_RADIUS_M;
  }
  // A fix nearer to the destination than the line's end is counts as arrival by another entrance.
  const shortfallM = calculateShortfallM(geometry);
  const doorDistanceM = hasShortfall({ shortfallM }) ? 0 : shortfallM;
  return distanceM <= Math.max(ARRIVAL_RADIUS_M, doorDistanceM);
}

/** Returns the progress along `geometry` after `fix`. A weak fix changes nothing. */
export function advanceProgress(
  geometry: RouteGeometry,
  progress: RouteProgress,
  fix: LocationFix,
  now: number,
): RouteProgress {
  if (progress.status === 'arrived' || isWeakFix(fix, now)) return progress;

  const next = followLine(geometry, progress, fix);
  if (next.status === 'arrived') return next;
  const isOnLine = next.status === 'on_route' && next.misses === null;
  if (!isNearDestination(geometry, fix, isOnLine)) return { ...next, nearSince: null };

  const nearSince = progress.nearSince ?? fix.recordedAt;
  const delayMs = isOnLine ? ON_LINE_ARRIVAL_DELAY_MS : OFF_LINE_ARRIVAL_DELAY_MS;
  const hasArrived = fix.recordedAt - nearSince >= delayMs;
  return { ...next, nearSince, status: hasArrived ? 'arrived' : next.status };
}
