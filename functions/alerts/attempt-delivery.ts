import type { Firestore } from 'firebase-admin/firestore';

import { isDue } from '@domain/due-time';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import {
  type DeliveryRecord,
  deliveryRecordSchema,
  type SosRecord,
  sosRecordSchema,
} from '@domain/schemas/sos-record';
import { type User, userSchema } from '@domain/schemas/user';
import { applyOutcome } from '@domain/sos/delivery-transitions';

import { logCrash } from '../common/crash-log';
import { parseDocument, parseDocuments } from '../common/documents';
import { getLinkReference, getUserReference } from '../common/references';
import { getSosReference, readRealSosId } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import { buildAlertEmail } from '../emails/alert-email';
import { buildAlertPush, buildResolvedPush } from '../emails/push-payloads';
import { buildResolvedEmail } from '../emails/resolved-email';
import { attemptWithLease } from '../scheduling/attempt-with-lease';
import { scheduleWork } from '../scheduling/schedule-work';
import {
  getDeliveriesQuery,
  getDeliveryReference,
  readPushHandle,
  writeDelivery,
} from './delivery-documents';

interface Message {
  kind: DeliveryRecord['kind'];
  walker: User;
  link: ContactLink;
  event: SosRecord;
  /** Null when the message goes by e-mail. */
  pushHandle: string | null;
}

/** Returns null when the delivery must no longer be sent. */
async function readMessage(
  firestore: Firestore,
  { kind, userId, contactLinkId, sosId, channel }: DeliveryRecord,
): Promise<Message | null> {
  const [walkerSnapshot, linkSnapshot, eventSnapshot] = await Promise.all([
    getUserReference(firestore, userId).get(),
    getLinkReference(firestore, contactLinkId).get(),
    getSosReference(firestore, sosId).get(),
  ]);
  const walker = parseDocument(userSchema, walkerSnapshot);
  const link = parseDocument(contactLinkSchema, linkSnapshot);
  const event = parseDocument(sosRecordSchema, eventSnapshot);
  if (!walker || !event || !link || link.status === 'removed') return null;
  if (link.emailProblem === 'stopped') return null;

  // A late "resolved" would say that the walker is safe during their next SOS.
  const isObsolete =
    kind === 'alert' ? event.state !== 'active' : (await readRealSosId(firestore, userId)) !== null;
  if (isObsolete) return null;

  const pushHandle = channel === 'push' ? await readPushHandle(firestore, link) : null;
  return { kind, walker, link, event, pushHandle };
}

async function sendMessage(
  dependencies: FunctionDependencies,
  { kind, walker, link, event, pushHandle }: Message,
): Promise<void> {
  if (pushHandle) {
    const buildPush = kind === 'alert' ? buildAlertPush : buildResolvedPush;
    return dependencies.pushChannel.send(pushHandle, buildPush(walker, link, event));
  }
  const buildEmail = kind === 'alert' ? buildAlertEmail : buildResolvedEmail;
  return dependencies.emailChannel.send(await buildEmail(dependencies, walker, link, event));
}

async function attemptIfDue(
  dependencies: FunctionDependencies,
  delivery: DeliveryRecord,
): Promise<void> {
  const { firestore, clock } = dependencies;
  if (!isDue(delivery.nextAttemptAt, clock.now())) return;
  const message = await readMessage(firestore, delivery);
  const channel = message?.pushHandle ? 'push' : 'email';

  await attemptWithLease(dependencies, {
    work: { kind: 'delivery', id: delivery.id },
    reference: getDeliveryReference(firestore, delivery),
    schema: deliveryRecordSchema,
    async send() {
      if (!message) return 'dropped';
      await sendMessage(dependencies, message);
      return 'sent';
    },
    async recordOutcome(transaction, leasedDelivery, outcome) {
      const recordedDelivery = applyOutcome(leasedDelivery, channel, outcome, clock.now());
      writeDelivery(firestore, transaction, recordedDelivery);
      return recordedDelivery.nextAttemptAt;
    },
  });
}

/** Makes one attempt if the delivery exists and is due. */
export async function attemptDelivery(
  dependencies: FunctionDependencies,
  deliveryId: string,
): Promise<void> {
  const reference = dependencies.firestore.collection(COLLECTIONS.alertDeliveries).doc(deliveryId);
  const delivery = parseDocument(deliveryRecordSchema, await reference.get());
  if (delivery) await attemptIfDue(dependencies, delivery);
}

/**
 * Attempts an event's due deliveries concurrently. An error in one is logged and affects no other;
 * that delivery stays due, so `processOverdueWork` recovers it.
 */
export async function attemptDeliveries(
  dependencies: FunctionDependencies,
  sosId: string,
): Promise<void> {
  const snapshot = await getDeliveriesQuery(dependencies.firestore, sosId).get();
  await Promise.all(
    parseDocuments(deliveryRecordSchema, snapshot).map((delivery) => {
      const { id, attempts, nextAttemptAt } = delivery;
      const isFirstAttemptDelayed =
        attempts === 0 && !isDue(nextAttemptAt, dependencies.clock.now());
      if (isFirstAttemptDelayed)
        return scheduleWork(dependencies, { kind: 'delivery', id }, nextAttemptAt);
      return attemptIfDue(dependencies, delivery).catch((error: unknown) =>
        logCrash('attemptDelivery', error),
      );
    }),
  );
}
