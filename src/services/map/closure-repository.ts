import { collection, type Firestore } from 'firebase/firestore';
import {
  deleteDoc,
  doc,
  type Firestore as FirestoreLite,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type StreetClosure, streetClosureSchema } from '@domain/schemas/street-closure';

import type { Unsubscribe } from '@/services/device';
import { awaitRequest, type Observer, subscribeToQuery } from '@/services/firestore-access';

export interface ClosureRepository {
  /** Includes the expired closures that the hourly clean-up has not yet deleted. */
  subscribeToClosures(observer: Observer<StreetClosure[]>): Unsubscribe;
  saveClosure(closure: StreetClosure): Promise<void>;
  deleteClosure(closureId: string): Promise<void>;
}

export function createClosureRepository(
  firestore: Firestore,
  firestoreLite: FirestoreLite,
  getUserId: () => string | undefined,
): ClosureRepository {
  const getReference = (id: string) => doc(firestoreLite, COLLECTIONS.streetClosures, id);
  return {
    subscribeToClosures: (observer) =>
      subscribeToQuery(
        collection(firestore, COLLECTIONS.streetClosures),
        streetClosureSchema,
        observer,
      ),
    saveClosure(closure) {
      const { id, ...fields } = streetClosureSchema.encode(closure);
      const stamp = { updatedBy: getUserId() ?? null, updatedAt: serverTimestamp() };
      return awaitRequest(setDoc(getReference(id), { ...fields, ...stamp }));
    },
    deleteClosure: (closureId) => awaitRequest(deleteDoc(getReference(closureId))),
  };
}
