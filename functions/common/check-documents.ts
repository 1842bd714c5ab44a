import type { Firestore } from 'firebase-admin/firestore';

import { type SecurityCheck, securityCheckSchema } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';

import { encodeDocument, parseDocument } from './documents';
import type { Transaction } from './transaction';
import { readUnderUserLock, writeUserLock } from './user-lock';

function getCheckReference(firestore: Firestore, checkId: string) {
  return firestore.collection(COLLECTIONS.securityChecks).doc(checkId);
}

export async function readCheck(firestore: Firestore, transaction: Transaction, checkId: string) {
  const snapshot = await transaction.get(getCheckReference(firestore, checkId));
  return parseDocument(securityCheckSchema, snapshot);
}

/** A user has at most one running check. */
export async function readRunningCheck(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<SecurityCheck | null> {
  const query = firestore
    .collection(COLLECTIONS.securityChecks)
    .where('userId', '==', userId)
    .where('state', '==', 'running');
  const [check] = await readUnderUserLock(transaction, userId, query, securityCheckSchema);
  return check ?? null;
}

export function writeCheck(firestore: Firestore, transaction: Transaction, check: SecurityCheck) {
  const reference = getCheckReference(firestore, check.id);
  transaction.set(reference, encodeDocument(securityCheckSchema, check));
  writeUserLock(firestore, transaction, check.userId);
}
