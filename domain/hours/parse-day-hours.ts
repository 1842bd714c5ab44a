import type { OpeningHours } from '../schemas/feature';
import { convertTimeToMinutes, DAY_MINUTES, formatMinutes } from './time-of-day';

export type DayHours = OpeningHours[number];
export type Period = DayHours[number];

interface ClockTime {
  hour: number;
  minute: number;
  meridiem: 'am' | 'pm' | null;
  /** True for a form that only the 24-hour clock uses, such as "05:00" or "17". */
  is24Hour: boolean;
}

const HALF_DAY_MINUTES = 12 * 60;

const CLOSED_PATTERN = /^(closed?|off|shut|closed all day)$/;
const ALL_DAY_PATTERN = /^(open )?(24 ?(h|hrs?|hours?)( a day)?|all day|24[/x]7)$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d)(?::00)?)? ?(am|pm)?$/;
/** Two complete times joined by a mistyped separator, as in "08.30:18:00". */
const COLON_JOINED_PATTERN = /^(\d\d[:.]\d\d):(\d\d[:.]\d\d)$/;

function parseClockTime(text: string, maxMinutes = DAY_MINUTES): ClockTime | null {
  const [, hourText, minuteText = '0', suffix] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (!hourText) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour * 60 + minute > maxMinutes) return null;
  const meridiem = suffix === 'am' || suffix === 'pm' ? suffix : null;
  if (meridiem && hour > (meridiem === 'am' ? 12 : 23)) return null;
  return { hour, minute, meridiem, is24Hour: hour > 12 || hourText.startsWith('0') };
}

function convertToMinutes({ hour, minute, meridiem }: ClockTime): number {
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : hour;
  return hourOfDay * 60 + minute;
}

/** Reads one time typed as "9", "930", "9.30", "21:30" or "9pm", and returns it as HH:MM. */
export function parseTimeOfDay(text: string): string | null {
  const time = parseClockTime(text.toLowerCase());
  return time && formatMinutes(convertToMinutes(time));
}

/** Returns a typed time as HH:MM, followed by the time 12 hours later when it could mean that. */
export function listTimeReadings(text: string): string[] {
  const time = parseClockTime(text.toLowerCase());
  if (!time) return [];
  const minutes = convertToMinutes(time);
  const isClear = !isUnmarked(time) || /^\d\d:\d\d$/.test(text);
  const readings = isClear ? [minutes] : [minutes, (minutes + HALF_DAY_MINUTES) % DAY_MINUTES];
  return readings.map(formatMinutes);
}

/** "2-5pm" opens in the afternoon, and "9-5pm" in the morning. */
function inferMeridiem(open: ClockTime, close: ClockTime): ClockTime {
  if (open.meridiem || open.is24Hour || close.meridiem !== 'pm') return open;
  const afternoon: ClockTime = { ...open, meridiem: 'pm' };
  return convertToMinutes(afternoon) < convertToMinutes(close) ? afternoon : open;
}

/** An earlier opening hour with neither a meridiem nor a leading zero probably means the afternoon. */
const EARLIEST_UNMARKED_HOUR = 6;

const isUnmarked = ({ meridiem, is24Hour }: ClockTime) => !meridiem && !is24Hour;

/** True for "9-5", "2-5", "6pm-11" and "10-2am", in which a time could be in either half of the day. */
function isAmbiguous(open: ClockTime, close: ClockTime, isOvernight: boolean): boolean {
  if (isOvernight && isUnmarked(close)) {
    return open.hour <= 12 || convertToMinutes(close) + HALF_DAY_MINUTES > convertToMinutes(open);
  }
  if (isOvernight) return isUnmarked(open) && !close.is24Hour;
  return isUnmarked(open) && isUnmarked(close) && open.hour < EARLIEST_UNMARKED_HOUR;
}

/** As in OpenStreetMap, a closing time on the next day may be written as "26:00". */
function parsePeriod(text: string): Period | null {
  const times = text.trim().replace(COLON_JOINED_PATTERN, '$1-$2').split('-');
  const open = parseClockTime(times[0] ?? '');
  const close = parseClockTime(times[1] ?? '', 2 * DAY_MINUTES);
  if (!open || !close || times.length > 2) return null;

  const openMinutes = convertToMinutes(inferMeridiem(open, close)) % DAY_MINUTES;
  const closeMinutes = convertToMinutes(close);
  // "00:00-00:00" could mean closed or all day.
  if (closeMinutes === openMinutes) return null;
  if (isAmbiguous(open, close, closeMinutes < openMinutes)) return null;
  if (closeMinutes > DAY_MINUTES && closeMinutes - openMinutes >= DAY_MINUTES) return null;
  return createPeriod(openMinutes, closeMinutes);
}

/** Both arguments count from the midnight that starts the opening day. */
export function createPeriod(openMinutes: number, closeMinutes: number): Period {
  const clockMinutes = closeMinutes > DAY_MINUTES ? closeMinutes - DAY_MINUTES : closeMinutes;
  return [formatMinutes(openMinutes), formatMinutes(clockMinutes)];
}

/** The inverse of `createPeriod`. */
export function convertPeriodToMinutes([open, close]: Period): [number, number] {
  return [
    convertTimeToMinutes(open),
    convertTimeToMinutes(close) + (close > open ? 0 : DAY_MINUTES),
  ];
}

/** Lower-cases `text`, and rewrites ranges with "-" and named times with digits. */
export function normalizeHoursText(text: string): string {
  return text
    .toLowerCase()
    .replace(/ ?(?:[-–—−]|\b(?:to|until|till?|through|thru)\b) ?/g, '-')
    .replace(/([ap])\.m\.?/g, '$1m')
    .replace(/(12 ?)?(noon|midday)/g, '12pm')
    .replace(/(12 ?)?midnight/g, '12am')
    .replace(/\bfrom /g, '')
    .replace(/\.$/, '')
    .trim();
}

/** Reads one day, such as "09:00-12:00, 1pm-5pm" or "closed". Returns null when it is unclear. */
export function parseDayHours(dayText: string): DayHours | null {
  const text = normalizeHoursText(dayText);
  if (text === '' || CLOSED_PATTERN.test(text)) return [];
  if (ALL_DAY_PATTERN.test(text)) return [['00:00', '24:00']];
  const periods = text.split(/[,;&/]|\band\b| (?=\d)/).filter((part) => part.trim() !== '');
  const parsedPeriods = periods.map(parsePeriod);
  return parsedPeriods.every((period) => period !== null) ? parsedPeriods : null;
}
