import { z } from 'zod';

import { featureTypeSchema, type MapFeature, openingHoursSchema } from '@domain/schemas/feature';

/** Coordinates are stored as integers with a resolution of about 1 cm. */
const UNITS_PER_DEGREE = 1e7;

const detailsSchema = z.object({
  active: z.boolean().optional(),
  note: z.string().optional(),
  phone: z.string().optional(),
  openingHours: openingHoursSchema.optional(),
});

/** `[id, type, name, lat, lon, details]`. Most features have no details and omit them. */
const rowSchema = z.tuple([
  z.string(),
  featureTypeSchema,
  z.string(),
  z.number(),
  z.number(),
  detailsSchema.optional(),
]);

export const featureRowsSchema = z.array(rowSchema);
type FeatureRow = z.infer<typeof rowSchema>;

function encodeRow(feature: MapFeature): FeatureRow {
  const { id, type, name, active, note, phone, openingHours } = feature;
  const lat = Math.round(feature.lat * UNITS_PER_DEGREE);
  const lon = Math.round(feature.lon * UNITS_PER_DEGREE);
  if (active && !note && !phone && !openingHours) return [id, type, name, lat, lon];
  const details = {
    active: active ? undefined : false,
    note: note ?? undefined,
    phone: phone ?? undefined,
    openingHours: openingHours ?? undefined,
  };
  return [id, type, name, lat, lon, details];
}

export function decodeRow([id, type, name, lat, lon, details]: FeatureRow): MapFeature {
  return {
    id,
    type,
    name,
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    active: details?.active ?? true,
    note: details?.note ?? null,
    phone: details?.phone ?? null,
    openingHours: details?.openingHours ?? null,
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
