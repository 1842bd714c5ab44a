import { MINUTE_MS } from '@domain/time';

import { formatTownDate } from '@domain/town/town-time';
import { useServices } from '@/hooks/use-app-context';

import { useNow } from './use-now';

/** Returns today's date in the town, as "2027-12-25". */
export function useTownDate(): string {
  return formatTownDate(useNow(MINUTE_MS), useServices().town.config.timeZone);
}
