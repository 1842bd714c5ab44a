import { z } from 'zod';

import {
  type FeatureType,
  type HoursException,
  hoursExceptionsSchema,
  type MapFeature,
  type OpeningHours,
  openingHoursSchema,
} from '../schemas/feature';

/** Coordinates are stored as integers with a resolution of about 1 cm. */
const UNITS_PER_DEGREE = 1e7;

const CODE_BY_TYPE = { cctv: 0, light: 1, guardian: 2, safe_space: 3 } as const satisfies Record<
  FeatureType,
  number
>;
const TYPE_BY_CODE = ['cctv', 'light', 'guardian', 'safe_space'] as const;

interface RowDetails {
  active?: boolean;
  note?: string;
  phone?: string;
  openingHours?: OpeningHours;
  hoursExceptions?: HoursException[];
  assetId?: string;
}

/** A feature in the server's snapshot and in the phone's cache. Most have no details. */
export type FeatureRow = [
  id: string,
  typeCode: (typeof CODE_BY_TYPE)[FeatureType],
  name: string,
  lat: number,
  lon: number,
  details?: RowDetails,
];

function isRowDetails(value: unknown): value is RowDetails {
  if (typeof value !== 'object' || value === null) return false;
  const details: Partial<Record<keyof RowDetails, unknown>> = value;
  const { active = true, note = '', phone = '', assetId = '' } = details;
  const { openingHours, hoursExceptions } = details;
  return (
    typeof active === 'boolean' &&
    typeof note === 'string' &&
    typeof phone === 'string' &&
    typeof assetId === 'string' &&
    (openingHours === undefined || openingHoursSchema.safeParse(openingHours).success) &&
    (hoursExceptions === undefined || hoursExceptionsSchema.safeParse(hoursExceptions).success)
  );
}

// On an interpreter, a Zod tuple and array destructuring each cost more than the rest of a row's
// decoding, so `isRow` and `decodeRow` use indexes.
function isRow(row: unknown): row is FeatureRow {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'number' &&
    row[1] in TYPE_BY_CODE &&
    typeof row[2] === 'string' &&
    typeof row[3] === 'number' &&
    typeof row[4] === 'number' &&
    (row[5] === undefined || isRowDetails(row[5]))
  );
}

export const featureRowsSchema = z.custom<FeatureRow[]>(
  (rows) => Array.isArray(rows) && rows.every(isRow),
  'Expected an array of feature rows',
);

export function encodeRow(feature: MapFeature): FeatureRow {
  const { id, name, active, note, phone, openingHours, hoursExceptions, assetId } = feature;
  const typeCode = CODE_BY_TYPE[feature.type];
  const lat = Math.round(feature.lat * UNITS_PER_DEGREE);
  const lon = Math.round(feature.lon * UNITS_PER_DEGREE);
  if (active && !note && !phone && !openingHours && !hoursExceptions && !assetId) {
    return [id, typeCode, name, lat, lon];
  }
  const details = {
    active: active ? undefined : false,
    note: note ?? undefined,
    phone: phone ?? undefined,
    openingHours: openingHours ?? undefined,
    hoursExceptions: hoursExceptions ?? undefined,
    assetId: assetId ?? undefined,
  };
  return [id, typeCode, name, lat, lon, details];
}

export function decodeRow(row: FeatureRow): MapFeature {
  const details = row[5];
  return {
    id: row[0],
    type: TYPE_BY_CODE[row[1]],
    name: row[2],
    lat: row[3] / UNITS_PER_DEGREE,
    lon: row[4] / UNITS_PER_DEGREE,
    active: details?.active ?? true,
    note: details?.note ?? null,
    phone: details?.phone ?? null,
    openingHours: details?.openingHours ?? null,
    hoursExceptions: details?.hoursExceptions,
    assetId: details?.assetId,
  };
}

/** Returns the size of `value` as JSON in UTF-8. */
export function countJsonBytes(value: FeatureRow | FeatureRow[]): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
