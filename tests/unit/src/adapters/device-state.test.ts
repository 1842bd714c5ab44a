import NetInfo from '@react-native-community/netinfo';
import { getBatteryLevelAsync } from 'expo-battery';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { appLifecycle } from '@/adapters/app-lifecycle';
import { battery } from '@/adapters/battery';
import { haptics } from '@/adapters/haptics';
import { createNetworkMonitor } from '@/adapters/network-monitor';
import { uncaughtErrors } from '@/adapters/uncaught-errors';
import { wakeLock } from '@/adapters/wake-lock';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state %s as isForeground=%s', (state, expectedIsForeground) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

it('reports a regained focus on Android, the only platform with that event', () => {
  const listener = jest.fn();
  jest.mocked(AppState.addEventListener).mockClear();
  appLifecycle.subscribe(listener);

  for (const [eventName, handler] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'focus') handler();
  }

  expect(listener.mock.calls).toEqual(Platform.OS === 'android' ? [[true]] : []);
});

it('reports an unknown battery level as null', async () => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(-1);

  expect(await battery.getLevel()).toBeNull();
});

it('plays a countdown tick as a heavy impact', () => {
  jest.mocked(ExpoHaptics.impactAsync).mockResolvedValue();

  haptics.play('tick');

  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith('heavy');
});

it('releases only the wake lock of its own holder', () => {
  const releaseFirst = wakeLock.acquire();
  wakeLock.acquire();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;

  releaseFirst();

  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
  expect(firstTag).not.toBe(secondTag);
});

describe('uncaught errors', () => {
  const error = new Error('Uncaught');
  const [listener, previousHandler] = [jest.fn(), jest.fn()];

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    ErrorUtils.setGlobalHandler(previousHandler);
    uncaughtErrors.subscribe(listener);
  });
  afterEach(() => jest.useRealTimers());

  it('passes an error to the listener and to the previous handler', () => {
    ErrorUtils.getGlobalHandler()(error, false);

    expect(listener).toHaveBeenCalledWith(error, false);
    expect(previousHandler).toHaveBeenCalledWith(error, false);
  });

  it('leaves 2 s to report a fatal error before the previous handler ends the process', () => {
    ErrorUtils.getGlobalHandler()(error, true);
    expect(listener).toHaveBeenCalledWith(error, true);
    expect(previousHandler).not.toHaveBeenCalled();

    jest.advanceTimersByTime(2_000);

    expect(previousHandler).toHaveBeenCalledWith(error, true);
  });
});
