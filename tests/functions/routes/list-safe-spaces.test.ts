import { once } from 'node:events';

import express from 'express';
import { Query } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { safetyFeatureSchema } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { encodeDocument } from '../../../functions/common/documents';
import { buildFeature } from '../../support/builders';
import { muteLogger } from '../support/mute-logger';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
let listener;

beforeEach(async () => {
  listener = express().use(server.functions.listSafeSpaces).listen(0, '127.0.0.1');
  await once(listener, 'listening');
});
afterEach(() => {
  jest.restoreAllMocks();
  listener.close().closeAllConnections();
});

const requestList = (options?) => fetch(`http://127.0.0.1:${listener.address().port}`, options);
const fetchIds = async () => (await (await requestList()).json()).safeSpaces.map(({ id }) => id);
const getReference = (id) => server.firestore.collection(COLLECTIONS.safetyFeatures).doc(id);

function saveFeature(fields) {
  const stamps = { deleted: false, importId: null, updatedBy: 'editor', updatedAt: 0 };
  const feature = { ...stamps, ...buildFeature(fields) };
  return getReference(feature.id).set(encodeDocument(safetyFeatureSchema, feature));
}

it('lists only the active safe spaces, with no sign-in', async () => {
  await Promise.all([
    saveFeature({ id: 'active' }),
    saveFeature({ id: 'inactive', active: false }),
    saveFeature({ id: 'deleted', deleted: true }),
    ...['cctv', 'light', 'guardian'].map((type) => saveFeature({ id: type, type })),
  ]);

  expect(await fetchIds()).toEqual(['active']);
});

it('gives only the name, position and hours', async () => {
  const openingHours = Array(7).fill([['18:00', '02:00']]);
  const publicFields = { id: 'hall', name: 'Guild Hall', lat: 51.45, lon: -2.59, openingHours };
  await saveFeature({ ...publicFields, phone: '020 7946 0101', note: 'Key at the back door' });

  expect(await (await requestList()).json()).toEqual({ safeSpaces: [publicFields], closures: [] });
});

it('gives a closure without its reason or its editor', async () => {
  const publicFields = { polyline: '_p~iF~ps|U_ulLnnqC', streetName: 'King Street' };
  await server.firestore.doc('streetClosures/works').set({
    ...publicFields,
    expiresAt: new Date(5_000),
    reason: 'Police incident',
    updatedBy: 'editor',
  });

  const { closures } = await (await requestList()).json();

  expect(closures).toEqual([{ ...publicFields, id: 'works', expiresAt: 5_000 }]);
});

it('skips an invalid document', async () => {
  muteLogger();
  await Promise.all([saveFeature({ id: 'valid' }), saveFeature({ id: 'invalid' })]);
  await getReference('invalid').update({ lat: 'north' });

  expect(await fetchIds()).toEqual(['valid']);
});

it('reads each collection once for the requests of one minute', async () => {
  const runQuery = jest.spyOn(Query.prototype, 'get');

  await Promise.all([fetchIds(), fetchIds()]);
  server.clock.advance(MINUTE_MS - 1);
  await fetchIds();

  expect(runQuery).toHaveBeenCalledTimes(2);
});

it('drops a deactivated safe space after a minute', async () => {
  await saveFeature({ id: 'hall' });
  await fetchIds();
  await saveFeature({ id: 'hall', active: false });

  server.clock.advance(MINUTE_MS);

  expect(await fetchIds()).toEqual([]);
});

it('lets HTTP caches keep the list for a minute', async () => {
  expect((await requestList()).headers.get('Cache-Control')).toBe('public, max-age=60');
});

it('does not cache a failed query', async () => {
  muteLogger();
  jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('Firestore is unavailable'));

  const statuses = [(await requestList()).status, (await requestList()).status];

  expect(statuses).toEqual([503, 200]);
});

it('refuses a POST', async () => {
  expect((await requestList({ method: 'POST' })).status).toBe(405);
});
