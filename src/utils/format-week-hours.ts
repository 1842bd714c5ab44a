import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { HoursException, OpeningHours } from '@domain/schemas/feature';

import { HOURS_STRINGS } from '@/constants/strings/hours';

interface DayRange {
  firstDay: number;
  lastDay: number;
  text: string;
}

export function formatDayHours(periods: OpeningHours[number]): string {
  if (periods.length === 0) return HOURS_STRINGS.closed;
  return periods
    .map(([open, close]) =>
      open === '00:00' && close === '24:00' ? HOURS_STRINGS.allDay : `${open}–${close}`,
    )
    .join(', ');
}

function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const { everyDay, shortDayNames } = HOURS_STRINGS;
  if (lastDay - firstDay === shortDayNames.length - 1) return everyDay;
  return [...new Set([shortDayNames[firstDay], shortDayNames[lastDay]])].join('–');
}

/** Returns one line such as "Mon–Fri 09:00–17:00 · Sat 10:00–02:00". Closed days are left out. */
export function formatWeekHours(hours: OpeningHours | null): string {
  if (!hours) return HOURS_STRINGS.notListed;
  const ranges: DayRange[] = [];
  hours.forEach((periods, day) => {
    if (periods.length === 0) return;
    const text = formatDayHours(periods);
    const previous = ranges[ranges.length - 1];
    if (previous?.text === text && previous.lastDay === day - 1) previous.lastDay = day;
    else ranges.push({ firstDay: day, lastDay: day, text });
  });
  const summary = ranges.map((range) => `${formatDayRange(range)} ${range.text}`).join(' · ');
  return summary || HOURS_STRINGS.closedAllWeek;
}

/** Returns "Sat 25 Dec" for "2027-12-25". */
export function formatDate(date: string): string {
  return format(parseISO(date), 'EEE d MMM');
}

/** Returns one line such as "Fri 24 Dec: 09:00–13:00 · Sat 25 Dec: Closed". */
export function formatExceptions(exceptions: readonly HoursException[]): string {
  return exceptions
    .map(({ date, periods }) => `${formatDate(date)}: ${formatDayHours(periods)}`)
    .join(' · ');
}
