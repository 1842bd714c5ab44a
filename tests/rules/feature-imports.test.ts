import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';

import { runImport } from '@domain/import/run-import';

import { BRISTOL_BOUNDARY, createImportDriver } from '../support/import-builders';
import { KING_STREET_ROW, LAMP_FILE_HEADER, VERSION_1_IMPORT } from '../support/version-1-import';
import {
  BOUNDARY,
  createRepository,
  createStamp,
  getEditorClient,
  IMPORT_RECORD,
  REFUSAL,
  rules,
  seedTownData,
} from './support/town-data';

const UNDO_LOG = { batchNumber: 1, entries: '[]' };

beforeEach(seedTownData);

describe('an import’s record', () => {
  const writeRecord = (overrides: object) =>
    setDoc(doc(getEditorClient(), 'featureImports/first'), {
      ...IMPORT_RECORD,
      ...createStamp(),
      ...overrides,
    });
  const writeUndoLog = (overrides = {}, client = getEditorClient()) =>
    setDoc(doc(client, 'featureImports/first/undoLog/1'), { ...UNDO_LOG, ...overrides });

  it.each([{}, { type: null }, { sourceId: null, filter: null }])('can have %j', (overrides) =>
    assertSucceeds(writeRecord(overrides)),
  );

  it.each([
    { sourceId: 'a/b' },
    { filter: { column: 'kind' } },
    { changedCount: -1 },
    { removedCount: 1.5 },
    { batchCount: '1' },
    { author: 'Morgan' },
  ])('cannot have %j', (overrides) => assertFails(writeRecord(overrides)));

  it.each([{ batchNumber: '1' }, { entries: [] }, { author: 'Morgan' }])(
    'cannot have an undo log with %j',
    (overrides) => assertFails(writeUndoLog(overrides)),
  );

  it('cannot have its undo log written by a walker', () =>
    assertFails(writeUndoLog({}, rules.getClient('walker'))));

  it('cannot have its undo log rewritten', async () => {
    await writeUndoLog();

    await assertFails(writeUndoLog({ entries: '[{}]' }));
  });
});

describe('importing', () => {
  const buildCsv = (...rows) => ['name,lat,lon,phone', ...rows].join('\n');
  const FIRST_EDITION = buildCsv('Hall,51.45,-2.59,101', 'Inn,51.46,-2.59');
  const SECOND_EDITION = buildCsv('Hall,51.45,-2.59,111', 'Pub,51.455,-2.59');
  let town;

  beforeEach(async () => {
    await createRepository().deleteFeature('lamp');
    await createRepository().saveBoundary({ base: BOUNDARY, edited: BRISTOL_BOUNDARY });
    town = createImportDriver(createRepository());
  });

  it('applies a newer edition and undoes it', async () => {
    await town.importText(FIRST_EDITION);
    await town.importText(SECOND_EDITION);
    expect(await town.listFeatures()).toMatchObject([{ phone: '111' }, { name: 'Pub' }]);

    await town.undoImport('import-2');

    expect(await town.listFeatures()).toMatchObject([{ phone: '101' }, { name: 'Inn' }]);
  });

  it('undoes an import of which an editor has deleted a feature', async () => {
    await town.importText(FIRST_EDITION);
    await town.deleteFeature('Hall');

    await town.undoImport('import-1');

    expect(await town.listNames()).toEqual([]);
  });

  it('writes a full batch of changes', async () => {
    const buildEdition = (phone) =>
      buildCsv(
        ...Array.from(
          { length: 200 },
          (_, index) => `Hall ${index},51.45,${-2.6 + index / 1e4},${phone}`,
        ),
      );
    await town.importText(buildEdition('101'));

    expect(await town.importText(buildEdition('111'))).toMatchObject({ changedCount: 200 });
  });

  it('is refused when an editor has changed a feature since the preview', async () => {
    await town.importText(FIRST_EDITION);
    const { record, changes } = await town.planText(SECOND_EDITION);
    await town.editFeature('Hall', { active: false });

    await expect(runImport(createRepository(), record, changes, jest.fn())).rejects.toMatchObject(
      REFUSAL,
    );
  });

  it('is refused when another editor has imported the same file since the preview', async () => {
    const { record, changes } = await town.planText(FIRST_EDITION);
    await town.importText(FIRST_EDITION);

    await expect(
      runImport(createRepository(), { ...record, id: 'other' }, changes, jest.fn()),
    ).rejects.toMatchObject(REFUSAL);
  });

  it('updates, removes and restores the documents of version 1.1.0', async () => {
    const { record, featuresById } = VERSION_1_IMPORT;
    await rules.seedDocuments({
      'featureImports/january': record,
      ...Object.fromEntries(
        Object.entries(featuresById).map(([id, feature]) => [`safetyFeatures/${id}`, feature]),
      ),
    });
    await town.importText(`${LAMP_FILE_HEADER}\n${KING_STREET_ROW}`, { type: 'light' });
    expect(await town.listFeatures()).toMatchObject([
      { id: 'light_5145000_-259000_1', assetId: 'SL1' },
    ]);

    await town.undoImport('import-2');

    expect(await town.listNames()).toEqual(['/King Street', 'o/s 12']);
  });
});
