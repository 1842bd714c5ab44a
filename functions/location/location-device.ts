import type { Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

import { canTakeOverLocation, type TakeoverReason } from '@domain/location/location-device';
import { isLocationStale } from '@domain/location/ping-policy';
import { type User, userSchema } from '@domain/schemas/user';
import { isPractice } from '@domain/sos/event-transitions';
import { SECOND_MS } from '@domain/time';

import { readRunningCheck } from '../common/check-documents';
import { logCrash } from '../common/crash-log';
import type { CallableHandler } from '../common/define-callable';
import { parseDocument } from '../common/documents';
import { readLiveFix } from '../common/live-location';
import { getLiveLocationReference, getUserReference } from '../common/references';
import { readOpenSosEvents, readOwnSos } from '../common/sos-documents';
import { runTransaction, type Transaction } from '../common/transaction';
import { writeUserLock } from '../common/user-lock';

interface Takeover {
  /** Null never takes over. */
  deviceId: string | null;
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
  const [openEvents, runningCheck, pressedSos] = await Promise.all([
    readOpenSosEvents(firestore, transaction, userId),
    readRunningCheck(firestore, transaction, userId),
    sosId ? readOwnSos(firestore, transaction, userId, sosId) : null,
  ]);
  const realEvents = openEvents.filter((event) => !isPractice(event));
  const isLateRepeat = pressedSos !== null && pressedSos.state !== 'pending';
  return (
    !isLateRepeat &&
    canTakeOverLocation(reason, {
      isSosActive: realEvents.some(({ state }) => state === 'active'),
      isSosPending: realEvents.some(({ state }) => state === 'pending'),
      isCheckRunning: runningCheck !== null,
      isOtherPhoneLive,
    })
  );
}

/**
 * Makes `takeover.deviceId` the publishing phone, if it may take over. An SOS calls it in its own
 * transaction, so that no other phone's claim can come between the takeover and the event.
 */
export async function writeLocationTakeover(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  takeover: Takeover,
): Promise<{ isOtherPhonePublishing: boolean; hasReplacedPhone: boolean }> {
  const { deviceId } = takeover;
  const userReference = getUserReference(firestore, userId);
  const user = parseDocument(userSchema, await transaction.get(userReference));
  const hasOtherPhone = (user?.locationDeviceId ?? deviceId) !== deviceId;
  const isChange = user !== null && deviceId !== null && deviceId !== user.locationDeviceId;
  if (!isChange || !(await isTakeoverAllowed(firestore, transaction, userId, takeover)))
    return { isOtherPhonePublishing: hasOtherPhone, hasReplacedPhone: false };

  transaction.update(userReference, { locationDeviceId: deviceId });
  writeUserLock(firestore, transaction, userId);
  // The previous phone's position must not be mistaken for the walker's.
  if (hasOtherPhone) transaction.delete(getLiveLocationReference(firestore, userId));
  return { isOtherPhonePublishing: false, hasReplacedPhone: hasOtherPhone };
}

function storeLocationDevice(firestore: Firestore, userId: string, takeover: Takeover) {
  return runTransaction(firestore, (transaction) =>
    writeLocationTakeover(firestore, transaction, userId, takeover),
  );
}

/**
 * Lets the phone on which a check or a walk starts publish the position. It never rejects, because a
 * failure here must not stop either.
 */
export async function switchLocationDevice(
  firestore: Firestore,
  user: User,
  deviceId: string | null,
  cause: Pick<Takeover, 'reason'>,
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
