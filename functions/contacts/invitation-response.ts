import type { DecodedIdToken } from 'firebase-admin/auth';

import { RefusalError } from '@domain/refusal';
import type { ContactLink } from '@domain/schemas/contact';

import type { CallableHandler } from '../common/define-callable';
import { readLink } from '../common/references';
import type { FunctionDependencies } from '../dependencies';
import { createLinkNotFoundError, runLinkTransaction } from './link-documents';

export function getVerifiedEmail(token: DecodedIdToken): string | null {
  return token.email_verified && token.email ? token.email.toLowerCase() : null;
}

/**
 * Records the invited person's response, and returns the link's new status. `contactUserId` is null
 * for a response on the web page. A declined link stays declined until the walker invites again.
 */
export function recordInvitationResponse(
  dependencies: FunctionDependencies,
  { id, ownerId }: ContactLink,
  { isAccepted, contactUserId }: { isAccepted: boolean; contactUserId: string | null },
): Promise<'accepted' | 'declined'> {
  return runLinkTransaction(dependencies, ownerId, ({ getLink, saveLink }) => {
    const link = getLink(id);
    if (!isAccepted || link.status === 'declined') {
      saveLink({ ...link, status: 'declined', contactUserId: null, shareLocation: false });
      return 'declined';
    }
    saveLink({ ...link, status: 'accepted', contactUserId: contactUserId ?? link.contactUserId });
    return 'accepted';
  });
}

export const respondToInvitation: CallableHandler<'respondToInvitation'> = async (
  dependencies,
  { user, token },
  { contactLinkId, isAccepted },
) => {
  const email = getVerifiedEmail(token);
  if (!email) {
    throw new RefusalError('email_not_verified', 'respondToInvitation requires a verified e-mail');
  }
  const link = await readLink(dependencies.firestore, contactLinkId);
  if (link?.email !== email) throw createLinkNotFoundError(contactLinkId);

  const status = await recordInvitationResponse(dependencies, link, {
    isAccepted,
    contactUserId: user.id,
  });
  if (isAccepted && status === 'declined') {
    throw new RefusalError('not_found', `The invitation of link ${contactLinkId} was declined`);
  }
  return {};
};

export const stopFollowing: CallableHandler<'stopFollowing'> = async (
  dependencies,
  { user, token },
  { contactLinkId },
) => {
  const link = await readLink(dependencies.firestore, contactLinkId);
  // After a lost response, the link is declined and no longer names the caller's id.
  if (link?.status === 'declined' && link.email === getVerifiedEmail(token)) return {};
  if (link?.contactUserId !== user.id) throw createLinkNotFoundError(contactLinkId);
  await recordInvitationResponse(dependencies, link, { isAccepted: false, contactUserId: null });
  return {};
};
