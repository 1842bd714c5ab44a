// `userLocks/{userId}` serialises the transactions on one user's SOS events, checks and links. A
// query inside a transaction would lock an index range, and the whole collection in the emulator,
// so that one walker's alert could wait for another's.
import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';

import { parseDocument } from './documents';

function getLockReference(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.userLocks).doc(userId);
}

/**
 * Returns the results of a query on one user's documents, and locks each of them. Every transaction
 * that changes which documents match `query` must call `writeUserLock`.
 */
export async function readUnderUserLock<Value>(
  transaction: Transaction,
  userId: string,
  query: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  await transaction.get(getLockReference(query.firestore, userId));
  const references = (await query.select().get()).docs.map(({ ref }) => ref);
  const snapshots: DocumentSnapshot[] =
    references.length > 0 ? await transaction.getAll(...references) : [];
  return snapshots.flatMap((snapshot) => parseDocument(schema, snapshot) ?? []);
}

/** Makes `transaction` conflict with every concurrent one that called `readUnderUserLock`. */
export function writeUserLock(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): void {
  const fields = { userId, updatedAt: FieldValue.serverTimestamp() };
  transaction.set(getLockReference(firestore, userId), fields);
}
