import { MINUTE_MS } from '@domain/time';

import { START_TIME } from '../../support/builders';
import { setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

// START_TIME is 22:00 in the town's time zone.
const server = setUpTestServer();
const scenario = setUpSosScenario(server);

const getLastEmailText = () => server.emailChannel.sentMessages.at(-1)?.text;

async function pressAfterMissedCheck() {
  await scenario.startCheck();
  await server.advanceTime(5 * MINUTE_MS);
  await server.advanceTime(2 * MINUTE_MS);
  await scenario.activateSos();
}

it('names a press that joins the SOS of a missed check', async () => {
  await pressAfterMissedCheck();

  expect(getLastEmailText()).toContain('Pressed SOS at 22:07');
});

it("shows that press in the contact's app", async () => {
  await pressAfterMissedCheck();

  expect((await scenario.readLink('mum'))?.sos).toMatchObject({
    trigger: 'button',
    triggeredAt: START_TIME + 7 * MINUTE_MS,
  });
});

it('names a missed check that joins the SOS of a press', async () => {
  await scenario.startCheck();
  await scenario.activateSos();

  await server.advanceTime(5 * MINUTE_MS);

  expect(getLastEmailText()).toContain('Missed a security check at 22:05');
});

it('gives the time of a press that was queued offline', async () => {
  await scenario.activateSos({ elapsedMs: 40 * MINUTE_MS });

  expect(getLastEmailText()).toContain('Pressed SOS at 21:20');
});
