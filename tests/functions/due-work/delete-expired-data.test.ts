import { COLLECTIONS } from '@domain/schemas/collections';
import { locationPingSchema } from '@domain/schemas/location';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

import { buildFix, START_TIME } from '../../support/builders';
import { setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

function encodePing(recordedAt: number, userId = 'walker') {
  return locationPingSchema.encode({ ...buildFix({ recordedAt }), userId, context: 'share' });
}

function storePing(id: string, recordedAt: number, userId?: string) {
  return server.firestore
    .collection(COLLECTIONS.locationPings)
    .doc(id)
    .set(encodePing(recordedAt, userId));
}

async function readIds(collectionName: string) {
  return (await server.firestore.collection(collectionName).get()).docs.map(({ id }) => id);
}

function runCleanUpAfter(durationMs: number) {
  server.clock.advance(durationMs);
  return server.functions.deleteExpiredData.run({ scheduleTime: '' });
}

/** Makes an SOS from START_TIME to 10 minutes later. */
async function runResolvedSos(press = {}) {
  await scenario.activateSos(press);
  server.clock.advance(10 * MINUTE_MS);
  await scenario.resolveSos();
}

it('deletes pings older than 24 hours', async () => {
  await storePing('older', START_TIME - 1);
  await storePing('newer', START_TIME);

  await runCleanUpAfter(DAY_MS);

  expect(await readIds(COLLECTIONS.locationPings)).toEqual(['newer']);
});

it('deletes more pings than one page holds', async () => {
  const batch = server.firestore.batch();
  for (let index = 0; index < 501; index += 1)
    batch.set(server.firestore.collection(COLLECTIONS.locationPings).doc(), encodePing(START_TIME));
  await batch.commit();

  await runCleanUpAfter(2 * DAY_MS);

  expect(await readIds(COLLECTIONS.locationPings)).toEqual([]);
});

it("keeps only the walker's pings within the time range of their SOS", async () => {
  await runResolvedSos();
  await storePing('before', START_TIME - MINUTE_MS);
  await storePing('during', START_TIME + MINUTE_MS);
  await storePing('after', START_TIME + 11 * MINUTE_MS);
  await storePing('other-user', START_TIME + MINUTE_MS, 'other-walker');

  await runCleanUpAfter(29 * DAY_MS);

  expect(await readIds(COLLECTIONS.locationPings)).toEqual(['during']);
});

it('does not keep pings for a practice', async () => {
  await runResolvedSos({ practiceContactLinkIds: ['mum'] });
  await storePing('during', START_TIME + MINUTE_MS);

  await runCleanUpAfter(2 * DAY_MS);

  expect(await readIds(COLLECTIONS.locationPings)).toEqual([]);
});

it("deletes SOS pings and the event's coordinates after 30 days", async () => {
  await runResolvedSos();
  await storePing('during', START_TIME + MINUTE_MS);

  await runCleanUpAfter(30 * DAY_MS);

  expect(await readIds(COLLECTIONS.locationPings)).toEqual([]);
  expect(await scenario.readEvents()).toMatchObject([
    { state: 'resolved', lastLat: null, lastLon: null, lastAccuracyM: null, lastFixAt: null },
  ]);
});

it.each([
  [23, ['walker']],
  [25, []],
])('after %i hours leaves the live locations %j', async (hourCount, expectedIds) => {
  await scenario.setLiveLocation(buildFix());

  await runCleanUpAfter(hourCount * HOUR_MS);

  expect(await readIds(COLLECTIONS.liveLocations)).toEqual(expectedIds);
});

it('keeps the last live location of an SOS that is still active', async () => {
  await scenario.activateSos();
  await scenario.setLiveLocation(buildFix());

  await runCleanUpAfter(2 * DAY_MS);

  expect(await readIds(COLLECTIONS.liveLocations)).toEqual(['walker']);
});

it("clears the position on a contact's link after 30 days of an SOS", async () => {
  await scenario.activateSos();

  await runCleanUpAfter(31 * DAY_MS);

  expect((await scenario.readLink('mum'))?.sos).toMatchObject({ state: 'active', fix: null });
});

it('deletes route plans older than 24 hours', async () => {
  const plans = server.firestore.collection(COLLECTIONS.routePlans);
  await plans.doc('older').set({ createdAt: new Date(START_TIME - 1) });
  await plans.doc('newer').set({ createdAt: new Date(START_TIME) });

  await runCleanUpAfter(DAY_MS);

  expect(await readIds(COLLECTIONS.routePlans)).toEqual(['newer']);
});

it.each([
  COLLECTIONS.linkTokens,
  COLLECTIONS.outgoingMessages,
  COLLECTIONS.rateCounters,
  COLLECTIONS.contactLinks,
])('deletes only the expired documents of %s', async (collectionName) => {
  const collection = server.firestore.collection(collectionName);
  await collection.doc('expired').set({ expiresAt: new Date(START_TIME) });
  await collection.doc('current').set({ expiresAt: new Date(START_TIME + 1) });

  await runCleanUpAfter(0);

  const ids = await readIds(collectionName);
  expect(ids).toContain('current');
  expect(ids).not.toContain('expired');
});
