import { MAX_PERIODS_PER_DAY, type OpeningHours } from '../schemas/feature';
import { DAY_INDEXES, DAY_NAME_PATTERN, expandDayGroups, listDaysInRange } from './day-names';
import {
  convertPeriodToMinutes,
  createPeriod,
  type DayHours,
  normalizeHoursText,
  parseDayHours,
} from './parse-day-hours';
import { DAY_MINUTES } from './time-of-day';

export const MAX_HOURS_TEXT_LENGTH = 1_000;

export interface WeekHours {
  week: OpeningHours;
  /** True when the text has a rule for public holidays, which `week` does not include. */
  hasHolidayRule: boolean;
}

interface HoursRule {
  dayList: string;
  timesText: string;
  /** True when no rule precedes it since the last semicolon. */
  startsSegment: boolean;
}

const EVERY_DAY = 'mo-su';
const HOLIDAY_TOKEN = 'ph';
const HOLIDAY_PATTERN =
  /(public|bank) ?hol(iday)?s?( mondays?)?|(christmas|xmas|boxing|new year['’]?s) day|good friday|easter (sun|mon)day|\b(dec 2[56](-26)?|jan 0?1)\b/g;
const DAY_TOKEN = `\\b(?:${DAY_NAME_PATTERN}|${HOLIDAY_TOKEN})\\b`;
const DAY_SEPARATOR = '(?: ?(?:[,&/+]|and) ?| )';
/** A list of days and ranges, such as "mon-thu, sat". */
const DAY_LIST = `${DAY_TOKEN}(?:(?:-|${DAY_SEPARATOR})${DAY_TOKEN})*`;
const DAY_LIST_PATTERN = new RegExp(`(${DAY_LIST})`);
const DAY_SEPARATOR_PATTERN = new RegExp(DAY_SEPARATOR);
const DAY_FULL_STOP_PATTERN = new RegExp(`(${DAY_TOKEN})\\.(?=-)`, 'g');
const CLOSED_DAYS_PATTERN = new RegExp(
  `(?:(?:^|[,;.(]) ?closed|\\(?(?:except|excluding))(?: on)? (${DAY_LIST})(?= ?(?:[,;.)]|$))\\)?`,
  'g',
);
const OSM_DAY_LIST_PATTERN = /^[a-z]{2}([-,] ?[a-z]{2})*$/;

/** Rewrites `text` in lower case, with "closed Sundays" as a rule of its own. */
function normalizeWeekText(text: string): string {
  return expandDayGroups(normalizeHoursText(text.replace(/\s+/g, ' ')))
    .replace(HOLIDAY_PATTERN, HOLIDAY_TOKEN)
    .replace(DAY_FULL_STOP_PATTERN, '$1')
    .replace(CLOSED_DAYS_PATTERN, ';$1 closed;');
}

const trimTimesText = (text: string) =>
  text.replace(/^[ ,.:()-]*(open\b:? ?)?|( on)?[ ,.:()-]*$/g, '');

/** Pairs each list of days with its times, which all follow their days or all precede them. */
function splitSegment(segment: string, previousDayList: string): HoursRule[] {
  const parts = segment.split(DAY_LIST_PATTERN);
  const texts = parts.filter((_, index) => index % 2 === 0).map(trimTimesText);
  const dayLists = parts.filter((_, index) => index % 2 === 1);
  const hasTimesFirst = dayLists.length > 0 && texts[0] !== '' && texts.at(-1) === '';
  if (!hasTimesFirst) {
    if (texts[0] === '') texts.shift();
    else dayLists.unshift(previousDayList);
  }
  return dayLists.map((dayList, index) => ({
    dayList,
    timesText: texts[index] ?? '',
    startsSegment: index === 0,
  }));
}

function splitRules(text: string): HoursRule[] {
  const rules: HoursRule[] = [];
  for (const segment of normalizeWeekText(text).split(/[;|]/)) {
    rules.push(...splitSegment(segment, rules.at(-1)?.dayList ?? EVERY_DAY));
  }
  return rules;
}

function listDayIndexes(dayList: string): number[] {
  return [...new Set(dayList.split(DAY_SEPARATOR_PATTERN))]
    .filter((range) => !range.includes(HOLIDAY_TOKEN))
    .flatMap((range) => {
      const [firstName = '', lastName] = range.split('-');
      return listDaysInRange(firstName, lastName);
    });
}

/** Sorts `periods` and joins those that overlap, unless the result would last over a day. */
function mergePeriods(periods: DayHours): DayHours {
  const ranges: [number, number][] = [];
  const sorted = periods.map(convertPeriodToMinutes).sort(([first], [second]) => first - second);
  for (const [start, end] of sorted) {
    const last = ranges.at(-1);
    if (last && start <= last[1] && end - last[0] < DAY_MINUTES) last[1] = Math.max(last[1], end);
    else ranges.push([start, end]);
  }
  return ranges.map(([start, end]) => createPeriod(start, end));
}

/** True when `periods` adds no time to `existing`, as in "Daily 9am-11pm, Sun 10am-4pm". */
function isException(periods: DayHours, existing: DayHours): boolean {
  const existingRanges = existing.map(convertPeriodToMinutes);
  return periods
    .map(convertPeriodToMinutes)
    .every(([start, end]) => existingRanges.some(([from, to]) => from <= start && end <= to));
}

/**
 * Reads a week as people or OpenStreetMap write it, and returns null when it is unclear. Unlisted
 * days are closed. A repeated day adds to its hours, except that they are replaced by "closed", by
 * shorter hours, and by an OpenStreetMap rule for other days after a semicolon.
 */
export function parseWeekHours(text: string): WeekHours | null {
  const rules = text.length <= MAX_HOURS_TEXT_LENGTH ? splitRules(text) : [];
  if (rules.every(({ dayList }) => listDayIndexes(dayList).length === 0)) return null;

  const week = DAY_INDEXES.map((): DayHours => []);
  for (const [index, { dayList, timesText, startsSegment }] of rules.entries()) {
    const periods = timesText === '' ? null : parseDayHours(timesText);
    if (!periods) return null;
    const isOsmOverride =
      startsSegment && OSM_DAY_LIST_PATTERN.test(dayList) && dayList !== rules[index - 1]?.dayList;
    for (const dayIndex of listDayIndexes(dayList)) {
      const existing = week[dayIndex] ?? [];
      const isReplaced = existing.length === 0 || isOsmOverride || isException(periods, existing);
      week[dayIndex] = isReplaced ? periods : mergePeriods([...existing, ...periods]);
    }
  }
  if (week.some((periods) => periods.length > MAX_PERIODS_PER_DAY)) return null;
  return { week, hasHolidayRule: rules.some(({ dayList }) => dayList.includes(HOLIDAY_TOKEN)) };
}
