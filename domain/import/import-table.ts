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
}

/** The contents of a CSV or GeoJSON file, before any value is interpreted. */
export interface ImportTable {
  columns: string[];
  rows: ImportRow[];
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
