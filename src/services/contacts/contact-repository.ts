import { collection, type Firestore, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';

import type { Unsubscribe } from '@/services/device';
import { type Observer, subscribeToQuery } from '@/services/firestore-access';

export interface ContactRepository {
  /** The people whom the user has named and not removed. */
  subscribeToContacts(userId: string, observer: Observer<ContactLink[]>): Unsubscribe;
  /** The links of walkers whose invitation the user has accepted. */
  subscribeToFollowedWalkers(userId: string, observer: Observer<ContactLink[]>): Unsubscribe;
  /** Invitations to the verified `email` that are open, or were accepted on the web page. */
  subscribeToInvitations(email: string, observer: Observer<ContactLink[]>): Unsubscribe;
}

export function createInvitationsQuery(firestore: Firestore, email: string) {
  return query(
    collection(firestore, COLLECTIONS.contactLinks),
    where('email', '==', email),
    where('status', 'in', ['invited', 'accepted']),
    where('contactUserId', '==', null),
  );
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
      subscribeToQuery(createInvitationsQuery(firestore, email), contactLinkSchema, observer),
  };
}
