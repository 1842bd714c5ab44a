import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';
import type { SosEvent } from '@domain/schemas/sos';
import { type DeliveryRecord, deliveryRecordSchema } from '@domain/schemas/sos-record';
import { userSchema } from '@domain/schemas/user';
import { createDelivery } from '@domain/sos/delivery-transitions';

import { encodeDocument, parseDocument, parseDocuments } from '../common/documents';
import { getUserReference } from '../common/references';
import type { Transaction } from '../common/transaction';

type DeliveryKey = Pick<DeliveryRecord, 'sosId' | 'contactLinkId' | 'kind'>;

/** Hashed, because the joined ids could exceed the length that `idSchema` allows. */
export function getDeliveryId({ sosId, contactLinkId, kind }: DeliveryKey): string {
  return createHash('sha256').update(`${sosId}/${contactLinkId}/${kind}`).digest('hex');
}

export function getDeliveryReference(firestore: Firestore, key: DeliveryKey) {
  return firestore.collection(COLLECTIONS.alertDeliveries).doc(getDeliveryId(key));
}

export function getDeliveriesQuery(firestore: Firestore, sosId: string) {
  return firestore.collection(COLLECTIONS.alertDeliveries).where('sosId', '==', sosId);
}

export async function readDeliveries(firestore: Firestore, sosId: string) {
  return parseDocuments(deliveryRecordSchema, await getDeliveriesQuery(firestore, sosId).get());
}

export function writeDelivery(
  firestore: Firestore,
  transaction: Transaction,
  delivery: DeliveryRecord,
): void {
  transaction.set(
    getDeliveryReference(firestore, delivery),
    encodeDocument(deliveryRecordSchema, delivery),
  );
}

export function createAlertDelivery(
  { id: sosId, userId, alertRound }: SosEvent,
  link: ContactLink,
  channel: DeliveryRecord['channel'],
  now: number,
): DeliveryRecord {
  const key = { sosId, contactLinkId: link.id, kind: 'alert' } as const;
  return createDelivery({ ...key, id: getDeliveryId(key), userId, alertRound, channel }, now);
}

/**
 * Queues the alert of an active `event` for a link that the same transaction creates, and returns
 * the id to pass to `attemptDelivery` after the commit. It only writes.
 */
export function queueAlertForNewLink(
  firestore: Firestore,
  transaction: Transaction,
  event: SosEvent,
  link: ContactLink,
  now: number,
): string {
  const delivery = { ...createAlertDelivery(event, link, 'email', now), hasReminders: true };
  writeDelivery(firestore, transaction, delivery);
  return delivery.id;
}

const pushHandleSchema = userSchema.pick({ pushHandle: true });

export async function readPushHandle(
  firestore: Firestore,
  { contactUserId, status }: ContactLink,
): Promise<string | null> {
  if (status !== 'accepted' || !contactUserId) return null;
  const snapshot = await getUserReference(firestore, contactUserId).get();
  return parseDocument(pushHandleSchema, snapshot)?.pushHandle ?? null;
}
