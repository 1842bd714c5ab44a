import { expect, type Page } from '@playwright/test';

import { getButton, getHeading } from './controls';
import { waitForMaps } from './wait-for-maps';

export async function pressSos(page: Page) {
  const sosButton = getButton(page, 'SOS');
  await expect(sosButton).toBeVisible();
  // Without a GPU, the first drawing of a map can block the page for longer than the countdown.
  await waitForMaps(page);
  await sosButton.click();
  await expect(sosButton).toBeHidden();
}

/** Presses "I'm safe" until the screen shows that the SOS is ending or has ended. */
export async function holdImSafe(page: Page) {
  await getButton(page, 'I’m safe').hover();
  await page.mouse.down();
  await expect(getHeading(page, /^Ending your|ended$/)).toBeVisible();
  await page.mouse.up();
}
