import { MINUTE_MS } from '@domain/time';

import { captureState, createContact, createUser, expect, test } from '../e2e/support';
import { clickButton } from '../e2e/support/controls';
import { captureWhenShown, interruptContacts, openTab, waitForContacts } from './capture-steps';

const NOTE = 'Walking from work to the station, green coat.';

async function createWalkerWithContacts() {
  const alex = await createUser('Alex');
  for (const name of ['Mum', 'Priya', 'Tom']) await createContact(alex, name);
  return alex;
}

test('check: from set-up to confirmed', async ({ openApp, server }) => {
  const app = await openApp(await createWalkerWithContacts());
  const { page } = app;
  await openTab(page, 'Check');
  await expect(page.getByText('Mum, Priya and Tom')).toBeVisible();
  await captureState(page, 'check-duration');

  await page.getByRole('tab', { name: 'Until a time' }).click();
  await captureState(page, 'check-clock-time');

  await page.getByRole('tab', { name: 'For a while' }).click();
  await page.getByRole('textbox', { name: 'Note for your contacts' }).fill(NOTE);
  await page.getByRole('button', { name: 'Start check' }).click();
  await expect(page.getByRole('heading', { name: 'Check running' })).toBeVisible();
  await server.advanceClock(11 * MINUTE_MS);
  await captureState(page, 'check-running');

  await clickButton(page, 'Cancel');
  await captureState(page, 'check-cancel');
  await clickButton(page, 'Keep it running');

  await openTab(page, 'Contacts');
  const dueAt = await app.evaluate(({ stores }) => stores.check.getState().runningCheck!.dueAt);
  await server.advanceClock(dueAt - 2 * MINUTE_MS - (await server.getTime()));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'check-prompt');

  await clickButton(page, 'Close');
  await openTab(page, 'Check');
  await captureState(page, 'check-last-2-minutes');

  await page.getByRole('button', { name: 'Extend +15 min' }).click();
  await expect(page.getByRole('heading', { name: 'Check running' })).toBeVisible();
  await app.goOffline();
  await page.getByRole('button', { name: 'I’m OK' }).click();
  await captureWhenShown(page, /not confirmed, retrying/, 'check-command-unsent');

  await app.goOnline();
  await expect(page.getByText('Glad you’re OK')).toBeVisible();
  await captureState(page, 'check-confirmed');
});

test('check: warnings, the maximum and expiry', async ({ openApp, server }) => {
  const app = await openApp(await createUser('Robin'), { locationPermission: 'blocked' });
  const { page } = app;
  await openTab(page, 'Check');
  await expect(page.getByRole('button', { name: 'Add contact' })).toBeVisible();
  await captureState(page, 'check-no-contacts');

  await app.updateSettings({ connection: 'offline', locationPermission: 'granted' });
  await captureState(page, 'check-offline');

  await app.goOnline();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('combobox', { name: 'Check length' }).selectOption({ label: '4 h' });
  await page.getByRole('button', { name: 'Start check' }).click();
  await expect(page.getByRole('heading', { name: 'Check running' })).toBeVisible();
  await captureState(page, 'check-at-maximum');

  await server.advanceClock(240 * MINUTE_MS);
  await expect(page.getByRole('button', { name: /I’m safe/ })).toBeVisible();
  await captureState(page, 'check-expired');
});

test('check: loading and failures', async ({ openApp }) => {
  const app = await openApp(await createWalkerWithContacts());
  const { page } = app;
  await openTab(page, 'Check');
  await waitForContacts(app);
  await interruptContacts(app, 'loading');
  await captureState(page, 'check-loading');

  await interruptContacts(app, 'failed');
  await captureWhenShown(page, 'Try again', 'check-contacts-error');

  await app.updateSettings({ connection: 'unreachable' });
  await clickButton(page, 'Start check');
  await captureWhenShown(page, 'We couldn’t confirm your check', 'check-start-unconfirmed');
});

test('check: the request for exact alarms on Android', async ({ openApp }) => {
  const app = await openApp(null);
  await app.evaluate(({ device }) => {
    device.notifier.hasExactAlarmSetting = true;
  });
  await app.signIn(await createWalkerWithContacts());
  await openTab(app.page, 'Check');
  await clickButton(app.page, 'Start check');
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await captureState(app.page, 'check-exact-alarms');
});
