import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { isPractice } from '@domain/sos/event-transitions';
import { MINUTE_MS, SECOND_MS, systemClock } from '@domain/time';

import { readRunningCheck } from '../common/check-documents';
import type { CallableHandler } from '../common/define-callable';
import { getUserReference } from '../common/references';
import { readOpenSosEvents } from '../common/sos-documents';
import { writeUserLock } from '../common/user-lock';
import type { FunctionDependencies } from '../dependencies';
import { readEditors } from '../editors/editor-role';
import { eraseUserData } from './erase-user-data';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

function assertRecentSignIn(token: DecodedIdToken): void {
  // Auth stamps auth_time with the system time, whichever clock the functions were given.
  const signInAgeMs = systemClock.now() - token.auth_time * SECOND_MS;
  if (signInAgeMs <= MAX_SIGN_IN_AGE_MS) return;
  throw new RefusalError(
    'recent_sign_in_required',
    `auth_time must be at most ${MAX_SIGN_IN_AGE_MS} ms old, received ${signInAgeMs} ms`,
  );
}

/** Once the profile is deleted, the rules and the other callables refuse the account's ID token. */
function deleteProfile(firestore: Firestore, userId: string): Promise<void> {
  const reference = getUserReference(firestore, userId);

  // Firestore's own transaction locks the editors that it reads, so two cannot both leave last.
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(reference);
    // An earlier call passed these checks and then failed.
    if (!profile.exists) return;

    const openEvents = await readOpenSosEvents(firestore, transaction, userId);
    const hasRealSos = openEvents.some((event) => !isPractice(event));
    if (hasRealSos || (await readRunningCheck(firestore, transaction, userId))) {
      throw new RefusalError(
        'sos_or_check_in_progress',
        `users/${userId} has an open SOS or a running check`,
      );
    }
    if (
      profile.get('role') === 'editor' &&
      (await readEditors(firestore, transaction)).length === 1
    ) {
      throw new RefusalError('last_editor', `users/${userId} is the only editor`);
    }
    transaction.delete(reference);
    writeUserLock(firestore, transaction, userId);
  });
}

export function getDeletionRequestReference(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.deletionRequests).doc(userId);
}

/**
 * Throws a RefusalError during an SOS or a check, and for the only editor. The sign-in and any request
 * from the web page are deleted last, so that either can repeat the deletion after a failure.
 */
export async function eraseAccount(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { auth, firestore } = dependencies;
  await deleteProfile(firestore, userId);
  await eraseUserData(dependencies, userId);
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) await auth.deleteUser(userId);
  await getDeletionRequestReference(firestore, userId).delete();
}

export const deleteAccount: CallableHandler<'deleteAccount', DecodedIdToken> = async (
  dependencies,
  token,
) => {
  // With no profile, this call only completes a deletion that failed.
  const profile = await getUserReference(dependencies.firestore, token.uid).get();
  if (profile.exists) assertRecentSignIn(token);
  await eraseAccount(dependencies, token.uid);
  return {};
};
