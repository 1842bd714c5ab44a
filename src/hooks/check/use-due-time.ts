import { useServices } from '@/hooks/use-app-context';
import { formatDueTime } from '@/utils/format-time';

/** Returns a function that formats one of a check's times as the phone's own clock shows it. */
export function useDueTime(): (epochMs: number) => string {
  const { device, town } = useServices();
  return (epochMs) => formatDueTime(epochMs, device.getTimeZone(), town.config.timeZone);
}
