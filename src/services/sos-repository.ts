import type { Firestore } from 'firebase/firestore';

export type SosRepository = object;

export function createSosRepository(_firestore: Firestore): SosRepository {
  return {};
}
