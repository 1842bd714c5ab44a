import type { Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

import { canTakeOverLocation, type TakeoverReason } from '@domain/location/location-device';
import { isLocationStale } from '@domain/location/ping-policy';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type User, userSchema } from '@domain/schemas/user';
import { isPractice } from '@domain/sos/event-transitions';
import { SECOND_MS } from '@domain/time';

import { readRunningCheck } from '../common/check-documents';
import { logCrash } from '../common/crash-log';
import type { CallableHandler } from '../common/define-callable';
import { parseDocument } from '../common/documents';
import { getUserReference } from '../common/references';
import { readActiveSos, readLiveFix, readOwnSos } from '../common/sos-documents';
import { runTransaction, type Transaction } from '../common/transaction';
import { writeUserLock } from '../common/user-lock';

interface Takeover {
  deviceId: string;
  reason: TakeoverReason;
  /** The press, when the reason is an SOS. */
  sosId?: string;
  isOtherPhoneLive?: boolean;
}

const SWITCH_TIMEOUT_MS = 2 * SECOND_MS;

async function isTakeoverAllowed(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  { reason, sosId, isOtherPhoneLive = false }: Takeover,
): Promise<boolean> {
  const [activeSos, runningCheck, pressedSos] = await Promise.all([
    readActiveSos(firestore, transaction, userId),
    readRunningCheck(firestore, transaction, userId),
    sosId ? readOwnSos(firestore, transaction, userId, sosId) : null,
  ]);
  const isLateRepeat = pressedSos !== null && pressedSos.state !== 'pending';
  return (
    !isLateRepeat &&
    canTakeOverLocation(reason, {
      isSosActive: activeSos !== null && !isPractice(activeSos),
      isCheckRunning: runningCheck !== null,
      isOtherPhoneLive,
    })
  );
}

async function storeLocationDevice(firestore: Firestore, userId: string, takeover: Takeover) {
  const userReference = getUserReference(firestore, userId);
  await runTransaction(firestore, async (transaction) => {
    if (!(await isTakeoverAllowed(firestore, transaction, userId, takeover))) return;
    const user = parseDocument(userSchema, await transaction.get(userReference));
    if (!user || user.locationDeviceId === takeover.deviceId) return;
    transaction.update(userReference, { locationDeviceId: takeover.deviceId });
    writeUserLock(firestore, transaction, userId);
    // The previous phone's position must not be mistaken for the walker's.
    if (user.locationDeviceId)
      transaction.delete(firestore.collection(COLLECTIONS.liveLocations).doc(userId));
  });
}

/**
 * Lets the phone on which an SOS or a check starts publish the position. It never rejects, because a
 * failure here must not stop either.
 */
export async function switchLocationDevice(
  firestore: Firestore,
  user: User,
  deviceId: string | null,
  cause: Omit<Takeover, 'deviceId'>,
): Promise<void> {
  if (deviceId === null || deviceId === user.locationDeviceId) return;
  try {
    const takeover = { ...cause, deviceId };
    await pTimeout(storeLocationDevice(firestore, user.id, takeover), {
      milliseconds: SWITCH_TIMEOUT_MS,
    });
  } catch (error) {
    logCrash('switchLocationDevice', error);
  }
}

export const claimLocationDevice: CallableHandler<'claimLocationDevice'> = async (
  dependencies,
  { user },
  request,
) => {
  const liveFix = user.locationDeviceId ? await readLiveFix(dependencies, user.id) : null;
  const isOtherPhoneLive =
    liveFix !== null && !isLocationStale(liveFix.recordedAt, dependencies.clock.now());
  await storeLocationDevice(dependencies.firestore, user.id, { ...request, isOtherPhoneLive });
  return {};
};
