import { MINUTE_MS } from '@domain/time';

import { buildFix, START_TIME } from '../../support/builders';
import { runOverdueWork, setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const sos = setUpSosScenario(server);

const advanceMinutes = (minuteCount: number) => sos.advanceTimeInSteps(minuteCount, MINUTE_MS);

async function markSeen(name: string, isOnMyWay: boolean) {
  const request = { contactLinkId: name, sosId: 'sos-1', isOnMyWay };
  await server.callFunction(await server.createUser({ id: name }), 'markAlertSeen', request);
}

function recordSendMinutes() {
  const minutes: number[] = [];
  server.emailChannel.beforeSend = async () => {
    minutes.push((server.clock.now() - START_TIME) / MINUTE_MS);
  };
  return minutes;
}

it('e-mails a contact who has not seen the alert again after 2, 5, 10 and 20 minutes', async () => {
  const minutes = recordSendMinutes();

  await sos.activateSos();
  await advanceMinutes(45);

  expect(minutes).toEqual([0, 2, 5, 10, 20]);
});

it('gives each reminder high priority and its own Message-ID', async () => {
  await sos.activateSos();
  await advanceMinutes(5);

  const messages = server.emailChannel.sentMessages;
  expect(messages.map(({ isUrgent }) => isUrgent)).toEqual([true, true, true]);
  expect(new Set(messages.map(({ id }) => id)).size).toBe(3);
});

it('gives the newest position in a reminder, and leaves the event’s as it was', async () => {
  await sos.activateSos({ fix: buildFix({ lat: 51.1 }) });
  await sos.setLiveLocation(buildFix({ lat: 51.23456, recordedAt: START_TIME + 110_000 }));

  await advanceMinutes(2);

  expect(server.emailChannel.sentMessages[1]?.text).toContain('51.23456');
  expect(await sos.readEvents()).toMatchObject([{ lastLat: 51.1 }]);
});

it('stores the time of the next reminder for the walker', async () => {
  await sos.activateSos();

  await advanceMinutes(2);

  expect(await sos.readEvents()).toMatchObject([{ nextReminderAt: START_TIME + 5 * MINUTE_MS }]);
});

it('reminds an invited contact, and neither a declined one nor one who has seen it', async () => {
  await sos.addLink('invited', { status: 'invited', contactUserId: null });
  await sos.addLink('declined', { status: 'declined', contactUserId: null });
  await sos.activateSos();
  await markSeen('mum', false);
  server.emailChannel.sentMessages.length = 0;

  await advanceMinutes(2);

  expect(sos.getRecipients()).toEqual(['invited@example.test']);
});

it('sends no reminder once a contact is on the way', async () => {
  await sos.addLink('sam');
  await sos.activateSos();
  await markSeen('sam', true);

  await advanceMinutes(20);

  expect(sos.getRecipients()).toEqual(['mum@example.test', 'sam@example.test']);
});

it('drops the retry of a reminder once a contact is on the way', async () => {
  await sos.addLink('sam');
  await sos.activateSos();
  server.emailChannel.isFailing = true;
  await advanceMinutes(2);
  server.emailChannel.isFailing = false;
  await markSeen('sam', true);

  await advanceMinutes(1);

  expect(server.emailChannel.sentMessages).toHaveLength(2);
});

it('keeps an alert sent while its reminder fails', async () => {
  await sos.activateSos();
  server.emailChannel.isFailing = true;

  await advanceMinutes(8);

  expect(await sos.readDeliveries()).toMatchObject([{ state: 'sent', failureCount: 7 }]);
});

it('reminds by e-mail a contact whose alert went by push', async () => {
  await server.createUser({ id: 'mum', pushHandle: 'mum-handle' });
  await sos.activateSos();

  await advanceMinutes(2);

  expect(sos.getRecipients()).toEqual(['mum@example.test']);
});

it('sends one reminder for all those that a late server has missed', async () => {
  await sos.activateSos();
  server.clock.advance(11 * MINUTE_MS);

  await runOverdueWork(server);
  await runOverdueWork(server);

  expect(server.emailChannel.sentMessages).toHaveLength(2);
});

it('sends no reminder after the SOS is resolved', async () => {
  await sos.activateSos();
  await sos.resolveSos();

  await advanceMinutes(5);

  expect(server.emailChannel.sentMessages).toHaveLength(2);
});

it('sends no reminder of a practice', async () => {
  await sos.activateSos({ practiceContactLinkIds: ['mum'] });

  await advanceMinutes(10);

  expect(server.emailChannel.sentMessages).toHaveLength(1);
});
