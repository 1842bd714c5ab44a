import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { isLocationStale } from '@domain/location/ping-policy';

import { readLiveLocation } from '../common/live-location';
import type { FunctionDependencies } from '../dependencies';
import type { EmailBlock } from './render-email';
import { formatTownTime } from './wording';

/** Helps a contact to distinguish a missed check from an empty battery. */
export async function buildPhoneStatusBlock(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<EmailBlock | null> {
  const location = await readLiveLocation(dependencies, userId);
  if (!location) return null;
  const { recordedAt, batteryLevel } = location;
  const now = dependencies.clock.now();
  const age = isLocationStale(recordedAt, now)
    ? ` (${formatDistanceStrict(recordedAt, now)} ago)`
    : '';
  return {
    kind: 'fact',
    title: `Phone last heard from at ${formatTownTime(dependencies, recordedAt)}${age}`,
    detail:
      batteryLevel === null
        ? 'It did not report its battery.'
        : `Its battery was at ${Math.round(batteryLevel * 100)}%.`,
  };
}
