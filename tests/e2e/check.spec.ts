import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@domain/time';

import {
  createContact,
  createUser,
  expect,
  listEmails,
  listUserDocuments,
  test,
  waitForEmail,
} from './support';

async function startFiveMinuteCheck(page: Page, note = '') {
  await page.getByRole('tab', { name: 'Check' }).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('combobox', { name: 'Check length' }).selectOption({ label: '5 min' });
  await page.getByRole('textbox', { name: 'Note for your contacts' }).fill(note);
  await page.getByRole('button', { name: 'Start check' }).click();
  await expect(page.getByRole('heading', { name: 'Check running' })).toBeVisible();
}

test('acceptance 9: an expired check starts an SOS while the app is closed', async ({
  openApp,
  server,
}) => {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  const app = await openApp(alex);
  await server.pauseClock();
  await startFiveMinuteCheck(app.page, 'Green coat');
  await expect.poll(() => listUserDocuments('locationPings', alex)).not.toEqual([]);
  await app.close();

  // The paused clock stops at the deadline, so an SOS that had a cancel window would stay pending.
  await server.advanceClock(5 * MINUTE_MS);

  const email = await waitForEmail(mum.email, /Alex needs help/);
  expect(email.text).toMatch(/Missed a security check[\s\S]*Near [\s\S]*Green coat/);
  expect(await listUserDocuments('securityChecks', alex)).toMatchObject([{ state: 'expired' }]);
  expect(await listUserDocuments('sosEvents', alex)).toMatchObject([
    { state: 'active', trigger: 'check' },
  ]);
  await app.launch();
  await expect(app.page.getByRole('heading', { name: 'SOS is active' })).toBeVisible();
});

test('acceptance 10: a confirmed check starts no SOS', async ({ openApp, server }) => {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  const { page } = await openApp(alex);
  await startFiveMinuteCheck(page);

  await page.getByRole('button', { name: 'I’m OK' }).click();
  await expect(page.getByText('Glad you’re OK')).toBeVisible();
  await server.advanceClock(6 * MINUTE_MS);

  expect(await listUserDocuments('securityChecks', alex)).toMatchObject([{ state: 'confirmed' }]);
  expect(await listUserDocuments('sosEvents', alex)).toEqual([]);
  expect(await listEmails(mum.email)).toEqual([]);
});

test('a command submitted offline ends the check when the connection returns', async ({
  openApp,
}) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum');
  const app = await openApp(alex);
  await startFiveMinuteCheck(app.page);
  await app.goOffline();
  await app.page.getByRole('button', { name: 'I’m OK' }).click();
  await expect(app.page.getByText(/Your contacts will be alerted at .* unless/)).toBeVisible();

  await app.goOnline();

  await expect(app.page.getByText('Glad you’re OK')).toBeVisible();
});
