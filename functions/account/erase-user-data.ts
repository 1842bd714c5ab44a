import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';

import { parseDocuments } from '../common/documents';
import { getLinkReference } from '../common/references';
import { runLinkTransaction } from '../contacts/link-documents';
import type { FunctionDependencies } from '../dependencies';

const PAGE_SIZE = 500;
const DELETED_EDITOR_ID = 'deleted-account';

type UserField = 'documentId' | 'userId' | 'ownerId' | 'updatedBy' | null;

/** Where each collection holds a user's id. A new collection does not compile until it is listed. */
const USER_FIELD_BY_COLLECTION: Record<(typeof COLLECTIONS)[keyof typeof COLLECTIONS], UserField> =
  {
    users: 'documentId',
    emergencyProfiles: 'documentId',
    locationAccess: 'documentId',
    liveLocations: 'documentId',
    userLocks: 'documentId',
    contactLinks: 'ownerId',
    linkTokens: 'userId',
    deletionTokens: 'userId',
    // `eraseAccount` deletes it last.
    deletionRequests: null,
    outgoingMessages: 'userId',
    locationPings: 'userId',
    routePlans: 'userId',
    followedWalks: 'userId',
    alertDeliveries: 'userId',
    sosEvents: 'userId',
    sosTriggers: 'userId',
    securityChecks: 'userId',
    emailOptOuts: 'userId',
    rateCounters: 'userId',
    safetyFeatures: 'updatedBy',
    featureSnapshots: null,
    featureChunks: null,
    featureImports: 'updatedBy',
    areaBoundaries: 'updatedBy',
    streetClosures: 'updatedBy',
    walkerReports: null,
    partnership: 'updatedBy',
    editorChanges: 'updatedBy',
    dailyCounts: null,
  };

/** `writeDocument` must make its document stop matching `query`. */
async function drainQuery(
  query: Query,
  writeDocument: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const readPage = () => query.select().limit(PAGE_SIZE).get();
  for (let page = await readPage(); !page.empty; page = await readPage()) {
    const batch = query.firestore.batch();
    for (const document of page.docs) writeDocument(batch, document.ref);
    await batch.commit();
  }
}

/** The walker keeps the contact, who goes on receiving SOS e-mails as one without the app. */
async function unlinkContact(
  dependencies: FunctionDependencies,
  { id, ownerId }: ContactLink,
): Promise<void> {
  const unlinkedFields = { contactUserId: null, shareLocation: false };
  try {
    await runLinkTransaction(dependencies, ownerId, ({ getLink, saveLink }) =>
      saveLink({ ...getLink(id), ...unlinkedFields }),
    );
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    // The link was removed or its owner's account is being deleted, so it grants no access.
    await getLinkReference(dependencies.firestore, id).update(unlinkedFields);
  }
}

/** Deletes the user's documents, and removes their id from everyone else's. It is idempotent. */
export async function eraseUserData(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  for (const [name, field] of Object.entries(USER_FIELD_BY_COLLECTION)) {
    const collection = firestore.collection(name);
    if (field === 'documentId') {
      await collection.doc(userId).delete();
    } else if (field !== null) {
      // The partnership owns what an editor wrote, so it stays.
      await drainQuery(collection.where(field, '==', userId), (batch, reference) =>
        field === 'updatedBy'
          ? batch.update(reference, { updatedBy: DELETED_EDITOR_ID })
          : batch.delete(reference),
      );
    }
  }

  const followedLinks = await firestore
    .collection(COLLECTIONS.contactLinks)
    .where('contactUserId', '==', userId)
    .get();
  await Promise.all(
    parseDocuments(contactLinkSchema, followedLinks).map((link) =>
      unlinkContact(dependencies, link),
    ),
  );
}
