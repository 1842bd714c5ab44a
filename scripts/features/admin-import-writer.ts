import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { ImportError } from '@domain/import/import-table';
import { isUndone, type TownSnapshot } from '@domain/import/plan-import';
import type { ImportWriter } from '@domain/import/run-import';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { featureImportSchema } from '@domain/schemas/editor';
import {
  areaBoundarySchema,
  featureFieldsSchema,
  safetyFeatureSchema,
} from '@domain/schemas/feature';

import { parseDocument, parseDocuments } from '../../functions/common/documents';

const OPERATOR_ID = 'operator';

export async function readTownSnapshot(firestore: Firestore): Promise<TownSnapshot> {
  const [boundaryDocument, featureDocuments] = await Promise.all([
    firestore.collection(COLLECTIONS.areaBoundaries).doc(BOUNDARY_ID).get(),
    firestore.collection(COLLECTIONS.safetyFeatures).get(),
  ]);
  const boundary = parseDocument(areaBoundarySchema, boundaryDocument);
  if (!boundary)
    throw new ImportError('The town has no boundary. Draw it in the map editor first.');
  return {
    boundary: boundary.polygon,
    features: parseDocuments(safetyFeatureSchema, featureDocuments),
  };
}

export function createAdminImportWriter(firestore: Firestore): ImportWriter {
  const imports = firestore.collection(COLLECTIONS.featureImports);
  const features = firestore.collection(COLLECTIONS.safetyFeatures);
  const stamp = { updatedBy: OPERATOR_ID, updatedAt: FieldValue.serverTimestamp() };

  return {
    listImports: async () =>
      parseDocuments(featureImportSchema, await imports.orderBy('updatedAt', 'desc').get()),

    // The security rules do not apply to the Admin SDK, so a transaction prevents overwriting.
    addImportedFeatures: ({ id: importId, ...record }, additions) =>
      firestore.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(...additions.map(({ id }) => features.doc(id)));
        const conflict = snapshots
          .map((snapshot) => parseDocument(safetyFeatureSchema, snapshot))
          .find((feature) => feature && !isUndone(feature));
        if (conflict) {
          throw new ImportError(`Another import has added ${conflict.id}. Run the command again.`);
        }

        transaction.set(imports.doc(importId), { ...record, ...stamp });
        for (const feature of additions) {
          transaction.set(features.doc(feature.id), {
            ...featureFieldsSchema.encode(feature),
            deleted: false,
            importId,
            ...stamp,
          });
        }
      }),
  };
}
