import { createStore, type StoreApi } from 'zustand/vanilla';

import { filterFixes, type FixFilterState } from '@domain/location/fix-filter';
import { isNearTown } from '@domain/navigation/town-proximity';
import type { LocationFix } from '@domain/schemas/location';
import type { TownConfig } from '@domain/schemas/town';

import type { Services } from '@/services/create-services';
import type { Unsubscribe } from '@/services/device';
import type { SessionStore } from '@/stores/account/session-state';
import type { DeviceStatusStore } from '@/stores/device-status-store';
import { canLocate, type PermissionsStore } from '@/stores/permissions-store';
import { logFailure, reportFailure } from '@/utils/log-failure';

export interface PositionState {
  /** The best known position, with `recordedAt` in server time. It changes about once a second. */
  fix: LocationFix | null;
  receiveFixes(fixes: LocationFix[]): void;
  /** Follows the position although nobody is signed in, until the returned function is called. */
  acquireWatch(): Unsubscribe;
}

export type PositionStore = StoreApi<PositionState>;

export function createPositionStore(
  { device, serverClock }: Services,
  stores: { deviceStatus: DeviceStatusStore; permissions: PermissionsStore; session: SessionStore },
): PositionStore {
  // Fixes are compared in phone time, because the offset to server time can change between them.
  let filter: FixFilterState | null = null;
  let watch: Promise<Unsubscribe | void> | null = null;
  let holdCount = 0;

  const store = createStore<PositionState>((set) => ({
    fix: null,
    acquireWatch() {
      holdCount += 1;
      updateWatch();
      return () => {
        holdCount -= 1;
        updateWatch();
      };
    },
    receiveFixes(fixes) {
      const now = device.clock.now();
      // A fix from the future, left by a clock that was since set back, would block newer ones.
      const previous = filter && filter.fix.recordedAt <= now ? filter : null;
      filter = filterFixes(
        previous,
        fixes.map((fix) => ({ ...fix, recordedAt: Math.min(fix.recordedAt, now) })),
      );
      if (!filter || filter.fix === previous?.fix) return;
      set({
        fix: { ...filter.fix, recordedAt: serverClock.convertDeviceTime(filter.fix.recordedAt) },
      });
    },
  }));

  function startWatching() {
    const { receiveFixes } = store.getState();
    device.location
      .getLastKnownFix()
      .then((fix) => fix && receiveFixes([fix]), logFailure('getLastKnownFix'));
    watch = device.location
      .watchFixes(async (fixes) => receiveFixes(fixes))
      .catch(reportFailure('watchPosition'));
  }

  function stopWatching() {
    void watch?.then((unsubscribe) => unsubscribe?.());
    watch = null;
  }

  function updateWatch() {
    const isNeeded = holdCount > 0 || stores.session.getState().session !== null;
    const isAllowed = isNeeded && canLocate(stores.permissions.getState());
    const shouldWatch = isAllowed && stores.deviceStatus.getState().isForeground;
    if (shouldWatch && !watch) startWatching();
    if (!shouldWatch) stopWatching();
    if (!isAllowed && store.getState().fix) {
      filter = null;
      store.setState({ fix: null });
    }
  }

  stores.deviceStatus.subscribe(updateWatch);
  stores.permissions.subscribe(updateWatch);
  stores.session.subscribe(updateWatch);
  return store;
}

/** Returns null when there is no fix, or when it is too far from `town` for a route to start there. */
export function selectFixNearTown({ fix }: PositionState, town: TownConfig): LocationFix | null {
  return fix && isNearTown(fix, town) ? fix : null;
}
