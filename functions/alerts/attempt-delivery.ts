import type { Firestore } from 'firebase-admin/firestore';

import { isDue } from '@domain/due-time';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';
import {
  type DeliveryRecord,
  deliveryRecordSchema,
  type SosRecord,
  sosRecordSchema,
} from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import { applyOutcome } from '@domain/sos/delivery-transitions';
import { applyFix, isPractice } from '@domain/sos/event-transitions';
import { isReminderRequired } from '@domain/sos/reminders';

import { logCrash } from '../common/crash-log';
import { parseDocument } from '../common/documents';
import { updateEmailProblem } from '../common/email-problem';
import { readLiveFix } from '../common/live-location';
import { refreshPartnership } from '../common/partnership-cache';
import { readLink, readUser } from '../common/references';
import { getSosReference, readRealSos, readSos } from '../common/sos-documents';
import type { Transaction } from '../common/transaction';
import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { buildAlertEmail } from '../emails/alert-email';
import { buildAlertPush, buildResolvedPush } from '../emails/push-payloads';
import { buildResolvedEmail } from '../emails/resolved-email';
import { sendEmail } from '../emails/send-email';
import { attemptWithLease } from '../scheduling/attempt-with-lease';
import { scheduleWork } from '../scheduling/schedule-work';
import {
  getDeliveryReference,
  readDeliveries,
  readPushHandle,
  writeDelivery,
} from './delivery-documents';

interface DeliveryMessage {
  delivery: DeliveryRecord;
  walker: User;
  link: ContactLink;
  event: SosRecord;
  /** Null when the message goes by e-mail. */
  pushHandle: string | null;
}

async function readIsObsolete(
  firestore: Firestore,
  { delivery, link, event }: Pick<DeliveryMessage, 'delivery' | 'link' | 'event'>,
): Promise<boolean> {
  if (link.status === 'removed' || link.emailProblem === 'stopped') return true;
  // A late "resolved" would say that the walker is safe during their next SOS.
  if (delivery.kind === 'resolved') return (await readRealSos(firestore, event.userId)) !== null;
  if (event.state !== 'active') return true;
  if (delivery.reminderCount === 0) return false;
  return !isReminderRequired(delivery, link, await readDeliveries(firestore, event.id));
}

/** Returns null when the delivery must no longer be sent. */
async function readMessage(
  firestore: Firestore,
  delivery: DeliveryRecord,
): Promise<DeliveryMessage | null> {
  const [walker, link, eventSnapshot] = await Promise.all([
    readUser(firestore, delivery.userId),
    readLink(firestore, delivery.contactLinkId),
    getSosReference(firestore, delivery.sosId).get(),
  ]);
  const event = parseDocument(sosRecordSchema, eventSnapshot);
  if (!walker || !event || !link) return null;
  if (await readIsObsolete(firestore, { delivery, link, event })) return null;

  const pushHandle = delivery.channel === 'push' ? await readPushHandle(firestore, link) : null;
  return { delivery, walker, link, event, pushHandle };
}

async function buildEmail(
  dependencies: FunctionDependencies,
  { delivery, walker, link, event }: DeliveryMessage,
): Promise<EmailMessage> {
  if (delivery.kind === 'resolved') return buildResolvedEmail(dependencies, walker, link, event);
  const isReminder = delivery.reminderCount > 0;
  const isLate = isReminder || delivery.isSpaced;
  const liveFix = isLate ? await readLiveFix(dependencies, event.userId) : null;
  const locatedEvent = applyFix(event, liveFix, dependencies.clock.now());
  const email = await buildAlertEmail(dependencies, walker, link, locatedEvent, isReminder);
  return { ...email, isUrgent: !isPractice(event) };
}

async function sendMessage(
  dependencies: FunctionDependencies,
  message: DeliveryMessage,
): Promise<void> {
  const { delivery, walker, link, event, pushHandle } = message;
  if (pushHandle) {
    const buildPush = delivery.kind === 'alert' ? buildAlertPush : buildResolvedPush;
    return dependencies.pushChannel.send(pushHandle, buildPush(walker, link, event));
  }
  const id = `${delivery.id}.${delivery.alertRound}.${delivery.reminderCount}`;
  // The read runs while the e-mail is built. An alert leaves without its result if that is late.
  void refreshPartnership(dependencies);
  return sendEmail(dependencies, { ...(await buildEmail(dependencies, message)), id });
}

/** True when a new round or duress came while `message` was being sent, so the contact needs another. */
async function readIsOutdated(
  firestore: Firestore,
  transaction: Transaction,
  { delivery, event }: DeliveryMessage,
): Promise<boolean> {
  if (delivery.kind !== 'alert') return false;
  const currentEvent = await readSos(firestore, transaction, event.id);
  if (currentEvent?.state !== 'active') return false;
  const hasNewDuress = event.duressAt === null && currentEvent.duressAt !== null;
  return hasNewDuress || currentEvent.alertRound > event.alertRound;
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
      // The obsolete message was a reminder, and a new round has since replaced it.
      if (outcome === 'dropped' && leasedDelivery.alertRound !== delivery.alertRound)
        return leasedDelivery.nextAttemptAt;
      if (channel === 'email')
        await updateEmailProblem(firestore, transaction, delivery.contactLinkId, outcome);
      let recordedDelivery = applyOutcome(leasedDelivery, channel, outcome, clock.now());
      if (outcome === 'sent' && message && (await readIsOutdated(firestore, transaction, message)))
        recordedDelivery = { ...recordedDelivery, nextAttemptAt: clock.now() };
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
  const deliveries = await readDeliveries(dependencies.firestore, sosId);
  await Promise.all(
    deliveries.map((delivery) => {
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
