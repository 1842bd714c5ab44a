import { selectAlertRecipients } from '@domain/contacts/recipients';
import type { ContactLink } from '@domain/schemas/contact';
import {
  type DeliveryRecord,
  deliveryRecordSchema,
  type SosRecord,
} from '@domain/schemas/sos-record';
import { alertUsageSchema, applyAlertRound, isUnlimitedSos } from '@domain/sos/alert-spacing';
import {
  createResolvedDelivery,
  dropDelivery,
  queueReminder,
  renewDelivery,
} from '@domain/sos/delivery-transitions';
import { isPractice } from '@domain/sos/event-transitions';
import { isReminderRequired } from '@domain/sos/reminders';
import type { SosChange } from '@domain/sos/trigger-transitions';

import { readDailyCounter, readDailyLimit } from '../common/daily-limit';
import type { Transaction } from '../common/transaction';
import { readUnderUserLock } from '../common/user-lock';
import type { FunctionDependencies } from '../dependencies';
import {
  createAlertDelivery,
  getDeliveriesQuery,
  getDeliveryId,
  readPushHandle,
} from './delivery-documents';

function isNewAlertRound({ previous, event }: SosChange): boolean {
  return event.alertRound > (previous?.alertRound ?? 0);
}

function isNewlyResolved({ previous, event }: SosChange): boolean {
  return previous?.state === 'active' && event.state === 'resolved';
}

function isNewReminder({ previous, event }: SosChange): boolean {
  const reminderAt = previous?.nextReminderAt ?? null;
  return event.state === 'active' && reminderAt !== null && event.nextReminderAt !== reminderAt;
}

export function affectsDeliveries(change: SosChange): boolean {
  return isNewAlertRound(change) || isNewlyResolved(change) || isNewReminder(change);
}

/** Counts the event's new round against today's limits, and returns its alerts' schedule. */
async function recordAlertRound(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  event: SosRecord,
  now: number,
): Promise<Pick<DeliveryRecord, 'nextAttemptAt' | 'isSpaced' | 'hasReminders'>> {
  const { userId, alertRound } = event;
  if (isPractice(event)) {
    (await readDailyLimit(dependencies, transaction, userId, 'practice')).recordUse();
    return { nextAttemptAt: now, isSpaced: false, hasReminders: false };
  }
  const key = { userId, kind: 'sos' } as const;
  const counter = await readDailyCounter(dependencies, transaction, key, alertUsageSchema);
  const usage = applyAlertRound(counter.value, alertRound, now);
  counter.write(usage);
  return {
    nextAttemptAt: usage.sendAt,
    isSpaced: usage.sendAt > now,
    hasReminders: isUnlimitedSos(usage),
  };
}

/** Returns the deliveries that `change` creates or updates, and counts a new round. */
export async function planDeliveries(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  change: SosChange,
  links: readonly ContactLink[],
): Promise<DeliveryRecord[]> {
  const { firestore, clock } = dependencies;
  const { previous, event } = change;
  const alerts =
    previous?.state === 'active'
      ? await readUnderUserLock(
          transaction,
          event.userId,
          getDeliveriesQuery(firestore, event.id),
          deliveryRecordSchema,
        )
      : [];
  const findLink = ({ contactLinkId }: DeliveryRecord) =>
    links.find(({ id }) => id === contactLinkId);
  const now = clock.now();

  if (isNewlyResolved(change)) {
    return alerts.flatMap((alert) => {
      const id = getDeliveryId({ ...alert, kind: 'resolved' });
      const link = findLink(alert);
      const isRecipient = link && link.emailProblem !== 'stopped';
      const resolvedDelivery = isRecipient ? createResolvedDelivery(alert, id, now) : null;
      return [dropDelivery(alert, now), ...(resolvedDelivery ? [resolvedDelivery] : [])];
    });
  }

  if (isNewAlertRound(change)) {
    const scheduleFields = await recordAlertRound(dependencies, transaction, event, now);
    return Promise.all(
      selectAlertRecipients(event.practiceContactLinkIds, links).map(async (link) => {
        const channel = (await readPushHandle(firestore, link)) ? 'push' : 'email';
        const delivery = { ...createAlertDelivery(event, link, channel, now), ...scheduleFields };
        const previousDelivery = alerts.find(({ id }) => id === delivery.id);
        return previousDelivery ? renewDelivery(previousDelivery, delivery) : delivery;
      }),
    );
  }

  if (!isNewReminder(change)) return [];
  return alerts.flatMap((alert) => {
    const link = findLink(alert);
    return link && isReminderRequired(alert, link, alerts) ? queueReminder(alert, now) : [];
  });
}
