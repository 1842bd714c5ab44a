import {
  ALERT_SUBJECT,
  createGate,
  RESOLVED_SUBJECT,
  runOverdueWork,
  setUpSosScenario,
} from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

/** Activates the SOS, and returns once its e-mail is being sent. */
async function activateWithSendInFlight() {
  const [sendStarted, sendReleased] = [createGate(), createGate()];
  server.emailChannel.beforeSend = () => {
    sendStarted.open();
    return sendReleased.promise;
  };
  const activation = scenario.activateSos();
  await sendStarted.promise;
  server.emailChannel.beforeSend = async () => undefined;
  return async function finishSend() {
    sendReleased.open();
    await activation;
  };
}

it('tells an alerted contact "resolved" once, also when the call is repeated', async () => {
  await scenario.activateSos();

  await scenario.resolveSos();
  await scenario.resolveSos();

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, RESOLVED_SUBJECT]);
});

it('uses push for a contact who was alerted by push', async () => {
  await server.createUser({ id: 'mum', pushHandle: 'mum-handle' });
  await scenario.activateSos();

  await scenario.resolveSos();

  expect(server.pushChannel.sentPushes.map(({ payload }) => payload.kind)).toEqual([
    'sos',
    'resolved',
  ]);
});

it('drops a pending retry, and sends nothing to a contact who was never alerted', async () => {
  server.emailChannel.isFailing = true;
  await scenario.activateSos();
  server.emailChannel.isFailing = false;

  await scenario.resolveSos();
  await server.advanceTime(30_000);

  expect(scenario.getSubjects()).toEqual([]);
  expect(await scenario.readDeliveries()).toMatchObject([{ state: 'failed', nextAttemptAt: null }]);
});

it('sends "resolved" after an alert that was in flight', async () => {
  const finishSend = await activateWithSendInFlight();

  await scenario.resolveSos();
  await finishSend();
  await server.advanceTime(30_000);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, RESOLVED_SUBJECT]);
  expect(await scenario.readDeliveries()).toMatchObject([{ state: 'sent' }]);
});

it('does not retry an alert that was in flight and then failed', async () => {
  const finishSend = await activateWithSendInFlight();
  await scenario.resolveSos();

  server.emailChannel.isFailing = true;
  await finishSend();

  expect(await scenario.readDeliveries()).toMatchObject([{ state: 'failed', nextAttemptAt: null }]);
});

it('attempts an alert again when its lease ends with no outcome', async () => {
  const finishSend = await activateWithSendInFlight();
  await server.advanceTime(30_000);

  await runOverdueWork(server);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  await finishSend();
});

it('retries a "resolved" message that failed', async () => {
  await scenario.activateSos();
  server.emailChannel.isFailing = true;
  await scenario.resolveSos();
  server.emailChannel.isFailing = false;

  await server.advanceTime(30_000);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, RESOLVED_SUBJECT]);
});

it('drops a pending "resolved" message once a new SOS is active', async () => {
  await scenario.activateSos();
  server.emailChannel.isFailing = true;
  await scenario.resolveSos();
  server.emailChannel.isFailing = false;
  await scenario.activateSos({ sosId: 'sos-2' });

  await server.advanceTime(30_000);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, ALERT_SUBJECT]);
});

it('sends nothing to a contact who was removed after the alert', async () => {
  await scenario.activateSos();
  await server.callFunction(scenario.walker, 'removeContact', { contactLinkId: 'mum' });

  await scenario.resolveSos();

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});
