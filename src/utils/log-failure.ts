import { isConnectionFailure } from './connection-error';

type FailureReporter = (error: unknown, operationName: string) => void;

let sendReport: FailureReporter | undefined;

/** The crash reporter registers itself here, so that every layer can report, storage included. */
export function setFailureReporter(reporter: FailureReporter): void {
  sendReport = reporter;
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

/**
 * As `logFailure`, for a safety path: the failure also reaches `reportCrash`. `operationName` is
 * sent, so it is an identifier such as `storeSos` and holds no id or other personal data.
 */
export function reportFailure(operationName: string): (error: unknown) => void {
  return (error) => {
    logFailure(operationName)(error);
    if (!isConnectionFailure(error)) sendReport?.(error, operationName);
  };
}
