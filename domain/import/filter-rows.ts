import type { RowFilter } from '../schemas/editor';
import { mapColumns, normalizeHeader } from './columns';
import { importMessages } from './import-messages';
import { ImportError, type ImportRow, type ImportTable, normalizeWhitespace } from './import-table';

export const NO_FILTER: RowFilter = { conditions: [], excludedWords: [] };

export interface ValueCount {
  value: string;
  rowCount: number;
}

const MAX_FILTER_VALUE_COUNT = 500;

export const createValueKey = (value = '') =>
  normalizeWhitespace(value).normalize('NFC').toLowerCase();

/** Returns the words between spaces and without a plural "s", so that "lift" is not in "Clifton". */
const createWordsKey = (text: string) =>
  ` ${createValueKey(text)
    .replace(/[^a-z0-9\u00C0-\u1FFF]+/g, ' ')
    .trim()} `.replace(/s /g, ' ');

/** Reads a list such as "lift, stairwell". */
export function parseExcludedWords(text: string): string[] {
  return text.split(',').map(normalizeWhitespace).filter(Boolean);
}

function findColumnIndex({ columns }: ImportTable, column: string): number {
  const columnIndex = columns.includes(column)
    ? columns.indexOf(column)
    : columns.map(normalizeHeader).indexOf(normalizeHeader(column));
  if (columnIndex < 0)
    throw new ImportError(importMessages.describeMissingFilterColumn(column, columns));
  return columnIndex;
}

function createConditionTest(table: ImportTable, condition: RowFilter['conditions'][number]) {
  const { column, values } = condition;
  const columnIndex = findColumnIndex(table, column);
  const getValueKey = (row: ImportRow) => createValueKey(row.values[columnIndex]);
  const presentKeys = new Set(table.rows.map(getValueKey));
  const unmatched = values.find((value) => !presentKeys.has(createValueKey(value)));
  if (unmatched !== undefined) {
    throw new ImportError(importMessages.describeUnmatchedFilter(column, unmatched));
  }
  const valueKeys = new Set(values.map(createValueKey));
  return (row: ImportRow) => valueKeys.has(getValueKey(row));
}

function createWordsTest(table: ImportTable, excludedWords: readonly string[]) {
  const { name, location, address, street } = mapColumns(table.columns);
  const columnIndexes = [...name, ...location, ...address, ...street];
  const wordKeys = excludedWords.map(createWordsKey);
  return (row: ImportRow) => {
    const rowKey = createWordsKey(columnIndexes.map((index) => row.values[index]).join(' '));
    return !wordKeys.some((wordKey) => rowKey.includes(wordKey));
  };
}

/** Ignores letter case. A malformed row is kept, because its values may be in the wrong columns. */
export function filterRows(table: ImportTable, filter: RowFilter): ImportRow[] {
  const tests = filter.conditions.map((condition) => createConditionTest(table, condition));
  if (filter.excludedWords.length > 0) tests.push(createWordsTest(table, filter.excludedWords));
  return table.rows.filter((row) => row.isMisaligned || tests.every((test) => test(row)));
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
export function listFilterColumns({ columns, rows }: ImportTable): string[] {
  return [...new Set(columns)].filter((column) => {
    const columnIndex = columns.indexOf(column);
    const values = new Set<string>();
    const hasTooManyValues = rows.some(
      (row) => values.add(row.values[columnIndex] ?? '').size > MAX_FILTER_VALUE_COUNT,
    );
    return column !== '' && values.size > 1 && !hasTooManyValues;
  });
}

/** Returns the part of an earlier import's `filter` whose columns and values are in `table`. */
export function restrictFilter(filter: RowFilter, table: ImportTable): RowFilter {
  const conditions = filter.conditions.flatMap((condition) => {
    const header = normalizeHeader(condition.column);
    const column = table.columns.find((other) => normalizeHeader(other) === header);
    if (column === undefined) return [];
    const valueKeys = new Set(condition.values.map(createValueKey));
    const values = countColumnValues(table, column)
      .map(({ value }) => value)
      .filter((value) => valueKeys.has(createValueKey(value)));
    return [{ column, values }];
  });
  return { ...filter, conditions };
}
