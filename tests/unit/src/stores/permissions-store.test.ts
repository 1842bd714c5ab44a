import { advanceTime, launchApp } from '../../../support/launch-app';

function launchWithLocationPermissions(permissions) {
  return launchApp({
    arrange: ({ device }) => void Object.assign(device.location.permissions, permissions),
  });
}

it('opens the settings app for a blocked permission', async () => {
  const { device, stores } = await launchWithLocationPermissions({ foreground: 'blocked' });

  await stores.permissions.getState().request('location');

  expect(device.systemLinks.openedTargets).toEqual(['app-settings']);
});

it('opens the settings app when the system shows no background prompt', async () => {
  const { device, stores } = await launchWithLocationPermissions({ background: 'undetermined' });
  device.location.requestBackgroundPermission = async () => false;

  await stores.permissions.getState().request('backgroundLocation');

  expect(device.systemLinks.openedTargets).toEqual(['app-settings']);
});

it('requests foreground location before background location', async () => {
  const { stores } = await launchWithLocationPermissions({
    foreground: 'undetermined',
    background: 'undetermined',
  });

  await stores.permissions.getState().request('backgroundLocation');

  expect(stores.permissions.getState().location).toMatchObject({
    foreground: 'granted',
    background: 'undetermined',
  });
});

it('detects a change made in the settings app', async () => {
  const { device, stores } = await launchWithLocationPermissions({ background: 'blocked' });
  device.appLifecycle.setForeground(false);

  device.location.permissions.background = 'granted';
  device.appLifecycle.setForeground(true);
  await advanceTime();

  expect(stores.permissions.getState().location.background).toBe('granted');
});

it('detects location being switched on while the app stays in the foreground', async () => {
  const { device, stores } = await launchWithLocationPermissions({ isServiceEnabled: false });

  device.location.permissions.isServiceEnabled = true;
  device.appLifecycle.setForeground(true);
  await advanceTime();

  expect(stores.permissions.getState().location.isServiceEnabled).toBe(true);
});

it('prompts when location is switched off, which the app settings cannot change', async () => {
  const { device, stores } = await launchWithLocationPermissions({ isServiceEnabled: false });
  const requestPermission = jest.spyOn(device.location, 'requestForegroundPermission');

  await stores.permissions.getState().request('location');

  expect(requestPermission).toHaveBeenCalled();
});
