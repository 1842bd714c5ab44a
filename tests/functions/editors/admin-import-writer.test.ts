import { NO_FILTER } from '@domain/import/filter-rows';
import { planImport } from '@domain/import/plan-import';
import { runImport } from '@domain/import/run-import';
import { runAllSteps } from '@domain/incremental-task';

import {
  createAdminImportWriter,
  readTownSnapshot,
} from '../../../scripts/features/admin-import-writer';
import { BRISTOL_BOUNDARY, parseText } from '../../support/import-builders';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const saveBoundary = () =>
  server.firestore.doc('areaBoundaries/town').set({
    polygon: JSON.stringify(BRISTOL_BOUNDARY),
    featureBounds: { minLat: 51, minLon: -3, maxLat: 52, maxLon: -2 },
    updatedBy: 'editor',
    updatedAt: new Date(0),
  });

async function planEdition(id: string, phone: string) {
  const town = await readTownSnapshot(server.firestore);
  const previousImport = town.imports[0] ?? null;
  const request = {
    id,
    fileName: 'a.csv',
    type: 'safe_space',
    filter: NO_FILTER,
    previousImport,
  } as const;
  const parseResult = await parseText(`name,lat,lon,phone\nHall,51.45,-2.59,${phone}`);
  return runAllSteps(planImport(parseResult, request, town));
}

const applyPlan = ({ record, changes }) =>
  runImport(createAdminImportWriter(server.firestore), record, changes, jest.fn());

describe('the import command', () => {
  it('updates a feature and records the import', async () => {
    await saveBoundary();
    await applyPlan(await planEdition('first', '101'));

    await applyPlan(await planEdition('second', '111'));

    expect(await readTownSnapshot(server.firestore)).toMatchObject({
      features: [{ phone: '111', importId: 'second', revision: 2 }],
      imports: [{ sourceId: 'first', changedCount: 1, updatedBy: 'operator' }, { id: 'first' }],
    });
  });

  it('does not overwrite a feature that changed after planning', async () => {
    await saveBoundary();
    const outdatedPlan = await planEdition('second', '111');
    await applyPlan(await planEdition('first', '101'));

    await expect(applyPlan(outdatedPlan)).rejects.toThrow('changed during the import');
  });

  it('requires a boundary', async () => {
    await expect(readTownSnapshot(server.firestore)).rejects.toThrow('The town has no boundary.');
  });
});
