import { z } from 'zod';

import { importMessages } from './import-messages';
import { ImportError, type ImportRow, type ImportTable, normalizeWhitespace } from './import-table';

const SUPPORTED_CRS_PATTERN = /\b(CRS:?84|4326|4258|27700)$/i;

const featureCollectionSchema = z.object({
  features: z.array(z.unknown()),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
});

const featureSchema = z.object({
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const ordinateSchema = z.union([z.number(), z.string()]).transform(String);
const positionSchema = z.tuple([ordinateSchema, ordinateSchema], z.unknown());
/** GIS tools often export a point as a MultiPoint with one member. */
const pointSchema = z.union([
  positionSchema,
  z.tuple([positionSchema]).transform(([only]) => only),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(importMessages.jsonInvalid(String(error)));
  }
}

function formatProperty(value: unknown): string {
  if (value === null || value === undefined) return '';
  return normalizeWhitespace(typeof value === 'string' ? value : JSON.stringify(value));
}

function readGeometry({ geometry }: Feature): Pick<ImportRow, 'point' | 'rejectionReason'> {
  if (!geometry) return {};
  const point = pointSchema.safeParse(geometry.coordinates).data;
  if (point) return { point: [point[0], point[1]] };
  return {
    rejectionReason:
      geometry.type === 'Point'
        ? importMessages.positionMissing
        : importMessages.geometryUnsupported(geometry.type),
  };
}

export function readGeoJson(text: string): ImportTable {
  const collection = featureCollectionSchema.safeParse(parseJson(text)).data;
  if (!collection) throw new ImportError(importMessages.featureCollectionMissing);
  const crsName = collection.crs?.properties.name;
  if (crsName && !SUPPORTED_CRS_PATTERN.test(crsName)) {
    throw new ImportError(importMessages.coordinateSystemUnsupported(crsName));
  }

  const features = collection.features.map((feature) => featureSchema.safeParse(feature).data);
  const columns = [
    ...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {}))),
  ];
  const rows = features.map((feature, index) => ({
    label: importMessages.feature(index + 1),
    values: columns.map((column) => formatProperty(feature?.properties?.[column])),
    ...(feature ? readGeometry(feature) : { rejectionReason: importMessages.notAFeature }),
  }));
  return { columns, rows };
}
