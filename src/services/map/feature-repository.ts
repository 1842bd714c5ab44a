import { collection, doc, type Firestore, limit, orderBy, query } from 'firebase/firestore';
import type { Firestore as FirestoreLite } from 'firebase/firestore/lite';
import { z } from 'zod';

import type { FeatureSource } from '@domain/features/feature-download';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { type AreaBoundary, areaBoundarySchema } from '@domain/schemas/feature';

import type { Unsubscribe } from '@/services/device';
import { type Observer, subscribeToDocument, subscribeToQuery } from '@/services/firestore-access';
import { createFeatureReader } from './feature-reader';

export interface FeatureRepository extends FeatureSource {
  /** Signals when the server is reached, and again each time a feature changes. */
  subscribeToChanges(observer: Observer<void>): Unsubscribe;
  subscribeToBoundary(observer: Observer<AreaBoundary | null>): Unsubscribe;
}

export function createFeatureRepository(
  firestore: Firestore,
  firestoreLite: FirestoreLite,
): FeatureRepository {
  const features = collection(firestore, COLLECTIONS.safetyFeatures);
  return {
    ...createFeatureReader(firestoreLite),
    subscribeToChanges: (observer) =>
      subscribeToQuery(query(features, orderBy('updatedAt', 'desc'), limit(1)), z.unknown(), {
        onError: observer.onError,
        onValue: () => observer.onValue(),
      }),
    subscribeToBoundary: (observer) =>
      subscribeToDocument(
        doc(firestore, COLLECTIONS.areaBoundaries, BOUNDARY_ID),
        areaBoundarySchema,
        observer,
      ),
  };
}
