import { logger } from 'firebase-functions/logger';

import { buildCrashReport } from '@domain/account/build-crash-report';
import { type CrashReport, identifierSchema } from '@domain/schemas/crash-report';

/** Error Reporting groups the entries whose message has the form of a JavaScript stack trace. */
export function logCrashReport(
  source: 'app' | 'server',
  { errorName, frames, isFatal, appVersion }: CrashReport,
): void {
  const stackLines = frames.map(
    ({ functionName, line, column }) => `    at ${functionName} (bundle.js:${line}:${column})`,
  );
  logger.write({
    severity: isFatal ? 'CRITICAL' : 'ERROR',
    message: [`${errorName}: reported by the ${source}`, ...stackLines].join('\n'),
    serviceContext: { service: `waylight-${source}`, version: appVersion },
  });
}

/**
 * Logs a failure on the server with the error's name, code and stack frames. It omits the message,
 * which can quote a name, an address or a position.
 */
export function logCrash(operationName: string, error: unknown): void {
  const revision = process.env.K_REVISION ?? 'unknown';
  const report = buildCrashReport(error, false, revision, operationName);
  const code = Reflect.get(Object(error), 'code');
  const errorName = code === undefined ? report.errorName : `${report.errorName}.${code}`;
  logCrashReport('server', {
    ...report,
    errorName: identifierSchema.catch(report.errorName).parse(errorName),
  });
}

/** Logs an error of `operation`, and replaces it with one whose message the platform may log. */
export async function runWithCrashLog(
  operationName: string,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    logCrash(operationName, error);
    throw new Error(`${operationName} failed`);
  }
}
