import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { deleteApp, getApps, setLogLevel } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import type { User } from '@domain/schemas/user';

import { createAuthPersistence } from '@/adapters/auth-persistence';
import { createServices } from '@/services/create-services';
import { createSessionCache } from '@/storage/account/session-cache';
import { createStores } from '@/stores/create-stores';

import { bundledTown } from '../../../bundled-town';
import { getAdminClients } from '../../../dev/admin-clients';
import { createEmulatorClients } from '../../../dev/emulator-clients';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { findFreeTestAddress } from '../../../dev/runner/prerequisites';
import { createAccount } from '../../../dev/seed/accounts';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { getPort, LOOPBACK_HOST, SERVER_NAMES, type ServerName } from '../../../dev/stack-address';
import { startFaultProxy } from './fault-proxy';

// Auth's React Native build has the phone's persistence and timeouts, and calls the global `fetch`.
jest.mock('firebase/auth', () =>
  jest.requireActual('../../../node_modules/@firebase/auth/dist/rn'),
);

const authPort = Number(process.env.FIREBASE_AUTH_EMULATOR_HOST?.split(':')[1]);
const STACK_ADDRESS = { host: LOOPBACK_HOST, basePort: authPort - SERVER_NAMES.indexOf('auth') };

export async function waitUntil(isTrue: () => unknown, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isTrue())) {
    if (Date.now() > deadline) throw new Error(`${isTrue} is false after ${timeoutMs} ms`);
    await delay(50);
  }
}

const deleteFirebaseApps = () => Promise.all(getApps().map(deleteApp));

/** Creates a phone that is signed in but not running. Its real SDK reaches the emulators by proxy. */
export async function createProxiedPhone() {
  setLogLevel('silent');
  jest.spyOn(console, 'warn').mockImplementation();
  // The stores run for the life of the app, so `close` stops their timers as ending a process would.
  const timerSpies = [jest.spyOn(globalThis, 'setTimeout'), jest.spyOn(globalThis, 'setInterval')];
  const originalFetch = globalThis.fetch;
  const address = await findFreeTestAddress();
  const startProxy = (name: ServerName) =>
    startFaultProxy(getPort(address, name), getPort(STACK_ADDRESS, name));
  const proxies = {
    auth: await startProxy('auth'),
    firestore: await startProxy('firestore'),
    functions: await startProxy('functions'),
  };
  const device = createFakeDevice();
  const sandboxId = randomUUID();
  const persistence = createAuthPersistence(device.storage);

  const email = `${randomUUID()}@example.test`;
  const user: User = await createAccount(STACK_ADDRESS, { displayName: 'Alex', email });
  const { auth } = createEmulatorClients(STACK_ADDRESS, sandboxId, persistence);
  await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
  await deleteFirebaseApps();
  await createSessionCache(device.storage).save({
    user,
    isEmailVerified: true,
    hasEditorClaim: false,
    expiredAt: null,
    isAccountDeleted: false,
  });

  return {
    user,
    device,
    proxies,
    admin: getAdminClients(STACK_ADDRESS),
    startBlackHole: () => Object.values(proxies).forEach((proxy) => proxy.startBlackHole()),
    restoreNetwork: () => Object.values(proxies).forEach((proxy) => proxy.restore()),
    async launch() {
      const firebase = createEmulatorClients(address, sandboxId, persistence);
      const services = createServices(firebase, device, bundledTown);
      const stores = createStores(services);
      await stores.session.getState().waitForRestore();
      return { firebase, services, stores };
    },
    async close() {
      await deleteFirebaseApps();
      await Promise.all(Object.values(proxies).map((proxy) => proxy.close()));
      globalThis.fetch = originalFetch;
      for (const { value } of timerSpies.flatMap((spy) => spy.mock.results)) clearTimeout(value);
    },
  };
}
