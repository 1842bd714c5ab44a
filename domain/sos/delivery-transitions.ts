import type { DeliveryRecord } from '../schemas/sos-record';
import { MINUTE_MS, SECOND_MS } from '../time';
import { MAX_TIMED_OUT_COUNT, type SendFailure, type SendOutcome } from './send-outcome';

const RETRY_COUNT = 3;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const FAILED_RETRY_INTERVAL_MS = MINUTE_MS;
/** A 5xx reply can come from a quota or a setting that is then fixed, so it has a few slow retries. */
const PERMANENT_FAILURE_RETRY_INTERVAL_MS = 10 * MINUTE_MS;
/** About a day of retries. An alert has no such limit: it is retried while its SOS is active. */
const MAX_RESOLVED_FAILURE_COUNT = 24 * 60;

type Channel = DeliveryRecord['channel'];
type DeliveryFields = Pick<
  DeliveryRecord,
  'id' | 'userId' | 'sosId' | 'contactLinkId' | 'kind' | 'alertRound' | 'channel'
>;

export function createDelivery(fields: DeliveryFields, now: number): DeliveryRecord {
  return {
    ...fields,
    state: 'queued',
    attempts: 0,
    recordedAttempts: 0,
    failureCount: 0,
    mayHaveArrived: false,
    nextAttemptAt: now,
    seenAt: null,
    acknowledgedAt: null,
    isSpaced: false,
    hasReminders: false,
    reminderCount: 0,
    timedOutCount: 0,
    updatedAt: now,
  };
}

/**
 * Carries a contact's delivery into the round of `next`. One that is still being retried keeps its
 * progress, or an alert each minute would restart the push retries and never reach the e-mail.
 */
export function renewDelivery(previous: DeliveryRecord, next: DeliveryRecord): DeliveryRecord {
  if (previous.nextAttemptAt === null) {
    const { seenAt, acknowledgedAt, mayHaveArrived } = previous;
    return { ...next, seenAt, acknowledgedAt, mayHaveArrived };
  }
  const state = previous.state === 'failed' ? 'failed' : 'queued';
  const { alertRound, updatedAt } = next;
  // A new trigger bypasses the retry interval that follows a 5xx reply, and the previous day's
  // spacing.
  const latestAttemptAt = Math.max(next.nextAttemptAt ?? 0, updatedAt + FAILED_RETRY_INTERVAL_MS);
  const nextAttemptAt = Math.min(previous.nextAttemptAt, latestAttemptAt);
  return { ...previous, state, alertRound, reminderCount: 0, nextAttemptAt, updatedAt };
}

/** Queues an e-mail and keeps the state. A message that is still to be sent needs no reminder. */
export function queueReminder(alert: DeliveryRecord, now: number): DeliveryRecord {
  if (alert.nextAttemptAt !== null) return alert;
  return {
    ...alert,
    channel: 'email',
    reminderCount: alert.reminderCount + 1,
    failureCount: 0,
    timedOutCount: 0,
    nextAttemptAt: now,
    updatedAt: now,
  };
}

/** Only a new round changes the state of a delivery that was seen, or sent before a reminder. */
function setState(delivery: DeliveryRecord, state: DeliveryRecord['state']): DeliveryRecord {
  return delivery.state === 'viewed' || delivery.state === 'sent'
    ? delivery
    : { ...delivery, state };
}

export function dropDelivery(delivery: DeliveryRecord, now: number): DeliveryRecord {
  if (delivery.nextAttemptAt === null) return delivery;
  return { ...setState(delivery, 'failed'), nextAttemptAt: null, updatedAt: now };
}

function applyFailure(delivery: DeliveryRecord, failure: SendFailure, now: number): DeliveryRecord {
  const failureCount = delivery.failureCount + 1;
  const hasRetries = failureCount <= RETRY_COUNT;
  const createFailedDelivery = (retryIntervalMs: number | null): DeliveryRecord => ({
    ...setState(delivery, 'failed'),
    failureCount,
    nextAttemptAt: retryIntervalMs === null ? null : now + retryIntervalMs,
  });

  if (failure === 'unknown_address' || delivery.timedOutCount >= MAX_TIMED_OUT_COUNT)
    return createFailedDelivery(null);
  if (failure === 'rejected_permanently')
    return createFailedDelivery(hasRetries ? PERMANENT_FAILURE_RETRY_INTERVAL_MS : null);
  if (hasRetries) return { ...delivery, failureCount, nextAttemptAt: now + RETRY_INTERVAL_MS };
  if (delivery.channel === 'push')
    return { ...delivery, channel: 'email', failureCount: 0, nextAttemptAt: now };
  const hasExhaustedRetries =
    delivery.kind === 'resolved' && failureCount >= MAX_RESOLVED_FAILURE_COUNT;
  return createFailedDelivery(hasExhaustedRetries ? null : FAILED_RETRY_INTERVAL_MS);
}

/**
 * `channel` is the one used: e-mail in place of push when the contact's handle has been removed.
 */
export function applyOutcome(
  delivery: DeliveryRecord,
  channel: Channel,
  outcome: SendOutcome,
  now: number,
): DeliveryRecord {
  const hasCrashedAttempt = delivery.attempts > delivery.recordedAttempts + 1;
  const recordedDelivery = {
    ...delivery,
    channel,
    failureCount: channel === delivery.channel ? delivery.failureCount : 0,
    recordedAttempts: delivery.attempts,
    mayHaveArrived:
      delivery.mayHaveArrived || hasCrashedAttempt || outcome === 'sent' || outcome === 'timed_out',
    timedOutCount:
      delivery.timedOutCount + (outcome === 'timed_out' && channel === 'email' ? 1 : 0),
    updatedAt: now,
  };
  if (outcome === 'sent') return { ...setState(recordedDelivery, 'sent'), nextAttemptAt: null };
  if (outcome === 'dropped') return dropDelivery(recordedDelivery, now);
  return applyFailure(recordedDelivery, outcome, now);
}

/** Attempts continue, because the message holds a link that the app's banner does not. */
export function applySeen(
  delivery: DeliveryRecord,
  isOnMyWay: boolean,
  now: number,
): DeliveryRecord {
  const acknowledgedAt = delivery.acknowledgedAt ?? (isOnMyWay ? now : null);
  const seenAt = delivery.seenAt ?? now;
  return {
    ...delivery,
    state: 'viewed',
    // An alert that is seen only in the app, while its e-mail is spaced, needs no e-mail at its end.
    mayHaveArrived: delivery.mayHaveArrived || !delivery.isSpaced,
    seenAt,
    acknowledgedAt,
    updatedAt: now,
  };
}

/** Returns the "resolved" delivery that follows `alert`, or null when no alert can have arrived. */
export function createResolvedDelivery(
  alert: DeliveryRecord,
  id: string,
  now: number,
): DeliveryRecord | null {
  const isInFlight = alert.attempts > alert.recordedAttempts;
  if (!isInFlight && !alert.mayHaveArrived) return null;
  const delivery = createDelivery({ ...alert, id, kind: 'resolved' }, now);
  // It waits for the alert's lease to end, so that the alert cannot be the last message to arrive.
  return isInFlight ? { ...delivery, nextAttemptAt: alert.nextAttemptAt ?? now } : delivery;
}
