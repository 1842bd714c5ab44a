import { tzOffset } from '@date-fns/tz';

import type { RefusalReason } from '../refusal';
import {
  CHECK_EXTENSION_MINUTES,
  checkDurationSchema,
  MAX_CHECK_MINUTES,
  MIN_CHECK_MINUTES,
  type SecurityCheck,
} from '../schemas/check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export type CheckDeadline = { durationMin: number } | { dueAt: number };

export type DeadlineResult =
  | { isValid: true; dueAt: number; durationMin: number }
  | {
      isValid: false;
      reason: Extract<RefusalReason, 'check_duration_out_of_range' | 'check_time_in_past'>;
    };

/** Gives both forms of a deadline, or the reason why a check cannot start with it at `now`. */
export function resolveDeadline(deadline: CheckDeadline, now: number): DeadlineResult {
  if ('durationMin' in deadline) {
    const { durationMin } = deadline;
    return checkDurationSchema.safeParse(durationMin).success
      ? { isValid: true, dueAt: now + durationMin * MINUTE_MS, durationMin }
      : { isValid: false, reason: 'check_duration_out_of_range' };
  }
  const remainingMin = (deadline.dueAt - now) / MINUTE_MS;
  if (remainingMin <= 0) return { isValid: false, reason: 'check_time_in_past' };
  if (remainingMin < MIN_CHECK_MINUTES || remainingMin > MAX_CHECK_MINUTES)
    return { isValid: false, reason: 'check_duration_out_of_range' };
  return { isValid: true, dueAt: deadline.dueAt, durationMin: Math.ceil(remainingMin) };
}

/** A clock time that was shown longer ago than this means its next occurrence. */
const RECENT_PAST_MS = 2 * HOUR_MS;

/**
 * Returns the instant at which clocks in `timeZone` show `hour`:`minute`, so 00:30 and 12:30 chosen
 * at 23:50 are tomorrow and 23:40 is in the past. When the clocks go back and show it twice, the
 * result is the first that is still to come.
 */
export function resolveClockTime(
  { hour, minute }: { hour: number; minute: number },
  now: number,
  timeZone: string,
): number {
  const getOffsetMs = (time: number) => tzOffset(timeZone, new Date(time)) * MINUTE_MS;
  const findNearestInstant = (offsetMs: number) => {
    const instantOnEpochDay = hour * HOUR_MS + minute * MINUTE_MS - offsetMs;
    const dayCount = Math.ceil((now - RECENT_PAST_MS - instantOnEpochDay) / DAY_MS);
    return instantOnEpochDay + dayCount * DAY_MS;
  };

  const currentOffsetMs = getOffsetMs(now);
  const offsetsMs = [currentOffsetMs, getOffsetMs(now + MAX_CHECK_MINUTES * MINUTE_MS)];
  const offsetMs = offsetsMs.find((candidateMs) => {
    const instant = findNearestInstant(candidateMs);
    return instant > now && getOffsetMs(instant) === candidateMs;
  });
  return findNearestInstant(offsetMs ?? currentOffsetMs);
}

/** Returns the minutes that "Extend" adds: 15, or what remains of the 240 in total, or 0. */
export function getExtensionMinutes({ durationMin }: Pick<SecurityCheck, 'durationMin'>): number {
  return Math.min(CHECK_EXTENSION_MINUTES, MAX_CHECK_MINUTES - durationMin);
}
