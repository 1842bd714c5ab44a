import { z } from 'zod';

import { type MapFeature, safetyFeatureSchema } from '../schemas/feature';

const FEATURE_PAGE_SIZE = 2_000;

const preciseTimestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });
const cursorFieldsSchema = z.object({ updatedAt: preciseTimestampSchema });

/**
 * The `(updatedAt, documentId)` of the last document read. It keeps the Timestamp's full precision,
 * because a cursor rounded to milliseconds would read that document again on every call.
 */
export const featureCursorSchema = preciseTimestampSchema.extend({ id: z.string() });
export type FeatureCursor = z.infer<typeof featureCursorSchema>;

/** A QueryDocumentSnapshot of either Firestore SDK. */
export interface FeatureDocument {
  id: string;
  data(): object;
}

/** Queries `safetyFeatures` ordered by `updatedAt` then document id, starting after `cursor`. */
export type FetchFeaturePage = (
  cursor: FeatureCursor | null,
  pageSize: number,
) => Promise<readonly FeatureDocument[]>;

/** A local copy of the collection: by id, inactive features included and tombstones left out. */
export interface FeatureReplica {
  features: ReadonlyMap<string, MapFeature>;
  cursor: FeatureCursor | null;
}

export const EMPTY_FEATURE_REPLICA: FeatureReplica = { features: new Map(), cursor: null };

/** Returns a new replica with `documents`, which are in cursor order, applied to `replica`. */
function applyFeatureDocuments(
  replica: FeatureReplica,
  documents: readonly FeatureDocument[],
): FeatureReplica {
  const lastDocument = documents[documents.length - 1];
  if (!lastDocument) return replica;

  const features = new Map(replica.features);
  for (const document of documents) {
    const result = safetyFeatureSchema.safeParse({ ...document.data(), id: document.id });
    // A malformed document counts as absent, so that it cannot block every later change.
    if (!result.success || result.data.deleted) {
      features.delete(document.id);
      continue;
    }
    const { id, type, name, lat, lon, openingHours, phone, active, note } = result.data;
    features.set(id, { id, type, name, lat, lon, openingHours, phone, active, note });
  }
  const { updatedAt } = cursorFieldsSchema.parse(lastDocument.data());
  return { features, cursor: { ...updatedAt, id: lastDocument.id } };
}

/** Reads every change after `replica.cursor`. With none, it returns `replica` after one query. */
export async function synchronizeFeatures(
  replica: FeatureReplica,
  fetchPage: FetchFeaturePage,
  pageSize = FEATURE_PAGE_SIZE,
): Promise<FeatureReplica> {
  let current = replica;
  let page: readonly FeatureDocument[];
  do {
    page = await fetchPage(current.cursor, pageSize);
    current = applyFeatureDocuments(current, page);
  } while (page.length === pageSize);
  return current;
}
