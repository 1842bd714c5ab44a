import type { Firestore } from 'firebase-admin/firestore';

import { createFeatureDownloader } from '@domain/features/feature-download';
import { EMPTY_FEATURE_REPLICA } from '@domain/features/feature-sync';
import type { SafetyMap } from '@domain/routing/town-planner';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { areaBoundarySchema } from '@domain/schemas/feature';
import { streetClosureSchema } from '@domain/schemas/street-closure';
import { serializeCalls } from '@domain/serialize-calls';

import { parseDocument, parseDocuments } from '../common/documents';
import { createFeatureSource } from '../features/feature-source';

export interface SafetyMapCache {
  /** Reflects every write before the call. */
  loadSafetyMap(): Promise<SafetyMap>;
}

/** Keeps the features in memory, so that unchanged ones cost one empty query. */
export function createSafetyMapCache(firestore: Firestore): SafetyMapCache {
  const downloader = createFeatureDownloader(createFeatureSource(firestore));
  let replica = EMPTY_FEATURE_REPLICA;
  const loadFeatures = serializeCalls(async () => {
    replica = await downloader.updateReplica(replica);
    return [...replica.features.values()];
  });

  return {
    async loadSafetyMap() {
      const [features, boundarySnapshot, closuresSnapshot] = await Promise.all([
        loadFeatures(),
        firestore.collection(COLLECTIONS.areaBoundaries).doc(BOUNDARY_ID).get(),
        firestore.collection(COLLECTIONS.streetClosures).get(),
      ]);
      const boundary = parseDocument(areaBoundarySchema, boundarySnapshot)?.polygon ?? null;
      const closures = parseDocuments(streetClosureSchema, closuresSnapshot);
      return { features, boundary, closures };
    },
  };
}
