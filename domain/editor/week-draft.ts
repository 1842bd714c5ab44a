import { z } from 'zod';

import { listTimeReadings, parseTimeOfDay } from '../hours/parse-day-hours';
import { type HoursException, type OpeningHours, openingHoursSchema } from '../schemas/feature';

/** Opening hours as they are being typed: the shape of OpeningHours, with any text as a time. */
export type WeekDraft = OpeningHours;
export type DayDraft = WeekDraft[number];
export type PeriodDraft = DayDraft[number];

export type DayMode = 'closed' | 'timed' | 'all_day';
export type PeriodErrorCode = 'open_unreadable' | 'close_unreadable' | 'zero_length' | 'ambiguous';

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

const EARLIEST_DAYTIME = '06:00';

/**
 * Returns what `period` could mean, or nothing when it is clear. It is unclear when a time could be
 * morning or afternoon, and the morning would keep the place open at night, as "9" to "5" would.
 */
export function listPeriodReadings([open, close]: PeriodDraft): PeriodDraft[] {
  const [openTime, laterOpen] = listTimeReadings(open);
  const [closeTime, laterClose] = listTimeReadings(close);
  if (!openTime || !closeTime) return [];
  const isOvernight = closeTime <= openTime;
  const isOpenUnclear = laterOpen !== undefined && (isOvernight || openTime < EARLIEST_DAYTIME);
  const isCloseUnclear = laterClose !== undefined && (isOvernight || closeTime < EARLIEST_DAYTIME);
  const openTimes = isOpenUnclear ? [openTime, laterOpen] : [openTime];
  const readings = openTimes.flatMap((from) => {
    // After an evening opening, "2" can only be the night.
    const hasLaterClose = isCloseUnclear && (laterClose > from || laterClose === '00:00');
    const closeTimes = hasLaterClose ? [laterClose, closeTime] : [closeTime];
    return closeTimes.map((to): PeriodDraft => [from, to]);
  });
  return readings.length > 1 ? readings.filter(([from, to]) => from !== to) : [];
}

/** Writes both times as HH:MM once they are readable and clear, and until then leaves them as typed. */
export function normalizePeriod(period: PeriodDraft): PeriodDraft {
  const [open, close] = period;
  const isComplete = parseTimeOfDay(open) !== null && parseTimeOfDay(close) !== null;
  if (!isComplete || listPeriodReadings(period).length > 0) return period;
  return [parseTimeOfDay(open)?.replace('24:00', '00:00') ?? open, parseTimeOfDay(close) ?? close];
}

export function validatePeriod(period: PeriodDraft): PeriodErrorCode | null {
  const [open, close] = normalizePeriod(period);
  if (!parseTimeOfDay(open)) return 'open_unreadable';
  if (!parseTimeOfDay(close)) return 'close_unreadable';
  if (listPeriodReadings(period).length > 0) return 'ambiguous';
  return open === close ? 'zero_length' : null;
}

export function isPastMidnight(period: PeriodDraft): boolean {
  const [open, close] = normalizePeriod(period);
  return validatePeriod(period) === null && close < open && close !== '00:00';
}

/** Returns -1 when every period is valid. */
export function findInvalidDayIndex(week: WeekDraft): number {
  return week.findIndex((periods) => periods.some((period) => validatePeriod(period) !== null));
}

export function normalizeWeek(week: WeekDraft): WeekDraft {
  return week.map((periods) => periods.map(normalizePeriod));
}

export const weekDraftSchema = z
  .array(z.array(z.tuple([z.string(), z.string()])))
  .refine((week) => findInvalidDayIndex(week) < 0, 'Check the opening hours.')
  .transform(normalizeWeek)
  .pipe(openingHoursSchema);

/** Returns the first exception with a time that is unreadable or unclear. */
export function findInvalidException(
  exceptions: readonly HoursException[],
): HoursException | undefined {
  return exceptions[findInvalidDayIndex(exceptions.map(({ periods }) => periods))];
}

export const exceptionsDraftSchema = z
  .array(z.object({ date: z.string(), periods: z.array(z.tuple([z.string(), z.string()])) }))
  .refine((exceptions) => !findInvalidException(exceptions), 'Check the special dates.')
  .transform((exceptions) =>
    exceptions.map(({ date, periods }) => ({ date, periods: periods.map(normalizePeriod) })),
  );
