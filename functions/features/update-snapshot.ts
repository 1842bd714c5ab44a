import type { Firestore } from 'firebase-admin/firestore';

import type { FeatureSource } from '@domain/features/feature-download';
import {
  encodeChunks,
  type FeatureSnapshot,
  featureSnapshotSchema,
  MAX_SNAPSHOT_LAG_COUNT,
  SNAPSHOT_ID,
} from '@domain/features/feature-snapshot';
import {
  applyFeatureChanges,
  EMPTY_FEATURE_REPLICA,
  type FeatureChange,
} from '@domain/features/feature-sync';
import { COLLECTIONS } from '@domain/schemas/collections';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';

import type { FunctionDependencies } from '../dependencies';
import { createChangesQuery, createFeatureSource } from './feature-source';

/**
 * `updatedAt` is the time of a write's request, so writes can commit out of cursor order. A snapshot's
 * cursor stays this far in the past, so that a write that is still committing comes after it.
 */
const MAX_COMMIT_DELAY_MS = MINUTE_MS;
/** Exceeds the function's timeout, so an older chunk belongs to no rebuild that is still running. */
const MIN_CHUNK_LIFETIME_MS = 15 * MINUTE_MS;

async function isRebuildDue(firestore: Firestore, snapshot: FeatureSnapshot | null, now: number) {
  const lag = await createChangesQuery(firestore, snapshot?.cursor ?? null)
    .endBefore(new Date(now - MAX_COMMIT_DELAY_MS))
    .limit(MAX_SNAPSHOT_LAG_COUNT)
    .count()
    .get();
  const lagCount = lag.data().count;
  if (!snapshot) return lagCount > 0;
  // The daily rebuild repairs a damaged chunk, and includes an edit that did not set `updatedAt`.
  const maxAgeMs = lagCount > 0 ? HOUR_MS : DAY_MS;
  return lagCount >= MAX_SNAPSHOT_LAG_COUNT || now - snapshot.createdAt >= maxAgeMs;
}

/** Keeps the chunks of `snapshot`, so that a download that began before the rebuild can finish. */
async function deleteUnusedChunks(
  firestore: Firestore,
  snapshot: FeatureSnapshot | null,
  now: number,
): Promise<void> {
  const { docs } = await firestore
    .collection(COLLECTIONS.featureChunks)
    .where('createdAt', '<', new Date(now - MIN_CHUNK_LIFETIME_MS))
    .select()
    .get();
  const unusedChunks = docs.filter(({ id }) => !snapshot?.chunkIds.includes(id));
  await Promise.all(unusedChunks.map(({ ref }) => ref.delete()));
}

async function readAllChanges(source: FeatureSource): Promise<FeatureChange[]> {
  const changes: FeatureChange[] = [];
  let page: FeatureChange[];
  do {
    page = await source.fetchPage(changes.at(-1)?.cursor ?? null, source.pageSize);
    changes.push(...page);
  } while (page.length === source.pageSize);
  return changes;
}

/**
 * Rebuilds the snapshot from every feature when it is due. The last write publishes it, so a run that
 * fails changes nothing, and concurrent runs each publish a complete snapshot.
 */
export async function updateFeatureSnapshot({
  firestore,
  clock,
}: Pick<FunctionDependencies, 'firestore' | 'clock'>): Promise<void> {
  const now = clock.now();
  const source = createFeatureSource(firestore);
  const previousSnapshot = await source.fetchSnapshot();
  if (!(await isRebuildDue(firestore, previousSnapshot, now))) return;
  await deleteUnusedChunks(firestore, previousSnapshot, now);

  const changes = await readAllChanges(source);
  const cursor = changes.findLast(
    (change) => change.cursor.seconds * SECOND_MS < now - MAX_COMMIT_DELAY_MS,
  )?.cursor;
  if (!cursor) return;

  const { features } = applyFeatureChanges(EMPTY_FEATURE_REPLICA, changes);
  const chunks = firestore.collection(COLLECTIONS.featureChunks);
  const chunkIds: string[] = [];
  for (const chunk of encodeChunks([...features.values()])) {
    chunkIds.push((await chunks.add({ ...chunk, createdAt: new Date(now) })).id);
  }
  await firestore
    .collection(COLLECTIONS.featureSnapshots)
    .doc(SNAPSHOT_ID)
    .set(featureSnapshotSchema.encode({ cursor, chunkIds, createdAt: now }));
}
