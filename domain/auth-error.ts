export type AuthFailure =
  | 'wrong_credentials'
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
