import { buildCrashReport } from '@domain/account/build-crash-report';
import type { CrashReport } from '@domain/schemas/crash-report';

import { createStoredCrashReports } from '@/storage/account/unsent-crash-reports';
import { logFailure, setFailureReporter } from '@/utils/log-failure';

import type { Device } from './device';

export interface CrashReporter {
  /** Never throws. An undelivered report is sent again at a launch, a resume or a reconnection. */
  report(error: unknown, isFatal: boolean): void;
}

const MAX_REPORTS_PER_LAUNCH = 10;
const MAX_UNSENT_REPORT_COUNT = 20;

const isRetryableStatus = (status: number) => status === 429 || status >= 500;

/** Creates the reporter, and subscribes it to the device's uncaught errors and to `reportFailure`. */
export function createCrashReporter(endpointUrl: string, device: Device): CrashReporter {
  const storedReports = createStoredCrashReports(device.storage);
  const reportedOperations = new Set<string>();
  const reportsInFlight = new Set<CrashReport>();
  let unsentReports: CrashReport[] = [];
  let reportCount = 0;

  const restoration = storedReports.load().then((reports) => {
    unsentReports = [...(reports ?? []), ...unsentReports];
  });

  function setUnsentReports(reports: CrashReport[]) {
    unsentReports = reports.slice(-MAX_UNSENT_REPORT_COUNT);
    restoration
      .then(() => storedReports.save(unsentReports))
      .catch(logFailure('storeCrashReports'));
  }

  /** Resolves to false when `crashReport` must be sent again. */
  async function postReport(crashReport: CrashReport): Promise<boolean> {
    reportsInFlight.add(crashReport);
    const body = JSON.stringify(crashReport);
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(endpointUrl, { method: 'POST', headers, body }).catch(() => null);
    reportsInFlight.delete(crashReport);
    if (!response || isRetryableStatus(response.status)) return false;
    setUnsentReports(unsentReports.filter((other) => other !== crashReport));
    return true;
  }

  /** It posts one at a time, because an SOS needs the few connections that a phone opens to a host. */
  async function postUnsentReports() {
    await restoration;
    const [oldestReport] = unsentReports;
    if (!oldestReport || reportsInFlight.size > 0) return;
    if (await postReport(oldestReport)) await postUnsentReports();
  }

  function enqueueReport(error: unknown, isFatal: boolean, operationName?: string) {
    const crashReport = buildCrashReport(error, isFatal, device.appVersion, operationName);
    setUnsentReports([...unsentReports, crashReport]);
    // It does not wait for storage, whose failure may be what is reported.
    void postReport(crashReport);
  }

  function report(error: unknown, isFatal: boolean) {
    reportCount += 1;
    if (reportCount <= MAX_REPORTS_PER_LAUNCH) enqueueReport(error, isFatal);
  }

  // A failure that repeats at each retry is reported once, and never uses up the limit for crashes.
  setFailureReporter((error, operationName) => {
    if (reportedOperations.has(operationName)) return;
    reportedOperations.add(operationName);
    enqueueReport(error, false, operationName);
  });
  device.uncaughtErrors.subscribe(report);
  for (const source of [device.network, device.appLifecycle]) {
    source.subscribe((isAvailable) => {
      if (isAvailable) void postUnsentReports();
    });
  }
  return { report };
}
