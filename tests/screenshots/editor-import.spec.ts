import type { Page } from '@playwright/test';

import { formatPosition } from '@domain/editor/feature-form';
import type { Coordinates } from '@domain/geometry/coordinates';

import { captureState, expect, getPosition, test, TOWN_LOCK } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { chooseFile } from '../e2e/support/editor-steps';
import { launchEditor, openFeature } from './launch-editor';

const BULK_WRITE_TIMEOUT_MS = 120_000;

const buildLightRow = (index: number, offsetM = 0) => {
  const { lat, lon } = getPosition(
    (index % 32) * 23 - 360 + offsetM,
    Math.floor(index / 32) * 31 - 300,
  );
  const unitType = ['Bollard', 'Subway light'][index % 8] ?? 'Street light';
  return `SL${1000 + index},Column ${index + 1},${unitType},${lat},${lon},`;
};

/** The newer edition lacks the first 12 rows, moves the next 12 and adds 32. */
function buildLightsFile({ isNewer = false } = {}) {
  const rows = Array.from({ length: isNewer ? 672 : 640 }, (_, index) =>
    buildLightRow(index, isNewer && index < 24 ? 4 : 0),
  ).slice(isNewer ? 12 : 0);
  const { lat, lon } = getPosition(0, 0);
  const badRows = [`X1,Mill Lane,Street light,${lon},${lat},`, 'X2,Quay steps,Street light,,,'];
  return ['Asset ID,Location,Unit type,Latitude,Longitude,Notes', ...rows, ...badRows].join('\n');
}

async function moveFeature(page: Page, name: string, position: Coordinates) {
  await openFeature(page, name);
  await getButton(page, 'Position, phone and note').click();
  await page.getByRole('textbox', { name: 'Latitude, longitude' }).fill(formatPosition(position));
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Save changes')).toBeHidden();
  await getButton(page, 'Back').click();
}

test('editor import', TOWN_LOCK, async ({ openApp, town: _town }) => {
  // It imports twice and undoes once.
  test.slow();
  const { page } = await launchEditor(openApp);
  await getButton(page, 'Import a file').click();
  await captureState(page, 'editor-import');
  await chooseFile(page, 'postcodes.csv', 'name,postcode\nHall,BS1 1AA');
  await captureState(page, 'editor-import-unreadable');

  await chooseFile(page, 'street-lights.csv', buildLightsFile());
  await captureState(page, 'editor-import-type');
  await getButton(page, /^Street lights/).click();
  await page.getByLabel('Rows to import').selectOption({ label: 'By Unit type' });
  await page.getByRole('checkbox', { name: /^Subway light/ }).click();
  await getButton(page, /^Apply \d+ changes/).waitFor();
  await captureState(page, 'editor-import-preview');
  await page.getByText('Line 643').scrollIntoViewIfNeeded();
  await captureState(page, 'editor-import-rejected');

  // The second batch is blocked until the progress has been captured.
  let releaseBatch;
  const batchRelease = new Promise((resolve) => (releaseBatch = resolve));
  await page.route('**/documents:commit*', async (route) => {
    if (route.request().postData()?.includes('Column 300"')) await batchRelease;
    await route.continue();
  });
  await getButton(page, /^Apply \d+ changes/).click();
  await page.getByText(/^200 of/).waitFor();
  await captureState(page, 'editor-import-progress');
  releaseBatch();
  await getButton(page, 'Undo street-lights.csv').waitFor({ timeout: BULK_WRITE_TIMEOUT_MS });
  await captureState(page, 'editor-import-done');

  await getButton(page, 'See the map').click();
  await moveFeature(page, 'SL1003', getPosition(-280, -290));
  await moveFeature(page, 'SL1013', getPosition(-50, -290));
  await getButton(page, 'Import a file').click();
  await chooseFile(page, 'lights-march.csv', buildLightsFile({ isNewer: true }));
  await getButton(page, /^Street lights/).click();
  await getButton(page, '2 decisions to make').waitFor();
  await captureState(page, 'editor-import-update');
  await page.getByRole('radio', { name: 'Use the file’s' }).click();
  await page.getByRole('radio', { name: 'Keep it' }).click();
  await page.getByText('This file replaces').scrollIntoViewIfNeeded();
  await captureState(page, 'editor-import-settings');
  await page.getByText('To remove').scrollIntoViewIfNeeded();
  await captureState(page, 'editor-import-changes');
  await getButton(page, /^Apply \d+ changes/).click();
  await getButton(page, 'Undo lights-march.csv').waitFor({ timeout: BULK_WRITE_TIMEOUT_MS });
  await captureState(page, 'editor-import-updated');

  await getButton(page, 'Undo lights-march.csv').click();
  await getButton(page, 'Undo import').waitFor();
  await captureState(page, 'editor-import-undo');
  await getButton(page, 'Undo import').click();
  await page
    .getByText('Undone', { exact: true })
    .first()
    .waitFor({ timeout: BULK_WRITE_TIMEOUT_MS });
  await captureState(page, 'editor-import-undone');
});

test('editor import of addresses', async ({ openApp }) => {
  const { page } = await launchEditor(openApp);
  await getButton(page, 'Import a file').click();
  const rows = [
    'Lantern Café,Mikonkatu 8,24/7',
    'Harbour Inn,"Unioninkatu 30, Helsinki",Daily 6pm-2am',
  ];
  await chooseFile(page, 'safe-places.csv', ['Name,Address,Hours', ...rows].join('\n'));
  await getButton(page, /^Safe spaces/).click();
  await getButton(page, '2 decisions to make').waitFor();
  await captureState(page, 'editor-import-addresses');
});
