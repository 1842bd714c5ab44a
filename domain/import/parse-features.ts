import { type Bounds, expandBounds } from '../geometry/coordinates';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import type { FeatureFields, FeatureType } from '../schemas/feature';
import { phoneSchema } from '../schemas/fields';
import { type ColumnMapping, mapColumns } from './columns';
import { filterRows, type RowFilter } from './filter-rows';
import { DEFAULT_FEATURE_NAMES, importMessages } from './import-messages';
import { getValue, ImportError, type ImportRow, type ImportTable } from './import-table';
import { parseOpeningHours } from './parse-opening-hours';
import { parsePosition } from './parse-position';

export interface ParseOptions {
  type: FeatureType;
  filter: RowFilter | null;
  /** The extent of the town's streets. It only helps to recognise swapped coordinates. */
  townBounds: Bounds;
}

export interface ParsedRow {
  label: string;
  feature: FeatureFields;
}

export interface RejectedRow {
  label: string;
  reason: string;
}

export interface ParseResult {
  parsedRows: ParsedRow[];
  rejectedRows: RejectedRow[];
}

const TOWN_AREA_MARGIN_M = 10_000;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Seven decimal places are about 1 cm. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(7));

function readText(row: ImportRow, columnIndexes: readonly number[]): string | null {
  const text = columnIndexes.map((columnIndex) => getValue(row, columnIndex)).find(Boolean);
  if (text?.includes(REPLACEMENT_CHARACTER))
    throw new ImportError(importMessages.textNotUtf8(text));
  return text?.normalize('NFC') ?? null;
}

function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  // The cut must not leave half of a surrogate pair.
  return `${name.slice(0, MAX_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF ]$/, '')}…`;
}

function readPhone(row: ImportRow, mapping: ColumnMapping): string | null {
  const phone = readText(row, mapping.phone);
  if (phone && !phoneSchema.safeParse(phone).success) {
    throw new ImportError(importMessages.phoneUnreadable(phone));
  }
  return phone;
}

function readNote(row: ImportRow, mapping: ColumnMapping): string | null {
  const note = readText(row, mapping.note);
  if (note && note.length > MAX_NOTE_LENGTH) throw new ImportError(importMessages.noteTooLong);
  return note;
}

function parseRow(
  row: ImportRow,
  mapping: ColumnMapping,
  type: FeatureType,
  townArea: Bounds,
): FeatureFields {
  if (row.rejectionReason) throw new ImportError(row.rejectionReason);
  const { lat, lon } = parsePosition(row, mapping, townArea);
  return {
    type,
    name: shortenName(readText(row, mapping.name) ?? DEFAULT_FEATURE_NAMES[type]),
    lat: roundDegrees(lat),
    lon: roundDegrees(lon),
    openingHours: type === 'safe_space' ? (parseOpeningHours(row, mapping)?.week ?? null) : null,
    phone: readPhone(row, mapping),
    active: true,
    note: readNote(row, mapping),
  };
}

/** Every row that passes the filter is either parsed or rejected with its reason. */
export function parseFeatures(
  table: ImportTable,
  { type, filter, townBounds }: ParseOptions,
): ParseResult {
  const mapping = mapColumns(table.columns);
  const townArea = expandBounds(townBounds, TOWN_AREA_MARGIN_M);
  const result: ParseResult = { parsedRows: [], rejectedRows: [] };
  for (const row of filter ? filterRows(table, filter) : table.rows) {
    try {
      result.parsedRows.push({ label: row.label, feature: parseRow(row, mapping, type, townArea) });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      result.rejectedRows.push({ label: row.label, reason: error.message });
    }
  }
  return result;
}
