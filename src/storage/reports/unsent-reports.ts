import { z } from 'zod';

import { refusalReasonSchema } from '@domain/refusal';
import { reportRequestSchema } from '@domain/schemas/report';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

const reportRefusalSchema = z.object({ report: reportRequestSchema, reason: refusalReasonSchema });
export type ReportRefusal = z.infer<typeof reportRefusalSchema>;

export function createStoredReports(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.unsentReports', z.array(reportRequestSchema));
}

export function createStoredReportRefusals(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.reportRefusals', z.array(reportRefusalSchema));
}
