import { RefusalError } from '@domain/refusal';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { deliveryRecordSchema } from '@domain/schemas/sos-record';
import { applySeen } from '@domain/sos/delivery-transitions';

import type { CallableHandler } from '../common/define-callable';
import { parseDocument } from '../common/documents';
import { getLinkReference, readLink } from '../common/references';
import { runTransaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { getDeliveryReference, writeDelivery } from './delivery-documents';

/**
 * Marks the link's alert as seen, and as acknowledged when `isOnMyWay`. The caller must have
 * authorised the contact. Returns false when the link has no alert for `sosId`.
 */
export function markDeliverySeen(
  { firestore, clock }: FunctionDependencies,
  { link, sosId, isOnMyWay }: { link: Pick<ContactLink, 'id'>; sosId: string; isOnMyWay: boolean },
): Promise<boolean> {
  const linkReference = getLinkReference(firestore, link.id);
  const key = { sosId, contactLinkId: link.id, kind: 'alert' } as const;

  return runTransaction(firestore, async (transaction) => {
    const [linkSnapshot, deliverySnapshot] = await Promise.all([
      transaction.get(linkReference),
      transaction.get(getDeliveryReference(firestore, key)),
    ]);
    const delivery = parseDocument(deliveryRecordSchema, deliverySnapshot);
    if (!delivery) return false;

    const seenDelivery = applySeen(delivery, isOnMyWay, clock.now());
    writeDelivery(firestore, transaction, seenDelivery);
    const summary = parseDocument(contactLinkSchema, linkSnapshot)?.sos;
    if (summary?.sosId === sosId && seenDelivery.acknowledgedAt !== null) {
      transaction.update(linkReference, {
        'sos.acknowledgedAt': new Date(seenDelivery.acknowledgedAt),
      });
    }
    if (summary?.sosId === sosId && summary.isPractice)
      transaction.update(linkReference, { testOpenedAt: new Date(clock.now()) });
    return true;
  });
}

export const markAlertSeen: CallableHandler<'markAlertSeen'> = async (
  dependencies,
  { user },
  { contactLinkId, sosId, isOnMyWay },
) => {
  const link = await readLink(dependencies.firestore, contactLinkId);
  if (link?.status !== 'accepted' || link.contactUserId !== user.id) {
    throw new RefusalError(
      'permission_denied',
      `The caller is not the accepted contact of contactLinkId ${contactLinkId}`,
    );
  }
  if (!(await markDeliverySeen(dependencies, { link, sosId, isOnMyWay })))
    throw new RefusalError('not_found', `contactLinkId ${contactLinkId} has no alert for ${sosId}`);
  return {};
};
