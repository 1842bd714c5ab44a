import { z } from 'zod';

import { type MapFeature, safetyFeatureSchema } from '../schemas/feature';
import { decodeRow, encodeRow } from './feature-rows';

const preciseTimestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });
const cursorFieldsSchema = z.object({ updatedAt: preciseTimestampSchema });

/**
 * The `(updatedAt, documentId)` of the last document read. It keeps the Timestamp's full precision,
 * because a cursor rounded to milliseconds would read that document again on every call.
 */
export const featureCursorSchema = preciseTimestampSchema.extend({ id: z.string() });
export type FeatureCursor = z.infer<typeof featureCursorSchema>;

/** Compares times only, so cursors within one batch of writes are equal. */
export function isLaterCursor(cursor: FeatureCursor, other: FeatureCursor | null): boolean {
  return !other || (cursor.seconds - other.seconds || cursor.nanoseconds - other.nanoseconds) > 0;
}

/** A QueryDocumentSnapshot of either Firestore SDK. */
interface FeatureDocument {
  id: string;
  data(): object;
}

/** The latest state of the document that `cursor` names. */
export interface FeatureChange {
  cursor: FeatureCursor;
  /** Null when the feature is deleted. */
  feature: MapFeature | null;
}

/** A local copy of the collection: by id, inactive features included and tombstones left out. */
export interface FeatureReplica {
  features: ReadonlyMap<string, MapFeature>;
  cursor: FeatureCursor | null;
}

export const EMPTY_FEATURE_REPLICA: FeatureReplica = { features: new Map(), cursor: null };

/** A malformed document counts as deleted, so that it cannot block every later change. */
export function parseFeatureChange(document: FeatureDocument): FeatureChange {
  const data = document.data();
  const { seconds, nanoseconds } = cursorFieldsSchema.parse(data).updatedAt;
  const cursor = { seconds, nanoseconds, id: document.id };
  const result = safetyFeatureSchema.safeParse({ ...data, id: document.id });
  if (!result.success || result.data.deleted) return { cursor, feature: null };
  // A row rounds the position, and a feature must be the same from a document, a chunk or the cache.
  return { cursor, feature: decodeRow(encodeRow(result.data)) };
}

/** `changes` must be in cursor order. With none, it returns `replica` itself. */
export function applyFeatureChanges(
  replica: FeatureReplica,
  changes: readonly FeatureChange[],
): FeatureReplica {
  const lastChange = changes.at(-1);
  if (!lastChange) return replica;

  const features = new Map(replica.features);
  for (const { cursor, feature } of changes) {
    if (feature) features.set(cursor.id, feature);
    else features.delete(cursor.id);
  }
  return { features, cursor: lastChange.cursor };
}
