import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { locationProvider } from '@/adapters/location-provider';

jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.useFakeTimers();

const location = { coords: { latitude: 60.17, longitude: 24.94, accuracy: 6 }, timestamp: 1_000.4 };
const granted = { granted: true, status: 'granted', canAskAgain: true };
const blocked = { granted: false, status: 'denied', canAskAgain: false };

function mockPermissions(foreground, background = granted) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(background);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
}

async function runBackgroundTask(body) {
  const listener = jest.fn(async () => undefined);
  locationProvider.setBackgroundListener(listener);
  void jest.mocked(TaskManager.defineTask).mock.lastCall[1](body);
  await jest.runAllTimersAsync();
  return listener;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['reduced accuracy on iOS', { ios: { accuracy: 'reduced' } }],
  ['coarse accuracy on Android', { android: { accuracy: 'coarse' } }],
])('reports %s as imprecise', async (_name, details) => {
  mockPermissions({ ...granted, ...details });

  expect(await locationProvider.getPermissions()).toMatchObject({
    foreground: 'granted',
    isPrecise: false,
  });
});

it('reports a permission that cannot be requested again as blocked', async () => {
  mockPermissions(granted, blocked);

  expect(await locationProvider.getPermissions()).toMatchObject({ background: 'blocked' });
});

it('offers to switch location on when it is permitted but off', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(granted);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  jest.mocked(Location.enableNetworkProviderAsync).mockResolvedValue();

  await locationProvider.requestForegroundPermission();

  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});

it('resolves to false when the system shows no background prompt', async () => {
  jest.mocked(Location.requestBackgroundPermissionsAsync).mockResolvedValue(blocked);

  expect(await locationProvider.requestBackgroundPermission()).toBe(false);
});

it('resolves to true when the user declines the background prompt', async () => {
  jest.mocked(Location.requestBackgroundPermissionsAsync).mockImplementation(async () => {
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('inactive');
    return blocked;
  });

  expect(await locationProvider.requestBackgroundPermission()).toBe(true);
});

it('requests background fixes that neither distance nor a pause can suppress', async () => {
  await locationProvider.startBackgroundUpdates(10_000);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'waylight-location',
    expect.objectContaining({
      timeInterval: 10_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.anything(),
    }),
  );
});

it('does not stop a background task that is not registered', async () => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(false);

  await locationProvider.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('forwards background locations as fixes', async () => {
  const listener = await runBackgroundTask({ data: { locations: [location] }, error: null });

  expect(listener).toHaveBeenCalledWith([
    { lat: 60.17, lon: 24.94, accuracyM: 6, recordedAt: 1_000 },
  ]);
});

it('runs the background listener when the task has no locations', async () => {
  const listener = await runBackgroundTask({ data: null, error: null });

  expect(listener).toHaveBeenCalledWith([]);
});

it('treats a negative accuracy as very inaccurate', async () => {
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValue({ ...location, coords: { ...location.coords, accuracy: -1 } });

  expect(await locationProvider.getLastKnownFix()).toMatchObject({ accuracyM: 1_000 });
});
