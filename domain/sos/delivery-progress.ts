import type { ContactLink } from '../schemas/contact';
import type { AlertDelivery, SosEvent } from '../schemas/sos';
import { MINUTE_MS } from '../time';
import { isReminderRequired } from './reminders';
import type { SosPhase } from './sos-phase';
import type { TrackedSos } from './tracked-sos';

const UNSEEN_ALERT_TIMEOUT_MS = MINUTE_MS;

/**
 * `waiting`: the SOS is still on the phone. `spaced`: a daily limit delays the e-mail. `failed` is
 * still retried, and `undelivered` is not. `not_alerted`: the contact was added after the alert.
 */
export type DeliveryStatus =
  | 'waiting'
  | 'sending'
  | 'spaced'
  | 'retrying'
  | 'failed'
  | 'undelivered'
  | 'unknown_address'
  | 'stopped'
  | 'push_sent'
  | 'email_sent'
  | 'seen'
  | 'on_the_way'
  | 'not_alerted'
  | 'unconfirmed';

export interface ContactProgress {
  contact: ContactLink;
  status: DeliveryStatus;
  /** When the spaced e-mail goes or, once an alert is sent, the next reminder. */
  nextEmailAt?: number;
}

/** Returns everyone for a real SOS, and the selected contacts for a practice. */
export function selectRecipients(
  { practiceContactLinkIds }: Pick<TrackedSos, 'practiceContactLinkIds'>,
  contacts: readonly ContactLink[],
): ContactLink[] {
  return contacts.filter(({ id }) => practiceContactLinkIds?.includes(id) ?? true);
}

function getDeliveryStatus(delivery: AlertDelivery): DeliveryStatus {
  const { state, channel, attempts, failureCount, seenAt } = delivery;
  if (state === 'viewed' || seenAt !== null) return 'seen';
  if (state === 'sent') return channel === 'push' ? 'push_sent' : 'email_sent';
  if (state === 'failed') {
    if (delivery.nextAttemptAt !== null) return 'failed';
    return delivery.timedOutCount > 0 ? 'unconfirmed' : 'undelivered';
  }
  if (delivery.isSpaced && attempts === 0) return 'spaced';
  // `attempts` counts the attempt in flight.
  return failureCount > 0 || attempts > 1 ? 'retrying' : 'sending';
}

function findDelivery(
  deliveries: AlertDelivery[],
  contact: ContactLink,
  kind: AlertDelivery['kind'],
) {
  return deliveries.find(
    (delivery) => delivery.kind === kind && delivery.contactLinkId === contact.id,
  );
}

function getContactProgress(
  contact: ContactLink,
  deliveries: AlertDelivery[],
  event: SosEvent | null,
): ContactProgress {
  const alert = findDelivery(deliveries, contact, 'alert');
  if (!alert) {
    if (contact.emailProblem === 'stopped') return { contact, status: 'stopped' };
    // A round's deliveries are created in one transaction, so none at all means not yet loaded.
    const isAddedLater =
      deliveries.length > 0 || contact.createdAt > (event?.alertedAt ?? Infinity);
    return { contact, status: isAddedLater ? 'not_alerted' : 'sending' };
  }
  if (alert.acknowledgedAt !== null) return { contact, status: 'on_the_way' };

  const status = getDeliveryStatus(alert);
  if (status === 'undelivered') return { contact, status: contact.emailProblem ?? status };
  if (status === 'spaced')
    return { contact, status, nextEmailAt: alert.nextAttemptAt ?? undefined };
  const hasReminder = alert.state === 'sent' && isReminderRequired(alert, contact, deliveries);
  return hasReminder && event?.nextReminderAt
    ? { contact, status, nextEmailAt: event.nextReminderAt }
    : { contact, status };
}

/** Returns the delivery status of the latest alert for each recipient. */
export function getAlertProgress(
  phase: SosPhase,
  recipients: ContactLink[],
  deliveries: AlertDelivery[],
  event: SosEvent | null,
): ContactProgress[] {
  return recipients.map((contact) => {
    if (phase === 'unsent') return { contact, status: 'waiting' };
    if (phase === 'refused') return { contact, status: 'not_alerted' };
    if (phase === 'unconfirmed') return { contact, status: 'unconfirmed' };
    return getContactProgress(contact, deliveries, event);
  });
}

/** For a phone that cannot learn the outcome of the attempts that were in flight. */
export function markAttemptsUnconfirmed(progress: ContactProgress[]): ContactProgress[] {
  return progress.map(({ contact, status }) => ({
    contact,
    status:
      status === 'sending' || status === 'retrying' || status === 'spaced' ? 'unconfirmed' : status,
  }));
}

/** Returns the delivery status of the "resolved" message for each of its recipients. */
export function getResolutionProgress(
  recipients: ContactLink[],
  deliveries: AlertDelivery[],
): ContactProgress[] {
  return recipients.flatMap((contact) => {
    const delivery = findDelivery(deliveries, contact, 'resolved');
    return delivery ? [{ contact, status: getDeliveryStatus(delivery) }] : [];
  });
}

function hasSeenAlert({ status }: ContactProgress): boolean {
  return status === 'seen' || status === 'on_the_way';
}

/** True while the server is attempting at least one of the messages. */
export function isAnyAttempted(progress: ContactProgress[]): boolean {
  return progress.some(({ status }) => ['sending', 'retrying', 'failed'].includes(status));
}

/** Counts only the contacts whose message a channel has accepted. */
export function countReached(progress: ContactProgress[]): number {
  return progress.filter(
    (entry) => hasSeenAlert(entry) || entry.status === 'push_sent' || entry.status === 'email_sent',
  ).length;
}

/**
 * True when the walker should phone someone. It counts from activation, so alerting everyone again
 * does not hide the prompt.
 */
export function isAlertUnseen(
  progress: ContactProgress[],
  event: SosEvent | null,
  now: number,
): boolean {
  if (!event?.activatedAt || progress.length === 0) return false;
  return now - event.activatedAt >= UNSEEN_ALERT_TIMEOUT_MS && !progress.some(hasSeenAlert);
}
