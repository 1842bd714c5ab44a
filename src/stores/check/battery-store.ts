import { createStore, type StoreApi } from 'zustand/vanilla';

import { isBatteryCritical } from '@domain/check/battery';
import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import type { CoreStores } from '@/stores/core-stores';
import type { FollowedWalkStore } from '@/stores/route/followed-walk-store';
import { logFailure } from '@/utils/log-failure';

import type { CheckStore } from './check-store';

export interface BatteryState {
  /**
   * What would be affected if the battery emptied, while its battery is critical. Otherwise null.
   */
  warning: 'check' | 'followed_walk' | null;
}

export type BatteryStore = StoreApi<BatteryState>;

const READ_INTERVAL_MS = 30 * SECOND_MS;

export function createBatteryStore(
  { device }: Services,
  {
    check,
    followedWalk,
    position,
  }: CoreStores & { check: CheckStore; followedWalk: FollowedWalkStore },
): BatteryStore {
  const store = createStore<BatteryState>(() => ({ warning: null }));
  let isCritical = false;
  let readAt = -Infinity;

  function getActivity(): BatteryState['warning'] {
    if (check.getState().runningCheck) return 'check';
    return followedWalk.getState().followerLinkIds.length > 0 ? 'followed_walk' : null;
  }

  function publishWarning() {
    const warning = isCritical ? getActivity() : null;
    if (warning !== store.getState().warning) store.setState({ warning });
  }

  async function readLevel() {
    readAt = device.clock.now();
    isCritical = isBatteryCritical(await device.battery.getLevel(), isCritical);
    publishWarning();
  }

  function updateWarning() {
    if (!getActivity()) {
      isCritical = false;
      readAt = -Infinity;
    } else if (Math.abs(device.clock.now() - readAt) >= READ_INTERVAL_MS) {
      readLevel().catch(logFailure('readBatteryLevel'));
    }
    publishWarning();
  }

  // A running check publishes each second in the foreground, and fixes arrive on a locked phone.
  for (const source of [check, followedWalk, position]) source.subscribe(updateWarning);
  return store;
}
