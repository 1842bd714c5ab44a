import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { isLocationStale } from '@domain/location/ping-policy';
import { COLLECTIONS } from '@domain/schemas/collections';
import { liveLocationSchema } from '@domain/schemas/location';

import { readLiveFix } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import type { EmailBlock } from './render-email';
import { formatTownTime } from './wording';

/** Helps a contact to distinguish a missed check from an empty battery. */
export async function buildPhoneStatusBlock(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<EmailBlock | null> {
  const [fix, snapshot] = await Promise.all([
    readLiveFix(dependencies, userId),
    dependencies.firestore.collection(COLLECTIONS.liveLocations).doc(userId).get(),
  ]);
  if (!fix) return null;
  const batteryLevel = liveLocationSchema.safeParse(snapshot.data()).data?.batteryLevel ?? null;
  const now = dependencies.clock.now();
  const age = isLocationStale(fix.recordedAt, now)
    ? ` (${formatDistanceStrict(fix.recordedAt, now)} ago)`
    : '';
  return {
    kind: 'fact',
    title: `Phone last heard from at ${formatTownTime(dependencies, fix.recordedAt)}${age}`,
    detail:
      batteryLevel === null
        ? 'It did not report its battery.'
        : `Its battery was at ${Math.round(batteryLevel * 100)}%.`,
  };
}
