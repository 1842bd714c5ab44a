import { readFile, stat } from 'node:fs/promises';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { isExportTable } from '@domain/import/columns';
import { parseFeatures, type ParseResult } from '@domain/import/parse-features';
import { readImportFile } from '@domain/import/read-import-file';
import { runAllSteps } from '@domain/incremental-task';
import { createPlaceIndex, type PlaceIndex } from '@domain/places/place-index';

import { bundledTown } from '../bundled-town';
import { createAdminImportWriter, readTownSnapshot } from './features/admin-import-writer';
import { parseImportArguments } from './features/parse-arguments';
import { printRejectedRows, updateTown } from './features/update-town';
import { runCommand } from './run-command';

let placeIndex: PlaceIndex | undefined;

function findPlace(query: string) {
  placeIndex ??= createPlaceIndex(bundledTown.iteratePlaces(), bundledTown.config.name);
  return placeIndex.search(query, bundledTown.config.centre, 1)[0]?.place;
}

function printDryRun({ parsedRows, rejectedRows }: ParseResult): void {
  for (const { feature, lookUp } of parsedRows) {
    const { type, name, lat, lon, openingHours, phone, note, assetId } = feature;
    const details = Object.entries({ phone, note, assetId, lookUp }).filter(([, value]) => value);
    console.log(
      JSON.stringify({ type, name, lat, lon, openingHours, ...Object.fromEntries(details) }),
    );
  }
  printRejectedRows(rejectedRows);
  if (parsedRows.length === 0) throw new Error('Every row was rejected.');
}

async function importFeatures(): Promise<void> {
  const options = parseImportArguments(process.argv.slice(2));
  const { filePath, type, filter, projectId } = options;
  const table = await readImportFile({
    sizeBytes: (await stat(filePath)).size,
    readText: () => readFile(filePath, 'utf8'),
  });
  const isExport = isExportTable(table);
  if (!type && !isExport) throw new Error('--type is required unless the file is an export.');
  const townBounds = bundledTown.config.bounds;
  const parseResult = runAllSteps(parseFeatures(table, { type, filter, townBounds, findPlace }));
  if (projectId === null) return printDryRun(parseResult);

  const firestore = getFirestore(initializeApp({ projectId }));
  await updateTown(
    parseResult,
    { ...options, type: isExport ? null : type },
    await readTownSnapshot(firestore),
    createAdminImportWriter(firestore),
  );
}

runCommand(importFeatures);
