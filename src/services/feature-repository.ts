import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

import type { FetchFeaturePage } from '@domain/features/feature-sync';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { type AreaBoundary, areaBoundarySchema } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import type { Unsubscribe } from './device';
import { awaitRequest, type Observer, subscribeToDocument } from './firestore-access';

export interface FeatureRepository {
  /** Rejects offline, so that an empty offline result is never taken for the server's answer. */
  fetchPage: FetchFeaturePage;
  /** Signals when the server is reached, and again each time a feature changes. */
  subscribeToChanges(observer: Observer<void>): Unsubscribe;
  subscribeToBoundary(observer: Observer<AreaBoundary | null>): Unsubscribe;
}

const PAGE_TIMEOUT_MS = MINUTE_MS;

export function createFeatureRepository(firestore: Firestore): FeatureRepository {
  const features = collection(firestore, COLLECTIONS.safetyFeatures);
  return {
    async fetchPage(cursor, pageSize) {
      const start = cursor
        ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
        : [];
      const pageQuery = query(
        features,
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...start,
        limit(pageSize),
      );
      const page = await awaitRequest(getDocsFromServer(pageQuery), PAGE_TIMEOUT_MS);
      // An editor's own unconfirmed write has no `updatedAt` yet, and the rules may still refuse it.
      return page.docs.filter((document) => !document.metadata.hasPendingWrites);
    },
    subscribeToChanges: (observer) =>
      onSnapshot(
        query(features, orderBy('updatedAt', 'desc'), limit(1)),
        { includeMetadataChanges: true },
        ({ metadata }) => {
          if (!metadata.fromCache && !metadata.hasPendingWrites) observer.onValue();
        },
        observer.onError,
      ),
    subscribeToBoundary: (observer) =>
      subscribeToDocument(
        doc(firestore, COLLECTIONS.areaBoundaries, BOUNDARY_ID),
        areaBoundarySchema,
        observer,
      ),
  };
}
