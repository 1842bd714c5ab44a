import type { Firestore } from 'firebase-admin/firestore';

import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { userSchema } from '@domain/schemas/user';

import type { CallableHandler } from '../common/define-callable';
import { parseDocument } from '../common/documents';
import { getLinkReference, getUserReference } from '../common/references';
import { readRealSosId } from '../common/sos-documents';
import { createLinkNotFoundError } from '../contacts/link-documents';
import { createPageUrl } from '../emails/link-tokens';
import { readRealSos, readSosView } from './sos-view';
import { sendTestEmail } from './test-alert';

async function readLink(firestore: Firestore, contactLinkId: string) {
  return parseDocument(contactLinkSchema, await getLinkReference(firestore, contactLinkId).get());
}

/** Returns the link of which `userId` is the accepted contact, or throws a RefusalError. */
async function readFollowedLink(
  firestore: Firestore,
  userId: string,
  contactLinkId: string,
): Promise<ContactLink> {
  const link = await readLink(firestore, contactLinkId);
  if (link?.status !== 'accepted' || link.contactUserId !== userId)
    throw createLinkNotFoundError(contactLinkId);
  return link;
}

export const getSosDetails: CallableHandler<'getSosDetails'> = async (
  dependencies,
  { user },
  { contactLinkId },
) => {
  const link = await readFollowedLink(dependencies.firestore, user.id, contactLinkId);
  const event = await readRealSos(dependencies.firestore, link.ownerId);
  if (!event) return { details: null, isOtherContactOnTheWay: false };
  const { details, isOtherContactOnTheWay } = await readSosView(dependencies, link, event);
  return { details, isOtherContactOnTheWay };
};

export const sendTestAlert: CallableHandler<'sendTestAlert'> = async (
  dependencies,
  { user },
  { contactLinkId },
) => {
  const { firestore } = dependencies;
  const link = await readFollowedLink(firestore, user.id, contactLinkId);
  const walker = parseDocument(userSchema, await getUserReference(firestore, link.ownerId).get());
  if (!walker) throw createLinkNotFoundError(contactLinkId);
  await sendTestEmail(dependencies, walker, link);
  return {};
};

export const createLiveLink: CallableHandler<'createLiveLink'> = async (
  dependencies,
  { user },
  { contactLinkId },
) => {
  const { firestore } = dependencies;
  const [link, sosId] = await Promise.all([
    readLink(firestore, contactLinkId),
    readRealSosId(firestore, user.id),
  ]);
  if (link?.ownerId !== user.id) throw createLinkNotFoundError(contactLinkId);
  if (link.status !== 'accepted' || !sosId) return { url: null };
  return { url: await createPageUrl(dependencies, link, { sosId }) };
};
