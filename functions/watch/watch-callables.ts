import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';

import type { CallableHandler } from '../common/define-callable';
import { parseDocuments } from '../common/documents';
import { readLink, readUser } from '../common/references';
import { readRealSos } from '../common/sos-documents';
import { createLinkNotFoundError } from '../contacts/link-documents';
import { createPageUrl } from '../emails/link-tokens';
import { readSosView } from './sos-view';
import { sendTestEmail } from './test-alert';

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
  const walker = await readUser(firestore, link.ownerId);
  if (!walker) throw createLinkNotFoundError(contactLinkId);
  await sendTestEmail(dependencies, walker, link);
  return {};
};

export const createLiveLinks: CallableHandler<'createLiveLinks'> = async (
  dependencies,
  { user },
) => {
  const { firestore } = dependencies;
  const event = await readRealSos(firestore, user.id);
  if (!event) return { links: [] };
  const snapshot = await firestore
    .collection(COLLECTIONS.contactLinks)
    .where('ownerId', '==', user.id)
    .where('status', '==', 'accepted')
    .get();
  const textableLinks = parseDocuments(contactLinkSchema, snapshot).filter(({ phone }) => phone);
  const links = await Promise.all(
    textableLinks.map(async (link) => ({
      contactLinkId: link.id,
      url: await createPageUrl(dependencies, link, { sosId: event.id }),
    })),
  );
  return { links };
};
