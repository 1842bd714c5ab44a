import { z } from 'zod';

import { crashReportSchema } from '@domain/schemas/crash-report';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

/** A crash report holds no personal data, so sign-out keeps it. */
export function createStoredCrashReports(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.unsentCrashReports', z.array(crashReportSchema));
}
