import { collection, type Firestore } from 'firebase/firestore';
import { doc, type Firestore as FirestoreLite, runTransaction } from 'firebase/firestore/lite';

import {
  type ClosureConflict,
  type ClosureEdit,
  planClosureEdit,
} from '@domain/editor/closure-edit';
import { COLLECTIONS } from '@domain/schemas/collections';
import { idSchema } from '@domain/schemas/fields';
import { type StreetClosure, streetClosureSchema } from '@domain/schemas/street-closure';

import type { Unsubscribe } from '@/services/device';
import {
  createAuditFields,
  createChangeRecorder,
  describeClosureChange,
} from '@/services/editor/record-change';
import { awaitRequest, type Observer, subscribeToQuery } from '@/services/firestore-access';

/** `editorId` saved `current`. It is null when that is unknown. */
export type AuthoredClosureConflict = ClosureConflict & { editorId: string | null };

export interface ClosureRepository {
  /** Includes the expired closures that the hourly clean-up has not yet deleted. */
  subscribeToClosures(observer: Observer<StreetClosure[]>): Unsubscribe;
  /** Saves only the edited fields, or resolves to the conflict. */
  saveClosure(edit: ClosureEdit): Promise<AuthoredClosureConflict | null>;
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
    saveClosure: (edit) =>
      awaitRequest(
        runTransaction(firestoreLite, async (transaction) => {
          const snapshot = await transaction.get(getReference(edit.edited.id));
          const current = snapshot.exists()
            ? streetClosureSchema.parse({ ...snapshot.data(), id: snapshot.id })
            : null;
          const { conflict, closure } = planClosureEdit(edit, current);
          const editorId = idSchema.safeParse(snapshot.get('updatedBy')).data ?? null;
          if (!closure) return conflict && { ...conflict, editorId };

          const { id, ...fields } = streetClosureSchema.encode(closure);
          transaction.set(getReference(id), { ...fields, ...createAuditFields(getUserId()) });
          recordChange(transaction, describeClosureChange(current ? 'changed' : 'closed', closure));
          return null;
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
