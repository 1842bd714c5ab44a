import { randomUUID } from 'node:crypto';

import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE_MS } from '@domain/time';

import { createSmtpChannel } from '../../../functions/emails/smtp-channel';
import { buildSmtpError, setUpSmtpServers, SMTP_SENDER } from '../../support/smtp-server';
import { MUM_INPUT } from '../support/contact-helpers';
import { setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const sos = setUpSosScenario(server);
const startSmtpServer = setUpSmtpServers();

async function connectSmtpServer(options = {}, timeoutMs?: number) {
  const smtp = await startSmtpServer(options);
  const settings = { url: smtp.url, sender: SMTP_SENDER };
  server.dependencies.emailChannel = createSmtpChannel(() => settings, timeoutMs);
  return smtp;
}

async function inviteSam() {
  const input = { ...MUM_INPUT, email: 'sam@example.test' };
  return (
    await server.callFunction(sos.walker, 'addContact', { ...input, requestId: randomUUID() })
  ).contactLinkId;
}

/** A declined contact gets no reminders, so every message to them is an attempt at one alert. */
const declineMum = () => sos.addLink('mum', { status: 'declined', contactUserId: null });

it('sends one copy through a server that acknowledges after 9 s', async () => {
  const smtp = await connectSmtpServer();
  smtp.beforeAcknowledge = () => delay(9_000);

  await sos.activateSos();
  await server.advanceTime(MINUTE_MS);

  expect(smtp.messages).toHaveLength(1);
  expect(await sos.readDeliveries()).toMatchObject([{ state: 'sent' }]);
});

it('sends three copies, with one Message-ID, through a server that never acknowledges', async () => {
  await declineMum();
  const smtp = await connectSmtpServer({}, 2_000);
  smtp.beforeAcknowledge = () => new Promise(() => undefined);

  await sos.activateSos();
  await sos.advanceTimeInSteps(6, MINUTE_MS);

  expect(smtp.messages).toHaveLength(3);
  expect(new Set(smtp.messages.map(({ mail }) => mail.messageId)).size).toBe(1);
});

it('alerts ten contacts at the first attempt through two connections', async () => {
  for (let index = 1; index < 10; index += 1) await sos.addLink(`friend-${index}`);
  await connectSmtpServer({ maxClients: 2 });

  await sos.activateSos();

  expect(await sos.readDeliveries()).toMatchObject(Array(10).fill({ state: 'sent', attempts: 1 }));
});

it('delivers an invitation after five minutes of greylisting', async () => {
  const smtp = await connectSmtpServer();
  const acceptsAt = server.clock.now() + 5 * MINUTE_MS;
  smtp.checkRecipient = () =>
    server.clock.now() < acceptsAt ? buildSmtpError(451, '4.7.1 Greylisted') : null;

  const contactLinkId = await inviteSam();
  await sos.advanceTimeInSteps(12, 30_000);

  expect(smtp.messages).toHaveLength(1);
  expect(await sos.readLink(contactLinkId)).toMatchObject({ invitationState: 'sent' });
});

it('makes four attempts in an hour after a 550 that is not about the address', async () => {
  await declineMum();
  const smtp = await connectSmtpServer();
  smtp.checkRecipient = () => buildSmtpError(550, '5.4.5 Daily quota exceeded');

  await sos.activateSos();
  await sos.advanceTimeInSteps(60, MINUTE_MS);

  expect(smtp.recipientCount).toBe(4);
  expect(await sos.readLink('mum')).toMatchObject({ emailProblem: null });
});

describe('an address that does not exist', () => {
  let smtp;

  beforeEach(async () => {
    smtp = await connectSmtpServer();
    smtp.checkRecipient = () => buildSmtpError(550, '5.1.1 No such user');
  });

  it('gets one attempt at an alert, and no reminder', async () => {
    await sos.activateSos();
    await sos.advanceTimeInSteps(25, MINUTE_MS);

    expect(smtp.recipientCount).toBe(1);
    expect(await sos.readDeliveries()).toMatchObject([{ state: 'failed', nextAttemptAt: null }]);
  });

  it('is shown to the walker after an invitation', async () => {
    expect(await sos.readLink(await inviteSam())).toMatchObject({
      invitationState: 'failed',
      emailProblem: 'unknown_address',
    });
  });

  it('is shown to the walker after an alert', async () => {
    await sos.activateSos();

    expect(await sos.readLink('mum')).toMatchObject({ emailProblem: 'unknown_address' });
  });

  it('is cleared when a later alert is accepted', async () => {
    await sos.activateSos();
    await sos.resolveSos();
    smtp.checkRecipient = () => null;

    await sos.activateSos({ sosId: 'sos-2' });

    expect(await sos.readLink('mum')).toMatchObject({ emailProblem: null });
  });
});
