import { captureState, expect, test } from '../e2e/support';
import { APP_URL } from '../e2e/support/stack';

test('control panel', async ({ openPage }) => {
  const page = await openPage();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(APP_URL);
  await page.getByLabel('Location', { exact: true }).selectOption('granted');
  await page.getByLabel('Background location').selectOption('granted');
  await page.getByLabel('Notifications').selectOption('granted');
  await page.getByRole('button', { name: 'Alex' }).click();
  const phone = page.frameLocator('iframe');
  await expect(phone.locator('.maplibregl-map:not([data-loading])')).toBeVisible();

  await captureState(page, 'preview', { variants: ['desktop'] });
});
