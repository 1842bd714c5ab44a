import { collection, type Firestore } from 'firebase/firestore';
import {
  doc,
  type Firestore as FirestoreLite,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore/lite';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type StreetClosure, streetClosureSchema } from '@domain/schemas/street-closure';

import type { Unsubscribe } from '@/services/device';
import { createChangeRecorder, describeClosureChange } from '@/services/editor/record-change';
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
  const recordChange = createChangeRecorder(firestoreLite, getUserId);
  return {
    subscribeToClosures: (observer) =>
      subscribeToQuery(
        collection(firestore, COLLECTIONS.streetClosures),
        streetClosureSchema,
        observer,
      ),
    saveClosure: (closure) =>
      awaitRequest(
        runTransaction(firestoreLite, async (transaction) => {
          const { id, ...fields } = streetClosureSchema.encode(closure);
          const stamp = { updatedBy: getUserId() ?? null, updatedAt: serverTimestamp() };
          const action = (await transaction.get(getReference(id))).exists() ? 'changed' : 'closed';
          transaction.set(getReference(id), { ...fields, ...stamp });
          recordChange(transaction, describeClosureChange(action, closure));
        }),
      ),
    deleteClosure: (closureId) =>
      awaitRequest(
        runTransaction(firestoreLite, async (transaction) => {
          const snapshot = await transaction.get(getReference(closureId));
          if (!snapshot.exists()) return;
          const closure = streetClosureSchema.pick({ streetName: true }).parse(snapshot.data());
          transaction.delete(snapshot.ref);
          recordChange(transaction, describeClosureChange('reopened', closure));
        }),
      ),
  };
}
