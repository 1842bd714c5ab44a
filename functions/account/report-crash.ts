import { onRequest } from 'firebase-functions/https';

import { crashReportSchema, MAX_CRASH_REPORT_BYTES } from '@domain/schemas/crash-report';
import { type Clock, MINUTE_MS } from '@domain/time';

import { logCrashReport } from '../common/crash-log';
import { PUBLIC_ENDPOINT_OPTIONS } from '../common/define-public-endpoint';
import type { FunctionDependencies } from '../dependencies';

const MAX_REPORTS_PER_MINUTE = 60;

interface CrashRequest {
  method: string;
  rawBody?: Buffer;
  body: unknown;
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

    logCrashReport('app', report.data);
    return 204;
  };
}

export function defineCrashEndpoint({ clock }: FunctionDependencies) {
  const handleCrashReport = createCrashHandler(clock);
  return onRequest(PUBLIC_ENDPOINT_OPTIONS, (request, response) => {
    response.sendStatus(handleCrashReport(request));
  });
}
