import { z } from 'zod';

import {
  boundsSchema,
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
} from '../geometry/coordinates';
import { idSchema, timestampSchema } from './fields';
import { createJsonCodec } from './json-codec';

export const FEATURE_TYPES = ['cctv', 'light', 'guardian', 'safe_space'] as const;
export const featureTypeSchema = z.enum(FEATURE_TYPES);
export type FeatureType = z.infer<typeof featureTypeSchema>;

const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/**
 * Seven days, Monday first, each a list of [open, close] in the town's time zone. A period whose
 * close is not after its open ends on the next day. All day is ["00:00", "24:00"].
 */
export const openingHoursSchema = z
  .array(z.array(z.tuple([clockTimeSchema, clockTimeSchema])))
  .length(7);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const MAX_PERIODS_PER_DAY = 6;

type DayHours = OpeningHours[number];

const decodeDay = (text: string): DayHours =>
  text === '' ? [] : text.split(',').map((period) => [period.slice(0, 5), period.slice(6)]);
const encodeDay = (periods: DayHours) => periods.map((period) => period.join('-')).join(',');

/** Firestore forbids nested arrays, so it stores a day as "09:00-12:00,18:00-02:00". */
const storedOpeningHoursSchema = z.codec(z.array(z.string()), openingHoursSchema, {
  decode: (days) => days.map(decodeDay),
  encode: (days) => days.map(encodeDay),
});

export const MAX_HOURS_EXCEPTION_COUNT = 30;

/** Each replaces the periods that begin on its date, in the town's time zone. */
export const hoursExceptionsSchema = z.array(
  z.object({
    date: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/),
    periods: openingHoursSchema.element,
  }),
);
export type HoursException = z.infer<typeof hoursExceptionsSchema>[number];

/** Firestore and an export hold them as "2027-12-24 09:00-13:00; 2027-12-25 off". */
export const hoursExceptionsTextSchema = z.codec(z.string(), hoursExceptionsSchema, {
  decode: (text) =>
    text.split('; ').map((entry) => ({
      date: entry.slice(0, 10),
      periods: entry.slice(10) === ' off' ? [] : decodeDay(entry.slice(11) || entry),
    })),
  encode: (exceptions) =>
    exceptions.map(({ date, periods }) => `${date} ${encodeDay(periods) || 'off'}`).join('; '),
});

/** `parse` reads a Firestore document, and `encode` gives one. */
export const safetyFeatureSchema = coordinatesSchema.extend({
  id: idSchema,
  type: featureTypeSchema,
  name: z.string(),
  openingHours: storedOpeningHoursSchema.nullable(),
  /** Never empty. They apply only together with `openingHours`. */
  hoursExceptions: hoursExceptionsTextSchema.nullish(),
  phone: z.string().nullable(),
  active: z.boolean(),
  note: z.string().nullable(),
  /** The feature's id in the file that it came from. */
  assetId: z.string().nullish(),
  /** A tombstone, kept so that caches learn of the deletion. */
  deleted: z.boolean(),
  /** The import that last wrote the feature. Null when no imported file lists it. */
  importId: idSchema.nullable(),
  /** The fields as the file last gave them, in JSON. Any difference from them is an editor's change. */
  importedRow: z.string().nullish(),
  /** Each write adds 1, so that the rules refuse a write that was planned against an older state. */
  revision: z.int().optional(),
  updatedBy: z.string(),
  updatedAt: timestampSchema,
});
export type SafetyFeature = z.infer<typeof safetyFeatureSchema>;

/** What the map, the cache and the planner keep of a feature. */
export type MapFeature = FeatureFields & { id: string };

/** What an editor or an import file says about a feature. `encode` gives the stored form. */
export const featureFieldsSchema = safetyFeatureSchema.omit({
  id: true,
  deleted: true,
  importId: true,
  importedRow: true,
  revision: true,
  updatedBy: true,
  updatedAt: true,
});
export type FeatureFields = z.infer<typeof featureFieldsSchema>;

export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.tuple([longitudeSchema, latitudeSchema])).min(4)).min(1),
});
export type Polygon = z.infer<typeof polygonSchema>;

const storedPolygonSchema = createJsonCodec(polygonSchema);

/** `parse` reads the Firestore document, which holds each polygon as JSON text. */
export const areaBoundarySchema = z.object({
  polygon: storedPolygonSchema,
  /** The boundary that `polygon` replaced, which an editor can restore. */
  previousPolygon: storedPolygonSchema.nullish(),
  /** The polygon's bounding box widened by 2 km. The security rules check features against it. */
  featureBounds: boundsSchema,
  updatedBy: z.string(),
  updatedAt: timestampSchema,
});
export type AreaBoundary = z.infer<typeof areaBoundarySchema>;
