import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const clickButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();
