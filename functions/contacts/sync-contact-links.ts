import { hasOutdatedProfile } from '@domain/contacts/link-profile';
import { COLLECTIONS } from '@domain/schemas/collections';
import { contactLinkSchema } from '@domain/schemas/contact';
import type { User } from '@domain/schemas/user';

import type { CallableHandler } from '../common/define-callable';
import { parseDocuments } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';
import { getVerifiedEmail } from './invitation-response';
import { runLinkTransaction } from './link-documents';

/** Gives `userId` the links that `email` accepted on the web page. */
async function linkAcceptedInvitations(
  dependencies: FunctionDependencies,
  userId: string,
  email: string,
): Promise<void> {
  const snapshot = await dependencies.firestore
    .collection(COLLECTIONS.contactLinks)
    .where('email', '==', email)
    .where('status', '==', 'accepted')
    .where('contactUserId', '==', null)
    .get();
  await Promise.all(
    parseDocuments(contactLinkSchema, snapshot).map(({ id, ownerId }) =>
      runLinkTransaction(dependencies, ownerId, ({ links, saveLink }) => {
        const link = links.find((candidate) => candidate.id === id);
        if (link?.status === 'accepted') saveLink({ ...link, contactUserId: userId });
      }),
    ),
  );
}

async function copyProfileToLinks(dependencies: FunctionDependencies, user: User): Promise<void> {
  const snapshot = await dependencies.firestore
    .collection(COLLECTIONS.contactLinks)
    .where('ownerId', '==', user.id)
    .get();
  const hasOutdatedLink = parseDocuments(contactLinkSchema, snapshot).some((link) =>
    hasOutdatedProfile(link, user),
  );
  // The transaction ends with updateContactAccess, which copies both.
  if (hasOutdatedLink) await runLinkTransaction(dependencies, user.id, () => undefined);
}

export const syncContactLinks: CallableHandler<'syncContactLinks'> = async (
  dependencies,
  { user, token },
) => {
  const email = getVerifiedEmail(token);
  await Promise.all([
    email && linkAcceptedInvitations(dependencies, user.id, email),
    copyProfileToLinks(dependencies, user),
  ]);
  return {};
};
