import {
  collection,
  doc,
  type Firestore,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore/lite';

import { MAX_NAME_LENGTH } from '@domain/limits';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { FeatureFields } from '@domain/schemas/feature';
import type { EditorChange } from '@domain/schemas/partnership';
import type { StreetClosure } from '@domain/schemas/street-closure';

type ChangeRecord = Pick<EditorChange, 'action' | 'subject' | 'name'>;

export function getEditAction(before: FeatureFields, after: FeatureFields): ChangeRecord['action'] {
  if (before.active === after.active) return 'changed';
  return after.active ? 'activated' : 'deactivated';
}

export function describeFeatureChange(
  action: ChangeRecord['action'],
  { type, name }: FeatureFields,
): ChangeRecord {
  return { action, subject: type, name };
}

export function describeClosureChange(
  action: ChangeRecord['action'],
  { streetName }: Pick<StreetClosure, 'streetName'>,
): ChangeRecord {
  return { action, subject: 'closure', name: streetName?.slice(0, MAX_NAME_LENGTH) ?? null };
}

/** The fields that the security rules require on each write by an editor. */
export function createAuditFields(userId: string | undefined) {
  return { updatedBy: userId ?? null, updatedAt: serverTimestamp() };
}

/** Returns a function that adds a save to Recent changes, in the transaction that makes it. */
export function createChangeRecorder(firestore: Firestore, getUserId: () => string | undefined) {
  const changes = collection(firestore, COLLECTIONS.editorChanges);
  return (transaction: Transaction, change: ChangeRecord) => {
    transaction.set(doc(changes), { ...change, ...createAuditFields(getUserId()) });
  };
}
