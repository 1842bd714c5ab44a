import { calculatePlanarDistanceM } from '../geometry/coordinates';
import { normalizeWhitespace } from '../import/import-table';
import type { FeatureFields, FeatureType, OpeningHours } from '../schemas/feature';

/** The units in which changes are compared and merged. `position` is `lat` and `lon` together. */
const FIELD_NAMES = [
  'type',
  'name',
  'position',
  'openingHours',
  'hoursExceptions',
  'phone',
  'active',
  'note',
  'assetId',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** Covers the rounding of coordinates in the form and in the phone's cache. */
const POSITION_TOLERANCE_M = 0.1;

export function canHaveHours(type: FeatureType): boolean {
  return type === 'safe_space' || type === 'guardian';
}

/** Returns only the fields of `feature`, with no `undefined`, which Firestore refuses. */
export function pickFields(feature: FeatureFields): FeatureFields {
  const { type, name, lat, lon, openingHours, phone, active, note, assetId = null } = feature;
  const { hoursExceptions = null } = feature;
  return { type, name, lat, lon, openingHours, hoursExceptions, phone, active, note, assetId };
}

const createHoursKey = (hours: OpeningHours | null) =>
  hours?.map((periods) => periods.map(String).sort().join()).join(';');

const createExceptionsKey = ({ hoursExceptions }: FeatureFields) =>
  hoursExceptions?.map(({ date, periods }) => [date, periods]).join(';');

const createTextKey = (text?: string | null) => normalizeWhitespace(text ?? '').normalize('NFC');

function isFieldEqual(name: FieldName, first: FeatureFields, second: FeatureFields): boolean {
  switch (name) {
    case 'position':
      return calculatePlanarDistanceM(first, second) <= POSITION_TOLERANCE_M;
    case 'openingHours':
      return createHoursKey(first.openingHours) === createHoursKey(second.openingHours);
    case 'hoursExceptions':
      return createExceptionsKey(first) === createExceptionsKey(second);
    case 'type':
    case 'active':
      return first[name] === second[name];
    default:
      return (
        first[name] === second[name] || createTextKey(first[name]) === createTextKey(second[name])
      );
  }
}

export function listChangedFields(before: FeatureFields, after: FeatureFields): FieldName[] {
  return FIELD_NAMES.filter((name) => !isFieldEqual(name, before, after));
}

/** Returns the fields of `target`, with those in `names` taken from `source`. */
export function copyFields(
  target: FeatureFields,
  source: FeatureFields,
  names: readonly FieldName[],
): FeatureFields {
  const values = pickFields(source);
  return names.reduce(
    (fields, name) =>
      name === 'position'
        ? { ...fields, lat: values.lat, lon: values.lon }
        : { ...fields, [name]: values[name] },
    pickFields(target),
  );
}

export interface FieldMerge {
  /** `current` with the changes of `incoming` that do not conflict. */
  fields: FeatureFields;
  /** The fields that `current` and `incoming` have both changed, to different values. */
  conflictingFields: FieldName[];
}

/** A three-way merge. When `base` is unknown, every difference is a conflict. */
export function mergeFields(
  base: FeatureFields | null,
  current: FeatureFields,
  incoming: FeatureFields,
): FieldMerge {
  const differences = listChangedFields(current, incoming);
  if (!base) return { fields: pickFields(current), conflictingFields: differences };
  const changes = differences.filter((name) => !isFieldEqual(name, base, incoming));
  const conflictingFields = changes.filter((name) => !isFieldEqual(name, base, current));
  const mergedFields = changes.filter((name) => !conflictingFields.includes(name));
  return { fields: copyFields(current, incoming, mergedFields), conflictingFields };
}
