import { parseDayHours } from '../hours/parse-day-hours';
import { MAX_HOURS_TEXT_LENGTH, parseWeekHours, type WeekHours } from '../hours/parse-week-hours';
import { MAX_PERIODS_PER_DAY, type OpeningHours } from '../schemas/feature';
import type { ColumnMapping } from './columns';
import { importMessages } from './import-messages';
import { getValue, ImportError, type ImportRow } from './import-table';

/** Joins a day's cells: "09:00" and "17:00" form a period, and anything else stands alone. */
function joinDayValues(values: readonly string[]): string {
  return [...new Set(values.filter((value) => /^\D+$/.test(value)))]
    .concat(values.filter((value) => /\d/.test(value)))
    .join(',')
    .replace(/(^|,)([\d:.]{1,8} ?(?:[ap]m)?),([\d:.]{1,8} ?(?:[ap]m)?)(?=,|$)/gi, '$1$2-$3');
}

function requireDayHours(text: string): OpeningHours[number] {
  const periods = text.length <= MAX_HOURS_TEXT_LENGTH ? parseDayHours(text) : null;
  if (periods && periods.length <= MAX_PERIODS_PER_DAY) return periods;
  throw new ImportError(importMessages.describeUnreadableHours(text));
}

/** Returns null when the row gives no hours, and throws an ImportError when they are unclear. */
export function parseOpeningHours(row: ImportRow, mapping: ColumnMapping): WeekHours | null {
  const dayTexts = mapping.dayHours.map((columnIndexes) =>
    joinDayValues(columnIndexes.map((columnIndex) => getValue(row, columnIndex))),
  );
  if (dayTexts.some(Boolean)) return { week: dayTexts.map(requireDayHours), hasHolidayRule: false };

  const weekText = mapping.weekHours.map((columnIndex) => getValue(row, columnIndex)).find(Boolean);
  if (!weekText) return null;
  const hours = parseWeekHours(weekText);
  if (!hours) throw new ImportError(importMessages.describeUnreadableDays(weekText));
  return hours;
}
