import { z } from 'zod';

import {
  countJsonBytes,
  decodeRow,
  encodeRow,
  type FeatureRow,
  featureRowsSchema,
} from '@domain/features/feature-rows';
import {
  EMPTY_FEATURE_REPLICA,
  type FeatureCursor,
  featureCursorSchema,
  type FeatureReplica,
} from '@domain/features/feature-sync';
import { hasSameItems } from '@domain/has-same-items';
import { runStepsAsync, type Steps } from '@domain/incremental-task';
import { type MapFeature, polygonSchema } from '@domain/schemas/feature';
import { streetClosureSchema } from '@domain/schemas/street-closure';

import { createStoredValue, type KeyValueStorage, type StorageKey } from '@/storage/stored-value';

// Android limits a value to 2 MB and the store to 6 MB. These sizes total 5 MB, so that the SOS
// queue can always be written.
const SHARD_COUNT = 16;
const MAX_SHARD_BYTES = 290_000;
const MAX_SAFE_SPACE_BYTES = 400_000;
const STEP_FEATURE_COUNT = 5_000;

/**
 * Increase it when a row gains a field. An older app drops that field from the documents that it
 * reads, so its cursor is not used. Version 2 added `hoursExceptions` and `assetId`.
 */
const ROW_VERSION = 2;
const storedCursorSchema = featureCursorSchema.extend({ rowVersion: z.number().default(1) });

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

/** Encodes as many of `features` as fit in `maxBytes` of JSON. Lights are the first to be left out. */
function encodeRows(features: readonly MapFeature[], maxBytes: number): FeatureRow[] {
  const lights = features.filter(({ type }) => type === 'light');
  const others = features.filter(({ type }) => type !== 'light');
  let rows = [...others, ...lights].map(encodeRow);
  while (countJsonBytes(rows) > maxBytes) rows = rows.slice(0, Math.floor(rows.length * 0.9));
  return rows;
}

function createPartition(storage: KeyValueStorage, key: StorageKey, maxBytes: number) {
  const storedRows = createStoredValue(storage, key, featureRowsSchema);
  /** Null unless the storage is known to hold exactly these. */
  let storedFeatures: readonly MapFeature[] | null = null;
  return {
    async load() {
      storedFeatures = (await storedRows.load())?.map(decodeRow) ?? null;
      return storedFeatures;
    },
    /** Writes only when `features` have changed. Resolves to whether every one of them fitted. */
    async save(features: readonly MapFeature[]): Promise<boolean> {
      if (storedFeatures && hasSameItems(storedFeatures, features)) return true;
      storedFeatures = null;
      const rows = encodeRows(features, maxBytes);
      await storedRows.save(rows);
      if (rows.length < features.length) return false;
      storedFeatures = features;
      return true;
    },
  };
}

function createStoredCursor(storage: KeyValueStorage) {
  const stored = createStoredValue(storage, 'device.featureCursor', storedCursorSchema.nullable());
  return {
    async load(): Promise<FeatureCursor | null> {
      const cursor = await stored.load();
      return cursor?.rowVersion === ROW_VERSION ? featureCursorSchema.parse(cursor) : null;
    },
    save: (cursor: FeatureCursor | null) =>
      stored.save(cursor && { ...cursor, rowVersion: ROW_VERSION }),
  };
}

/** Returns the features of each partition: the safe spaces, and then the shards. */
function* groupByPartition(replica: FeatureReplica): Steps<MapFeature[][]> {
  const groups = Array.from({ length: 1 + SHARD_COUNT }, (): MapFeature[] => []);
  let featureCount = 0;
  for (const feature of replica.features.values()) {
    groups[feature.type === 'safe_space' ? 0 : 1 + getShardIndex(feature.id)]?.push(feature);
    if (++featureCount % STEP_FEATURE_COUNT === 0) yield;
  }
  return groups;
}

export function createFeaturesCache(storage: KeyValueStorage) {
  const safeSpaces = createPartition(storage, 'device.safeSpaces', MAX_SAFE_SPACE_BYTES);
  const shards = Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
    createPartition(storage, `device.features.${shardIndex}`, MAX_SHARD_BYTES),
  );
  const partitions = [safeSpaces, ...shards];
  const cursor = createStoredCursor(storage);
  let storedReplica = EMPTY_FEATURE_REPLICA;

  return {
    closures: createStoredValue(storage, 'device.streetClosures', z.array(streetClosureSchema)),
    boundary: createStoredValue(storage, 'device.boundary', polygonSchema.nullable()),
    syncedAt: createStoredValue(storage, 'device.featuresSyncedAt', z.number().nullable()),
    loadSafeSpaces: safeSpaces.load,

    /** An incomplete cache has no cursor, so the next synchronisation reads every feature. */
    async loadReplica(): Promise<FeatureReplica> {
      const features = new Map<string, MapFeature>();
      let isComplete = true;
      // One partition at a time, so that the JavaScript thread handles touches in between.
      for (const partition of partitions) {
        const storedFeatures = await partition.load();
        if (!storedFeatures) isComplete = false;
        storedFeatures?.forEach((feature) => features.set(feature.id, feature));
      }
      storedReplica = { features, cursor: isComplete ? await cursor.load() : null };
      return storedReplica;
    },

    /** Calls must not overlap. */
    async saveReplica(replica: FeatureReplica): Promise<void> {
      if (replica === storedReplica) return;
      const groups = await runStepsAsync(groupByPartition(replica));
      let isComplete = true;
      for (const [index, partition] of partitions.entries()) {
        if (!(await partition.save(groups[index] ?? []))) isComplete = false;
      }
      await cursor.save(isComplete ? replica.cursor : null);
      storedReplica = replica;
    },
  };
}
