import { expect, type Page } from '@playwright/test';

import { getButton, getHeading } from './controls';
import type { TestApp } from './test-app';

export const [REAL_PIN, DURESS_PIN] = ['1234', '9876'];

export async function typePin(page: Page, digits: string) {
  await expect(page.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
}

export function setPins(app: TestApp) {
  return app.evaluate(
    async ({ stores }, choice) => {
      const { openSettings, saveChoice, closeSettings } = stores.pin.getState();
      await openSettings();
      await saveChoice(choice);
      closeSettings();
    },
    { pin: REAL_PIN, duressPin: DURESS_PIN },
  );
}

export async function holdUntilPinPrompt(page: Page) {
  await getButton(page, 'I’m safe').hover();
  await page.mouse.down();
  await expect(getHeading(page, /^Enter your/)).toBeVisible();
  await page.mouse.up();
}
