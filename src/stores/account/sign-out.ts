import type { Mutex } from 'async-mutex';

import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { isConnectionFailure } from '@/utils/connection-error';
import { reportFailure } from '@/utils/log-failure';

import type { SessionStore } from './session-state';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Returns a function that removes this phone's live location and push handle from the server, and
 * then signs out of Auth. Until the server is reached, Auth keeps the user, although the session and
 * its data are gone. A new sign-in, which holds `signInMutex`, ends the retries.
 */
export function createSignOutCompleter(
  { auth, locations, users }: Services,
  store: SessionStore,
  signInMutex: Mutex,
) {
  async function removeDeviceFromServer(userId: string) {
    const user = await users.getUser(userId);
    const { deviceId, session } = store.getState();
    if (!user || !deviceId || session) return;
    const isPublishing = (user.locationDeviceId ?? deviceId) === deviceId;
    await Promise.all([
      isPublishing && locations.deleteLiveLocation(userId, deviceId),
      user.pushHandle && users.updateSettings(userId, { pushHandle: null }),
    ]);
  }

  return async function completeSignOut(userId: string): Promise<void> {
    if (store.getState().session) return;
    try {
      await removeDeviceFromServer(userId);
    } catch (error) {
      if (isConnectionFailure(error))
        return void setTimeout(() => void completeSignOut(userId), RETRY_INTERVAL_MS);
      reportFailure('removeDeviceFromServer')(error);
    }
    await signInMutex
      .runExclusive(() => (store.getState().session ? undefined : auth.signOut()))
      .catch(reportFailure('signOut'));
  };
}
