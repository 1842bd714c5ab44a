import { randomUUID } from 'node:crypto';

import { createContact, createUser, test } from '../e2e/support';
import { clickButton, openSettings } from '../e2e/support/controls';
import { pressSos } from '../e2e/support/sos-steps';
import { captureWhenShown } from './capture-steps';

const STOPPED = { status: 'declined', emailProblem: 'stopped' } as const;

/** Exhausts the daily limit of five events, through the real callables. */
async function runFiveEvents(server, walker, practiceContactLinkIds: string[] | null) {
  for (let index = 0; index < 5; index += 1) {
    const sosId = randomUUID();
    const press = { sosId, trigger: 'button', elapsedMs: 5_000, fix: null, deviceId: null };
    await server.callAs(walker, 'activateSos', { ...press, practiceContactLinkIds });
    await server.callAs(walker, 'resolveSos', { sosId, lastTriggerId: sosId });
  }
}

test('reminders and contacts that e-mail does not reach', async ({ openApp, server }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum');
  await createContact(alex, 'Priya', STOPPED);
  await createContact(alex, 'Tom', {
    status: 'invited',
    email: 'tom@example.invalid',
    emailProblem: 'unknown_address',
    phone: null,
  });
  const { page } = await openApp(alex);
  await page.getByRole('tab', { name: /Contacts/ }).click();
  await captureWhenShown(page, 'No such address', 'contacts-unreachable');

  await pressSos(page);
  await server.advanceClock(5_000);
  await captureWhenShown(page, /Not seen/, 'sos-reminder');
});

test('spaced e-mails', async ({ openApp, server }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum');
  await runFiveEvents(server, alex, null);
  const { page } = await openApp(alex);

  await pressSos(page);
  await server.advanceClock(5_000);
  await captureWhenShown(page, /Your e-mails go/, 'sos-spaced');
});

test('no reachable contact', async ({ openApp, server }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Priya', STOPPED);
  const { page } = await openApp(alex);

  await pressSos(page);
  await server.advanceClock(5_000);
  await captureWhenShown(page, 'Stopped e-mails', 'sos-unreachable');
});

test('the practice limit', async ({ openApp, server, consoleProblems }) => {
  consoleProblems.allowMessage(/The daily limit for practice/);
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  await createContact(alex, 'Priya', { status: 'declined' });
  await runFiveEvents(server, alex, [mum.id]);
  const { page } = await openApp(alex);
  await openSettings(page);
  await clickButton(page, /Practise an SOS/);
  await page.getByRole('checkbox', { name: 'Mum' }).click();
  await captureWhenShown(page, /declined don’t get tests/, 'practice-declined');

  await clickButton(page, 'Start the test');
  await captureWhenShown(page, /practise 5 times/, 'practice-limit');
});
