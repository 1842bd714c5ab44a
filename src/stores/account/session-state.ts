import type { StoreApi } from 'zustand/vanilla';

import type { CallableInput } from '@domain/schemas/callables';
import type { UserSettings } from '@domain/schemas/user';

import type { Session } from '@/storage/account/session-cache';

export type ProfileInput = CallableInput<'createProfile'>;

/**
 * - `restoring`: the stored session is being read. Only a corrupt one waits for Auth.
 * - `expired`: Auth no longer accepts the session, as after a password change. It is kept, so that the
 *   SOS button, the contacts' phone numbers and unsent commands are too.
 * - `deleted`: as `expired`, but the account is gone, so no sign-in can renew the session.
 */
export type SessionStatus = 'restoring' | 'signed_out' | 'authenticated' | 'expired' | 'deleted';

export interface SessionState {
  status: SessionStatus;
  /** Identifies this installation. Null while restoring. */
  deviceId: string | null;
  /** Null while restoring or signed out. */
  session: Session | null;
  waitForRestore(): Promise<void>;
  createAccount(email: string, password: string, profile: ProfileInput): Promise<void>;
  /** Rejects with the AuthError `profile_missing` after an interrupted sign-up. */
  signIn(email: string, password: string): Promise<void>;
  /** Creates the profile that `signIn` found missing. */
  completeSignUp(profile: ProfileInput): Promise<void>;
  /** Renews an expired session. */
  signInAgain(password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Can be called again after a failure. */
  deleteAccount(password: string): Promise<void>;
  /** Takes effect on this phone at once, offline too, and reaches the server when it can. */
  updateSettings(settings: Partial<UserSettings>): Promise<void>;
  /** Needs the server, because contacts read the name and phone. A failed change is not retried. */
  updateProfile(changes: Partial<ProfileInput>): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;
