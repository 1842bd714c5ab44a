import { z } from 'zod';

import { featureCursorSchema, type FeatureReplica } from '@domain/features/feature-sync';
import { type MapFeature, polygonSchema } from '@domain/schemas/feature';
import { streetClosureSchema } from '@domain/schemas/street-closure';

import { createStoredValue, type KeyValueStorage, type StorageKey } from '@/storage/stored-value';
import { decodeRow, encodeRows, featureRowsSchema } from './feature-rows';

// Android limits a value to 2 MB and the store to 6 MB. These sizes total 5 MB, so that the SOS
// queue can always be written.
const SHARD_COUNT = 16;
const MAX_SHARD_BYTES = 290_000;
const MAX_SAFE_SPACE_BYTES = 400_000;

/**
 * A feature always maps to the same shard. After an interrupted save, each shard is therefore at
 * least as new as the stored cursor, and replaying changes from that cursor repairs the rest.
 */
function getShardIndex(featureId: string): number {
  let hash = 0;
  for (let index = 0; index < featureId.length; index++) {
    hash = (hash * 31 + featureId.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

export function createFeaturesCache(storage: KeyValueStorage) {
  function createPartition(key: StorageKey, maxBytes: number) {
    const storedRows = createStoredValue(storage, key, featureRowsSchema);
    return {
      load: async () => (await storedRows.load())?.map(decodeRow) ?? null,
      /** Resolves to whether every feature fitted. */
      async save(features: readonly MapFeature[]) {
        const rows = encodeRows(features, maxBytes);
        await storedRows.save(rows);
        return rows.length === features.length;
      },
    };
  }

  const safeSpaces = createPartition('device.safeSpaces', MAX_SAFE_SPACE_BYTES);
  const shards = Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
    createPartition(`device.features.${shardIndex}`, MAX_SHARD_BYTES),
  );
  const cursor = createStoredValue(storage, 'device.featureCursor', featureCursorSchema.nullable());

  return {
    closures: createStoredValue(storage, 'device.streetClosures', z.array(streetClosureSchema)),
    boundary: createStoredValue(storage, 'device.boundary', polygonSchema.nullable()),
    syncedAt: createStoredValue(storage, 'device.featuresSyncedAt', z.number()),
    loadSafeSpaces: safeSpaces.load,

    /** An incomplete cache has no cursor, so the next synchronisation reads every feature. */
    async loadReplica(): Promise<FeatureReplica> {
      const features = new Map<string, MapFeature>();
      let isComplete = true;
      // One partition at a time, so that the JavaScript thread handles touches in between.
      for (const partition of [safeSpaces, ...shards]) {
        const storedFeatures = await partition.load();
        if (!storedFeatures) isComplete = false;
        storedFeatures?.forEach((feature) => features.set(feature.id, feature));
      }
      return { features, cursor: isComplete ? await cursor.load() : null };
    },

    async saveReplica(replica: FeatureReplica): Promise<void> {
      const safeSpaceFeatures: MapFeature[] = [];
      const shardFeatures = shards.map((): MapFeature[] => []);
      for (const feature of replica.features.values()) {
        if (feature.type === 'safe_space') safeSpaceFeatures.push(feature);
        else shardFeatures[getShardIndex(feature.id)]?.push(feature);
      }
      let isComplete = await safeSpaces.save(safeSpaceFeatures);
      for (const [shardIndex, shard] of shards.entries()) {
        if (!(await shard.save(shardFeatures[shardIndex] ?? []))) isComplete = false;
      }
      await cursor.save(isComplete ? replica.cursor : null);
    },
  };
}
