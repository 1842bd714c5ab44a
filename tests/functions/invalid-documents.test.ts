import { DAY_MS } from '@domain/time';

import { buildFix, START_TIME } from '../support/builders';
import { runOverdueWork, setUpSosScenario } from './support/sos-scenario';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const sos = setUpSosScenario(server);

const storePosition = (path: string, recordedAt: number) =>
  server.firestore
    .doc(path)
    .set({ ...buildFix(), userId: 'walker', recordedAt: new Date(recordedAt) });

async function countAfterCleanUp(collectionName: string) {
  server.clock.advance(2 * DAY_MS);
  await server.functions.deleteExpiredData.run({ scheduleTime: '' });
  return (await server.firestore.collection(collectionName).get()).size;
}

it.each(['locationPings', 'liveLocations'])(
  'cleans up %s that include one dated before 1970',
  async (collectionName) => {
    await storePosition(`${collectionName}/early`, -1_000);
    await storePosition(`${collectionName}/walker`, START_TIME);

    expect(await countAfterCleanUp(collectionName)).toBe(0);
  },
);

it('cleans up a ping dated years ahead', async () => {
  await storePosition('locationPings/late', Date.UTC(2090, 0));

  expect(await countAfterCleanUp('locationPings')).toBe(0);
});

it('cleans up beside an invalid SOS event', async () => {
  await server.firestore.doc('sosEvents/invalid').set({ state: 'active' });
  await storePosition('locationPings/old', START_TIME);

  expect(await countAfterCleanUp('locationPings')).toBe(0);
});

it('activates an overdue SOS beside an invalid one', async () => {
  await server.firestore.doc('sosEvents/invalid').set({ dueAt: new Date(0) });
  await sos.startSos();
  server.clock.advance(10_000);

  await runOverdueWork(server);

  expect(sos.getRecipients()).toEqual(['mum@example.test']);
});

it('alerts the other contacts when one link is invalid', async () => {
  await server.firestore.doc('contactLinks/invalid').set({ ownerId: 'walker', status: 'invited' });

  await sos.activateSos();

  expect(sos.getRecipients()).toEqual(['mum@example.test']);
});

it('alerts for a walker whose stored name is blank', async () => {
  await server.firestore.doc('users/walker').update({ displayName: ' ' });

  await sos.activateSos();

  expect(await sos.readLink('mum')).toMatchObject({ ownerName: 'A Waylight user' });
  expect(sos.getRecipients()).toEqual(['mum@example.test']);
});
