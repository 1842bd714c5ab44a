import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectFirestoreLiteEmulator,
  getFirestore as getFirestoreLite,
} from 'firebase/firestore/lite';

import type { FirebaseClients } from '@/services/create-services';

import {
  getFunctionsUrl,
  getPort,
  getServerUrl,
  PROJECT_ID,
  type StackAddress,
} from './stack-address';

export function createEmulatorClients(
  address: StackAddress,
  sandboxId: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getServerUrl(address, 'auth'), { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, address.host, getPort(address, 'firestore'));
  const firestoreLite = getFirestoreLite(app);
  connectFirestoreLiteEmulator(firestoreLite, address.host, getPort(address, 'firestore'));
  return { auth, firestore, firestoreLite, functionsUrl: getFunctionsUrl(address, sandboxId) };
}
