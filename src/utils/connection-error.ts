import { TimeoutError } from 'p-timeout';

/** The server was unreachable or failed. The request may still have arrived, and may be retried. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export function isConnectionFailure(error: unknown): boolean {
  return error instanceof ConnectionError || error instanceof TimeoutError;
}
