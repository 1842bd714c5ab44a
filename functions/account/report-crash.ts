import { write as writeLogEntry } from 'firebase-functions/logger';

import {
  type CrashReport,
  crashReportSchema,
  MAX_CRASH_REPORT_BYTES,
} from '@domain/schemas/crash-report';
import { type Clock, MINUTE_MS } from '@domain/time';

const MAX_REPORTS_PER_MINUTE = 60;

interface CrashRequest {
  method: string;
  rawBody?: Buffer;
  body: unknown;
}

/** Error Reporting groups the entries whose message has the form of a JavaScript stack trace. */
function logCrashReport({ errorName, frames, isFatal, appVersion }: CrashReport): void {
  const stackLines = frames.map(
    ({ functionName, line, column }) => `    at ${functionName} (bundle.js:${line}:${column})`,
  );
  writeLogEntry({
    severity: isFatal ? 'CRITICAL' : 'ERROR',
    message: [`${errorName}: reported by the app`, ...stackLines].join('\n'),
    serviceContext: { service: 'waylight-app', version: appVersion },
  });
}

/**
 * Returns a handler that logs a valid report and gives the HTTP status. The rate limit is shared by
 * all callers, so no address is stored, and is held in memory, so deploy it with one instance.
 */
export function createCrashHandler(clock: Clock): (request: CrashRequest) => number {
  let rateWindow = { minuteIndex: 0, reportCount: 0 };

  return ({ method, rawBody, body }) => {
    if (method !== 'POST') return 405;
    if (rawBody && rawBody.length > MAX_CRASH_REPORT_BYTES) return 413;
    const report = crashReportSchema.safeParse(body);
    if (!report.success) return 400;

    const minuteIndex = Math.floor(clock.now() / MINUTE_MS);
    if (minuteIndex !== rateWindow.minuteIndex) rateWindow = { minuteIndex, reportCount: 0 };
    rateWindow.reportCount += 1;
    if (rateWindow.reportCount > MAX_REPORTS_PER_MINUTE) return 429;

    logCrashReport(report.data);
    return 204;
  };
}
