import { MINUTE_MS } from '@domain/time';

import { captureState, createContact, createUser, expect, test } from '../e2e/support';

const NOTE = 'Walking from work to the station, green coat.';

async function createWalkerWithContacts() {
  const alex = await createUser('Alex');
  for (const name of ['Mum', 'Priya', 'Tom']) await createContact(alex, name);
  return alex;
}

test('check: from set-up to confirmed', async ({ openApp, server }) => {
  const app = await openApp(await createWalkerWithContacts());
  const { page } = app;
  await page.getByRole('tab', { name: 'Check' }).click();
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

  await page.getByRole('tab', { name: 'Contacts' }).click();
  await server.advanceClock(17 * MINUTE_MS);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'check-prompt');

  await page.getByRole('button', { name: 'Not yet' }).click();
  await page.getByRole('tab', { name: 'Check' }).click();
  await captureState(page, 'check-last-2-minutes');

  await page.getByRole('button', { name: 'Extend +15 min' }).click();
  await expect(page.getByRole('heading', { name: 'Check running' })).toBeVisible();
  await app.goOffline();
  await page.getByRole('button', { name: 'I’m OK' }).click();
  await captureState(page, 'check-answer-unsent');

  await app.goOnline();
  await expect(page.getByText('Glad you’re OK')).toBeVisible();
  await captureState(page, 'check-confirmed');
});

test('check: warnings, the maximum and expiry', async ({ openApp, server }) => {
  const app = await openApp(await createUser('Robin'), { backgroundPermission: 'blocked' });
  const { page } = app;
  await page.getByRole('tab', { name: 'Check' }).click();
  await expect(page.getByRole('button', { name: 'Add contact' })).toBeVisible();
  await captureState(page, 'check-no-contacts');

  await app.updateSettings({ connection: 'offline', backgroundPermission: 'granted' });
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
