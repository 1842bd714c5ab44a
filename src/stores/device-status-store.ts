import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';

export interface DeviceStatusState {
  /** What the phone reports. A request can still fail while it is true. */
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = ReturnType<typeof createDeviceStatusStore>;

export function createDeviceStatusStore({ device }: Services) {
  const store = createStore<DeviceStatusState>(() => ({
    isOnline: true,
    isForeground: device.appLifecycle.isForeground(),
  }));
  device.network.subscribe((isOnline) => store.setState({ isOnline }));
  device.appLifecycle.subscribe((isForeground) => store.setState({ isForeground }));
  return store;
}

/** Calls `listener` each time the connection returns or the app comes to the foreground. */
export function subscribeToResume(deviceStatus: DeviceStatusStore, listener: () => void) {
  return deviceStatus.subscribe((state, previous) => {
    const hasReconnected = state.isOnline && !previous.isOnline;
    const hasForegrounded = state.isForeground && !previous.isForeground;
    if (hasReconnected || hasForegrounded) listener();
  });
}
