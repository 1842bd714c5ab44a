import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  getDoc,
  getDocs,
  increment,
  orderBy,
  type Query,
  query,
  runTransaction,
  writeBatch,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import { calculateFeatureBounds } from '@domain/editor/boundary';
import { pickFields } from '@domain/editor/feature-fields';
import {
  type BoundaryEdit,
  type Edit,
  type FeatureConflict,
  planBoundaryEdit,
  planFeatureEdit,
} from '@domain/editor/plan-edit';
import type { ImportHistory } from '@domain/import/import-history';
import type { ImportWriter } from '@domain/import/run-import';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import {
  type FeatureImport,
  featureImportSchema,
  UNDO_LOG_COLLECTION,
  type UndoLogEntry,
  undoLogSchema,
} from '@domain/schemas/editor';
import {
  type AreaBoundary,
  areaBoundarySchema,
  type FeatureFields,
  featureFieldsSchema,
  safetyFeatureSchema,
} from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { awaitRequest } from '@/services/firestore-access';

import {
  createAuditFields,
  createChangeRecorder,
  describeFeatureChange,
  getEditAction,
} from './record-change';

/** Requests reject with a RefusalError when the rules deny them. */
export interface EditorRepository extends ImportWriter {
  createFeature(featureId: string, fields: FeatureFields): Promise<void>;
  /** Saves only what the edit changed. Resolves to null, or to the conflict that prevented it. */
  updateFeature(featureId: string, edit: Edit<FeatureFields>): Promise<FeatureConflict | null>;
  deleteFeature(featureId: string): Promise<void>;
  readBoundary(): Promise<AreaBoundary | null>;
  /** Resolves to null, or to the boundary that someone else has saved since the edit began. */
  saveBoundary(edit: BoundaryEdit): Promise<AreaBoundary | null>;
  /** Most recently changed first. */
  listImports(): Promise<FeatureImport[]>;
  readImportHistory(): Promise<ImportHistory>;
  /** In the order of writing. */
  readUndoLog(importId: string): Promise<UndoLogEntry[]>;
}

const BULK_TIMEOUT_MS = 2 * MINUTE_MS;

const parseDocument = <Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot) =>
  schema.parse({ ...snapshot.data(), id: snapshot.id });

const parseBoundary = (snapshot: DocumentSnapshot) =>
  snapshot.exists() ? parseDocument(areaBoundarySchema, snapshot) : null;

async function readDocuments<Value>(source: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  const { docs } = await awaitRequest(getDocs(source), BULK_TIMEOUT_MS);
  return docs.map((document) => parseDocument(schema, document));
}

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
  const boundaryReference = doc(firestore, COLLECTIONS.areaBoundaries, BOUNDARY_ID);
  const getUndoLog = (importId: string) => collection(imports, importId, UNDO_LOG_COLLECTION);

  const recordChange = createChangeRecorder(firestore, getUserId);
  const createRevision = () => ({ revision: increment(1), ...createAuditFields(getUserId()) });
  const encodeFields = (fields: FeatureFields) => featureFieldsSchema.encode(pickFields(fields));
  const listImports = () =>
    readDocuments(query(imports, orderBy('updatedAt', 'desc')), featureImportSchema);

  return {
    createFeature: (featureId, fields) =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const reference = doc(features, featureId);
          const document = { ...encodeFields(fields), deleted: false, importId: null };
          // A repeated save, whose response was lost, adds to the stored revision.
          const isRepeat = (await transaction.get(reference)).exists();
          transaction.set(reference, { ...document, ...createRevision() }, { merge: true });
          if (!isRepeat) recordChange(transaction, describeFeatureChange('added', fields));
        }),
      ),
    updateFeature: (featureId, edit) =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const reference = doc(features, featureId);
          const current = parseDocument(safetyFeatureSchema, await transaction.get(reference));
          const { conflict, fields } = planFeatureEdit(edit, current);
          if (!fields) return conflict;
          transaction.update(reference, { ...encodeFields(fields), ...createRevision() });
          recordChange(transaction, describeFeatureChange(getEditAction(current, fields), fields));
          return null;
        }),
      ),
    deleteFeature: (featureId) =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const reference = doc(features, featureId);
          const current = parseDocument(safetyFeatureSchema, await transaction.get(reference));
          transaction.update(reference, { deleted: true, ...createRevision() });
          if (!current.deleted)
            recordChange(transaction, describeFeatureChange('deleted', current));
        }),
      ),

    readBoundary: async () => parseBoundary(await awaitRequest(getDoc(boundaryReference))),
    saveBoundary: (edit) =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const current = parseBoundary(await transaction.get(boundaryReference));
          const outcome = planBoundaryEdit(edit, current);
          if (outcome === 'save') {
            const { polygon, previousPolygon } = areaBoundarySchema.shape;
            transaction.set(boundaryReference, {
              polygon: polygon.encode(edit.edited),
              previousPolygon: previousPolygon.encode(current?.polygon ?? null),
              featureBounds: calculateFeatureBounds(edit.edited),
              ...createAuditFields(getUserId()),
            });
            const action = current ? 'changed' : 'added';
            recordChange(transaction, { action, subject: 'boundary', name: null });
          }
          return outcome === 'conflict' ? current : null;
        }),
      ),

    listImports,
    async readImportHistory() {
      // Records are read last, so that every feature's import is among them.
      const featureDocuments = await readDocuments(features, safetyFeatureSchema);
      return { features: featureDocuments, imports: await listImports() };
    },
    async readUndoLog(importId) {
      const batches = query(getUndoLog(importId), orderBy('batchNumber'));
      return (await readDocuments(batches, undoLogSchema)).flatMap(({ entries }) => entries);
    },
    writeImportBatch({ importId, record, undoLog, features: writes }) {
      const batch = writeBatch(firestore);
      batch.set(doc(imports, importId), { ...record, ...createAuditFields(getUserId()) });
      if (undoLog) batch.set(doc(getUndoLog(importId), undoLog.id), undoLog.document);
      for (const { id, document } of writes) {
        batch.set(
          doc(features, id),
          { ...document, ...createAuditFields(getUserId()) },
          { merge: true },
        );
      }
      return awaitRequest(batch.commit(), BULK_TIMEOUT_MS);
    },
  };
}
