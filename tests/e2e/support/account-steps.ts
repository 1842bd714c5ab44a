import type { Page } from '@playwright/test';

export const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();
