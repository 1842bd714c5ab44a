import { canHaveHours } from '../editor/feature-fields';
import { MAX_NOTE_LENGTH } from '../limits';
import {
  type FeatureFields,
  type FeatureType,
  featureTypeSchema,
  type HoursException,
  hoursExceptionsTextSchema,
  MAX_HOURS_EXCEPTION_COUNT,
  MAX_PERIODS_PER_DAY,
} from '../schemas/feature';
import type { ColumnMapping } from './columns';
import { importMessages } from './import-messages';
import { ImportError, type ImportRow, readText } from './import-table';
import { parseOpeningHours } from './parse-opening-hours';
import { parsePhone } from './parse-phone';

export type FeatureDetails = Pick<
  FeatureFields,
  'openingHours' | 'hoursExceptions' | 'phone' | 'active' | 'note'
>;

const INACTIVE_PATTERN = /^(false|no|n|0|inactive)$/i;

/** Returns the first of `columnIndexes` as an export wrote it, in which "None" is text like any other. */
export function readVerbatim(row: ImportRow, [columnIndex]: readonly number[]): string | null {
  return (columnIndex !== undefined && row.values[columnIndex]) || null;
}

export function parseExportedType(row: ImportRow, mapping: ColumnMapping): FeatureType {
  const text = readVerbatim(row, mapping.type) ?? '';
  const type = featureTypeSchema.safeParse(text.toLowerCase()).data;
  if (!type) throw new ImportError(importMessages.describeUnknownType(text));
  return type;
}

function parseHoursExceptions(text: string): HoursException[] {
  const exceptions = hoursExceptionsTextSchema.safeParse(text).data;
  const isValid =
    exceptions &&
    exceptions.length <= MAX_HOURS_EXCEPTION_COUNT &&
    exceptions.every(
      ({ periods }) =>
        periods.length <= MAX_PERIODS_PER_DAY && periods.every(([open]) => open !== '24:00'),
    );
  if (!isValid) throw new ImportError(importMessages.describeUnreadableHours(text));
  return exceptions;
}

/** What the fields cannot hold, such as an extension or a holiday rule, is added to the note. */
export function parseDetails(
  row: ImportRow,
  mapping: ColumnMapping,
  type: FeatureType,
): FeatureDetails {
  const hours = canHaveHours(type) ? parseOpeningHours(row, mapping) : null;
  const exceptionsText = hours && readText(row, mapping.hoursExceptions);
  const phoneText = readText(row, mapping.phone);
  const phone = phoneText === null ? null : parsePhone(phoneText);
  const note = (mapping.isExport ? readVerbatim : readText)(row, mapping.note);
  if (note && note.length > MAX_NOTE_LENGTH) throw new ImportError(importMessages.noteTooLong);

  const remarks = [phone?.remark, hours?.hasHolidayRule && importMessages.holidayRemark];
  const fullNote = [note, ...remarks].filter(Boolean).join(' ');
  return {
    openingHours: hours?.week ?? null,
    ...(exceptionsText && { hoursExceptions: parseHoursExceptions(exceptionsText) }),
    phone: phone?.phone ?? null,
    active: !INACTIVE_PATTERN.test(readText(row, mapping.active) ?? ''),
    note: fullNote !== '' && fullNote.length <= MAX_NOTE_LENGTH ? fullNote : note,
  };
}
