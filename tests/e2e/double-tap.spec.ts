import { createUser, expect, test } from './support';
import { getButton } from './support/controls';
import { doubleTap } from './support/tap-pacing';

test('a double tap on Continue prompts for only one permission', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Alex'), {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    promptResponse: 'denied',
  });

  await doubleTap(getButton(page, 'Continue'));

  await expect(page.getByText('Get a reminder before a check ends')).toBeVisible();
});
