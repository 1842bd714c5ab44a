import Papa from 'papaparse';

import { hasPositionColumns } from './columns';
import { importMessages } from './import-messages';
import { ImportError, type ImportRow, type ImportTable, normalizeWhitespace } from './import-table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_SEARCH_ROW_COUNT = 50;

interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  columns: string[];
}

/** The header is the first row that names position columns, which also reveals the delimiter. */
function findHeader(text: string): CsvHeader {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_SEARCH_ROW_COUNT,
    });
    const header = data.find((values) => values.length > 1 && hasPositionColumns(values));
    if (header) {
      return { delimiter, rowIndex: data.indexOf(header), columns: readValues(header) };
    }
  }
  throw new ImportError(importMessages.headerMissing);
}

/** Normalises whitespace and drops the empty cells that spreadsheets leave at the end of a row. */
function readValues(cells: readonly string[]): string[] {
  const values = cells.map(normalizeWhitespace);
  while (values[values.length - 1] === '') values.pop();
  return values;
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

export function readCsv(fileText: string): ImportTable {
  const text = fileText.replace(/\r*\n|\r/g, '\n');
  const { delimiter, rowIndex: headerIndex, columns } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const headerCellCount = data[headerIndex]?.length ?? 0;
  const headerKey = columns.join();
  const invalidRowIndex = errors.find(({ row = 0 }) => row >= headerIndex)?.row;

  const rows: ImportRow[] = [];
  let nextLineNumber = 1;
  data.forEach((cells, rowIndex) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += countLines(cells);
    // An unmatched quote absorbs the rows after it, so rejecting only its own row would lose them.
    if (rowIndex === invalidRowIndex)
      throw new ImportError(importMessages.quoteUnmatched(lineNumber));

    const values = readValues(cells);
    if (rowIndex <= headerIndex || values.length === 0 || values.join() === headerKey) return;
    rows.push({
      label: importMessages.line(lineNumber),
      values,
      rejectionReason:
        values.length > columns.length && cells.length > headerCellCount
          ? importMessages.tooManyValues(values.length, columns.length)
          : undefined,
    });
  });
  return { columns, rows };
}
