import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { ImportError } from '@domain/import/import-table';
import type { TownSnapshot } from '@domain/import/plan-import';
import type { ImportWriter } from '@domain/import/run-import';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { featureImportSchema, OPERATOR_ID, UNDO_LOG_COLLECTION } from '@domain/schemas/editor';
import { areaBoundarySchema, safetyFeatureSchema } from '@domain/schemas/feature';

import { parseDocument, parseDocuments } from '../../functions/common/documents';

export async function readTownSnapshot(firestore: Firestore): Promise<TownSnapshot> {
  const [boundaryDocument, featureDocuments, importDocuments] = await Promise.all([
    firestore.collection(COLLECTIONS.areaBoundaries).doc(BOUNDARY_ID).get(),
    firestore.collection(COLLECTIONS.safetyFeatures).get(),
    firestore.collection(COLLECTIONS.featureImports).orderBy('updatedAt', 'desc').get(),
  ]);
  const boundary = parseDocument(areaBoundarySchema, boundaryDocument);
  if (!boundary) {
    throw new ImportError('The town has no boundary. Draw it in the map editor first.');
  }
  return {
    boundary: boundary.polygon,
    features: parseDocuments(safetyFeatureSchema, featureDocuments),
    imports: parseDocuments(featureImportSchema, importDocuments),
  };
}

export function createAdminImportWriter(firestore: Firestore): ImportWriter {
  const getFeatureReference = (id: string) =>
    firestore.collection(COLLECTIONS.safetyFeatures).doc(id);
  const auditFields = { updatedBy: OPERATOR_ID, updatedAt: FieldValue.serverTimestamp() };

  return {
    // The security rules do not apply to the Admin SDK, so a transaction checks the revisions.
    writeImportBatch: ({ importId, record, undoLog, features }) =>
      firestore.runTransaction(async (transaction) => {
        const references = features.map(({ id }) => getFeatureReference(id));
        const snapshots = await transaction.getAll(...references, { fieldMask: ['revision'] });
        const outdated = features.find(
          ({ document }, index) =>
            document.revision !== (snapshots[index]?.get('revision') ?? 0) + 1,
        );
        if (outdated) {
          throw new ImportError(`${outdated.id} changed during the import. Run the command again.`);
        }

        const importReference = firestore.collection(COLLECTIONS.featureImports).doc(importId);
        transaction.set(importReference, { ...record, ...auditFields });
        if (undoLog) {
          const logReference = importReference.collection(UNDO_LOG_COLLECTION).doc(undoLog.id);
          transaction.create(logReference, undoLog.document);
        }
        for (const { id, document } of features) {
          transaction.set(
            getFeatureReference(id),
            { ...document, ...auditFields },
            { merge: true },
          );
        }
      }),
  };
}
