import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';

/** Returns "9 min", "2 h" or "1 h 5 min", and never less than "1 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Returns "18:24" or "1:05:00". It rounds up, so "0:00" means that the time has passed. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

export function formatClockTime(epochMs: number, timeZone: string): string {
  return format(epochMs, 'HH:mm', { in: tz(timeZone) });
}

/** Returns "23:20" on the phone's clock, or "23:20 GMT+1" when the town's clocks differ from it. */
export function formatDueTime(epochMs: number, phoneZone: string, townZone: string): string {
  const date = new Date(epochMs);
  if (tzOffset(phoneZone, date) === tzOffset(townZone, date))
    return formatClockTime(epochMs, townZone);
  return format(epochMs, 'HH:mm O', { in: tz(phoneZone) }).replace('GMT+0', 'GMT');
}

export function formatAge(ageMs: number): string {
  if (ageMs < SECOND_MS) return 'just now';
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} s ago`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  const dayCount = Math.floor(ageMs / DAY_MS);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}
