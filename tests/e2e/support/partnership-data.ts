import { COLLECTIONS } from '@domain/schemas/collections';

import { firestore } from './stack';

/** Returns the partnership to a new deployment's state. The caller needs TOWN_LOCK. */
export async function clearPartnership(): Promise<void> {
  for (const name of [
    COLLECTIONS.partnership,
    COLLECTIONS.dailyCounts,
    COLLECTIONS.editorChanges,
  ]) {
    await firestore.recursiveDelete(firestore.collection(name));
  }
}
