import { z } from 'zod';

import { parseTimeOfDay } from '../hours/parse-day-hours';
import { type OpeningHours, openingHoursSchema } from '../schemas/feature';

/** Opening hours as they are being typed: the shape of OpeningHours, with any text as a time. */
export type WeekDraft = OpeningHours;
export type DayDraft = WeekDraft[number];
export type PeriodDraft = DayDraft[number];

export type DayMode = 'closed' | 'timed' | 'all_day';
export type PeriodProblem = 'open_unreadable' | 'close_unreadable' | 'zero_length';

export const CLOSED_WEEK: WeekDraft = [[], [], [], [], [], [], []];

export const DAY_BY_MODE: Record<DayMode, DayDraft> = {
  closed: [],
  timed: [['09:00', '17:00']],
  all_day: [['00:00', '24:00']],
};

export function getDayMode(periods: DayDraft): DayMode {
  if (periods.length === 0) return 'closed';
  return periods.join() === DAY_BY_MODE.all_day.join() ? 'all_day' : 'timed';
}

export function setDays(
  week: WeekDraft,
  dayIndexes: readonly number[],
  periods: DayDraft,
): WeekDraft {
  return week.map((day, dayIndex) => (dayIndexes.includes(dayIndex) ? periods : day));
}

/** Writes each readable time as HH:MM, and leaves the other as it was typed. */
export function normalizePeriod([open, close]: PeriodDraft): PeriodDraft {
  return [parseTimeOfDay(open)?.replace('24:00', '00:00') ?? open, parseTimeOfDay(close) ?? close];
}

export function findPeriodProblem(period: PeriodDraft): PeriodProblem | null {
  const [open, close] = normalizePeriod(period);
  if (!parseTimeOfDay(open)) return 'open_unreadable';
  if (!parseTimeOfDay(close)) return 'close_unreadable';
  return open === close ? 'zero_length' : null;
}

export function isPastMidnight(period: PeriodDraft): boolean {
  const [open, close] = normalizePeriod(period);
  return findPeriodProblem(period) === null && close < open && close !== '00:00';
}

/** Returns -1 when every period is valid. */
export function findInvalidDayIndex(week: WeekDraft): number {
  return week.findIndex((periods) => periods.some((period) => findPeriodProblem(period) !== null));
}

export function normalizeWeek(week: WeekDraft): WeekDraft {
  return week.map((periods) => periods.map(normalizePeriod));
}

export const weekDraftSchema = z
  .array(z.array(z.tuple([z.string(), z.string()])))
  .refine((week) => findInvalidDayIndex(week) < 0, 'Check the opening hours.')
  .transform(normalizeWeek)
  .pipe(openingHoursSchema);
