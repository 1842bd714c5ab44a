import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createPolygon } from '@domain/editor/boundary';
import { runImport } from '@domain/import/run-import';
import { featureFieldsSchema } from '@domain/schemas/feature';

import { createEditorRepository } from '@/services/editor/editor-repository';

import { buildFeature, buildPosition } from '../support/builders';
import { BRISTOL_BOUNDARY, createImportDriver } from '../support/import-builders';
import { KING_STREET_ROW, LAMP_FILE_HEADER, VERSION_1_IMPORT } from '../support/version-1-import';
import { createLiteClient } from './support/lite-client';
import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';

const projectId = `demo-${randomUUID().slice(0, 13)}`;
const rules = setUpRulesEnvironment(projectId);

const EDITOR_CLAIM = { role: 'editor' };
const BOUNDARY = createPolygon([buildPosition(0, 0), buildPosition(500, 0), buildPosition(0, 500)]);
const DISTANT_BOUNDARY = createPolygon([
  buildPosition(9000, 0),
  buildPosition(9500, 0),
  buildPosition(9000, 500),
]);
const LAMP = buildFeature({ id: 'lamp', type: 'light' });
const IMPORT_RECORD = {
  sourceId: 'first',
  fileName: 'a.csv',
  type: 'light',
  filter: '{"conditions":[],"excludedWords":[]}',
  featureCount: 1,
  changedCount: 0,
  removedCount: 0,
  batchCount: 1,
  state: 'complete',
};
const UNDO_LOG = { batchNumber: 1, entries: '[]' };
const IMPORT_BATCH = { importId: 'first', record: IMPORT_RECORD, undoLog: null, features: [] };
const REFUSAL = { reason: 'permission_denied' };

const getEditorClient = () => rules.getClient('editor', EDITOR_CLAIM);
const createRepository = (userId = 'editor', claims: object = EDITOR_CLAIM) =>
  createEditorRepository(createLiteClient(projectId, userId, claims), () => userId);

const editLamp = (changes: object, repository = createRepository()) =>
  repository.updateFeature('lamp', { base: LAMP, edited: { ...LAMP, ...changes } });
const moveBoundaryAway = (repository = createRepository()) =>
  repository.saveBoundary({ base: BOUNDARY, edited: DISTANT_BOUNDARY });
const createStamp = () => ({ updatedBy: 'editor', updatedAt: serverTimestamp() });

function writeRawFeature(overrides: object) {
  return setDoc(doc(getEditorClient(), 'safetyFeatures/raw'), {
    ...featureFieldsSchema.encode(buildFeature()),
    deleted: false,
    importId: null,
    ...createStamp(),
    ...overrides,
  });
}

beforeEach(async () => {
  await rules.clearDocuments();
  await rules.seedDocuments({
    'users/editor': buildProfile('editor', { role: 'editor' }),
    'users/walker': buildProfile('walker'),
  });
  await createRepository().saveBoundary({ base: null, edited: BOUNDARY });
  await createRepository().createFeature('lamp', LAMP);
});

describe.each([
  ['a walker', 'walker', {}],
  ['an account with only the claim', 'walker', EDITOR_CLAIM],
  ['an account with only the role', 'editor', {}],
  ['a deleted editor', 'deleted', EDITOR_CLAIM],
])('%s', (_account, userId, claims) => {
  it.each([
    ['add a feature', (repository) => repository.createFeature('new', LAMP)],
    ['edit a feature', (repository) => editLamp({ active: false }, repository)],
    ['delete a feature', (repository) => repository.deleteFeature('lamp')],
    ['write the boundary', moveBoundaryAway],
    ['record an import', (repository) => repository.writeImportBatch(IMPORT_BATCH)],
    ['read an undo log', (repository) => repository.readUndoLog('first')],
    ['list the imports', (repository) => repository.listImports()],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest(createRepository(userId, claims))).rejects.toMatchObject(REFUSAL);
  });
});

describe.each(['safetyFeatures/lamp', 'areaBoundaries/town'])('%s', (path) => {
  it('is readable by a walker', () => assertSucceeds(getDoc(doc(rules.getClient('walker'), path))));

  it('is not readable when signed out', () =>
    assertFails(getDoc(doc(rules.getClient(null), path))));

  it('cannot be removed, even by an editor', () =>
    assertFails(deleteDoc(doc(getEditorClient(), path))));
});

it('does not let a walker give themselves the role', async () => {
  await assertFails(updateDoc(doc(rules.getClient('walker'), 'users/walker'), { role: 'editor' }));
});

describe('an editor', () => {
  it('can add a feature with every field filled', async () => {
    const day = [
      ['00:00', '01:00'],
      ['02:00', '03:00'],
      ['04:00', '05:00'],
      ['06:00', '07:00'],
      ['08:00', '09:00'],
      ['22:00', '24:00'],
    ];
    const openingHours = [[], ...Array(6).fill(day)];
    const feature = buildFeature({
      openingHours,
      phone: '+44 (0)20 7946-0101',
      note: 'Ring the bell',
    });

    await assertSucceeds(createRepository().createFeature('hall', feature));
  });

  it('can move a feature to just within 2 km', async () => {
    await assertSucceeds(editLamp(buildPosition(-1990, 0)));
  });

  it('can delete a feature that a new boundary has left far away', async () => {
    await moveBoundaryAway();

    await assertSucceeds(createRepository().deleteFeature('lamp'));
  });

  it('can deactivate a feature that a new boundary has left far away', async () => {
    await moveBoundaryAway();

    await assertSucceeds(editLamp({ active: false }));
  });

  it('cannot move a feature that stays far from the boundary', async () => {
    await moveBoundaryAway();

    await expect(editLamp(buildPosition(10, 10))).rejects.toMatchObject(REFUSAL);
  });

  it('can repeat an addition whose response was lost', () =>
    assertSucceeds(createRepository().createFeature('lamp', LAMP)));

  it.each([{}, { revision: 1 }, { revision: 3 }])('cannot update revision 1 with %j', (fields) =>
    assertFails(
      updateDoc(doc(getEditorClient(), 'safetyFeatures/lamp'), {
        name: 'Stale',
        ...fields,
        ...createStamp(),
      }),
    ),
  );

  it('can write a valid document directly', () => assertSucceeds(writeRawFeature({})));

  it.each([
    ['outside the widened bounding box', buildPosition(-2100, 0)],
    ['of an unknown type', { type: 'bench' }],
    ['without a name', { name: '' }],
    ['with a note of 501 characters', { note: 'a'.repeat(501) }],
    ['with malformed hours', { openingHours: ['9-5', '', '', '', '', '', ''] }],
    ['with six days of hours', { openingHours: ['', '', '', '', '', ''] }],
    ['with an asset id of 81 characters', { assetId: 'a'.repeat(81) }],
    ['with a numeric asset id', { assetId: 12 }],
    ['with an imported row that is not text', { importedRow: { name: 'Hall' } }],
    ['with an imported row of 8,001 characters', { importedRow: 'a'.repeat(8_001) }],
    ['that starts at revision 2', { revision: 2 }],
    ['with an extra field', { score: 100 }],
    ['in the name of another account', { updatedBy: 'walker' }],
    ['with the phone’s own time', { updatedAt: new Date(0) }],
  ])('cannot write a feature %s', (_defect, overrides) => assertFails(writeRawFeature(overrides)));

  it('cannot edit a deleted feature', async () => {
    await createRepository().deleteFeature('lamp');

    const editing = editLamp({ name: 'Stale' });

    await expect(editing).rejects.toMatchObject(REFUSAL);
  });
});

describe('two editors', () => {
  const readLamp = async () => (await getDoc(doc(getEditorClient(), 'safetyFeatures/lamp'))).data();

  it('keep each other’s changes to different fields', async () => {
    await editLamp({ active: false });

    await editLamp({ phone: '101' });

    expect(await readLamp()).toMatchObject({ active: false, phone: '101' });
  });

  it('get a conflict for the same field', async () => {
    await editLamp({ name: 'First' });

    expect(await editLamp({ name: 'Second' })).toMatchObject({
      current: { name: 'First' },
      fieldNames: ['name'],
    });
  });

  it('get a conflict for the boundary', async () => {
    await moveBoundaryAway();
    const edited = createPolygon([
      buildPosition(0, 0),
      buildPosition(600, 0),
      buildPosition(0, 600),
    ]);

    expect(await createRepository().saveBoundary({ base: BOUNDARY, edited })).toMatchObject({
      polygon: DISTANT_BOUNDARY,
      previousPolygon: BOUNDARY,
    });
  });
});

it('refuses a previous boundary that is not text', () =>
  assertFails(
    updateDoc(doc(getEditorClient(), 'areaBoundaries/town'), {
      previousPolygon: 7,
      ...createStamp(),
    }),
  ));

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
