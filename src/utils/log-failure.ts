import { isConnectionFailure } from './connection-error';

/**
 * Returns a rejection handler for work that no screen waits on. A lost connection is normal on a
 * phone, so it is not logged.
 */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => {
    if (!isConnectionFailure(error)) console.warn(`${operationName} failed`, error);
  };
}
