import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { parseFeatures, type ParseResult, type RejectedRow } from '@domain/import/parse-features';
import { planImport } from '@domain/import/plan-import';
import { readImportFile } from '@domain/import/read-import-file';
import { runImport } from '@domain/import/run-import';

import { bundledTown } from '../bundled-town';
import { createAdminImportWriter, readTownSnapshot } from './features/admin-import-writer';
import { type ImportArguments, parseImportArguments } from './features/parse-arguments';
import { runCommand } from './run-command';

function printRejectedRows(rejectedRows: readonly RejectedRow[]): void {
  for (const { label, reason } of rejectedRows) console.error(`${label}: ${reason}`);
}

function printDryRun({ parsedRows, rejectedRows }: ParseResult): void {
  for (const { feature } of parsedRows) {
    const { type, name, lat, lon, openingHours } = feature;
    console.log(JSON.stringify({ type, name, lat, lon, openingHours }));
  }
  printRejectedRows(rejectedRows);
  if (parsedRows.length === 0) throw new Error('Every row was rejected.');
}

async function writeFeatures(
  parseResult: ParseResult,
  { filePath, type }: ImportArguments,
  projectId: string,
): Promise<void> {
  const firestore = getFirestore(initializeApp({ projectId }));
  const { additions, skippedCount, rejectedRows } = planImport(
    parseResult,
    await readTownSnapshot(firestore),
  );
  printRejectedRows(rejectedRows);
  if (additions.length + skippedCount === 0) throw new Error('Every row was rejected.');

  if (additions.length > 0) {
    await runImport(
      createAdminImportWriter(firestore),
      { id: randomUUID(), fileName: basename(filePath), type },
      additions,
      ({ doneCount, totalCount }) => console.log(`Written ${doneCount} of ${totalCount}`),
    );
  }
  console.log(
    `Added ${additions.length}, skipped ${skippedCount} imported before, rejected ${rejectedRows.length}.`,
  );
}

async function importFeatures(): Promise<void> {
  const importArguments = parseImportArguments(process.argv.slice(2));
  const { filePath, type, filter, projectId } = importArguments;
  const table = await readImportFile({
    sizeBytes: (await stat(filePath)).size,
    readText: () => readFile(filePath, 'utf8'),
  });
  const parseResult = parseFeatures(table, { type, filter, townBounds: bundledTown.config.bounds });
  if (projectId === null) printDryRun(parseResult);
  else await writeFeatures(parseResult, importArguments, projectId);
}

runCommand(importFeatures);
