import type { Firestore } from 'firebase-admin/firestore';

import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { joinedTriggerSchema, type SosRecord, sosRecordSchema } from '@domain/schemas/sos-record';
import { isPractice } from '@domain/sos/event-transitions';

import { parseDocument, parseDocuments } from './documents';
import type { Transaction } from './transaction';
import { readUnderUserLock, readUserLock } from './user-lock';

export function getSosReference(firestore: Firestore, sosId: string) {
  return firestore.collection(COLLECTIONS.sosEvents).doc(sosId);
}

export function getTriggerReference(firestore: Firestore, triggerId: string) {
  return firestore.collection(COLLECTIONS.sosTriggers).doc(triggerId);
}

export async function readSos(
  firestore: Firestore,
  transaction: Transaction,
  sosId: string,
): Promise<SosRecord | null> {
  return parseDocument(sosRecordSchema, await transaction.get(getSosReference(firestore, sosId)));
}

/** Returns the event that `triggerId` started or joined. Refuses another user's id. */
export async function readOwnSos(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  triggerId: string,
): Promise<SosRecord | null> {
  // A concurrent press may create the trigger document, which only the lock would detect.
  const [triggerSnapshot] = await Promise.all([
    transaction.get(getTriggerReference(firestore, triggerId)),
    readUserLock(firestore, transaction, userId),
  ]);
  const joinedTrigger = parseDocument(joinedTriggerSchema, triggerSnapshot);
  const event = await readSos(firestore, transaction, joinedTrigger?.sosId ?? triggerId);
  if (event && event.userId !== userId)
    throw new RefusalError('permission_denied', `sosId ${triggerId} belongs to another user`);
  return event;
}

/** Returns the user's pending and active events, practices included. */
export function readOpenSosEvents(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<SosRecord[]> {
  const query = firestore
    .collection(COLLECTIONS.sosEvents)
    .where('userId', '==', userId)
    .where('state', 'in', ['pending', 'active']);
  return readUnderUserLock(transaction, userId, query, sosRecordSchema);
}

/** A user has at most one active event. It may be a practice. */
export async function readActiveSos(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<SosRecord | null> {
  const openEvents = await readOpenSosEvents(firestore, transaction, userId);
  return openEvents.find(({ state }) => state === 'active') ?? null;
}

/** Returns the user's active SOS, or null when there is none or it is a practice. */
export async function readRealSos(firestore: Firestore, userId: string): Promise<SosRecord | null> {
  const snapshot = await firestore
    .collection(COLLECTIONS.sosEvents)
    .where('userId', '==', userId)
    .where('state', '==', 'active')
    .get();
  return parseDocuments(sosRecordSchema, snapshot).find((event) => !isPractice(event)) ?? null;
}
