import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';
import type { LocationPermissions, PermissionStatus } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

export type PermissionName = 'location' | 'backgroundLocation' | 'notifications';

export interface PermissionsState {
  /** False until the system has first responded. */
  isLoaded: boolean;
  location: LocationPermissions;
  notifications: PermissionStatus;
  refresh(): Promise<void>;
  /** Shows the system's prompt, if it still has one, and never leaves the app. */
  prompt(name: PermissionName): Promise<void>;
  /** Shows the system's prompt, or its settings app when it will not ask again. */
  request(name: PermissionName): Promise<void>;
}

export type PermissionsStore = StoreApi<PermissionsState>;

export function createPermissionsStore({ device }: Services): PermissionsStore {
  /** Resolves to false when the system will not prompt for `name`. */
  async function promptForPermission(name: PermissionName): Promise<boolean> {
    const { location, notifications } = store.getState();
    if (name === 'notifications') {
      if (notifications === 'blocked') return false;
      await device.notifier.requestPermission();
      return true;
    }
    // The system offers background location only after foreground location.
    if (!canLocate(store.getState())) {
      if (location.foreground === 'blocked') return false;
      await device.location.requestForegroundPermission();
      return true;
    }
    if (name === 'location' || location.background === 'blocked') return false;
    return device.location.requestBackgroundPermission();
  }

  const store: PermissionsStore = createStore<PermissionsState>((set, get) => ({
    isLoaded: false,
    location: {
      foreground: 'undetermined',
      background: 'undetermined',
      isPrecise: true,
      isServiceEnabled: true,
    },
    notifications: 'undetermined',
    async refresh() {
      const [location, notifications] = await Promise.all([
        device.location.getPermissions(),
        device.notifier.getPermission(),
      ]);
      set({ isLoaded: true, location, notifications });
    },
    async prompt(name) {
      await promptForPermission(name);
      await get().refresh();
    },
    async request(name) {
      if (!(await promptForPermission(name))) await device.systemLinks.openAppSettings();
      await get().refresh();
    },
  }));

  function refreshPermissions() {
    store.getState().refresh().catch(logFailure('readPermissions'));
  }

  refreshPermissions();
  // Unlike a resume, this also fires when a system panel over the app closes.
  device.appLifecycle.subscribe((isForeground) => {
    if (isForeground) refreshPermissions();
  });
  return store;
}

export function canLocate({ location }: PermissionsState): boolean {
  return location.foreground === 'granted' && location.isServiceEnabled;
}

export function canLocateInBackground(permissions: PermissionsState): boolean {
  return canLocate(permissions) && permissions.location.background === 'granted';
}
