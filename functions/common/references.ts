import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { contactLinkSchema } from '@domain/schemas/contact';
import { userSchema } from '@domain/schemas/user';

import { parseDocument } from './documents';

export function getUserReference(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.users).doc(userId);
}

export function getLinkReference(firestore: Firestore, contactLinkId: string) {
  return firestore.collection(COLLECTIONS.contactLinks).doc(contactLinkId);
}

export function getLiveLocationReference(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.liveLocations).doc(userId);
}

export async function readUser(firestore: Firestore, userId: string) {
  return parseDocument(userSchema, await getUserReference(firestore, userId).get());
}

export async function readLink(firestore: Firestore, contactLinkId: string) {
  return parseDocument(contactLinkSchema, await getLinkReference(firestore, contactLinkId).get());
}
