import { findPermissionToExplain } from '@/stores/account/permission-intro-store';

import { launchApp, relaunchApp } from '../../../../support/launch-app';

const FIRST_LAUNCH = {
  arrange({ device }) {
    Object.assign(device.location.permissions, {
      foreground: 'undetermined',
      background: 'undetermined',
    });
    device.notifier.permission = 'undetermined';
  },
};

const findNextPermission = ({ stores }) =>
  findPermissionToExplain(
    stores.permissions.getState(),
    stores.permissionIntro.getState().explainedNames,
  );

it('explains nothing when no permission is undetermined', async () => {
  expect(findNextPermission(await launchApp())).toBeNull();
});

it('explains background location once location is granted', async () => {
  const app = await launchApp(FIRST_LAUNCH);

  await app.stores.permissions.getState().request('location');

  expect(findNextPermission(app)).toBe('backgroundLocation');
});

it('omits background location when location was skipped', async () => {
  const app = await launchApp(FIRST_LAUNCH);

  app.stores.permissionIntro.getState().markExplained('location');

  expect(findNextPermission(app)).toBe('notifications');
});

it('persists a skipped permission across a relaunch', async () => {
  const app = await launchApp(FIRST_LAUNCH);
  app.stores.permissionIntro.getState().markExplained('location');

  expect(findNextPermission(await relaunchApp(app, FIRST_LAUNCH))).toBe('notifications');
});

it('explains a skipped permission again to the next user', async () => {
  const app = await launchApp(FIRST_LAUNCH);
  app.stores.permissionIntro.getState().markExplained('location');

  await app.stores.session.getState().signOut();

  expect(findNextPermission(app)).toBe('location');
});
