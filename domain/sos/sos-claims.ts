// What the SOS screen may claim from `PhoneSosStatus` together with the time and the other stores.
import { hasNoReachableContact } from '../contacts/recipients';
import { isAlertUnseen } from './delivery-progress';
import { getLocationStatus, type LocationStatus } from './location-status';
import type { PhoneSosStatus } from './sos-status';

export interface SharingClaimInputs {
  isOnline: boolean;
  isSessionExpired: boolean;
  isOtherPhonePublishing: boolean;
  hasFix: boolean;
  confirmedFixAt: number | null;
}

export type SharingClaim =
  | LocationStatus
  | { state: 'no_contacts' | 'session_expired' | 'other_phone' | 'offline' | 'not_shared' };

/**
 * Returns whether contacts are receiving the walker's position during an active SOS, or why not.
 */
export function selectSharingClaim(
  { recipients }: Pick<PhoneSosStatus, 'recipients'>,
  inputs: SharingClaimInputs,
  now: number,
): SharingClaim {
  if (hasNoReachableContact(recipients)) return { state: 'no_contacts' };
  if (inputs.isSessionExpired) return { state: 'session_expired' };
  if (inputs.isOtherPhonePublishing) return { state: 'other_phone' };
  if (!inputs.isOnline) return { state: 'offline' };
  const location = getLocationStatus(inputs.hasFix, inputs.confirmedFixAt, now);
  const hasNoFollower = recipients?.every(({ status }) => status !== 'accepted');
  return hasNoFollower && location.state !== 'unavailable' ? { state: 'not_shared' } : location;
}

/** `unknown`: no one had seen the alert when the phone last received a server update. */
export type AlertClaim = { state: 'spaced'; until: number } | { state: 'unseen' | 'unknown' };

/** Returns why the walker should reach a contact directly, or null. */
export function selectAlertClaim(
  { progress, event }: Pick<PhoneSosStatus, 'progress' | 'event'>,
  isOnline: boolean,
  now: number,
): AlertClaim | null {
  const until = progress.find(({ status }) => status === 'spaced')?.nextEmailAt;
  if (until) return { state: 'spaced', until };
  if (!isAlertUnseen(progress, event, now)) return null;
  return { state: isOnline ? 'unseen' : 'unknown' };
}
