import { runStepsAsync } from '../incremental-task';
import { MAX_IMPORT_FILE_BYTES } from '../limits';
import { importMessages } from './import-messages';
import { ImportError, type ImportTable } from './import-table';
import { readCsv } from './read-csv';
import { readGeoJson } from './read-geojson';

export interface ImportFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** Reads CSV or GeoJSON, told apart by content. Rejects with an ImportError that names the cause. */
export async function readImportFile(file: ImportFile): Promise<ImportTable> {
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) throw new ImportError(importMessages.fileTooLarge);
  const text = await file.readText();
  if (text.startsWith(ZIP_SIGNATURE)) throw new ImportError(importMessages.fileIsArchive);
  if (text.includes('\0')) throw new ImportError(importMessages.fileNotUtf8);

  // `trim` also removes a byte-order mark.
  const content = text.trim();
  if (content === '') throw new ImportError(importMessages.fileEmpty);
  const isJson = /^(\[\s*)?\{/.test(content);
  const table = await runStepsAsync(isJson ? readGeoJson(content) : readCsv(text));
  if (table.rows.length === 0) throw new ImportError(importMessages.fileEmpty);
  return table;
}
