import { z } from 'zod';

import { reportRequestSchema } from '@domain/schemas/report';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createStoredReports(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.unsentReports', z.array(reportRequestSchema));
}
