import type { Services } from '@/services/create-services';

import type { CoreStores } from '@/stores/core-stores';
import { canLocateInBackground } from '@/stores/permissions-store';
import { logFailure } from '@/utils/log-failure';

/** Runs the background location task while it is both needed and permitted. */
export function createBackgroundUpdates(
  { device }: Services,
  stores: Pick<CoreStores, 'deviceStatus' | 'permissions'>,
) {
  // Null until known, because the task outlives the process that started it.
  let isNeeded: boolean | null = null;
  let isRunning: boolean | null = null;
  let lastChange = Promise.resolve();

  function startUpdates() {
    isRunning = true;
    lastChange = lastChange
      .then(() => device.location.startBackgroundUpdates())
      .catch(logFailure('Starting background location'));
  }

  function stopUpdates() {
    isRunning = false;
    lastChange = lastChange
      .then(() => device.location.stopBackgroundUpdates())
      .catch(logFailure('Stopping background location'));
  }

  function updateTask() {
    const permissions = stores.permissions.getState();
    if (isNeeded === null || !permissions.isLoaded) return;
    const shouldRun = isNeeded && canLocateInBackground(permissions);
    // Android throws when a foreground service is started from the background.
    if (shouldRun && !isRunning && stores.deviceStatus.getState().isForeground) startUpdates();
    if (!shouldRun && isRunning !== false) stopUpdates();
  }

  stores.permissions.subscribe(updateTask);
  stores.deviceStatus.subscribe(({ isForeground }, previous) => {
    // Starting is idempotent, so each return to the foreground repairs a task that failed or was killed.
    if (isForeground && !previous.isForeground && isRunning) isRunning = null;
    updateTask();
  });

  return {
    setNeeded(value: boolean) {
      isNeeded = value;
      updateTask();
    },
  };
}
