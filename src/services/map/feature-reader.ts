import {
  collection,
  documentId,
  type Firestore,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import {
  type FeatureChange,
  type FeatureCursor,
  parseFeatureChange,
} from '@domain/features/feature-sync';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { MapFeature } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { awaitRequest } from '@/services/firestore-access';

export interface FeatureReader {
  /** Returns the changes after `cursor`, in cursor order. Rejects offline. */
  fetchPage(cursor: FeatureCursor | null, pageSize: number): Promise<FeatureChange[]>;
  /** Rejects offline. */
  fetchSafeSpaces(): Promise<MapFeature[]>;
}

const QUERY_TIMEOUT_MS = MINUTE_MS;

/**
 * Uses Firestore Lite. The full SDK passes each document through its local cache, which takes several
 * times the CPU, and mixes an editor's unconfirmed writes into the result.
 */
export function createFeatureReader(firestoreLite: Firestore): FeatureReader {
  async function fetchChanges(...constraints: QueryConstraint[]) {
    const features = collection(firestoreLite, COLLECTIONS.safetyFeatures);
    const { docs } = await awaitRequest(getDocs(query(features, ...constraints)), QUERY_TIMEOUT_MS);
    return docs.map(parseFeatureChange);
  }

  return {
    fetchPage(cursor, pageSize) {
      const start = cursor
        ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
        : [];
      return fetchChanges(orderBy('updatedAt'), orderBy(documentId()), ...start, limit(pageSize));
    },
    async fetchSafeSpaces() {
      const changes = await fetchChanges(where('type', '==', 'safe_space'));
      return changes.flatMap(({ feature }) => feature ?? []);
    },
  };
}
