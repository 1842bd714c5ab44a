import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { ADMIN_APP_OPTIONS, getEmulatorEnvironment, type StackAddress } from './stack-address';

/** Connects the Admin SDK to the emulators at `address`. A process can use only one address. */
export function getAdminClients(address: StackAddress) {
  Object.assign(process.env, getEmulatorEnvironment(address));
  const app = getApps()[0] ?? initializeApp(ADMIN_APP_OPTIONS);
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
