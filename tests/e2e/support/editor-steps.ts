import type { Page } from '@playwright/test';

import { getButton } from './route-steps';

export async function openEditor(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Map editor/).click();
  await getButton(page, 'Manage editors').waitFor();
}

export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a file|Import another file/).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
