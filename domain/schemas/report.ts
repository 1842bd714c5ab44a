import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { DAY_MS } from '../time';
import { idSchema, noteSchema, timestampSchema } from './fields';

export const REPORT_KINDS = [
  'light_out',
  'way_blocked',
  'safe_space_shut',
  'feels_unsafe',
] as const;
const reportKindSchema = z.enum(REPORT_KINDS);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const REPORT_RETENTION_MS = 90 * DAY_MS;
export const MAX_LISTED_REPORT_COUNT = 100;

export const reportRequestSchema = coordinatesSchema.extend({
  /** The phone chooses it, so that a repeated request makes one report. */
  id: idSchema,
  kind: reportKindSchema,
  featureId: idSchema.nullable(),
  note: noteSchema,
  /** When the walker made the report, which can be long before it is sent. */
  reportedAt: z.number().min(0),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** Editors read this, so it holds nothing about its author. */
export const walkerReportSchema = reportRequestSchema.extend({
  reportedAt: timestampSchema,
  expiresAt: timestampSchema,
  /** False once an editor has closed it. */
  isOpen: z.boolean(),
});
export type WalkerReport = z.infer<typeof walkerReportSchema>;

export const reportCallables = {
  submitReport: { request: reportRequestSchema, response: z.object({}) },
};
