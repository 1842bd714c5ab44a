import Papa from 'papaparse';

import { unescapeFormula } from '../file-export/write-csv';
import { iterateInSteps, type Steps } from '../incremental-task';
import { MAX_IMPORT_LINE_COUNT, MAX_IMPORT_ROW_LENGTH } from '../limits';
import { hasAddressColumn, hasPositionColumns } from './columns';
import { importMessages } from './import-messages';
import {
  assertTableSize,
  ImportError,
  type ImportRow,
  type ImportTable,
  normalizeWhitespace,
} from './import-table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_SEARCH_ROW_COUNT = 50;

interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  cellCount: number;
  columns: string[];
}

/** Normalises whitespace and drops the empty cells that spreadsheets leave at the end of a row. */
function readValues(cells: readonly string[]): string[] {
  const values = cells.map((cell) => cell && normalizeWhitespace(unescapeFormula(cell)));
  while (values[values.length - 1] === '') values.pop();
  return values;
}

/** The header is the first row that names position columns, which also reveals the delimiter. */
function findHeader(text: string): CsvHeader {
  const start = text.slice(0, MAX_IMPORT_ROW_LENGTH);
  for (const isHeader of [hasPositionColumns, hasAddressColumn]) {
    for (const delimiter of DELIMITERS) {
      const { data } = Papa.parse<string[]>(start, {
        delimiter,
        newline: '\n',
        preview: MAX_HEADER_SEARCH_ROW_COUNT,
      });
      for (const [rowIndex, cells] of data.entries()) {
        const columns = readValues(cells);
        assertTableSize(0, columns.length);
        if (cells.length > 1 && isHeader(columns)) {
          return { delimiter, rowIndex, cellCount: cells.length, columns };
        }
      }
    }
  }
  throw new ImportError(importMessages.headerMissing);
}

/** Stops splitting at the limit, so that a file with too many lines is refused early. */
function normalizeLineEnds(text: string): string {
  const lines = text.split(/\r{0,2}\n|\r/, MAX_IMPORT_LINE_COUNT + 1);
  if (lines.length > MAX_IMPORT_LINE_COUNT) throw new ImportError(importMessages.tooManyLines);
  return lines.join('\n');
}

type RowListener = (cells: string[], lineNumber: number, hasInvalidQuote: boolean) => void;

/** Parses each chunk only when the caller asks for it. */
function* parseChunks(text: string, delimiter: string): Generator<Papa.ParseResult<string[]>> {
  const pending: { result: Papa.ParseResult<string[]>; parser: Papa.Parser }[] = [];
  const config = {
    delimiter,
    newline: '\n' as const,
    chunkSize: MAX_IMPORT_ROW_LENGTH,
    chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      parser.pause();
      pending.push({ result, parser });
    },
  };
  Papa.parse<string[]>(text, config);
  for (let chunk = pending.pop(); chunk; chunk = pending.pop()) {
    yield chunk.result;
    chunk.parser.resume();
  }
}

/** Parses in chunks, so that one row of millions of cells is refused before it fills the memory. */
function* parseRows(text: string, delimiter: string, onRow: RowListener): Steps<void> {
  let lineNumber = 1;
  let readLength = 0;
  for (const { data, errors, meta } of parseChunks(text, delimiter)) {
    yield;
    const invalidRowIndexes = new Set(errors.map(({ row }) => row));
    yield* iterateInSteps(data, (cells, index) => {
      onRow(cells, lineNumber, invalidRowIndexes.has(index));
      lineNumber += cells.join('').split('\n').length;
    });
    readLength = Math.min(readLength + MAX_IMPORT_ROW_LENGTH, text.length);
    if (readLength - meta.cursor >= MAX_IMPORT_ROW_LENGTH) {
      throw new ImportError(importMessages.describeRowTooLong(lineNumber));
    }
  }
}

export function* readCsv(fileText: string): Steps<ImportTable> {
  yield;
  const text = normalizeLineEnds(fileText);
  yield;
  const { delimiter, columns, ...header } = findHeader(text);
  const headerKey = columns.join();

  const rows: ImportRow[] = [];
  let rowIndex = -1;
  yield* parseRows(text, delimiter, (cells, lineNumber, hasInvalidQuote) => {
    rowIndex += 1;
    if (rowIndex < header.rowIndex) return;
    // An unmatched quote absorbs the rows after it, so rejecting only its own row would lose them.
    if (hasInvalidQuote) throw new ImportError(importMessages.describeUnmatchedQuote(lineNumber));

    const values = readValues(cells);
    if (values.length === 0 || values.join() === headerKey) return;
    assertTableSize(rows.length + 1, columns.length);
    rows.push({
      label: importMessages.describeLine(lineNumber),
      values: values.slice(0, columns.length),
      rejectionReason:
        values.length > columns.length && cells.length > header.cellCount
          ? importMessages.describeTooManyValues(values.length, columns.length)
          : undefined,
      isMisaligned: values.length > columns.length,
    });
  });
  return { columns, rows };
}
