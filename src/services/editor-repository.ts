import type { Firestore } from 'firebase/firestore';

export type EditorRepository = object;

export function createEditorRepository(_firestore: Firestore): EditorRepository {
  return {};
}
