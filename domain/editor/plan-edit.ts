import type { AreaBoundary, FeatureFields, Polygon, SafetyFeature } from '../schemas/feature';
import { type FieldName, listChangedFields, mergeFields } from './feature-fields';

/** `base` is what the editor saw when they began, and `edited` is what they want to save. */
export interface Edit<Value> {
  base: Value;
  edited: Value;
}

/** A three-way merge of the `fields` of a record whose values are primitives. */
export function mergeEdit<Value extends object, Field extends keyof Value>(
  { base, edited }: Edit<Value>,
  current: Value,
  fields: readonly Field[],
) {
  const changedFields = fields.filter(
    (field) => edited[field] !== base[field] && edited[field] !== current[field],
  );
  const conflictingFields = changedFields.filter((field) => current[field] !== base[field]);
  const applyChanges = (names: Field[]): Value =>
    names.reduce((value, field) => ({ ...value, [field]: edited[field] }), current);
  return {
    hasChanges: changedFields.length > 0,
    conflictingFields,
    /** `current` with the edit applied, and the chosen version of each conflicting field. */
    versions: {
      mine: applyChanges(changedFields),
      theirs: applyChanges(changedFields.filter((field) => !conflictingFields.includes(field))),
    },
  };
}

/** Someone else has changed the same fields since the edit began. Nothing was saved. */
export interface FeatureConflict {
  current: SafetyFeature;
  fieldNames: FieldName[];
}

/** Returns the conflict, or the stored fields with only the editor's changes applied. */
export function planFeatureEdit(
  { base, edited }: Edit<FeatureFields>,
  current: SafetyFeature,
): { conflict: FeatureConflict | null; fields: FeatureFields | null } {
  const { fields, conflictingFields: fieldNames } = mergeFields(base, current, edited);
  if (fieldNames.length > 0) return { conflict: { current, fieldNames }, fields: null };
  return { conflict: null, fields: listChangedFields(current, fields).length > 0 ? fields : null };
}

export interface BoundaryEdit {
  /** Null when the town had no boundary. */
  base: Polygon | null;
  edited: Polygon;
}

const isSamePolygon = (first: Polygon, second: Polygon | null) =>
  JSON.stringify(first.coordinates) === JSON.stringify(second?.coordinates);

/** `unchanged` covers a repeated save whose response was lost. */
export function planBoundaryEdit(
  { base, edited }: BoundaryEdit,
  current: AreaBoundary | null,
): 'save' | 'unchanged' | 'conflict' {
  if (!current) return 'save';
  if (isSamePolygon(current.polygon, edited)) return 'unchanged';
  return isSamePolygon(current.polygon, base) ? 'save' : 'conflict';
}
