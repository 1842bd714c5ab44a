import {
  FieldPath,
  type Firestore,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import {
  applyFeatureChanges,
  EMPTY_FEATURE_REPLICA,
  type FeatureChange,
  type FeatureCursor,
  parseFeatureChange,
} from '@domain/features/feature-sync';
import type { SafetyMap } from '@domain/routing/town-planner';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { areaBoundarySchema } from '@domain/schemas/feature';
import { streetClosureSchema } from '@domain/schemas/street-closure';

import { parseDocument, parseDocuments } from '../common/documents';

export interface SafetyMapCache {
  /** Reflects every write before the call. */
  loadSafetyMap(): Promise<SafetyMap>;
}

/** Streams the query, so that a cold instance never holds every snapshot in memory at once. */
async function fetchFeatureChanges(firestore: Firestore, cursor: FeatureCursor | null) {
  const allFeatures = firestore
    .collection(COLLECTIONS.safetyFeatures)
    .orderBy('updatedAt')
    .orderBy(FieldPath.documentId());
  const query = cursor
    ? allFeatures.startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)
    : allFeatures;
  const changes: FeatureChange[] = [];
  for await (const snapshot of query.stream()) {
    // The SDK types the stream as one of bytes.
    if (snapshot instanceof QueryDocumentSnapshot) changes.push(parseFeatureChange(snapshot));
  }
  return changes;
}

/** Keeps the features in memory, so that unchanged ones cost one empty query. */
export function createSafetyMapCache(firestore: Firestore): SafetyMapCache {
  let replica = EMPTY_FEATURE_REPLICA;
  let bulkLoad: Promise<void> | undefined;

  async function synchronizeReplica() {
    const previous = replica;
    const changes = await fetchFeatureChanges(firestore, previous.cursor);
    const current = applyFeatureChanges(previous, changes);
    // A concurrent call may have stored a later state.
    if (replica === previous) replica = current;
    return current;
  }

  async function loadFeatures() {
    // Calls that reach a cold instance together share one read of the whole collection. It may have
    // begun before their own request, so each still runs its own query.
    if (!replica.cursor) {
      bulkLoad ??= synchronizeReplica()
        .then(() => undefined)
        .finally(() => (bulkLoad = undefined));
      await bulkLoad;
    }
    return (await synchronizeReplica()).features;
  }

  return {
    async loadSafetyMap() {
      const [features, boundarySnapshot, closuresSnapshot] = await Promise.all([
        loadFeatures(),
        firestore.collection(COLLECTIONS.areaBoundaries).doc(BOUNDARY_ID).get(),
        firestore.collection(COLLECTIONS.streetClosures).get(),
      ]);
      const boundary = parseDocument(areaBoundarySchema, boundarySnapshot)?.polygon ?? null;
      const closures = parseDocuments(streetClosureSchema, closuresSnapshot);
      return { features: [...features.values()], boundary, closures };
    },
  };
}
