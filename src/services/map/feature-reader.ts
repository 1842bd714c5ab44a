import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import type { FeatureSource } from '@domain/features/feature-download';
import { parseChunk, parseSnapshot, SNAPSHOT_ID } from '@domain/features/feature-snapshot';
import { parseFeatureChange } from '@domain/features/feature-sync';
import { COLLECTIONS } from '@domain/schemas/collections';
import { MINUTE_MS } from '@domain/time';

import { awaitRequest } from '@/services/firestore-access';

const READ_TIMEOUT_MS = MINUTE_MS;
/** A page is parsed without yielding, and a document costs far more than a row of a chunk. */
const PAGE_SIZE = 250;

/**
 * Uses Firestore Lite. The full SDK passes each document through its local cache, which takes several
 * times the CPU, mixes an editor's unconfirmed writes into the result, and resolves empty offline.
 */
export function createFeatureReader(firestoreLite: Firestore): FeatureSource {
  async function fetchData(collectionName: string, id: string) {
    const request = getDoc(doc(firestoreLite, collectionName, id));
    return (await awaitRequest(request, READ_TIMEOUT_MS)).data();
  }

  return {
    pageSize: PAGE_SIZE,
    async fetchPage(cursor, pageSize) {
      const page = query(
        collection(firestoreLite, COLLECTIONS.safetyFeatures),
        // Excludes a document whose `updatedAt` is not a Timestamp, and so can give no cursor.
        where('updatedAt', '>=', new Timestamp(0, 0)),
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...(cursor
          ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
          : []),
        limit(pageSize),
      );
      return (await awaitRequest(getDocs(page), READ_TIMEOUT_MS)).docs.map(parseFeatureChange);
    },
    fetchSnapshot: async () =>
      parseSnapshot(await fetchData(COLLECTIONS.featureSnapshots, SNAPSHOT_ID)),
    fetchChunk: async (chunkId) => parseChunk(await fetchData(COLLECTIONS.featureChunks, chunkId)),
  };
}
