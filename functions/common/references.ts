import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';

export function getUserReference(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.users).doc(userId);
}

export function getLinkReference(firestore: Firestore, contactLinkId: string) {
  return firestore.collection(COLLECTIONS.contactLinks).doc(contactLinkId);
}
