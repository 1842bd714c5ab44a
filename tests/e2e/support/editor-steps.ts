import type { Page } from '@playwright/test';

import { clickButton, getButton, openSettings } from './controls';

export async function openPartnership(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, /^Partnership/).click();
}

export async function openEditor(page: Page): Promise<void> {
  await openPartnership(page);
  await clickButton(page, /Map editor/);
  await getButton(page, 'Search features').waitFor();
}

export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a file|Import another file/).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
