import type { Page } from '@playwright/test';

import { createUser } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { openEditor } from '../e2e/support/editor-steps';

export async function launchEditor(openApp) {
  const app = await openApp(await createUser('Morgan', { role: 'editor' }));
  await openEditor(app.page);
  return app;
}

export async function openFeature(page: Page, name: string) {
  await getButton(page, 'Search features').click();
  await page.getByRole('textbox', { name: 'Search features' }).fill(name);
  await getButton(page, new RegExp(name)).click();
}
