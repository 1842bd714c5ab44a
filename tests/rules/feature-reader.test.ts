import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, Timestamp } from 'firebase/firestore';

import { createFeatureReader } from '@/services/map/feature-reader';
import { ConnectionError } from '@/utils/connection-error';

import { buildFeature } from '../support/builders';
import { createLiteClient } from './support/lite-client';
import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';

const PROJECT_ID = 'demo-feature-reader';
const { getClient, seedDocuments } = setUpRulesEnvironment(PROJECT_ID);
const reader = createFeatureReader(createLiteClient(PROJECT_ID, 'walker', {}));

const DENIED = { code: 'permission-denied' };
const SNAPSHOT = {
  cursor: { seconds: 100, nanoseconds: 0, id: 'a' },
  chunkIds: ['first'],
  createdAt: new Date(200_000),
};

const buildDocument = (fields) => ({
  ...buildFeature(),
  deleted: false,
  importId: null,
  updatedBy: 'editor',
  updatedAt: new Timestamp(100, 123_456_000),
  ...fields,
});

beforeAll(() =>
  seedDocuments({
    'safetyFeatures/a': buildDocument({ type: 'light' }),
    'safetyFeatures/b': buildDocument({ type: 'safe_space' }),
    'safetyFeatures/c': buildDocument({ type: 'safe_space', deleted: true }),
    'safetyFeatures/text-time': buildDocument({ updatedAt: 'yesterday' }),
    'safetyFeatures/null-time': buildDocument({ updatedAt: null }),
    'featureSnapshots/current': SNAPSHOT,
    'featureChunks/first': { rows: '[["a",1,"Lamp",515000000,-25000000]]' },
    'users/editor': buildProfile('editor', { role: 'editor' }),
  }),
);

it('continues after the cursor among documents that share a timestamp', async () => {
  const firstPage = await reader.fetchPage(null, 2);

  const secondPage = await reader.fetchPage(firstPage[1].cursor, 2);

  expect([...firstPage, ...secondPage].map(({ cursor }) => cursor.id)).toEqual(['a', 'b', 'c']);
});

it('skips a document whose updatedAt is not a timestamp', async () => {
  expect((await reader.fetchPage(null, 10)).map(({ cursor }) => cursor.id)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

it('fetches the snapshot', async () => {
  expect(await reader.fetchSnapshot()).toEqual({ ...SNAPSHOT, createdAt: 200_000 });
});

it('fetches a chunk', async () => {
  expect(await reader.fetchChunk('first')).toMatchObject([{ id: 'a', lat: 51.5, lon: -2.5 }]);
});

it('resolves to null for a missing chunk', async () => {
  expect(await reader.fetchChunk('missing')).toBeNull();
});

describe.each(['featureSnapshots/current', 'featureChunks/first'])('%s', (path) => {
  const getEditorReference = () => doc(getClient('editor', { role: 'editor' }), path);

  it('cannot be read when signed out', async () => {
    await expect(getDoc(doc(getClient(null), path))).rejects.toMatchObject(DENIED);
  });

  it('cannot be written by an editor', async () => {
    await expect(setDoc(getEditorReference(), { rows: '[]' })).rejects.toMatchObject(DENIED);
  });

  it('cannot be deleted by an editor', async () => {
    await expect(deleteDoc(getEditorReference())).rejects.toMatchObject(DENIED);
  });
});

it('refuses to list the chunks, which include those of a replaced snapshot', async () => {
  await expect(getDocs(collection(getClient('walker'), 'featureChunks'))).rejects.toMatchObject(
    DENIED,
  );
});

it.each([
  ['fetchPage', [null, 1]],
  ['fetchSnapshot', []],
  ['fetchChunk', ['first']],
])('rejects %s offline, and does not resolve empty', async (method, parameters) => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(reader[method](...parameters)).rejects.toThrow(ConnectionError);
});
