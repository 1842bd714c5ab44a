import { AuthError } from '@domain/auth-error';
import { RefusalError } from '@domain/refusal';

import { ERROR_STRINGS } from '@/constants/strings/errors';

import { isConnectionFailure } from './connection-error';

/** Returns the text that the user sees for `error`. It never includes `error.message`. */
export function formatError(error: unknown): string {
  if (error instanceof RefusalError) return ERROR_STRINGS.refusals[error.reason];
  if (error instanceof AuthError) return ERROR_STRINGS.authFailures[error.failure];
  return isConnectionFailure(error) ? ERROR_STRINGS.connection : ERROR_STRINGS.unexpected;
}

/** Returns false for an error that indicates a defect rather than a refusal or a lost connection. */
export function isExpectedError(error: unknown): boolean {
  return error instanceof RefusalError || error instanceof AuthError || isConnectionFailure(error);
}
