import {
  collection,
  doc,
  type Firestore,
  getDocs,
  orderBy,
  type Query,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import { calculateFeatureBounds } from '@domain/editor/boundary';
import type { ImportRemover, ImportWriter } from '@domain/import/run-import';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { type FeatureImportRecord, featureImportSchema } from '@domain/schemas/editor';
import {
  areaBoundarySchema,
  type FeatureFields,
  featureFieldsSchema,
  type Polygon,
  type SafetyFeature,
  safetyFeatureSchema,
} from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { awaitRequest } from '@/services/firestore-access';

/** Requests reject with a RefusalError when the rules deny them, and are never retried. */
export interface EditorRepository extends ImportWriter, ImportRemover {
  createFeature(featureId: string, fields: FeatureFields): Promise<void>;
  updateFeature(featureId: string, fields: FeatureFields): Promise<void>;
  deleteFeature(featureId: string): Promise<void>;
  saveBoundary(polygon: Polygon): Promise<void>;
  /** Returns every feature document, tombstones included. */
  listFeatureDocuments(): Promise<SafetyFeature[]>;
}

const BULK_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Uses Firestore Lite. The full SDK applies each write to its local cache and listeners, which
 * dominates an import's CPU time, and sends a write later although the editor was told that it failed.
 */
export function createEditorRepository(
  firestore: Firestore,
  getUserId: () => string | undefined,
): EditorRepository {
  const features = collection(firestore, COLLECTIONS.safetyFeatures);
  const imports = collection(firestore, COLLECTIONS.featureImports);

  const createStamp = () => ({ updatedBy: getUserId() ?? null, updatedAt: serverTimestamp() });

  const encodeNewFeature = (fields: FeatureFields, importId: string | null) => ({
    ...featureFieldsSchema.encode(fields),
    deleted: false,
    importId,
    ...createStamp(),
  });

  async function readDocuments<Value>(source: Query, schema: z.ZodType<Value>): Promise<Value[]> {
    const { docs } = await awaitRequest(getDocs(source), BULK_TIMEOUT_MS);
    return docs.map((document) => schema.parse({ ...document.data(), id: document.id }));
  }

  function createImportBatch({ id, fileName, type, featureCount, state }: FeatureImportRecord) {
    const record = { fileName, type, featureCount, state, ...createStamp() };
    return writeBatch(firestore).set(doc(imports, id), record);
  }

  return {
    createFeature: (featureId, fields) =>
      awaitRequest(setDoc(doc(features, featureId), encodeNewFeature(fields, null))),
    updateFeature: (featureId, fields) =>
      awaitRequest(
        updateDoc(doc(features, featureId), {
          ...featureFieldsSchema.encode(fields),
          ...createStamp(),
        }),
      ),
    deleteFeature: (featureId) =>
      awaitRequest(updateDoc(doc(features, featureId), { deleted: true, ...createStamp() })),
    saveBoundary: (polygon) =>
      awaitRequest(
        setDoc(doc(firestore, COLLECTIONS.areaBoundaries, BOUNDARY_ID), {
          polygon: areaBoundarySchema.shape.polygon.encode(polygon),
          featureBounds: calculateFeatureBounds(polygon),
          ...createStamp(),
        }),
      ),
    listFeatureDocuments: () => readDocuments(features, safetyFeatureSchema),
    listImports: () =>
      readDocuments(query(imports, orderBy('updatedAt', 'desc')), featureImportSchema),
    async listImportedFeatureIds(importId) {
      const imported = query(features, where('importId', '==', importId));
      const documents = await readDocuments(imported, safetyFeatureSchema);
      return documents.filter(({ deleted }) => !deleted).map(({ id }) => id);
    },
    addImportedFeatures(record, additions) {
      const batch = createImportBatch(record);
      for (const feature of additions) {
        batch.set(doc(features, feature.id), encodeNewFeature(feature, record.id));
      }
      return awaitRequest(batch.commit(), BULK_TIMEOUT_MS);
    },
    removeImportedFeatures(record, featureIds) {
      const batch = createImportBatch(record);
      for (const featureId of featureIds) {
        batch.update(doc(features, featureId), { deleted: true, importId: null, ...createStamp() });
      }
      return awaitRequest(batch.commit(), BULK_TIMEOUT_MS);
    },
  };
}
