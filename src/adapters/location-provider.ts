import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import type { LocationFix } from '@domain/schemas/location';
import { SECOND_MS } from '@domain/time';

import { SYSTEM_STRINGS } from '@/constants/strings/system';
import type { LocationProvider } from '@/services/device';
import { logFailure, reportFailure } from '@/utils/log-failure';

import { convertPermission } from './permission-status';
import { createTaskEventHolder } from './task-event-holder';

const BACKGROUND_TASK_NAME = 'waylight-location';
/** The default when the system reports no accuracy. */
const UNKNOWN_ACCURACY_M = 1_000;

// Android requires both timeInterval and distanceInterval to be met and iOS ignores timeInterval,
// so distanceInterval stays 0 and the ping policy applies the distance.
const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...FOREGROUND_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: SYSTEM_STRINGS.trackingTitle,
    notificationBody: SYSTEM_STRINGS.trackingBody,
    killServiceOnDestroy: false,
  },
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS reports a negative accuracy for an invalid position.
  const accuracyM =
    coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : UNKNOWN_ACCURACY_M;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM,
    recordedAt: Math.round(timestamp),
  };
}

export const locationProvider: LocationProvider = {
  async getPermissions() {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: convertPermission(foreground),
      background: convertPermission(background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isServiceEnabled,
    };
  },

  async requestForegroundPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Only Android grants it while location is off. The dialog rejects when the user declines.
    if (granted && !(await Location.hasServicesEnabledAsync())) {
      await Location.enableNetworkProviderAsync().catch(logFailure('enableLocationService'));
    }
  },

  async requestBackgroundPermission() {
    // iOS prompts only once, and never after "Allow Once", but the status is `undetermined` again at
    // each launch. A prompt changes the app state, so without a change only Settings can grant it.
    let hasPrompted = false;
    const subscription = AppState.addEventListener('change', () => {
      hasPrompted = true;
    });
    const { granted } = await Location.requestBackgroundPermissionsAsync().finally(() =>
      subscription.remove(),
    );
    return granted || hasPrompted;
  },

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertLocation(location);
  },

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(FOREGROUND_OPTIONS, (location) =>
      listener([convertLocation(location)]),
    );
    return () => subscription.remove();
  },

  setBackgroundListener(listener) {
    const holdEvent = createTaskEventHolder();
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      BACKGROUND_TASK_NAME,
      async ({ data, error }) => {
        if (error) reportFailure('runLocationTask')(error);
        // The listener also retries queued commands, so it runs even without a fix.
        await holdEvent(listener(data?.locations?.map(convertLocation) ?? []));
      },
    );
  },

  startBackgroundUpdates: (intervalMs) =>
    Location.startLocationUpdatesAsync(BACKGROUND_TASK_NAME, {
      ...BACKGROUND_OPTIONS,
      timeInterval: intervalMs,
      // This batches iOS's fixes. It is shorter, so that it never delays one of Android's.
      deferredUpdatesInterval: intervalMs - SECOND_MS,
    }),

  async stopBackgroundUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(BACKGROUND_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
    }
  },
};
