// The phone's state for the walk of an arrival check. Location fixes update it, not timers.
import { z } from 'zod';

import { calculateDistanceM, coordinatesSchema } from '../geometry/coordinates';
import { WALKING_SPEED_M_PER_S } from '../routing/route-candidate';
import { deadlineMoveSchema, type SecurityCheck } from '../schemas/check';
import { type LocationFix, locationFixSchema } from '../schemas/location';
import { MINUTE_MS } from '../time';
import { calculateArrivalCheckMinutes } from './check-progress';
import {
  createWalkProgress,
  createWalkSample,
  getRemainingDistanceM,
  isLikelyAdvancing,
  trackProgress,
  type WalkSample,
  walkProgressSchema,
} from './walk-progress';

const monitoredWalkSchema = z.object({
  /** The walk's `startedAt`, which identifies it. */
  startedAt: z.number(),
  destination: coordinatesSchema,
  remainingDistanceM: z.number(),
  progress: walkProgressSchema,
  hasArrived: z.boolean(),
  /** The first sample of the current stay at the destination. */
  stayStart: locationFixSchema.nullable(),
});
export type MonitoredWalk = z.infer<typeof monitoredWalkSchema>;

export const walkMonitorSchema = z.object({
  checkId: z.string(),
  /** The newest deadline that this phone has calculated or received. */
  move: deadlineMoveSchema,
  /** A withdrawn `promptDueAt` that the server may still hold. */
  withdrawnDueAt: z.number().nullable(),
  /** Null on another phone, and once the walker has ended the walk or the check. */
  walk: monitoredWalkSchema.nullable(),
});
export type WalkMonitor = z.infer<typeof walkMonitorSchema>;

const STALL_DURATION_MS = 5 * MINUTE_MS;
const PROMPT_DURATION_MS = 5 * MINUTE_MS;
/**
 * A prompt that was delayed by inaccurate samples is shortened by up to this, so that the alert is
 * not delayed.
 */
const MAX_PROMPT_SHORTENING_MS = MINUTE_MS / 2;
/** Below `STALL_DURATION_MS`, so that a refined time of the last progress withdraws no prompt. */
const MAX_RESUMED_PROGRESS_AGE_MS = 4 * MINUTE_MS;
const MAX_PROMPT_ACCURACY_M = 30;
const MIN_DEADLINE_CHANGE_MS = 1.5 * MINUTE_MS;
const STAY_DURATION_MS = 2 * MINUTE_MS;
const STAY_RADIUS_M = 50;
const MAX_STAY_DISTANCE_M = 100;

/** Returns the monitor of `check` after a report from the server. */
export function reconcileMonitor(
  monitor: WalkMonitor | null,
  check: SecurityCheck | null,
): WalkMonitor | null {
  if (check?.state !== 'running' || !check.isArrivalCheck) return null;
  const { id: checkId, note, dueAt, walkDeadline } = check;
  const { sequence = 0, plannedDueAt = dueAt, promptDueAt = null } = walkDeadline ?? {};
  const move = { sequence, plannedDueAt, promptDueAt, note };
  if (monitor?.checkId !== checkId) return { checkId, move, withdrawnDueAt: null, walk: null };
  if (sequence < monitor.move.sequence) return monitor;
  if (sequence === monitor.move.sequence) return { ...monitor, withdrawnDueAt: null };
  // The walker responded on another phone, or this one could not store its last decision.
  const walk = promptDueAt === null ? restartStallTimer(monitor.walk, sequence) : monitor.walk;
  return { checkId, move, withdrawnDueAt: null, walk };
}

function restartStallTimer(walk: MonitoredWalk | null, now: number): MonitoredWalk | null {
  return walk && { ...walk, progress: { ...walk.progress, progressAt: now } };
}

function decideMove(
  monitor: WalkMonitor,
  changes: Partial<WalkMonitor['move']>,
  now: number,
): WalkMonitor {
  const sequence = Math.max(Math.round(now), monitor.move.sequence + 1);
  const move = { ...monitor.move, ...changes, sequence };
  const withdrawnDueAt = monitor.withdrawnDueAt ?? monitor.move.promptDueAt;
  return { ...monitor, move, withdrawnDueAt };
}

function calculatePlannedDueAt(remainingDistanceM: number, now: number): number {
  const durationMin = calculateArrivalCheckMinutes(remainingDistanceM / WALKING_SPEED_M_PER_S);
  return Math.round(now + durationMin * MINUTE_MS);
}

/** Attaches the check to a walk that has just started, replacing any earlier walk. */
export function attachWalk(
  monitor: WalkMonitor,
  trip: Pick<MonitoredWalk, 'startedAt' | 'destination' | 'remainingDistanceM'>,
  note: string,
  now: number,
): WalkMonitor {
  const walk = { ...trip, progress: createWalkProgress(now), hasArrived: false, stayStart: null };
  const plannedDueAt = calculatePlannedDueAt(trip.remainingDistanceM, now);
  const { move } = monitor;
  const isCurrent =
    move.note === note &&
    move.promptDueAt === null &&
    Math.abs(plannedDueAt - move.plannedDueAt) < MIN_DEADLINE_CHANGE_MS;
  if (isCurrent) return { ...monitor, walk };
  return decideMove({ ...monitor, walk }, { plannedDueAt, promptDueAt: null, note }, now);
}

/** The walker has responded to "Still OK?", and gets the time that the rest of the walk needs. */
export function resumeWalk(monitor: WalkMonitor, now: number): WalkMonitor {
  const requiredDueAt = calculatePlannedDueAt(monitor.walk?.remainingDistanceM ?? 0, now);
  const plannedDueAt = Math.max(monitor.move.plannedDueAt, requiredDueAt);
  const walk = restartStallTimer(monitor.walk, now);
  return decideMove({ ...monitor, walk }, { plannedDueAt, promptDueAt: null }, now);
}

function findStayStart(walk: MonitoredWalk, sample: WalkSample): LocationFix | null {
  if (!walk.hasArrived || sample.distanceM > MAX_STAY_DISTANCE_M) return null;
  const { stayStart } = walk;
  return stayStart && calculateDistanceM(stayStart, sample) <= STAY_RADIUS_M ? stayStart : sample;
}

function updateDeadline(
  monitor: WalkMonitor & { walk: MonitoredWalk },
  sample: WalkSample,
  hasProgressed: boolean,
  now: number,
): WalkMonitor {
  const { move, walk } = monitor;
  const progressAgeMs = sample.recordedAt - walk.progress.progressAt;
  const isPrompting = move.promptDueAt !== null;

  if (walk.stayStart || (hasProgressed && progressAgeMs < MAX_RESUMED_PROGRESS_AGE_MS)) {
    const plannedDueAt = calculatePlannedDueAt(walk.remainingDistanceM, now);
    const hasMoved =
      hasProgressed && Math.abs(plannedDueAt - move.plannedDueAt) >= MIN_DEADLINE_CHANGE_MS;
    if (!isPrompting && !hasMoved) return monitor;
    return decideMove(monitor, { plannedDueAt, promptDueAt: null }, now);
  }
  const isStalled = progressAgeMs >= STALL_DURATION_MS && sample.accuracyM <= MAX_PROMPT_ACCURACY_M;
  if (isPrompting || !isStalled || isLikelyAdvancing(walk.progress)) return monitor;
  const shorteningMs = Math.min(progressAgeMs - STALL_DURATION_MS, MAX_PROMPT_SHORTENING_MS);
  const promptDueAt = Math.round(now + PROMPT_DURATION_MS - shorteningMs);
  return decideMove(monitor, { promptDueAt }, now);
}

/** `fix` must not be weak. `hasStayed` means that the walker has stayed at the destination. */
export function observeFix(
  monitor: WalkMonitor,
  fix: LocationFix,
  route: WalkSample['route'],
  now: number,
): { monitor: WalkMonitor; hasStayed: boolean } {
  const previous = monitor.walk;
  if (!previous) return { monitor, hasStayed: false };
  const measuredFix = createWalkSample(fix, previous.destination, route);
  const { progress, sample } = trackProgress(previous.progress, measuredFix);
  if (!sample)
    return { monitor: { ...monitor, walk: { ...previous, progress } }, hasStayed: false };

  const stayStart = findStayStart(previous, sample);
  const remainingDistanceM = getRemainingDistanceM(sample);
  const walk = { ...previous, progress, stayStart, remainingDistanceM };
  const hasProgressed = progress.progressAt > previous.progress.progressAt;
  return {
    monitor: updateDeadline({ ...monitor, walk }, sample, hasProgressed, now),
    hasStayed: stayStart !== null && sample.recordedAt - stayStart.recordedAt >= STAY_DURATION_MS,
  };
}
