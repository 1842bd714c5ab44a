import { expect, type Page } from '@playwright/test';

import { getButton } from './controls';
import { createContact, createUser } from './people';

/** Alex has Priya, who has the app, and Mum and Tom, who do not. No one has sharing on. */
export async function createWalkerWithContacts() {
  const [alex, priya] = await Promise.all([createUser('Alex'), createUser('Priya')]);
  await createContact(alex, priya);
  const mum = await createContact(alex, 'Mum');
  const tom = await createContact(alex, 'Tom');
  return { alex, priya, mum, tom };
}

/** Picks followers on the Route screen. */
export async function chooseFollowers(page: Page, ...names: string[]) {
  await expect(getButton(page, 'Start walking')).toBeVisible();
  for (const name of names)
    await page.getByRole('checkbox', { name: `${name} follows this walk` }).click();
}
