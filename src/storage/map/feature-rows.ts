import { z } from 'zod';

import {
  type FeatureType,
  hoursExceptionsSchema,
  type MapFeature,
  openingHoursSchema,
} from '@domain/schemas/feature';

/** Coordinates are stored as integers with a resolution of about 1 cm. */
const UNITS_PER_DEGREE = 1e7;

const CODE_BY_TYPE = { cctv: 0, light: 1, guardian: 2, safe_space: 3 } as const satisfies Record<
  FeatureType,
  number
>;
const TYPE_BY_CODE = ['cctv', 'light', 'guardian', 'safe_space'] as const;

const detailsSchema = z.object({
  active: z.boolean().optional(),
  note: z.string().optional(),
  phone: z.string().optional(),
  openingHours: openingHoursSchema.optional(),
  hoursExceptions: hoursExceptionsSchema.optional(),
  assetId: z.string().optional(),
});

/** `[id, typeCode, name, lat, lon, details]`. Most features have no details and omit them. */
const rowSchema = z.tuple([
  z.string(),
  z.literal([0, 1, 2, 3]),
  z.string(),
  z.number(),
  z.number(),
  detailsSchema.optional(),
]);

export const featureRowsSchema = z.array(rowSchema);
type FeatureRow = z.infer<typeof rowSchema>;

function encodeRow(feature: MapFeature): FeatureRow {
  const { id, name, active, note, phone, openingHours, assetId } = feature;
  const typeCode = CODE_BY_TYPE[feature.type];
  const lat = Math.round(feature.lat * UNITS_PER_DEGREE);
  const lon = Math.round(feature.lon * UNITS_PER_DEGREE);
  if (active && !note && !phone && !openingHours && !assetId) {
    return [id, typeCode, name, lat, lon];
  }
  const details = {
    active: active ? undefined : false,
    note: note ?? undefined,
    phone: phone ?? undefined,
    openingHours: openingHours ?? undefined,
    hoursExceptions: feature.hoursExceptions ?? undefined,
    assetId: assetId ?? undefined,
  };
  return [id, typeCode, name, lat, lon, details];
}

export function decodeRow([id, typeCode, name, lat, lon, details]: FeatureRow): MapFeature {
  return {
    id,
    type: TYPE_BY_CODE[typeCode],
    name,
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    active: details?.active ?? true,
    note: details?.note ?? null,
    phone: details?.phone ?? null,
    openingHours: details?.openingHours ?? null,
    hoursExceptions: details?.hoursExceptions,
    assetId: details?.assetId,
  };
}

/** Encodes as many of `features` as fit in `maxBytes` of JSON. Lights are the first to be left out. */
export function encodeRows(features: readonly MapFeature[], maxBytes: number): FeatureRow[] {
  const lights = features.filter(({ type }) => type === 'light');
  const others = features.filter(({ type }) => type !== 'light');
  let rows = [...others, ...lights].map(encodeRow);
  while (new TextEncoder().encode(JSON.stringify(rows)).length > maxBytes) {
    rows = rows.slice(0, Math.floor(rows.length * 0.9));
  }
  return rows;
}
