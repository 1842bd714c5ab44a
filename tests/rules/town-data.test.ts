import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createPolygon } from '@domain/editor/boundary';
import { undoImport } from '@domain/import/run-import';
import { featureFieldsSchema } from '@domain/schemas/feature';

import { createEditorRepository } from '@/services/editor/editor-repository';

import { buildFeature, buildPosition } from '../support/builders';
import { IMPORT_RECORD } from '../support/import-builders';
import { createLiteClient } from './support/lite-client';
import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';

const projectId = `demo-${randomUUID().slice(0, 13)}`;
const rules = setUpRulesEnvironment(projectId);

const EDITOR_CLAIM = { role: 'editor' };
const BOUNDARY = createPolygon([buildPosition(0, 0), buildPosition(500, 0), buildPosition(0, 500)]);
const LAMP = buildFeature({ id: 'lamp', type: 'light' });
const REFUSAL = { reason: 'permission_denied' };

const getEditorClient = () => rules.getClient('editor', EDITOR_CLAIM);
const createRepository = (userId = 'editor', claims: object = EDITOR_CLAIM) =>
  createEditorRepository(createLiteClient(projectId, userId, claims), () => userId);

function writeRawFeature(overrides: object) {
  return setDoc(doc(getEditorClient(), 'safetyFeatures/raw'), {
    ...featureFieldsSchema.encode(buildFeature()),
    deleted: false,
    importId: null,
    updatedBy: 'editor',
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

beforeEach(async () => {
  await rules.clearDocuments();
  await rules.seedDocuments({
    'users/editor': buildProfile('editor', { role: 'editor' }),
    'users/walker': buildProfile('walker'),
  });
  await createRepository().saveBoundary(BOUNDARY);
  await createRepository().addImportedFeatures(IMPORT_RECORD, [LAMP]);
});

describe.each([
  ['a walker', 'walker', {}],
  ['an account with only the claim', 'walker', EDITOR_CLAIM],
  ['an account with only the role', 'editor', {}],
  ['a deleted editor', 'deleted', EDITOR_CLAIM],
])('%s', (_account, userId, claims) => {
  it.each([
    ['add a feature', (repository) => repository.createFeature('new', LAMP)],
    ['edit a feature', (repository) => repository.updateFeature('lamp', LAMP)],
    ['delete a feature', (repository) => repository.deleteFeature('lamp')],
    ['write the boundary', (repository) => repository.saveBoundary(BOUNDARY)],
    ['record an import', (repository) => repository.addImportedFeatures(IMPORT_RECORD, [])],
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
    await assertSucceeds(
      createRepository().updateFeature('lamp', { ...LAMP, ...buildPosition(-1990, 0) }),
    );
  });

  it('can delete a feature that a new boundary has left far away', async () => {
    const vertices = [buildPosition(9000, 0), buildPosition(9500, 0), buildPosition(9000, 500)];
    await createRepository().saveBoundary(createPolygon(vertices));

    await assertSucceeds(createRepository().deleteFeature('lamp'));
  });

  it('can write a valid document directly', () => assertSucceeds(writeRawFeature({})));

  it.each([
    ['outside the widened bounding box', buildPosition(-2100, 0)],
    ['of an unknown type', { type: 'bench' }],
    ['without a name', { name: '' }],
    ['with a note of 501 characters', { note: 'a'.repeat(501) }],
    ['with malformed hours', { openingHours: ['9-5', '', '', '', '', '', ''] }],
    ['with six days of hours', { openingHours: ['', '', '', '', '', ''] }],
    ['with an extra field', { score: 100 }],
    ['in the name of another account', { updatedBy: 'walker' }],
    ['with the phone’s own time', { updatedAt: new Date(0) }],
  ])('cannot write a feature %s', (_defect, overrides) => assertFails(writeRawFeature(overrides)));

  it('cannot edit a deleted feature', async () => {
    await createRepository().deleteFeature('lamp');

    const editing = createRepository().updateFeature('lamp', { ...LAMP, name: 'Stale' });

    await expect(editing).rejects.toMatchObject(REFUSAL);
  });
});

describe('a second import', () => {
  const importAgain = () =>
    createRepository().addImportedFeatures({ ...IMPORT_RECORD, id: 'second' }, [LAMP]);

  it('cannot overwrite a feature', async () => {
    await expect(importAgain()).rejects.toMatchObject(REFUSAL);
  });

  it('cannot restore a feature that an editor deleted', async () => {
    await createRepository().deleteFeature('lamp');

    await expect(importAgain()).rejects.toMatchObject(REFUSAL);
  });

  it('can restore a feature whose import was undone', async () => {
    await undoImport(createRepository(), IMPORT_RECORD, jest.fn());

    await importAgain();

    expect(await createRepository().listImportedFeatureIds('second')).toEqual(['lamp']);
  });
});
