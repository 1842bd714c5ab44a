export type AuthFailure =
  | 'wrong_credentials'
  /** Replaces `wrong_credentials` when the user has entered no e-mail address. */
  | 'wrong_password'
  | 'email_in_use'
  | 'weak_password'
  | 'too_many_attempts'
  | 'account_disabled'
  /** The sign-up was interrupted before the profile was stored. */
  | 'profile_missing'
  /** The session's account was deleted, and its e-mail address now has a new one. */
  | 'account_replaced';

/** The sign-in service understood a request and refused it. */
export class AuthError extends Error {
  override readonly name = 'AuthError';

  constructor(readonly failure: AuthFailure) {
    super(`Authentication was refused: ${failure}`);
  }
}

/** Rethrows the failure of a request for which the user entered only a password. */
export function rethrowPasswordError(error: unknown): never {
  const isWrongPassword = error instanceof AuthError && error.failure === 'wrong_credentials';
  throw isWrongPassword ? new AuthError('wrong_password') : error;
}
