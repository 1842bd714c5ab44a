import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { CallableInput } from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';

import { getButton, getHeading } from './controls';
import type { TestServer } from './test-server';
import { TOWN_CENTRE } from './test-town';
import { waitForMaps } from './wait-for-maps';

export async function pressSos(page: Page) {
  const sosButton = getButton(page, 'SOS');
  await expect(sosButton).toBeVisible();
  // Without a GPU, the first drawing of a map can block the page for longer than the countdown.
  await waitForMaps(page);
  await sosButton.click();
  await expect(sosButton).toBeHidden();
}

/** Presses "I'm safe" until the screen shows that the SOS is ending or has ended. */
export async function holdImSafe(page: Page) {
  await getButton(page, 'I’m safe').hover();
  await page.mouse.down();
  await expect(getHeading(page, /^Ending your|ended$/)).toBeVisible();
  await page.mouse.up();
}

/** Activates an SOS at the town's centre, for a walker whose app the test does not open. */
export async function activateSos(
  server: TestServer,
  walker: User,
  press: Partial<CallableInput<'activateSos'>> = {},
) {
  const { sosId, lastTriggerId } = await server.callAs(walker, 'activateSos', {
    sosId: randomUUID(),
    trigger: 'button',
    elapsedMs: 5_000,
    fix: { ...TOWN_CENTRE, accuracyM: 8, recordedAt: Date.now() },
    practiceContactLinkIds: null,
    ...press,
  });
  return { sosId, resolveSos: () => server.callAs(walker, 'resolveSos', { sosId, lastTriggerId }) };
}
