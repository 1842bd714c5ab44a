import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '@domain/time';

import { createUser, expect, test, TOWN_LOCK } from './support';
import { clickButton, fillField } from './support/controls';
import { chooseFile, openPartnership } from './support/editor-steps';
import { clearPartnership } from './support/partnership-data';

async function launchPartnership(openApp) {
  await clearPartnership();
  const { page } = await openApp(await createUser('Morgan', { role: 'editor' }));
  await openPartnership(page);
  return page;
}

async function exportFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('saved details are shown on Welcome', TOWN_LOCK, async ({ openApp, server }) => {
  const page = await launchPartnership(openApp);
  await clickButton(page, 'Add details');
  await fillField(page, 'Partnership name', 'Safer Millford');
  await page.getByRole('textbox', { name: /Privacy contact/ }).fill('privacy@millford.example');
  await clickButton(page, 'Save details');
  await page.getByText('Safer Millford', { exact: true }).waitFor();
  // The server's cache of the details expires after a minute.
  await server.advanceClock(5 * MINUTE_MS);

  const visitor = await openApp(null);
  await clickButton(visitor.page, /Run by Safer Millford/);

  await expect(visitor.page.getByText('privacy@millford.example')).toBeVisible();
});

test('an export of the features imports again with no change', TOWN_LOCK, async ({ openApp }) => {
  const page = await launchPartnership(openApp);
  await clickButton(page, /Changes and export/);
  const { name, text } = await exportFile(page, /Features as CSV/);

  await clickButton(page, 'Back');
  await clickButton(page, /Map editor/);
  await clickButton(page, 'Import a file');
  await chooseFile(page, name, text);

  await expect(page.getByText('Nothing to change')).toBeVisible();
});

test('the lighting gaps export has one row for each ranked gap', TOWN_LOCK, async ({ openApp }) => {
  const page = await launchPartnership(openApp);
  await clickButton(page, /Lighting gaps/);

  const { text } = await exportFile(page, 'Export as CSV');

  const rowCount = text.trim().split('\r\n').length - 1;
  expect(rowCount).toBeGreaterThan(0);
  await expect(page.getByText('of walks', { exact: true })).toHaveCount(rowCount);
});
