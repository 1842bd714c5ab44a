import { readFile } from 'node:fs/promises';

import { FieldValue } from 'firebase-admin/firestore';
import Papa from 'papaparse';
import { z } from 'zod';

import { calculateFeatureBounds, createPositionCheck } from '@domain/editor/boundary';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import {
  areaBoundarySchema,
  type FeatureType,
  type MapFeature,
  type Polygon,
  safetyFeatureSchema,
} from '@domain/schemas/feature';

import { encodeDocument } from '../../functions/common/documents';
import { getAdminClients } from '../admin-clients';
import type { StackAddress } from '../stack-address';
import { createSyntheticFeatures, createSampleBoundary } from './sample-town';

const BATCH_SIZE = 500;
/** `updatedAt` is replaced by the server's time, which the feature sync's cursor relies on. */
const AUDIT_FIELDS = { updatedBy: 'seed', updatedAt: 0 };

const rowSchema = z.object({ name: z.string(), lat: z.coerce.number(), lon: z.coerce.number() });

export type FeatureInput = Pick<MapFeature, 'id' | 'type' | 'name' | 'lat' | 'lon'> &
  Partial<MapFeature> & { deleted?: boolean };

async function readMappedFeatures(type: FeatureType, csvPath: string): Promise<FeatureInput[]> {
  const { data } = Papa.parse(await readFile(csvPath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map((row, index) => ({ id: `${type}-${index + 1}`, type, ...rowSchema.parse(row) }));
}

/** Returns the town's real lamps and cameras, and the synthetic safe spaces and guardians. */
export async function listSeedFeatures(): Promise<FeatureInput[]> {
  const mappedFeatures = [
    ...(await readMappedFeatures('light', 'town/lights.csv')),
    ...(await readMappedFeatures('cctv', 'town/cameras.csv')),
  ];
  const isNearBoundary = createPositionCheck(createSampleBoundary());
  return [...mappedFeatures.filter(isNearBoundary), ...createSyntheticFeatures()];
}

export async function writeFeatures(address: StackAddress, features: FeatureInput[]) {
  const { firestore } = getAdminClients(address);
  for (let startIndex = 0; startIndex < features.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const feature of features.slice(startIndex, startIndex + BATCH_SIZE)) {
      const fields = encodeDocument(safetyFeatureSchema, {
        openingHours: null,
        phone: null,
        active: true,
        note: null,
        deleted: false,
        importId: null,
        ...AUDIT_FIELDS,
        ...feature,
      });
      batch.set(firestore.collection(COLLECTIONS.safetyFeatures).doc(feature.id), {
        ...fields,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}

export async function writeBoundary(address: StackAddress, polygon: Polygon) {
  const featureBounds = calculateFeatureBounds(polygon);
  await getAdminClients(address)
    .firestore.collection(COLLECTIONS.areaBoundaries)
    .doc(BOUNDARY_ID)
    .set({
      ...encodeDocument(areaBoundarySchema, { polygon, featureBounds, ...AUDIT_FIELDS }),
      updatedAt: FieldValue.serverTimestamp(),
    });
}

export async function seedTown(address: StackAddress): Promise<void> {
  await writeBoundary(address, createSampleBoundary());
  await writeFeatures(address, await listSeedFeatures());
}
