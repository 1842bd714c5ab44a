import type { OpeningHours } from '../schemas/feature';

type DayHours = OpeningHours[number];
type Period = DayHours[number];

interface ClockTime {
  hour: number;
  minute: number;
  meridiem: 'am' | 'pm' | null;
  /** True for a form that only the 24-hour clock uses, such as "05:00" or "17". */
  is24Hour: boolean;
}

const CLOSED_PATTERN = /^(closed?|off|shut|closed all day)$/;
const ALL_DAY_PATTERN = /^(open )?(24 ?(h|hrs?|hours?)|all day|24\/7)$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d)(?::00)?)? ?(am|pm)?$/;
/** Two complete times joined by a mistyped separator, as in "08.30:18:00". */
const COLON_JOINED_PATTERN = /^(\d\d[:.]\d\d):(\d\d[:.]\d\d)$/;

function parseClockTime(text: string): ClockTime | null {
  const [, hourText, minuteText = '0', suffix] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (!hourText) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour * 60 + minute > 24 * 60) return null;
  const meridiem = suffix === 'am' || suffix === 'pm' ? suffix : null;
  if (meridiem === 'am' && hour > 12) return null;
  return { hour, minute, meridiem, is24Hour: hour > 12 || hourText.startsWith('0') };
}

function convertToMinutes({ hour, minute, meridiem }: ClockTime): number {
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : hour;
  return hourOfDay * 60 + minute;
}

function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Reads one time typed as "9", "930", "9.30", "21:30" or "9pm", and returns it as HH:MM. */
export function parseTimeOfDay(text: string): string | null {
  const time = parseClockTime(text.toLowerCase());
  return time && formatMinutes(convertToMinutes(time));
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

/** True for "9-5", "2-5" and "10-2am", in which a time could be in either half of the day. */
function isAmbiguous(open: ClockTime, close: ClockTime, isOvernight: boolean): boolean {
  if (isOvernight) return isUnmarked(close) ? open.hour <= 12 : isUnmarked(open) && !close.is24Hour;
  return isUnmarked(open) && isUnmarked(close) && open.hour < EARLIEST_UNMARKED_HOUR;
}

function parsePeriod(text: string): Period | null {
  const times = text.trim().replace(COLON_JOINED_PATTERN, '$1-$2').split('-').map(parseClockTime);
  const [open, close] = times;
  if (!open || !close || times.length > 2) return null;

  const openMinutes = convertToMinutes(inferMeridiem(open, close)) % (24 * 60);
  const closeMinutes = convertToMinutes(close);
  // "00:00-00:00" could mean closed or all day.
  if (closeMinutes === openMinutes) return null;
  if (isAmbiguous(open, close, closeMinutes < openMinutes)) return null;
  return [formatMinutes(openMinutes), formatMinutes(closeMinutes)];
}

/** Lower-cases `text`, and rewrites ranges with "-" and named times with digits. */
export function normalizeHoursText(text: string): string {
  return text
    .toLowerCase()
    .replace(/ ?(?:[-–—−]|\b(?:to|until|till)\b) ?/g, '-')
    .replace(/([ap])\.m\.?/g, '$1m')
    .replace(/(12 ?)?(noon|midday)/g, '12pm')
    .replace(/(12 ?)?midnight/g, '12am')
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
