import { z } from 'zod';

import { FEATURE_TYPES } from './feature';
import {
  emailSchema,
  emptySchema,
  idSchema,
  nameSchema,
  optionalPhoneSchema,
  timestampSchema,
} from './fields';

/** The documents of the `partnership` collection. */
export const DETAILS_ID = 'details';
export const COUNT_CURSOR_ID = 'countCursor';

/** Anyone can read this. */
export const partnershipDetailsSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  privacyEmail: z.string().nullable(),
});
export type PartnershipDetails = z.infer<typeof partnershipDetailsSchema>;

export const storedDetailsSchema = partnershipDetailsSchema.extend({ updatedBy: z.string() });
export type StoredDetails = z.infer<typeof storedDetailsSchema>;

const optionalEmailSchema = z
  .string()
  .trim()
  .transform((email) => email || null)
  .pipe(emailSchema.nullable());

export const detailsFormSchema = z.object({
  name: nameSchema,
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
  privacyEmail: optionalEmailSchema,
});

/** The response of `GET getPartnership`. It is null until an editor has saved the details. */
export const publicPartnershipSchema = z.object({ details: partnershipDetailsSchema.nullable() });

/** How long the server, and then any HTTP cache, may reuse the details. */
export const PARTNERSHIP_MAX_AGE_S = 60;

export const METRICS = ['walks', 'checks', 'sosAlerts'] as const;
export type Metric = (typeof METRICS)[number];

export const HOURS_PER_DAY = 24;

/** Indexed by the hour on the town's clock. */
const hourlyCountsSchema = z.array(z.int().min(0)).length(HOURS_PER_DAY);

export const dailyCountsSchema = z.object({
  /** In the town's time zone. It is also the document's id. */
  date: z.iso.date(),
  walks: hourlyCountsSchema,
  checks: hourlyCountsSchema,
  sosAlerts: hourlyCountsSchema,
});
export type DailyCounts = z.infer<typeof dailyCountsSchema>;

/** One save by an editor. Imports are recorded in `featureImports`. */
export const editorChangeSchema = z.object({
  id: idSchema,
  action: z.enum(['added', 'changed', 'activated', 'deactivated', 'deleted', 'closed', 'reopened']),
  subject: z.enum([...FEATURE_TYPES, 'closure', 'boundary', 'details']),
  /** The name of the feature or the street. */
  name: z.string().nullable(),
  updatedBy: z.string(),
  updatedAt: timestampSchema,
});
export type EditorChange = z.infer<typeof editorChangeSchema>;

const lightingGapSchema = z.object({
  /** The name of the way, or of the nearest street when `isNamed` is false. */
  streetName: z.string().nullable(),
  isNamed: z.boolean(),
  lengthM: z.number(),
  /** From 0 to 1: the fraction of the walks that use the stretch, averaged over its length. */
  walkShare: z.number(),
  /** Precision 6. */
  polyline: z.string(),
});
export type LightingGap = z.infer<typeof lightingGapSchema>;

const lightingGapsSchema = z.object({
  /** The number of shortest walks between a venue and a stop. */
  walkCount: z.int(),
  /** Highest `walkShare` first. */
  gaps: z.array(lightingGapSchema),
});
export type LightingGaps = z.infer<typeof lightingGapsSchema>;

export const partnershipCallables = {
  listLightingGaps: { request: emptySchema, response: lightingGapsSchema },
};
