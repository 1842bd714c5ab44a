import type { Firestore } from 'firebase/firestore';

export type CheckRepository = object;

export function createCheckRepository(_firestore: Firestore): CheckRepository {
  return {};
}
