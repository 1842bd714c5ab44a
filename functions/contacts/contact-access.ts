import type { Firestore } from 'firebase-admin/firestore';

import { isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import { hasRealActiveSos } from '@domain/location/watch-status';
import { sanitizeName } from '@domain/sanitize-name';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema, type SosSummary } from '@domain/schemas/contact';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import { getEventFix, isConcealedSos } from '@domain/sos/event-transitions';

import { getLinkReference } from '../common/references';
import type { Transaction } from '../common/transaction';
import { readUnderUserLock, writeUserLock } from '../common/user-lock';

const accessFieldsSchema = contactLinkSchema.pick({
  ownerName: true,
  ownerPhone: true,
  canWatch: true,
  sos: true,
  walk: true,
});

/** Returns the links of `ownerId` that are not removed. */
export async function readContactLinks(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
): Promise<ContactLink[]> {
  const query = firestore
    .collection(COLLECTIONS.contactLinks)
    .where('ownerId', '==', ownerId)
    .where('status', 'in', ['invited', 'accepted', 'declined']);
  return readUnderUserLock(transaction, ownerId, query, contactLinkSchema);
}

/** Returns the summary that an accepted `link` holds once `event` is applied to it. */
function calculateSosSummary(link: ContactLink, event: SosRecord | null): SosSummary | null {
  if (!event || event.alertedAt === null) return link.sos;
  if (event.state !== 'active' && event.state !== 'resolved') return link.sos;

  const previous = link.sos?.sosId === event.id ? link.sos : null;
  if (event.state === 'resolved' && !previous) return link.sos;

  const practiceLinkIds = event.practiceContactLinkIds;
  if (practiceLinkIds && (!practiceLinkIds.includes(link.id) || hasRealActiveSos(link))) {
    return link.sos;
  }
  return {
    sosId: event.id,
    state: event.state,
    trigger: event.lastTrigger,
    triggeredAt: event.lastTriggeredAt,
    isPractice: practiceLinkIds !== null,
    note: event.state === 'active' ? event.note : null,
    alertedAt: event.alertedAt,
    resolvedAt: event.resolvedAt,
    acknowledgedAt: previous?.acknowledgedAt ?? null,
    fix: event.state === 'active' ? getEventFix(event) : null,
    isDuress: event.state === 'active' && event.duressAt !== null,
    isConcealed: isConcealedSos(event),
  };
}

function calculateAccessFields(walker: User, link: ContactLink, event: SosRecord | null) {
  const ownerName = sanitizeName(walker.displayName);
  if (link.status !== 'accepted') {
    return { ownerName, ownerPhone: null, canWatch: false, sos: null, walk: null };
  }
  const sos = calculateSosSummary(link, event);
  const hasAccess = link.shareLocation || isFollowingWalk(link) || hasRealActiveSos({ sos });
  return {
    ownerName,
    ownerPhone: walker.phone,
    canWatch: link.contactUserId !== null && hasAccess,
    sos,
    walk: link.walk ?? null,
  };
}

/**
 * Recomputes who can read the walker's live location, and what each link shows its contact. Call it
 * in every transaction that changes a link or an SOS, with all of the walker's `links` and the
 * `event` as they are after the change. It only writes, so it can follow the transaction's reads.
 * Returns the new `watcherIds`.
 */
export function updateContactAccess(
  firestore: Firestore,
  transaction: Transaction,
  walker: User,
  links: readonly ContactLink[],
  event: SosRecord | null,
): string[] {
  const watcherIds: string[] = [];
  for (const link of links) {
    const fields = calculateAccessFields(walker, link, event);
    if (fields.canWatch && link.contactUserId) watcherIds.push(link.contactUserId);
    transaction.update(getLinkReference(firestore, link.id), accessFieldsSchema.encode(fields));
  }
  transaction.set(firestore.collection(COLLECTIONS.locationAccess).doc(walker.id), { watcherIds });
  writeUserLock(firestore, transaction, walker.id);
  return watcherIds;
}
