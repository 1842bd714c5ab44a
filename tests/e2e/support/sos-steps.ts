import { expect, type Page } from '@playwright/test';

import { waitForMaps } from './wait-for-maps';

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export async function pressSos(page: Page) {
  const sosButton = page.getByRole('button', { name: 'SOS', exact: true });
  await expect(sosButton).toBeVisible();
  // Without a GPU, the first drawing of a map can block the page for longer than the countdown.
  await waitForMaps(page);
  await sosButton.click();
  await expect(sosButton).toBeHidden();
}

/** Presses "I'm safe" until the screen shows that the SOS is ending or has ended. */
export async function holdImSafe(page: Page) {
  await page.getByRole('button', { name: 'I’m safe', exact: true }).hover();
  await page.mouse.down();
  await expect(getHeading(page, /^Ending your|ended$/)).toBeVisible();
  await page.mouse.up();
}
