import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User as AuthUser,
} from 'firebase/auth';
import pTimeout from 'p-timeout';

import { AuthError, type AuthFailure, rethrowPasswordError } from '@domain/auth-error';
import { SECOND_MS } from '@domain/time';

import type { Unsubscribe } from '@/services/device';
import { ConnectionError } from '@/utils/connection-error';
import { logFailure } from '@/utils/log-failure';

/** What the current ID token says, which is what the security rules see. */
export interface Account {
  id: string;
  email: string;
  isEmailVerified: boolean;
  hasEditorClaim: boolean;
}

export type StoredUser = Pick<Account, 'id' | 'email'>;

/** Requests reject with an AuthError when refused, and with a ConnectionError otherwise. */
export interface AuthService {
  /** Resolves to the user whom Auth has kept on the phone, offline too. */
  getStoredUser(): Promise<StoredUser | null>;
  /** Offline with an expired ID token, the first call comes only after Auth has renewed it. */
  subscribe(listener: (account: Account | null) => void): Unsubscribe;
  createAccount(email: string, password: string): Promise<Account>;
  signIn(email: string, password: string): Promise<Account>;
  signOut(): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  sendPasswordResetEmail(email: string): Promise<void>;
  /** Fetches a new ID token, so that a verified e-mail or a new role takes effect. */
  refreshAccount(): Promise<Account>;
}

const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

const FAILURE_BY_CODE: Record<string, AuthFailure> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
};

async function awaitAuthRequest<Value>(request: Promise<Value>): Promise<Value> {
  try {
    return await pTimeout(request, { milliseconds: AUTH_TIMEOUT_MS });
  } catch (error) {
    const failure = error instanceof FirebaseError ? FAILURE_BY_CODE[error.code] : undefined;
    if (failure) throw new AuthError(failure);
    throw new ConnectionError('Auth request received no response', { cause: error });
  }
}

function readStoredUser(user: AuthUser): StoredUser {
  return { id: user.uid, email: user.email?.toLowerCase() ?? '' };
}

async function readAccount(user: AuthUser): Promise<Account> {
  const { claims } = await awaitAuthRequest(user.getIdTokenResult());
  return {
    ...readStoredUser(user),
    isEmailVerified: claims.email_verified === true,
    hasEditorClaim: claims.role === 'editor',
  };
}

export function createAuthService(auth: Auth): AuthService {
  async function getCurrentUser(): Promise<AuthUser> {
    await awaitAuthRequest(auth.authStateReady());
    if (!auth.currentUser) throw new AuthError('wrong_credentials');
    return auth.currentUser;
  }

  async function signIn(email: string, password: string): Promise<Account> {
    const { user } = await awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
    return readAccount(user);
  }

  return {
    signIn,
    async getStoredUser() {
      await auth.authStateReady();
      return auth.currentUser && readStoredUser(auth.currentUser);
    },
    subscribe: (listener) =>
      onIdTokenChanged(auth, (user) => {
        if (!user) return listener(null);
        readAccount(user).then((account) => {
          // A token refresh can complete after a sign-out and the next user's sign-in.
          if (auth.currentUser?.uid === account.id) listener(account);
        }, logFailure('readIdToken'));
      }),
    async createAccount(email, password) {
      // An earlier attempt may have created the account and then timed out.
      if (auth.currentUser?.email?.toLowerCase() === email) return signIn(email, password);
      const { user } = await awaitAuthRequest(
        createUserWithEmailAndPassword(auth, email, password),
      );
      return readAccount(user);
    },
    signOut: () => signOut(auth),
    async reauthenticate(password) {
      const user = await getCurrentUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await awaitAuthRequest(reauthenticateWithCredential(user, credential)).catch(
        rethrowPasswordError,
      );
    },
    sendVerificationEmail: async () =>
      awaitAuthRequest(sendEmailVerification(await getCurrentUser())),
    async sendPasswordResetEmail(email) {
      await awaitAuthRequest(sendPasswordResetEmail(auth, email)).catch((error: unknown) => {
        // An unknown address gets the same response, so that the form does not reveal who has an account.
        if (!(error instanceof AuthError && error.failure === 'wrong_credentials')) throw error;
      });
    },
    async refreshAccount() {
      const user = await getCurrentUser();
      await awaitAuthRequest(user.getIdToken(true));
      return readAccount(user);
    },
  };
}
