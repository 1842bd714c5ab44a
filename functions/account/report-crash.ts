import { onRequest } from 'firebase-functions/https';

import { crashReportSchema, MAX_CRASH_REPORT_BYTES } from '@domain/schemas/crash-report';
import type { Clock } from '@domain/time';

import { logCrashReport } from '../common/crash-log';
import { PUBLIC_ENDPOINT_OPTIONS } from '../common/define-public-endpoint';
import { createMinuteLimit } from '../common/minute-limit';
import type { FunctionDependencies } from '../dependencies';

const MAX_REPORTS_PER_MINUTE = 60;

interface CrashRequest {
  method: string;
  rawBody?: Buffer;
  body: unknown;
}

/** Returns a handler that logs a valid report and gives the HTTP status. */
export function createCrashHandler(clock: Clock): (request: CrashRequest) => number {
  const countReport = createMinuteLimit(clock, MAX_REPORTS_PER_MINUTE);

  return ({ method, rawBody, body }) => {
    if (method !== 'POST') return 405;
    if (rawBody && rawBody.length > MAX_CRASH_REPORT_BYTES) return 413;
    const report = crashReportSchema.safeParse(body);
    if (!report.success) return 400;

    if (!countReport()) return 429;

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
