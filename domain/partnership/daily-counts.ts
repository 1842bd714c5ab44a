import { TZDate } from '@date-fns/tz';

import { type DailyCounts, HOURS_PER_DAY, type Metric } from '../schemas/partnership';
import { formatTownDate } from '../town/town-time';

export interface CountedEvent {
  metric: Metric;
  time: number;
}

export function createEmptyCounts(date: string): DailyCounts {
  const createHours = () => Array<number>(HOURS_PER_DAY).fill(0);
  return { date, walks: createHours(), checks: createHours(), sosAlerts: createHours() };
}

/**
 * Returns the days of `events`, with each event added to the `stored` count of its hour. When the
 * clocks go back, the repeated hour counts both occurrences.
 */
export function addEvents(
  stored: readonly DailyCounts[],
  events: readonly CountedEvent[],
  timeZone: string,
): DailyCounts[] {
  const countsByDate = new Map<string, DailyCounts>();
  for (const { metric, time } of events) {
    const date = formatTownDate(time, timeZone);
    const eventHour = new TZDate(time, timeZone).getHours();
    const day =
      countsByDate.get(date) ??
      stored.find((candidate) => candidate.date === date) ??
      createEmptyCounts(date);
    const hours = day[metric].map((count, hour) => (hour === eventHour ? count + 1 : count));
    countsByDate.set(date, { ...day, [metric]: hours });
  }
  return [...countsByDate.values()];
}
