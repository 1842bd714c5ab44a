import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT, MAX_IMPORT_VALUE_COUNT } from '../limits';
import { importMessages } from './import-messages';

/** A file or a row that cannot be imported. `message` comes from `importMessages`. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

export interface ImportRow {
  /** Where the row is in its file, such as "Line 12". */
  label: string;
  /** One value per column, with whitespace normalised. */
  values: string[];
  /** The x and y of a GeoJSON point. */
  point?: [string, string];
  /** Set when the row's structure is invalid. */
  rejectionReason?: string;
  /** True when the row has more values than there are columns. */
  isMisaligned?: boolean;
}

/** The contents of a CSV or GeoJSON file, before any value is interpreted. */
export interface ImportTable {
  columns: string[];
  rows: ImportRow[];
}

export function assertTableSize(rowCount: number, columnCount: number): void {
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) throw new ImportError(importMessages.tooManyColumns);
  if (rowCount > MAX_IMPORT_ROW_COUNT || rowCount * columnCount > MAX_IMPORT_VALUE_COUNT) {
    throw new ImportError(importMessages.tooManyRows);
  }
}

export function normalizeWhitespace(text: string): string {
  return text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const PLACEHOLDER_PATTERN = /^(#?n\/a|na|nan|null|<null>|none|[-–—])$/i;

/** Returns '' for an absent value, including the placeholders that exports write for one. */
export function getValue(row: ImportRow, columnIndex: number): string {
  const value = row.values[columnIndex] ?? '';
  return PLACEHOLDER_PATTERN.test(value) ? '' : value;
}

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns the first value among `columnIndexes`, or null. Throws when it was not valid UTF-8. */
export function readText(row: ImportRow, columnIndexes: readonly number[]): string | null {
  const text = columnIndexes.map((columnIndex) => getValue(row, columnIndex)).find(Boolean);
  if (text?.includes(REPLACEMENT_CHARACTER)) {
    throw new ImportError(importMessages.describeNonUtf8Text(text));
  }
  return text?.normalize('NFC') ?? null;
}
