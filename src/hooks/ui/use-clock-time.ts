import { useServices } from '@/hooks/use-app-context';
import { formatClockTime } from '@/utils/format-time';

/** Returns a function that formats a time as "23:11" in the town's time zone. */
export function useClockTime(): (epochMs: number) => string {
  const { timeZone } = useServices().town.config;
  return (epochMs) => formatClockTime(epochMs, timeZone);
}
