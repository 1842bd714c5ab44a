import { FieldPath, type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';

import type { FeatureSource } from '@domain/features/feature-download';
import { parseChunk, parseSnapshot, SNAPSHOT_ID } from '@domain/features/feature-snapshot';
import { type FeatureCursor, parseFeatureChange } from '@domain/features/feature-sync';
import { COLLECTIONS } from '@domain/schemas/collections';

/** Bounds the documents that are in memory at once. */
const PAGE_SIZE = 5_000;

export function createChangesQuery(firestore: Firestore, cursor: FeatureCursor | null): Query {
  const allChanges = firestore
    .collection(COLLECTIONS.safetyFeatures)
    // Excludes a document whose `updatedAt` is not a Timestamp, and so can give no cursor.
    .where('updatedAt', '>=', new Timestamp(0, 0))
    .orderBy('updatedAt')
    .orderBy(FieldPath.documentId());
  return cursor
    ? allChanges.startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)
    : allChanges;
}

export function createFeatureSource(firestore: Firestore): FeatureSource {
  const fetchData = async (collectionName: string, id: string) =>
    (await firestore.collection(collectionName).doc(id).get()).data();

  return {
    pageSize: PAGE_SIZE,
    async fetchPage(cursor, pageSize) {
      const { docs } = await createChangesQuery(firestore, cursor).limit(pageSize).get();
      return docs.map(parseFeatureChange);
    },
    fetchSnapshot: async () =>
      parseSnapshot(await fetchData(COLLECTIONS.featureSnapshots, SNAPSHOT_ID)),
    fetchChunk: async (chunkId) => parseChunk(await fetchData(COLLECTIONS.featureChunks, chunkId)),
  };
}
