import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

/** Returns "22:41" in `timeZone`, with the date when `time` is not on the day of `now`. */
export function formatTimeWithDate(time: number, now: number, timeZone: string): string {
  const options = { in: tz(timeZone) };
  return format(time, isSameDay(time, now, options) ? 'HH:mm' : "HH:mm 'on' d MMMM", options);
}

/** Returns the date of `time` in `timeZone`, as "2027-12-25". */
export function formatTownDate(time: number, timeZone: string): string {
  return format(time, 'yyyy-MM-dd', { in: tz(timeZone) });
}
