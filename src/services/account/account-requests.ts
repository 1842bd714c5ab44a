import pTimeout from 'p-timeout';

import type { CallableInput } from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';
import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { logFailure } from '@/utils/log-failure';

const SIGN_OUT_CLEANUP_TIMEOUT_MS = 3 * SECOND_MS;

export async function getOrCreateUser(
  { functions, users }: Services,
  userId: string,
  profile: CallableInput<'createProfile'>,
): Promise<User> {
  const existingUser = await users.getUser(userId);
  if (existingUser) return existingUser;
  await functions.call('createProfile', profile);
  const user = await users.getUser(userId);
  if (!user) throw new Error(`users/${userId} is missing after createProfile`);
  return user;
}

/** Removes the push handle, and the live location if this phone `isPublishing` it. It never rejects. */
export async function removeDeviceFromServer(
  { locations, users }: Services,
  user: User,
  isPublishing: boolean,
): Promise<void> {
  const cleanup = Promise.all([
    isPublishing && locations.deleteLiveLocation(user.id),
    user.pushHandle && users.updateSettings(user.id, { pushHandle: null }),
  ]);
  await pTimeout(cleanup, { milliseconds: SIGN_OUT_CLEANUP_TIMEOUT_MS }).catch(
    logFailure('Sign-out clean-up'),
  );
}
