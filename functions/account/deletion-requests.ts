// Deletions that were confirmed on the web page. Each is `deletionRequests/{userId}` with a `dueAt`.
import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { HOUR_MS } from '@domain/time';

import { logCrash } from '../common/crash-log';
import type { FunctionDependencies } from '../dependencies';
import { eraseAccount, getDeletionRequestReference } from './delete-account';

/**
 * Every deletion waits, and the page never reads the account's SOS. An immediate deletion would
 * reveal a concealed SOS by not happening.
 */
export const DELETION_DELAY_HOURS = 24;

export async function isDeletionRequested({ firestore }: FunctionDependencies, userId: string) {
  return (await getDeletionRequestReference(firestore, userId).get()).exists;
}

/** A repeated call keeps the first call's `dueAt`. */
export async function requestDeletion(dependencies: FunctionDependencies, userId: string) {
  if (await isDeletionRequested(dependencies, userId)) return;
  const dueAt = new Date(dependencies.clock.now() + DELETION_DELAY_HOURS * HOUR_MS);
  await getDeletionRequestReference(dependencies.firestore, userId).set({ dueAt });
}

export async function cancelDeletion({ firestore }: FunctionDependencies, userId: string) {
  await getDeletionRequestReference(firestore, userId).delete();
}

/** Deletes each account that is due. One that is refused or fails stays due for the next run. */
export async function deleteRequestedAccounts(dependencies: FunctionDependencies): Promise<void> {
  const requests = await dependencies.firestore
    .collection(COLLECTIONS.deletionRequests)
    .where('dueAt', '<=', new Date(dependencies.clock.now()))
    .get();
  for (const { id } of requests.docs) {
    try {
      await eraseAccount(dependencies, id);
    } catch (error) {
      if (!(error instanceof RefusalError)) logCrash('deleteRequestedAccount', error);
    }
  }
}
