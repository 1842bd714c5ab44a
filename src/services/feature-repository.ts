import type { Firestore } from 'firebase/firestore';

export type FeatureRepository = object;

export function createFeatureRepository(_firestore: Firestore): FeatureRepository {
  return {};
}
