import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { HoursException } from '../schemas/feature';

/** Returns the town's date at `atMs`, as "2027-12-25". */
export function formatTownDate(atMs: number, timeZone: string): string {
  return format(atMs, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Returns `exceptions` in date order, with `exception` in place of any other for its date. */
export function setException(
  exceptions: readonly HoursException[],
  exception: HoursException,
): HoursException[] {
  return [...exceptions.filter(({ date }) => date !== exception.date), exception].sort(
    (first, second) => first.date.localeCompare(second.date),
  );
}
