import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { CallableRequest } from '@domain/schemas/callables';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type User, userSchema } from '@domain/schemas/user';
import { SECOND_MS } from '@domain/time';
import { applyTimeout } from '@domain/timeout';

import type { CallableHandler } from '../common/define-callable';
import { parseDocument } from '../common/documents';
import { getUserReference } from '../common/references';

const SWITCH_TIMEOUT_MS = 2 * SECOND_MS;

function storeLocationDevice(
  firestore: Firestore,
  userId: string,
  { deviceId, shouldReplace }: CallableRequest<'claimLocationDevice'>,
): Promise<void> {
  const userReference = getUserReference(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    const user = parseDocument(userSchema, await transaction.get(userReference));
    const previousId = user?.locationDeviceId;
    if (!user || previousId === deviceId || (previousId && !shouldReplace)) return;
    transaction.update(userReference, { locationDeviceId: deviceId });
    // The previous phone's position must not pass for the walker's.
    if (previousId) transaction.delete(firestore.collection(COLLECTIONS.liveLocations).doc(userId));
  });
}

/**
 * Makes the phone on which an SOS or a check starts the one that publishes the position. It never
 * rejects, because a failure here must not stop either.
 */
export async function switchLocationDevice(
  firestore: Firestore,
  user: User,
  deviceId: string | null,
): Promise<void> {
  if (deviceId === null || deviceId === user.locationDeviceId) return;
  try {
    const claim = { deviceId, shouldReplace: true };
    await applyTimeout(storeLocationDevice(firestore, user.id, claim), SWITCH_TIMEOUT_MS);
  } catch (error) {
    logger.error(`Switching the location device of user ${user.id} failed`, error);
  }
}

export const claimLocationDevice: CallableHandler<'claimLocationDevice'> = async (
  { firestore },
  { user },
  request,
) => {
  await storeLocationDevice(firestore, user.id, request);
  return {};
};
