import { z } from 'zod';

import { iterateInSteps, mapInSteps, type Steps } from '../incremental-task';
import {
  MAX_IMPORT_JSON_CONTAINER_COUNT,
  MAX_IMPORT_JSON_DEPTH,
  MAX_IMPORT_VALUE_COUNT,
} from '../limits';
import { importMessages } from './import-messages';
import {
  assertTableSize,
  ImportError,
  type ImportRow,
  type ImportTable,
  normalizeWhitespace,
} from './import-table';

const CHARACTERS_PER_STEP = 20_000;
const SUPPORTED_CRS_PATTERN = /\b(CRS:?84|4326|4258|27700)$/i;

const featureCollectionSchema = z.object({
  features: z.custom<unknown[]>(Array.isArray),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
});

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
  properties: z
    .custom<Record<string, unknown>>((value) => typeof value === 'object' && !Array.isArray(value))
    .nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const ordinateSchema = z.union([z.number(), z.string()]).transform(String);
const positionSchema = z.tuple([ordinateSchema, ordinateSchema], z.unknown());
/** GIS tools often export a point as a MultiPoint with one member. */
const pointSchema = z.union([
  positionSchema,
  z.tuple([positionSchema]).transform(([only]) => only),
]);

/** Refuses what would exhaust the stack or the memory, before `JSON.parse` builds it. */
function* assertJsonSize(text: string): Steps<void> {
  let depth = 0;
  let containerCount = 0;
  let commaCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    if (index % CHARACTERS_PER_STEP === 0) yield;
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += character === '\\' ? 1 : 0;
    else if (character === ',') commaCount += 1;
    else if (character === '}' || character === ']') depth -= 1;
    else if (character === '{' || character === '[') {
      depth += 1;
      containerCount += 1;
      if (depth > MAX_IMPORT_JSON_DEPTH) throw new ImportError(importMessages.jsonTooDeep);
    }
  }
  if (containerCount > MAX_IMPORT_JSON_CONTAINER_COUNT) {
    throw new ImportError(importMessages.jsonTooLarge);
  }
  if (commaCount > MAX_IMPORT_VALUE_COUNT) throw new ImportError(importMessages.tooManyRows);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(importMessages.describeInvalidJson(String(error)));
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
        : importMessages.describeUnsupportedGeometry(geometry.type),
  };
}

export function* readGeoJson(text: string): Steps<ImportTable> {
  yield* assertJsonSize(text);
  yield;
  const collection = featureCollectionSchema.safeParse(parseJson(text)).data;
  if (!collection) throw new ImportError(importMessages.featureCollectionMissing);
  const crsName = collection.crs?.properties.name;
  if (crsName && !SUPPORTED_CRS_PATTERN.test(crsName)) {
    throw new ImportError(importMessages.describeUnsupportedCoordinateSystem(crsName));
  }

  assertTableSize(collection.features.length, 0);
  const features = yield* mapInSteps(
    collection.features,
    (feature) => featureSchema.safeParse(feature).data,
  );
  // The id member of a feature counts as a property, unless one has that name.
  const propertyLists = yield* mapInSteps(features, (feature): Record<string, unknown> => {
    const id = feature?.id;
    return id === undefined ? (feature?.properties ?? {}) : { id, ...feature?.properties };
  });
  const columnSet = new Set<string>();
  yield* iterateInSteps(propertyLists, (properties) => {
    for (const name in properties) assertTableSize(features.length, columnSet.add(name).size);
  });
  const columns = [...columnSet];
  const rows = yield* mapInSteps(features, (feature, index) => ({
    label: importMessages.describeFeature(index + 1),
    values: columns.map((column) => formatProperty(propertyLists[index]?.[column])),
    ...(feature ? readGeometry(feature) : { rejectionReason: importMessages.notAFeature }),
  }));
  return { columns, rows };
}
