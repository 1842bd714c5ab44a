import type { ContactLink } from '@domain/schemas/contact';
import { type DeliveryRecord, deliveryRecordSchema } from '@domain/schemas/sos-record';
import { selectRecipients } from '@domain/sos/delivery-progress';
import {
  createResolvedDelivery,
  dropDelivery,
  renewDelivery,
} from '@domain/sos/delivery-transitions';
import type { SosChange } from '@domain/sos/trigger-transitions';

import type { Transaction } from '../common/transaction';
import { readUnderUserLock } from '../common/user-lock';
import type { FunctionDependencies } from '../dependencies';
import {
  createAlertDelivery,
  getDeliveriesQuery,
  getDeliveryId,
  readPushHandle,
} from './delivery-documents';

export function isNewAlertRound({ previous, event }: SosChange): boolean {
  return event.alertRound > (previous?.alertRound ?? 0);
}

export function isNewlyResolved({ previous, event }: SosChange): boolean {
  return previous?.state === 'active' && event.state === 'resolved';
}

/** Returns the deliveries that `change` creates or updates. It only reads. */
export async function planDeliveries(
  { firestore, clock }: FunctionDependencies,
  transaction: Transaction,
  change: SosChange,
  links: readonly ContactLink[],
): Promise<DeliveryRecord[]> {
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
  const now = clock.now();

  if (isNewlyResolved(change)) {
    return alerts.flatMap((alert) => {
      const id = getDeliveryId({ ...alert, kind: 'resolved' });
      const isRemoved = !links.some((link) => link.id === alert.contactLinkId);
      const resolvedDelivery = isRemoved ? null : createResolvedDelivery(alert, id, now);
      return [dropDelivery(alert, now), ...(resolvedDelivery ? [resolvedDelivery] : [])];
    });
  }
  if (!isNewAlertRound(change)) return [];

  return Promise.all(
    selectRecipients(event, links).map(async (link) => {
      const channel = (await readPushHandle(firestore, link)) ? 'push' : 'email';
      const delivery = createAlertDelivery(event, link, channel, now);
      const previousDelivery = alerts.find(({ id }) => id === delivery.id);
      return previousDelivery ? renewDelivery(previousDelivery, delivery) : delivery;
    }),
  );
}
