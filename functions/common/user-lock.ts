// `userLocks/{userId}` serialises the transactions on one user's SOS events, checks and links. It is
// an optimistic lock: of two transactions that read and write it, the second to commit runs again.
import { randomUUID } from 'node:crypto';

import type { Firestore, Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';

import { parseDocuments } from './documents';
import type { Transaction } from './transaction';

function getLockReference(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.userLocks).doc(userId);
}

/** Makes a later `writeUserLock` fail if another transaction has written the lock since. */
export async function readUserLock(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.get(getLockReference(firestore, userId));
}

/**
 * Returns the results of a query on one user's documents. Every transaction that changes which
 * documents match `query`, or whose writes depend on the results, must call `writeUserLock`.
 */
export async function readUnderUserLock<Value>(
  transaction: Transaction,
  userId: string,
  query: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const [snapshot] = await Promise.all([
    transaction.get(query),
    readUserLock(query.firestore, transaction, userId),
  ]);
  return parseDocuments(schema, snapshot);
}

/** Makes `transaction` conflict with every concurrent one that reads and writes the lock. */
export function writeUserLock(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): void {
  // A write that changed no value would keep the document's update time, and so cause no conflict.
  transaction.set(getLockReference(firestore, userId), { userId, revision: randomUUID() });
}
