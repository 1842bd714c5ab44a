import type { SessionState } from './session-store';

/** Returns the user whose requests the server accepts, or undefined when there is none. */
export function selectAuthenticatedUserId({ session, isExpired }: SessionState) {
  return isExpired ? undefined : session?.user.id;
}

export function selectIsAccountDeleted({ session }: SessionState): boolean {
  return session?.isAccountDeleted === true;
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
