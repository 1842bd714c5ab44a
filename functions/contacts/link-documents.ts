import { isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import { RefusalError } from '@domain/refusal';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import type { SosRecord } from '@domain/schemas/sos-record';
import { type User, userSchema } from '@domain/schemas/user';
import { isPractice } from '@domain/sos/event-transitions';

import { readRunningCheck } from '../common/check-documents';
import { encodeDocument, parseDocument } from '../common/documents';
import { getLinkReference, getLiveLocationReference, getUserReference } from '../common/references';
import { readActiveSos } from '../common/sos-documents';
import { runTransaction, type Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { readContactLinks, updateContactAccess } from './contact-access';

export interface LinkTransaction {
  transaction: Transaction;
  walker: User;
  /** The walker's links before the change, without the removed ones. */
  links: readonly ContactLink[];
  activeSos: SosRecord | null;
  /** Returns the walker's link, or throws a RefusalError. */
  getLink(contactLinkId: string): ContactLink;
  /** Creates or updates a link. */
  saveLink(link: ContactLink): void;
}

export function createLinkNotFoundError(contactLinkId: string): RefusalError {
  return new RefusalError('not_found', `The caller has no contact link ${contactLinkId}`);
}

/**
 * Runs `changeLinks` in a transaction, and then recomputes access from the changed links. Every
 * such transaction holds the user's lock, so concurrent calls cannot pass a limit or add a duplicate.
 */
export function runLinkTransaction<Result>(
  { firestore }: FunctionDependencies,
  walkerId: string,
  changeLinks: (context: LinkTransaction) => Result | Promise<Result>,
): Promise<Result> {
  return runTransaction(firestore, async (transaction) => {
    const [walkerSnapshot, links, activeSos, runningCheck] = await Promise.all([
      transaction.get(getUserReference(firestore, walkerId)),
      readContactLinks(firestore, transaction, walkerId),
      readActiveSos(firestore, transaction, walkerId),
      readRunningCheck(firestore, transaction, walkerId),
    ]);
    const walker = parseDocument(userSchema, walkerSnapshot);
    if (!walker) throw new RefusalError('not_found', `users/${walkerId} does not exist`);

    const linksById = new Map(links.map((link) => [link.id, link]));
    const result = await changeLinks({
      transaction,
      walker,
      links,
      activeSos,
      getLink(contactLinkId) {
        const link = linksById.get(contactLinkId);
        if (!link) throw createLinkNotFoundError(contactLinkId);
        return link;
      },
      saveLink(link) {
        linksById.set(link.id, link);
        const reference = getLinkReference(firestore, link.id);
        transaction.set(reference, encodeDocument(contactLinkSchema, link));
      },
    });
    const changedLinks = [...linksById.values()];
    const watcherIds = updateContactAccess(firestore, transaction, walker, changedLinks, activeSos);

    // A phone that is closed or offline when a check, an SOS or sharing ends leaves its last
    // position stored. The first new watcher must not see it.
    const wasPositionNeeded =
      links.some((link) => link.canWatch || isFollowingWalk(link)) ||
      runningCheck !== null ||
      (activeSos !== null && !isPractice(activeSos));
    const hasWatchers = watcherIds.length > 0 || changedLinks.some(isFollowingWalk);
    if (hasWatchers && !wasPositionNeeded)
      transaction.delete(getLiveLocationReference(firestore, walkerId));
    return result;
  });
}
