import type { ContactLink } from '@domain/schemas/contact';
import type { User } from '@domain/schemas/user';

import { createSessionCache } from '@/storage/account/session-cache';
import { createStoredDeviceId } from '@/storage/location/device-id';
import { createStores } from '@/stores/create-stores';
import { handleBackgroundFixes } from '@/stores/location/background-task';

import { buildUser, START_TIME } from './builders';
import { createFakeServices, type FakeServices } from './fake-services';

export interface LaunchOptions {
  user?: User;
  isSignedIn?: boolean;
  contacts?: ContactLink[];
  /** What an earlier launch left in the phone's storage. */
  storedItems?: Map<string, string>;
  /** Arranges the fakes before the stores start. */
  arrange?(services: FakeServices): void | Promise<void>;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Advances timers and the clock, and settles the promises that result. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Simulates a request that gets no response. */
export const neverSettle = () => new Promise<never>(() => undefined);

/** Starts the app's stores on fakes and Jest's fake timers, signed in from the cached session. */
export async function launchApp({
  user = buildUser(),
  isSignedIn = true,
  contacts,
  storedItems,
  arrange,
}: LaunchOptions = {}) {
  const services = createFakeServices(user, storedItems);
  await createStoredDeviceId(services.device.storage).save('phone-1');
  const sessionCache = createSessionCache(services.device.storage);
  if (isSignedIn && !(await sessionCache.load())) {
    await sessionCache.save({
      user,
      isEmailVerified: true,
      hasEditorClaim: user.role === 'editor',
      expiredAt: null,
      isAccountDeleted: false,
    });
  }
  if (contacts) services.contacts.contacts.emit(contacts);
  await arrange?.(services);

  const stores = createStores(services);
  services.device.location.setBackgroundListener((fixes) => handleBackgroundFixes(stores, fixes));
  await advanceTime();
  return { services, stores, device: services.device };
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

/** Sends `app` to the background and brings it back. */
export async function resumeApp({ device }: LaunchedApp) {
  device.appLifecycle.setForeground(false);
  device.appLifecycle.setForeground(true);
  await advanceTime();
}

/** Ends `app`'s timers and starts a new process that has only its stored data. */
export function relaunchApp(app: LaunchedApp, options: LaunchOptions = {}) {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  return launchApp({ ...options, storedItems: app.device.storage.items });
}
