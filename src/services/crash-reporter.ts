import { buildCrashReport } from '@domain/account/build-crash-report';

import { ConnectionError } from '@/utils/connection-error';
import { logFailure, setFailureReporter } from '@/utils/log-failure';

import type { Device } from './device';

export interface CrashReporter {
  /** Never throws. A report that cannot be delivered is dropped. */
  report(error: unknown, isFatal: boolean): void;
}

const MAX_REPORTS_PER_LAUNCH = 10;

/** Creates the reporter, and subscribes it to the device's uncaught errors and to `reportFailure`. */
export function createCrashReporter(endpointUrl: string, device: Device): CrashReporter {
  const reportedOperations = new Set<string>();
  let reportCount = 0;

  async function postReport(error: unknown, isFatal: boolean, operationName?: string) {
    const body = JSON.stringify(buildCrashReport(error, isFatal, device.appVersion, operationName));
    const headers = { 'Content-Type': 'application/json' };
    await fetch(endpointUrl, { method: 'POST', headers, body }).catch((cause: unknown) => {
      throw new ConnectionError('reportCrash is unreachable', { cause });
    });
  }

  function report(error: unknown, isFatal: boolean) {
    reportCount += 1;
    if (reportCount > MAX_REPORTS_PER_LAUNCH) return;
    postReport(error, isFatal).catch(logFailure('Reporting a crash'));
  }

  // A failure that repeats at each retry is reported once, and never uses up the limit for crashes.
  setFailureReporter((error, operationName) => {
    if (reportedOperations.has(operationName)) return;
    reportedOperations.add(operationName);
    postReport(error, false, operationName).catch(logFailure('Reporting a failure'));
  });
  device.uncaughtErrors.subscribe(report);
  return { report };
}
