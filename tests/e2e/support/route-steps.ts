import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './controls';

export async function openSearch(page: Page) {
  await getButton(page, 'Where are you walking to?').click();
}

/** Types `text` into the open search, and chooses the first result whose name matches `result`. */
export async function choosePlace(page: Page, text: string, result: RegExp) {
  await page.getByRole('textbox').fill(text);
  await getButton(page, result).first().click();
}

export async function startWalking(page: Page) {
  await getButton(page, 'Start walking').click();
  await expect(getButton(page, 'End walk')).toBeVisible();
}

export async function readScore(routeCard: Locator) {
  return Number((await routeCard.getAttribute('aria-label'))?.match(/Safety score (\d+)/)?.[1]);
}
