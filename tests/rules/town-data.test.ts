import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { createPolygon } from '@domain/editor/boundary';
import { featureFieldsSchema } from '@domain/schemas/feature';

import { buildFeature, buildPosition } from '../support/builders';
import {
  BOUNDARY,
  createRepository,
  createStamp,
  EDITOR_CLAIM,
  getEditorClient,
  IMPORT_RECORD,
  LAMP,
  REFUSAL,
  rules,
  seedTownData,
} from './support/town-data';

const DISTANT_BOUNDARY = createPolygon([
  buildPosition(9000, 0),
  buildPosition(9500, 0),
  buildPosition(9000, 500),
]);
const IMPORT_BATCH = { importId: 'first', record: IMPORT_RECORD, undoLog: null, features: [] };

const editLamp = (changes: object, repository = createRepository()) =>
  repository.updateFeature('lamp', { base: LAMP, edited: { ...LAMP, ...changes } });
const moveBoundaryAway = (repository = createRepository()) =>
  repository.saveBoundary({ base: BOUNDARY, edited: DISTANT_BOUNDARY });

function writeRawFeature(overrides: object) {
  return setDoc(doc(getEditorClient(), 'safetyFeatures/raw'), {
    ...featureFieldsSchema.encode(buildFeature()),
    deleted: false,
    importId: null,
    ...createStamp(),
    ...overrides,
  });
}

beforeEach(seedTownData);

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
