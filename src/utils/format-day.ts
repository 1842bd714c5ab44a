import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { SEARCH_STRINGS } from '@/constants/strings/search';

/** Returns "Today", "Yesterday", a weekday within the past week, or "3 March". */
export function formatPastDay(epochMs: number, now: number, timeZone: string): string {
  const options = { in: tz(timeZone) };
  const dayCount = differenceInCalendarDays(now, epochMs, options);
  if (dayCount <= 0) return SEARCH_STRINGS.today;
  if (dayCount === 1) return SEARCH_STRINGS.yesterday;
  return format(epochMs, dayCount < 7 ? 'EEEE' : 'd MMMM', options);
}
