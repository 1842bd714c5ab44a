import { Mutex } from 'async-mutex';

import type { Services } from '@/services/create-services';
import type { DeviceStatusStore } from '@/stores/device-status-store';
import { reportFailure } from '@/utils/log-failure';

/** Returns a function that runs the background location task at `intervalMs`, or stops it for null. */
export function createBackgroundUpdates(
  { device: { location } }: Services,
  deviceStatus: DeviceStatusStore,
) {
  const mutex = new Mutex();
  // Undefined until known, because the task outlives the process that started it.
  let currentIntervalMs: number | null | undefined;

  // Starting is idempotent, so each return to the foreground repairs a task that failed or was killed.
  deviceStatus.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground && currentIntervalMs) currentIntervalMs = undefined;
  });

  return (intervalMs: number | null) => {
    if (intervalMs === currentIntervalMs) return;
    // Android throws when a foreground service is started or changed from the background.
    if (intervalMs !== null && !deviceStatus.getState().isForeground) return;
    currentIntervalMs = intervalMs;
    mutex
      .runExclusive(() =>
        intervalMs === null
          ? location.stopBackgroundUpdates()
          : location.startBackgroundUpdates(intervalMs),
      )
      .catch(reportFailure('updateLocationTask'));
  };
}
