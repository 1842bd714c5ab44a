import { TZDate } from '@date-fns/tz';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { type DailyCounts, HOURS_PER_DAY, type Metric } from '../schemas/partnership';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export interface CountSummary {
  total: number;
  /** Indexed by the hour on the town's clock. */
  byHour: number[];
  /** One count for each of the period's intervals. */
  byInterval: number[];
}

const DAY_COUNT_BY_PERIOD = { week: 7, month: 30 };
const MONTH_COUNT = 12;

const calculateSum = (counts: readonly number[]) => counts.reduce((sum, count) => sum + count, 0);

/** Returns the days ("2027-01-09") or, for a year, the months ("2027-01") up to `now`, oldest first. */
export function listIntervals(period: Period, now: number, timeZone: string): string[] {
  const end = new TZDate(now, timeZone);
  if (period === 'year') {
    const months = eachMonthOfInterval({ start: subMonths(end, MONTH_COUNT - 1), end });
    return months.map((month) => format(month, 'yyyy-MM'));
  }
  const days = eachDayOfInterval({ start: subDays(end, DAY_COUNT_BY_PERIOD[period] - 1), end });
  return days.map((day) => format(day, 'yyyy-MM-dd'));
}

export function summarizeCounts(
  days: readonly DailyCounts[],
  intervals: readonly string[],
  metric: Metric,
): CountSummary {
  const countsByInterval = intervals.map((interval) =>
    days.filter(({ date }) => date.startsWith(interval)).map((day) => day[metric]),
  );
  const hourlyCounts = countsByInterval.flat();
  const byHour = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    calculateSum(hourlyCounts.map((counts) => counts[hour] ?? 0)),
  );
  const byInterval = countsByInterval.map((counts) => calculateSum(counts.flat()));
  return { total: calculateSum(byHour), byHour, byInterval };
}
