import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { type Coordinates, offsetCoordinates } from '@domain/geometry/coordinates';
import { COLLECTIONS } from '@domain/schemas/collections';
import { safetyFeatureSchema } from '@domain/schemas/feature';

import { bundledTown } from '../../../bundled-town';
import { createSampleBoundary } from '../../../dev/seed/sample-town';
import {
  type FeatureInput,
  listSeedFeatures,
  writeBoundary,
  writeFeatures,
} from '../../../dev/seed/seed-town';
import { parseDocuments } from '../../../functions/common/documents';
import { firestore, STACK_ADDRESS } from './stack';

export const TOWN_CENTRE = bundledTown.config.centre;

/** Together they make a reader-writer lock: a reader holds one of them, and a writer holds all. */
const TOWN_LOCK_NAMES = ['town-1', 'town-2', 'town-3', 'town-4'];
let readerCount = 0;

/** Test details for a test that edits the features, the boundary or the partnership. */
export const TOWN_LOCK = { lock: TOWN_LOCK_NAMES };

/** Returns test details for a test that asserts on the seeded town and does not edit it. */
export function createTownReadLock() {
  readerCount += 1;
  return { lock: TOWN_LOCK_NAMES[readerCount % TOWN_LOCK_NAMES.length] };
}

export function getPosition(eastM: number, northM: number): Coordinates {
  return offsetCoordinates(TOWN_CENTRE, eastM, northM);
}

/** Edits the town that every test shares, and restores it after the test. */
export class TestTown {
  private readonly startedAt = Timestamp.now();

  /** Adds features, or replaces those whose `id` is given. */
  async saveFeatures(features: (Omit<FeatureInput, 'id'> & { id?: string })[]): Promise<void> {
    await writeFeatures(
      STACK_ADDRESS,
      features.map((feature) => ({ id: randomUUID(), ...feature })),
    );
  }

  /** Returns each feature changed since the test began to its seeded state, or to a tombstone. */
  async restoreSeed(): Promise<void> {
    const snapshot = await firestore
      .collection(COLLECTIONS.safetyFeatures)
      .where('updatedAt', '>=', this.startedAt)
      .get();
    const seedFeatures = new Map(
      (await listSeedFeatures()).map((feature) => [feature.id, feature]),
    );
    const restoredFeatures = parseDocuments(safetyFeatureSchema, snapshot).map(
      (feature) => seedFeatures.get(feature.id) ?? { ...feature, deleted: true, importId: null },
    );
    await writeFeatures(STACK_ADDRESS, restoredFeatures);
    await firestore.recursiveDelete(firestore.collection(COLLECTIONS.featureImports));
    await firestore.recursiveDelete(firestore.collection(COLLECTIONS.streetClosures));
    await firestore.recursiveDelete(firestore.collection(COLLECTIONS.walkerReports));
    await writeBoundary(STACK_ADDRESS, createSampleBoundary());
  }
}
