import { COLLECTIONS } from '@domain/schemas/collections';
import { MINUTE_MS } from '@domain/time';

import { buildCheckRequest, runOverdueWork } from '../functions/support/sos-scenario';
import { setUpTestServer } from '../functions/support/test-server';
import { storeWalker } from './support/walkers';

const server = setUpTestServer();

async function startChecks(checkCount: number) {
  for (let index = 0; index < checkCount; index += 1) {
    const id = `walker-${index}`;
    await storeWalker(server, id);
    await server.callFunction(
      { id, token: { uid: id } },
      'startCheck',
      buildCheckRequest({ checkId: `check-${index}` }),
    );
  }
}

async function countResults() {
  const countByState = async (collectionName: string, state: string) =>
    (await server.firestore.collection(collectionName).where('state', '==', state).get()).size;
  return {
    expiredChecks: await countByState(COLLECTIONS.securityChecks, 'expired'),
    activeEvents: await countByState(COLLECTIONS.sosEvents, 'active'),
    sentDeliveries: await countByState(COLLECTIONS.alertDeliveries, 'sent'),
    pushes: server.pushChannel.sentPushes.length,
    emails: server.emailChannel.sentMessages.length,
  };
}

const EXPECTED_RESULTS = {
  expiredChecks: 200,
  activeEvents: 200,
  sentDeliveries: 400,
  pushes: 200,
  emails: 200,
};

jest.setTimeout(5 * MINUTE_MS);

it('expires and alerts 200 checks that are due in the same second', async () => {
  await startChecks(200);

  await server.advanceTime(5 * MINUTE_MS);

  expect(await countResults()).toEqual(EXPECTED_RESULTS);
});

it('recovers 200 such checks in one run when every task is lost', async () => {
  await startChecks(200);
  server.clock.advance(5 * MINUTE_MS);

  await runOverdueWork(server);

  expect(await countResults()).toEqual(EXPECTED_RESULTS);
});
