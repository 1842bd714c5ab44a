import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

/** Returns a Firestore Lite client signed in as `userId`. The rules library makes only full clients. */
export function createLiteClient(projectId: string, userId: string, claims: object) {
  setLogLevel('silent');
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, hostname, Number(port), {
    mockUserToken: { user_id: userId, ...claims },
  });
  return firestore;
}
