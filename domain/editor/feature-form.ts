import { z } from 'zod';

import { type Coordinates, coordinatesSchema } from '../geometry/coordinates';
import { calculateDistanceToPolygonM } from '../geometry/polygon';
import { DEFAULT_FEATURE_NAMES } from '../import/import-messages';
import { MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M } from '../limits';
import {
  type FeatureFields,
  type FeatureType,
  featureTypeSchema,
  type Polygon,
} from '../schemas/feature';
import { nameSchema, noteSchema, optionalPhoneSchema } from '../schemas/fields';
import { createPositionCheck } from './boundary';
import { canHaveHours, listChangedFields } from './feature-fields';
import { exceptionsDraftSchema, weekDraftSchema } from './week-draft';

// The form shows these messages beside the field, so they are written for users.

const POSITION_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*[, ]\s*(-?\d+(?:\.\d+)?)\s*$/;

export function formatPosition({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

/** Reads "latitude, longitude", as a maps app copies it. */
export function parsePositionText(text: string): Coordinates | null {
  const [, lat, lon] = POSITION_PATTERN.exec(text) ?? [];
  return coordinatesSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data ?? null;
}

/**
 * Returns why `position` is invalid for a feature, or null. A `saved` feature may keep its
 * position, even when that is too far from a new boundary.
 */
export function validatePosition(
  position: Coordinates,
  boundary: Polygon,
  saved: FeatureFields | null,
): string | null {
  if (saved && listChangedFields(saved, { ...saved, ...position }).length === 0) return null;
  const isNearBoundary = createPositionCheck(boundary);
  if (isNearBoundary(position)) return null;
  if (isNearBoundary({ lat: position.lon, lon: position.lat })) {
    return 'Latitude and longitude look swapped. Put the latitude first.';
  }
  // Rounding up keeps the figure above the limit.
  const distanceKm = Math.ceil(calculateDistanceToPolygonM(position, boundary) / 100) / 10;
  return `This is ${distanceKm} km from the town-centre boundary. Move it to within ${MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M / 1000} km.`;
}

/** Walkers look for safe spaces and guardians by name. Lights and cameras need none. */
export function isNameRequired(type: FeatureType): boolean {
  return type === 'safe_space' || type === 'guardian';
}

function createPositionSchema(boundary: Polygon, saved: FeatureFields | null) {
  return z.string().transform((text, context) => {
    const position = parsePositionText(text);
    const positionError = position
      ? validatePosition(position, boundary, saved)
      : 'Enter the latitude and longitude, like 51.4545, -2.5879.';
    if (positionError) context.addIssue({ code: 'custom', message: positionError });
    return position ?? z.NEVER;
  });
}

/** `saved` is null for a new feature. */
export function createFeatureFormSchema(boundary: Polygon, saved: FeatureFields | null) {
  return z
    .object({
      type: featureTypeSchema,
      name: z
        .string()
        .trim()
        .transform((name) => name || null)
        .pipe(nameSchema.nullable()),
      position: createPositionSchema(boundary, saved),
      openingHours: weekDraftSchema.nullable(),
      hoursExceptions: exceptionsDraftSchema,
      phone: optionalPhoneSchema,
      active: z.boolean(),
      note: noteSchema,
    })
    .refine(({ type, name }) => name !== null || !isNameRequired(type), {
      path: ['name'],
      message: 'Enter a name.',
    })
    .transform(({ position, ...fields }): FeatureFields => ({
      ...fields,
      ...position,
      name: fields.name ?? DEFAULT_FEATURE_NAMES[fields.type],
      openingHours: canHaveHours(fields.type) ? fields.openingHours : null,
      hoursExceptions:
        canHaveHours(fields.type) && fields.openingHours && fields.hoursExceptions.length > 0
          ? fields.hoursExceptions
          : null,
      note: fields.note || null,
      assetId: saved?.assetId ?? null,
    }));
}

export type FeatureFormValues = z.input<ReturnType<typeof createFeatureFormSchema>>;

export function createFormValues(feature: FeatureFields): FeatureFormValues {
  const { type, name, openingHours, active } = feature;
  return {
    type,
    name,
    openingHours,
    active,
    hoursExceptions: feature.hoursExceptions ?? [],
    position: formatPosition(feature),
    phone: feature.phone ?? '',
    note: feature.note ?? '',
  };
}

export function createBlankFeature(type: FeatureType, { lat, lon }: Coordinates): FeatureFields {
  return { type, name: '', lat, lon, openingHours: null, phone: null, active: true, note: null };
}
