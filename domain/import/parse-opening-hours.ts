import { MAX_PERIODS_PER_DAY, type OpeningHours } from '../schemas/feature';
import type { ColumnMapping } from './columns';
import { DAY_INDEXES, DAY_NAME_PATTERN, expandDayGroups, listDaysInRange } from './day-names';
import { importMessages } from './import-messages';
import { getValue, ImportError, type ImportRow } from './import-table';
import { normalizeHoursText, parseDayHours } from './parse-day-hours';

const DAY_NAME = `\\b${DAY_NAME_PATTERN}\\b`;
/** A list of days and ranges, such as "mon-thu, sat". Its capture group keeps it in a `split`. */
const DAY_LIST_PATTERN = new RegExp(`(${DAY_NAME}(?:(?:-| ?(?:[,&/]|and) ?)${DAY_NAME})*):?`);

function listDayIndexes(dayList: string): number[] {
  return dayList.split(/ ?(?:[,&/]|and) ?/).flatMap((range) => {
    const [firstName = '', lastName] = range.split('-');
    return listDaysInRange(firstName, lastName);
  });
}

function requireDayHours(text: string, errorMessage: string): OpeningHours[number] {
  const periods = parseDayHours(text);
  if (!periods || periods.length > MAX_PERIODS_PER_DAY) throw new ImportError(errorMessage);
  return periods;
}

/**
 * Reads a week such as "Mo-Fr 09:00-17:00; Sa 10am-2pm". Times before any day apply to every day.
 * As in OpenStreetMap's syntax, a later rule replaces an earlier one and unlisted days are closed.
 */
function parseWeekHours(weekText: string): OpeningHours {
  const errorMessage = importMessages.daysUnreadable(weekText);
  const [everyDayText = '', ...rules] = expandDayGroups(normalizeHoursText(weekText))
    .split(DAY_LIST_PATTERN)
    .map((part) => part.replace(/^[\s,;]+|[\s,;.]+$/g, ''));

  const week = DAY_INDEXES.map(() => requireDayHours(everyDayText, errorMessage));
  for (let index = 0; index < rules.length; index += 2) {
    const [dayList = '', timesText] = rules.slice(index, index + 2);
    if (!timesText) throw new ImportError(errorMessage);
    for (const dayIndex of listDayIndexes(dayList)) {
      week[dayIndex] = requireDayHours(timesText, errorMessage);
    }
  }
  return week;
}

/** Joins a day's cells: "09:00" and "17:00" form a period, and anything else stands alone. */
function joinDayValues(values: readonly string[]): string {
  return [...new Set(values.filter((value) => /^\D+$/.test(value)))]
    .concat(values.filter((value) => /\d/.test(value)))
    .join(',')
    .replace(/(^|,)([\d:.]{1,8} ?(?:[ap]m)?),([\d:.]{1,8} ?(?:[ap]m)?)(?=,|$)/gi, '$1$2-$3');
}

/** Returns null when the row gives no hours, and throws an ImportError when they are unclear. */
export function parseOpeningHours(row: ImportRow, mapping: ColumnMapping): OpeningHours | null {
  const dayTexts = mapping.dayHours.map((columnIndexes) =>
    joinDayValues(columnIndexes.map((columnIndex) => getValue(row, columnIndex))),
  );
  if (dayTexts.some(Boolean)) {
    return dayTexts.map((text) => requireDayHours(text, importMessages.hoursUnreadable(text)));
  }
  const weekText = mapping.weekHours.map((columnIndex) => getValue(row, columnIndex)).find(Boolean);
  return weekText ? parseWeekHours(weekText) : null;
}
