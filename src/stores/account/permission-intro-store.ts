import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';
import { createExplainedPermissionsCache } from '@/storage/account/explained-permissions';

import type { CoreStores } from '@/stores/core-stores';
import type { PermissionName, PermissionsState } from '@/stores/permissions-store';
import { logFailure } from '@/utils/log-failure';
import { runWhileSignedIn } from './session-scope';

export const PERMISSION_STEPS: readonly PermissionName[] = [
  'location',
  'backgroundLocation',
  'notifications',
];

export interface PermissionIntroState {
  /** The steps that the user has completed or skipped. Null until they have been loaded. */
  explainedNames: readonly string[] | null;
  markExplained(name: PermissionName | 'firstContact'): void;
}

export function createPermissionIntroStore(
  { device }: Services,
  { contacts, session }: CoreStores,
) {
  const cache = createExplainedPermissionsCache(device.storage);
  const store = createStore<PermissionIntroState>((set, get) => ({
    explainedNames: null,
    markExplained(name) {
      const explainedNames = [...(get().explainedNames ?? []), name];
      set({ explainedNames });
      cache.save(explainedNames).catch(logFailure('storeExplainedPermissions'));
    },
  }));

  void cache.load().then((names) => store.setState({ explainedNames: names ?? [] }));
  runWhileSignedIn(session, () => () => store.setState({ explainedNames: [] }));

  function completeFirstContactStep() {
    const state = store.getState();
    if (isFirstContactStepOpen(state) && contacts.getState().contacts?.length)
      state.markExplained('firstContact');
  }
  contacts.subscribe(completeFirstContactStep);
  store.subscribe(completeFirstContactStep);
  return store;
}

/** The offer of a first contact follows the permissions, once. */
export function isFirstContactStepOpen({ explainedNames }: PermissionIntroState): boolean {
  return Boolean(explainedNames?.length) && !explainedNames?.includes('firstContact');
}

/** Returns the next permission that the system can still ask for and the user has not skipped. */
export function findPermissionToExplain(
  { isLoaded, location, notifications }: PermissionsState,
  explainedNames: PermissionIntroState['explainedNames'],
): PermissionName | null {
  if (!isLoaded || !explainedNames) return null;
  const isRequestableByName: Record<PermissionName, boolean> = {
    location: location.foreground === 'undetermined',
    backgroundLocation: location.foreground === 'granted' && location.background === 'undetermined',
    notifications: notifications === 'undetermined',
  };
  return (
    PERMISSION_STEPS.find((name) => isRequestableByName[name] && !explainedNames.includes(name)) ??
    null
  );
}
