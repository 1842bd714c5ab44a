import { normalizeHeader } from './columns';
import { importMessages } from './import-messages';
import { ImportError, type ImportRow, type ImportTable, normalizeWhitespace } from './import-table';

export interface RowFilter {
  column: string;
  value: string;
}

export interface ValueCount {
  value: string;
  rowCount: number;
}

const MAX_FILTER_VALUE_COUNT = 500;

const createValueKey = (value = '') => normalizeWhitespace(value).toLowerCase();

function findColumnIndex({ columns }: ImportTable, column: string): number {
  const columnIndex = columns.includes(column)
    ? columns.indexOf(column)
    : columns.map(normalizeHeader).indexOf(normalizeHeader(column));
  if (columnIndex < 0) throw new ImportError(importMessages.filterColumnMissing(column, columns));
  return columnIndex;
}

/** Ignores letter case. A malformed row is kept, because its values may be in the wrong columns. */
export function filterRows(table: ImportTable, { column, value }: RowFilter): ImportRow[] {
  const columnIndex = findColumnIndex(table, column);
  const valueKey = createValueKey(value);
  const isMatch = (row: ImportRow) => createValueKey(row.values[columnIndex]) === valueKey;
  if (!table.rows.some(isMatch))
    throw new ImportError(importMessages.filterUnmatched(column, value));
  return table.rows.filter((row) => isMatch(row) || row.values.length > table.columns.length);
}

/** Returns the distinct values of `column`, the most frequent first. */
export function countColumnValues(table: ImportTable, column: string): ValueCount[] {
  const columnIndex = findColumnIndex(table, column);
  const counts = new Map<string, ValueCount>();
  for (const row of table.rows) {
    const value = row.values[columnIndex] ?? '';
    const valueKey = createValueKey(value);
    const count = counts.get(valueKey) ?? { value, rowCount: 0 };
    counts.set(valueKey, { ...count, rowCount: count.rowCount + 1 });
  }
  return [...counts.values()].sort((first, second) => second.rowCount - first.rowCount);
}

/** Returns the columns that divide the rows into a number of groups small enough to choose from. */
export function listFilterColumns(table: ImportTable): string[] {
  return [...new Set(table.columns)].filter((column) => {
    const columnIndex = table.columns.indexOf(column);
    const { size } = new Set(table.rows.map((row) => row.values[columnIndex]));
    return column !== '' && size > 1 && size <= MAX_FILTER_VALUE_COUNT;
  });
}
