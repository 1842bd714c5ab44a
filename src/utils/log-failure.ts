import { TimeoutError } from '@domain/timeout';

/** The server was unreachable or failed. The request may still have arrived, and may be retried. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export function isConnectionFailure(error: unknown): boolean {
  return error instanceof ConnectionError || error instanceof TimeoutError;
}

/**
 * Returns a rejection handler for work that no screen waits on. A lost connection is normal on a
 * phone, so it is not logged.
 */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => {
    if (!isConnectionFailure(error)) console.warn(`${operationName} failed`, error);
  };
}
