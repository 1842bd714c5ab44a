import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { createPolygon } from '@domain/editor/boundary';
import { encodePolyline } from '@domain/geometry/polyline';
import { createEmptyCounts } from '@domain/partnership/daily-counts';
import { EMPTY_DETAILS } from '@domain/partnership/details-edit';
import { COLLECTIONS } from '@domain/schemas/collections';
import { DAY_MS } from '@domain/time';

import { createEditorRepository } from '@/services/editor/editor-repository';
import { createClosureRepository } from '@/services/map/closure-repository';
import { createPartnershipRepository } from '@/services/partnership/partnership-repository';

import { createTestServer } from '../functions/support/test-server';
import { buildFeature, buildPosition } from '../support/builders';
import { createLiteClient } from './support/lite-client';
import { setUpRulesEnvironment } from './support/rules-environment';

const server = createTestServer();
const rules = setUpRulesEnvironment(server.projectId);

const DETAILS = { ...EMPTY_DETAILS, name: 'Safer Millford' };
const CHANGE = { action: 'added', subject: 'light', name: 'Lamp' };
const DENIED = { code: 'permission-denied' };

const getEditor = () => rules.getClient('editor', { role: 'editor' });
const createStamp = (updatedBy) => ({ updatedBy, updatedAt: serverTimestamp() });

beforeAll(() =>
  Promise.all([
    server.createUser({ id: 'editor', role: 'editor' }),
    server.createUser({ id: 'walker' }),
    server.firestore.doc('dailyCounts/2027-01-09').set(createEmptyCounts('2027-01-09')),
    server.firestore.doc('editorChanges/sample').set(CHANGE),
  ]),
);
afterAll(() => server.close());

describe.each(['dailyCounts/2027-01-09', 'editorChanges/sample'])('%s', (path) => {
  const [name] = path.split('/');

  it('is listed by an editor', async () => {
    expect((await getDocs(collection(getEditor(), name))).empty).toBe(false);
  });

  it.each([
    ['a walker', () => rules.getClient('walker')],
    [
      'a removed editor who still has the claim',
      () => rules.getClient('walker', { role: 'editor' }),
    ],
    ['someone signed out', () => rules.getClient(null)],
  ])('is not read by %s', async (_actor, getClient) => {
    await expect(getDoc(doc(getClient(), path))).rejects.toMatchObject(DENIED);
    await expect(getDocs(collection(getClient(), name))).rejects.toMatchObject(DENIED);
  });

  it('is not overwritten or deleted by an editor', async () => {
    const reference = doc(getEditor(), path);

    await expect(setDoc(reference, { ...CHANGE, ...createStamp('editor') })).rejects.toMatchObject(
      DENIED,
    );
    await expect(deleteDoc(reference)).rejects.toMatchObject(DENIED);
  });
});

it('refuses a change that is recorded under another editor’s id', async () => {
  const write = setDoc(doc(getEditor(), 'editorChanges/new'), {
    ...CHANGE,
    ...createStamp('other'),
  });

  await expect(write).rejects.toMatchObject(DENIED);
});

describe('partnership/details', () => {
  const writeDetails = (client, userId, fields = {}) =>
    setDoc(doc(client, 'partnership/details'), { ...DETAILS, ...createStamp(userId), ...fields });

  it('is written by an editor and read by a walker', async () => {
    await writeDetails(getEditor(), 'editor');

    const snapshot = await getDoc(doc(rules.getClient('walker'), 'partnership/details'));

    expect(snapshot.get('name')).toBe('Safer Millford');
  });

  it('is not written by a walker', async () => {
    await expect(writeDetails(rules.getClient('walker'), 'walker')).rejects.toMatchObject(DENIED);
  });

  it.each([{ name: '' }, { email: 'a@b.example?bcc=c' }, { phone: 'call us' }, { extra: 1 }])(
    'refuses %j',
    async (fields) => {
      await expect(writeDetails(getEditor(), 'editor', fields)).rejects.toMatchObject(DENIED);
    },
  );
});

describe('an editor', () => {
  /** Every other collection, including one that is added later, is about a person. */
  const TOWN_COLLECTIONS = [
    'safetyFeatures',
    'featureChunks',
    'featureImports',
    'areaBoundaries',
    'streetClosures',
    'walkerReports',
    'dailyCounts',
    'editorChanges',
  ];

  it.each(Object.values(COLLECTIONS).filter((name) => !TOWN_COLLECTIONS.includes(name)))(
    'reads nothing about a walker in %s',
    async (name) => {
      await server.firestore.doc(`${name}/alex`).set({ userId: 'alex', ownerId: 'alex' });

      await expect(getDoc(doc(getEditor(), name, 'alex'))).rejects.toMatchObject(DENIED);
      await expect(getDocs(collection(getEditor(), name))).rejects.toMatchObject(DENIED);
    },
  );
});

describe('the app’s repositories', () => {
  const client = createLiteClient(server.projectId, 'editor', { role: 'editor' });
  const getUserId = () => 'editor';
  const editor = createEditorRepository(client, getUserId);
  const partnership = createPartnershipRepository(client, '', getUserId);
  const corners = [buildPosition(0, 0), buildPosition(500, 0), buildPosition(0, 500)];

  const listActions = async (name) =>
    (await partnership.listChanges(50))
      .filter((change) => change.name === name)
      .map(({ action }) => action);

  beforeAll(() => editor.saveBoundary({ base: null, edited: createPolygon(corners) }));

  it('record each save of a feature, newest first', async () => {
    const hall = buildFeature({ name: 'Hall' });

    await editor.createFeature('hall', hall);
    await editor.updateFeature('hall', { base: hall, edited: { ...hall, active: false } });
    await editor.deleteFeature('hall');

    expect(await listActions('Hall')).toEqual(['deleted', 'deactivated', 'added']);
  });

  it('record a repeated save once', async () => {
    const inn = buildFeature({ name: 'Inn' });

    await editor.createFeature('inn', inn);
    await editor.createFeature('inn', inn);

    expect(await listActions('Inn')).toEqual(['added']);
  });

  it('record the first save of the details', async () => {
    await server.firestore.doc('partnership/details').delete();

    await partnership.saveDetails({ base: EMPTY_DETAILS, edited: DETAILS });

    expect(await partnership.listChanges(1)).toMatchObject([
      { action: 'added', subject: 'details', updatedBy: 'editor' },
    ]);
  });

  it('record a closure and its reopening', async () => {
    const closures = createClosureRepository(getEditor(), client, getUserId);
    const fields = {
      id: 'quay',
      streetName: 'Quay',
      reason: 'Flood',
      expiresAt: Date.now() + DAY_MS,
    };

    await closures.saveClosure({
      base: null,
      edited: { ...fields, polyline: encodePolyline(corners) },
    });
    await closures.deleteClosure('quay');

    expect(await listActions('Quay')).toEqual(['reopened', 'closed']);
  });

  it("return the conflict of a closure's outdated edit, with its other editor", async () => {
    const closures = createClosureRepository(getEditor(), client, getUserId);
    const base = {
      id: 'pier',
      polyline: encodePolyline(corners),
      streetName: 'Pier',
      reason: 'Flood',
      expiresAt: Date.now() + DAY_MS,
    };
    await closures.saveClosure({ base: null, edited: { ...base, reason: 'Cordon' } });

    const conflict = await closures.saveClosure({ base, edited: { ...base, reason: 'Works' } });

    expect(conflict).toMatchObject({ fields: ['reason'], editorId: 'editor' });
  });

  it('list the figures from the start of a month', async () => {
    const days = await partnership.listDailyCounts('2027-01');

    expect(days.map(({ date }) => date)).toEqual(['2027-01-09']);
  });
});
