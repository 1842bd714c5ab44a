import { createContact, createUser, expect, test } from './support';
import { getButton } from './support/controls';
import { doubleTap } from './support/tap-pacing';

test('a double tap on Start check does not extend the check', async ({ openApp }) => {
  const walker = await createUser('Alex');
  await createContact(walker, 'Mum');
  const { page } = await openApp(walker);
  await page.getByRole('tab', { name: 'Check' }).click();

  await doubleTap(getButton(page, /^Start check/));

  await expect(page.getByText(/^(30:00|29:\d\d)$/).first()).toBeVisible();
});

test('a double tap on Not now skips only one permission', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Alex'), {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });

  await doubleTap(getButton(page, 'Not now'));

  await expect(page.getByText('Get a reminder before a check ends')).toBeVisible();
});
