import Papa from 'papaparse';

import type { Steps } from '../incremental-task';

export type CsvValue = string | number | boolean | null;

/** Text that a spreadsheet could run, or that starts with the apostrophe which escapes such text. */
const FORMULA_START = `\\s*[=+\\-@＝＋－＠']|[\\t\\r\\n]`;
const FORMULA_PATTERN = new RegExp(`^(?:${FORMULA_START})`);
const ESCAPE_PATTERN = new RegExp(`^'(?=${FORMULA_START})`);

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_STEP = 200;

function formatRows(rows: CsvValue[][]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet that splits on semicolons would otherwise start a new cell inside the text.
    quotes: (value) => typeof value === 'string',
  });
  return `${text}\r\n`;
}

/** Returns CSV in which no cell runs as a formula. Pass numbers as numbers, so that they stay numbers. */
export function* writeCsv(columns: string[], rows: CsvValue[][]): Steps<string> {
  const parts = [BYTE_ORDER_MARK, formatRows([columns])];
  for (let index = 0; index < rows.length; index += ROWS_PER_STEP) {
    parts.push(formatRows(rows.slice(index, index + ROWS_PER_STEP)));
    yield;
  }
  return parts.join('');
}

/** The inverse of the escape that `writeCsv` applies to a cell. */
export function unescapeFormula(cell: string): string {
  return cell.replace(ESCAPE_PATTERN, '');
}
