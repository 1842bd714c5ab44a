import type { Page } from '@playwright/test';

import { DAY_MS } from '@domain/time';

import { captureState, createUser, expect, findLink, test, waitForEmail } from '../e2e/support';

async function capturePage(page: Page, heading: string, stateName: string) {
  await expect(page.getByRole('heading', { name: heading, level: 1 })).toBeVisible();
  await captureState(page, stateName, {
    variants: ['light', 'dark', '320', 'large-text', 'desktop'],
    isFullPage: true,
  });
}

async function submitForm(page: Page, email: string) {
  await page.getByLabel('Your account’s e-mail').fill(email);
  await page.getByRole('button', { name: 'E-mail me a link' }).click();
}

test('privacy policy', async ({ server, openPage }) => {
  const page = await openPage(`${server.pagesUrl}/privacy/policy`);
  await capturePage(page, 'Privacy policy', 'page-privacy-policy');
});

test('account deletion', async ({ server, openPage }) => {
  const { email } = await createUser('Alex');
  const page = await openPage(`${server.pagesUrl}/account/delete`);
  await capturePage(page, 'Delete your Waylight account', 'page-deletion-form');
  await submitForm(page, 'alex@');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await capturePage(page, 'Delete your Waylight account', 'page-deletion-form-error');
  await submitForm(page, email);
  await capturePage(page, 'Check your e-mail', 'page-deletion-link-sent');

  const message = await waitForEmail(email, 'Delete your Waylight account?');
  await page.goto('about:blank');
  await page.setContent(message.html);
  await capturePage(page, 'Delete your account?', 'email-deletion');

  await page.goto(findLink(message));
  await capturePage(page, 'Delete your account?', 'page-deletion-unconfirmed');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await capturePage(page, 'We’ll delete your account', 'page-deletion-confirmed');
  await page.getByRole('button', { name: 'Keep my account' }).click();
  await capturePage(page, 'Your account stays', 'page-deletion-cancelled');

  await server.advanceClock(DAY_MS);
  await page.reload();
  await capturePage(page, 'This link no longer works', 'page-deletion-expired');
});
