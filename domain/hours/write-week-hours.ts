import { appendToGroup } from '../append-to-group';
import type { OpeningHours } from '../schemas/feature';
import { convertPeriodToMinutes, parseDayHours, type Period } from './parse-day-hours';
import { formatMinutes } from './time-of-day';

const OSM_DAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** "18:00-11:00" could be read as closing at 23:00, so it is written as "18:00-35:00". */
function writePeriod(period: Period): string {
  const text = period.join('-');
  return parseDayHours(text) ? text : convertPeriodToMinutes(period).map(formatMinutes).join('-');
}

/** Returns OpenStreetMap syntax that `parseWeekHours` reads back as `week`. */
export function writeWeekHours(week: OpeningHours): string {
  const dayNamesByTimes = new Map<string, string[]>();
  OSM_DAY_NAMES.forEach((dayName, dayIndex) => {
    const times = week[dayIndex]?.map(writePeriod).join() || 'off';
    appendToGroup(dayNamesByTimes, times, dayName);
  });
  return [...dayNamesByTimes].map(([times, dayNames]) => `${dayNames.join()} ${times}`).join('; ');
}
