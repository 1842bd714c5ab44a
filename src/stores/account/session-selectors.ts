import type { SessionState } from './session-state';

/** Returns the user whose requests the server accepts, or undefined when there is none. */
export function selectAuthenticatedUserId({ session, status }: SessionState) {
  return status === 'authenticated' ? session?.user.id : undefined;
}

/** True when the phone holds a session that the server no longer accepts. */
export function selectIsExpired({ status }: SessionState): boolean {
  return status === 'expired' || status === 'deleted';
}

export function selectIsAccountDeleted({ status }: SessionState): boolean {
  return status === 'deleted';
}

/** True when the server takes the account's position from a phone other than this one. */
export function selectIsOtherPhonePublishing({ session, deviceId }: SessionState): boolean {
  return (session?.user.locationDeviceId ?? deviceId) !== deviceId;
}

/** The security rules require both the claim and the role. */
export function selectIsEditor({ session }: SessionState): boolean {
  return session?.hasEditorClaim === true && session.user.role === 'editor';
}

export function selectDisplayName({ session }: SessionState): string {
  return session?.user.displayName ?? '';
}
