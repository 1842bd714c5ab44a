import type { HoursException } from '../schemas/feature';

/** Returns `exceptions` in date order, with `exception` in place of any other for its date. */
export function setException(
  exceptions: readonly HoursException[],
  exception: HoursException,
): HoursException[] {
  return [...exceptions.filter(({ date }) => date !== exception.date), exception].sort(
    (first, second) => first.date.localeCompare(second.date),
  );
}
