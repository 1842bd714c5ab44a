import { randomUUID } from 'node:crypto';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { type LiveLocation, liveLocationSchema } from '@domain/schemas/location';
import type { User } from '@domain/schemas/user';

import { createPushHandle } from '../../../dev/control/sandbox';
import { type AccountFields, createAccount } from '../../../dev/seed/accounts';
import { encodeDocument } from '../../../functions/common/documents';
import { runTransaction } from '../../../functions/common/transaction';
import { readContactLinks, updateContactAccess } from '../../../functions/contacts/contact-access';
import { firestore, STACK_ADDRESS } from './stack';

export type UserOptions = Partial<AccountFields> & { canReceivePush?: boolean };

/** Returns an address that no other test uses. */
export function createEmailAddress(name: string): string {
  const localPart =
    name
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 12) || 'user';
  return `${localPart}.${randomUUID().slice(0, 6)}@example.test`;
}

/** Creates an account with a verified e-mail and a profile. */
export function createUser(displayName = 'Alex', { canReceivePush, ...fields }: UserOptions = {}) {
  const email = fields.email ?? createEmailAddress(displayName);
  return createAccount(STACK_ADDRESS, {
    displayName,
    email,
    phone: '07700 900456',
    pushHandle: canReceivePush ? createPushHandle(email) : null,
    ...fields,
  });
}

/**
 * Adds a contact to `owner`, accepted unless `fields` says otherwise, and sends no invitation.
 * `contact` is a user, or the name of someone who has no account.
 */
export async function createContact(
  owner: User,
  contact: User | string,
  fields: Partial<ContactLink> = {},
): Promise<ContactLink> {
  const { id, displayName, email } =
    typeof contact === 'string'
      ? { id: null, displayName: contact, email: createEmailAddress(contact) }
      : contact;
  const reference = firestore.collection(COLLECTIONS.contactLinks).doc();
  const status = fields.status ?? 'accepted';
  const link: ContactLink = {
    id: reference.id,
    ownerId: owner.id,
    name: displayName,
    email,
    phone: '07700 900123',
    contactUserId: status === 'accepted' ? id : null,
    status,
    shareLocation: false,
    createdAt: Date.now(),
    invitationState: 'sent',
    emailProblem: null,
    ownerName: owner.displayName,
    ownerPhone: null,
    canWatch: false,
    sos: null,
    ...fields,
  };
  await reference.set(encodeDocument(contactLinkSchema, link));
  await runTransaction(firestore, async (transaction) => {
    const links = await readContactLinks(firestore, transaction, owner.id);
    updateContactAccess(firestore, transaction, owner, links, null);
  });
  return link;
}

/** Writes the position of a walker whose app the test does not open. */
export async function setLiveLocation(
  user: User,
  fields: Pick<LiveLocation, 'lat' | 'lon'> & Partial<LiveLocation>,
): Promise<void> {
  const defaults = {
    accuracyM: 8,
    recordedAt: Date.now(),
    batteryLevel: 0.72,
    routePolyline: null,
  };
  await firestore
    .collection(COLLECTIONS.liveLocations)
    .doc(user.id)
    .set(encodeDocument(liveLocationSchema, { ...defaults, ...fields }));
}
