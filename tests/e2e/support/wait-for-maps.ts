import { expect, type Page } from '@playwright/test';

const MAP_TIMEOUT_MS = 10_000;

/** A map that follows a moving position may never be idle, and is then left as it is. */
export async function waitForMaps(page: Page) {
  const deadline = Date.now() + MAP_TIMEOUT_MS;
  const loadingMaps = page.locator('[data-loading="true"]:visible');
  await expect
    .poll(async () => Date.now() > deadline || (await loadingMaps.count()) === 0, {
      intervals: [100],
    })
    .toBe(true);
}
