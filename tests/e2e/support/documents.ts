import { firestore } from './stack';

/** Returns the documents of `collectionName` that belong to `user`. */
export async function listUserDocuments(collectionName: string, user: { id: string }) {
  const snapshot = await firestore.collection(collectionName).where('userId', '==', user.id).get();
  return snapshot.docs.map((document) => document.data());
}
