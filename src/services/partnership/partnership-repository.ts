import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  runTransaction,
  where,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import type { Edit } from '@domain/editor/plan-edit';
import { type DetailsField, EMPTY_DETAILS, mergeDetails } from '@domain/partnership/details-edit';
import { COLLECTIONS } from '@domain/schemas/collections';
import {
  type DailyCounts,
  dailyCountsSchema,
  DETAILS_ID,
  type EditorChange,
  editorChangeSchema,
  type PartnershipDetails,
  publicPartnershipSchema,
  type StoredDetails,
  storedDetailsSchema,
} from '@domain/schemas/partnership';

import { createAuditFields, createChangeRecorder } from '@/services/editor/record-change';
import { fetchJson } from '@/services/fetch-json';
import { awaitRequest, REQUEST_TIMEOUT_MS } from '@/services/firestore-access';

export interface DetailsConflict {
  current: StoredDetails;
  fields: DetailsField[];
}

export interface PartnershipRepository {
  /** Needs no sign-in. The server's cache can make the result two minutes old. */
  fetchPublicDetails(): Promise<PartnershipDetails | null>;
  readDetails(): Promise<PartnershipDetails | null>;
  /** Saves only what the edit changed. Resolves to null, or to the conflict that prevented it. */
  saveDetails(edit: Edit<PartnershipDetails>): Promise<DetailsConflict | null>;
  /** Oldest first. `firstDate` may be a month, and the default is every date. */
  listDailyCounts(firstDate?: string): Promise<DailyCounts[]>;
  /** Newest first. */
  listChanges(maxCount: number): Promise<EditorChange[]>;
}

const parseDetails = (snapshot: DocumentSnapshot) =>
  snapshot.exists() ? storedDetailsSchema.parse(snapshot.data()) : null;

/** Skips a document that `schema` rejects, such as one with an enum value from a newer app. */
async function readValidDocuments<Value>(source: Query, schema: z.ZodType<Value>) {
  const { docs } = await awaitRequest(getDocs(source));
  return docs.flatMap(
    (document) => schema.safeParse({ ...document.data(), id: document.id }).data ?? [],
  );
}

export function createPartnershipRepository(
  firestore: Firestore,
  endpointUrl: string,
  getUserId: () => string | undefined,
): PartnershipRepository {
  const detailsReference = doc(firestore, COLLECTIONS.partnership, DETAILS_ID);
  const days = collection(firestore, COLLECTIONS.dailyCounts);
  const changes = collection(firestore, COLLECTIONS.editorChanges);
  const recordChange = createChangeRecorder(firestore, getUserId);

  return {
    fetchPublicDetails: async () =>
      (await fetchJson(endpointUrl, publicPartnershipSchema, REQUEST_TIMEOUT_MS)).details,
    readDetails: async () => parseDetails(await awaitRequest(getDoc(detailsReference))),
    saveDetails: (edit) =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const current = parseDetails(await transaction.get(detailsReference));
          const { details, conflictingFields, hasChanges } = mergeDetails(
            edit,
            current ?? EMPTY_DETAILS,
          );
          if (current && conflictingFields.length > 0)
            return { current, fields: conflictingFields };
          if (!hasChanges) return null;
          transaction.set(detailsReference, { ...details, ...createAuditFields(getUserId()) });
          const action = current ? 'changed' : 'added';
          recordChange(transaction, { action, subject: 'details', name: null });
          return null;
        }),
      ),
    listDailyCounts: (firstDate = '') =>
      readValidDocuments(
        query(days, where('date', '>=', firstDate), orderBy('date')),
        dailyCountsSchema,
      ),
    listChanges: (maxCount) =>
      readValidDocuments(
        query(changes, orderBy('updatedAt', 'desc'), limit(maxCount)),
        editorChangeSchema,
      ),
  };
}
