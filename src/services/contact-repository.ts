import { collection, type Firestore, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';

import type { Unsubscribe } from './device';
import { type Observer, subscribeToQuery } from './firestore-access';

export interface ContactRepository {
  /** The people whom the user has named and not removed. */
  subscribeToContacts(userId: string, observer: Observer<ContactLink[]>): Unsubscribe;
  /** The links of walkers whose invitation the user has accepted. */
  subscribeToFollowedWalkers(userId: string, observer: Observer<ContactLink[]>): Unsubscribe;
  /** Open invitations to `email`, which must be verified. */
  subscribeToInvitations(email: string, observer: Observer<ContactLink[]>): Unsubscribe;
}

export function createContactRepository(firestore: Firestore): ContactRepository {
  const links = collection(firestore, COLLECTIONS.contactLinks);
  return {
    subscribeToContacts: (userId, observer) =>
      subscribeToQuery(
        query(
          links,
          where('ownerId', '==', userId),
          where('status', 'in', ['invited', 'accepted', 'declined']),
        ),
        contactLinkSchema,
        observer,
      ),
    subscribeToFollowedWalkers: (userId, observer) =>
      subscribeToQuery(
        query(links, where('contactUserId', '==', userId)),
        contactLinkSchema,
        observer,
      ),
    subscribeToInvitations: (email, observer) =>
      subscribeToQuery(
        query(links, where('email', '==', email), where('status', '==', 'invited')),
        contactLinkSchema,
        observer,
      ),
  };
}
