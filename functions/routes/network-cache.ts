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
import { createSafetyNetwork, type SafetyNetwork } from '@domain/routing/safety-network';
import { selectScoringFeatures } from '@domain/routing/scoring';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { areaBoundarySchema, type MapFeature } from '@domain/schemas/feature';

import { parseDocument } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';

export interface NetworkCache {
  /** Reflects every write before the call. Returns null until a boundary and a feature exist. */
  getCurrentNetwork(): Promise<SafetyNetwork | null>;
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

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Keeps the features in memory, so that an unchanged town costs one empty query and one read. */
export function createNetworkCache({
  firestore,
  clock,
  town,
}: Pick<FunctionDependencies, 'firestore' | 'clock' | 'town'>): NetworkCache {
  let replica = EMPTY_FEATURE_REPLICA;
  let bulkLoad: Promise<void> | undefined;
  let cached: { features: MapFeature[]; boundaryJson: string; network: SafetyNetwork } | undefined;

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
    async getCurrentNetwork() {
      const [allFeatures, boundarySnapshot] = await Promise.all([
        loadFeatures(),
        firestore.collection(COLLECTIONS.areaBoundaries).doc(BOUNDARY_ID).get(),
      ]);
      const boundary = parseDocument(areaBoundarySchema, boundarySnapshot)?.polygon;
      if (!boundary || allFeatures.size === 0) return null;

      const features = selectScoringFeatures(
        allFeatures.values(),
        clock.now(),
        town.config.timeZone,
      );
      const boundaryJson = JSON.stringify(boundary);
      if (cached?.boundaryJson !== boundaryJson || !hasSameItems(cached.features, features)) {
        const network = createSafetyNetwork(town.getStreetGraph(), features, boundary);
        cached = { features, boundaryJson, network };
      }
      return cached.network;
    },
  };
}
