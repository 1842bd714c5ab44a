import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { RefusalError } from '@domain/refusal';
import { isPractice } from '@domain/sos/event-transitions';
import { MINUTE_MS, SECOND_MS, systemClock } from '@domain/time';

import { readRunningCheck } from '../common/check-documents';
import type { CallableHandler } from '../common/define-callable';
import { getUserReference } from '../common/references';
import { readOpenSosEvents } from '../common/sos-documents';
import { writeUserLock } from '../common/user-lock';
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
function deleteProfile(firestore: Firestore, token: DecodedIdToken): Promise<void> {
  const reference = getUserReference(firestore, token.uid);

  // Firestore's own transaction locks the editors that it reads, so two cannot both leave last.
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(reference);
    // An earlier call passed these checks and then failed.
    if (!profile.exists) return;
    assertRecentSignIn(token);

    const openEvents = await readOpenSosEvents(firestore, transaction, token.uid);
    const hasRealSos = openEvents.some((event) => !isPractice(event));
    if (hasRealSos || (await readRunningCheck(firestore, transaction, token.uid))) {
      throw new RefusalError(
        'sos_or_check_in_progress',
        `users/${token.uid} has an open SOS or a running check`,
      );
    }
    if (
      profile.get('role') === 'editor' &&
      (await readEditors(firestore, transaction)).length === 1
    ) {
      throw new RefusalError('last_editor', `users/${token.uid} is the only editor`);
    }
    transaction.delete(reference);
    writeUserLock(firestore, transaction, token.uid);
  });
}

/** The sign-in is deleted last, so that the user can call this again after a failure. */
export const deleteAccount: CallableHandler<'deleteAccount', DecodedIdToken> = async (
  dependencies,
  token,
) => {
  const { auth, firestore } = dependencies;
  await deleteProfile(firestore, token);
  await eraseUserData(dependencies, token.uid);
  const { users } = await auth.getUsers([{ uid: token.uid }]);
  if (users.length > 0) await auth.deleteUser(token.uid);
  return {};
};
