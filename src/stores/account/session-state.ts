import type { StoreApi } from 'zustand/vanilla';

import type { CallableInput } from '@domain/schemas/callables';
import type { UserSettings } from '@domain/schemas/user';

import type { Session } from '@/storage/account/session-cache';

export type ProfileInput = CallableInput<'createProfile'>;

/**
 * - `restoring`: the stored session is being read. This never waits for the network.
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
  signIn(email: string, password: string): Promise<void>;
  /** Renews an expired session. */
  signInAgain(password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Can be called again after a failure. */
  deleteAccount(password: string): Promise<void>;
  updateSettings(settings: Partial<UserSettings>): Promise<void>;
  /** Also copies the name and phone to the links that the user's contacts read. */
  updateProfile(profile: ProfileInput): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;
