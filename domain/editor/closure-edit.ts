import type { StreetClosure } from '../schemas/street-closure';
import { mergeEdit } from './plan-edit';

const FIELDS = ['polyline', 'reason', 'expiresAt'] as const;
export type ClosureField = (typeof FIELDS)[number];

export interface ClosureEdit {
  /** What the editor saw when they began. Null for a new closure. */
  base: StreetClosure | null;
  edited: StreetClosure;
}

/** Someone else has changed the same fields since the edit began. Nothing was saved. */
export interface ClosureConflict {
  /** Null when the street has been reopened. */
  current: StreetClosure | null;
  fields: ClosureField[];
  /** The closure to save over `current` for each choice. Null leaves the street open. */
  versions: { mine: StreetClosure; theirs: StreetClosure | null };
}

/** Returns the conflict, or the closure to store. Both are null when there is nothing to change. */
export function planClosureEdit(
  { base, edited }: ClosureEdit,
  current: StreetClosure | null,
): { conflict: ClosureConflict | null; closure: StreetClosure | null } {
  if (!base) return { conflict: null, closure: edited };
  if (!current) {
    const versions = { mine: edited, theirs: null };
    return { conflict: { current, fields: [], versions }, closure: null };
  }

  const merge = mergeEdit({ base, edited }, current, FIELDS);
  const applyStreetName = (closure: StreetClosure) => ({
    ...closure,
    streetName: (closure.polyline === current.polyline ? current : edited).streetName,
  });
  const mine = applyStreetName(merge.versions.mine);
  const fields = merge.conflictingFields;
  if (fields.length === 0) return { conflict: null, closure: merge.hasChanges ? mine : null };
  const versions = { mine, theirs: applyStreetName(merge.versions.theirs) };
  return { conflict: { current, fields, versions }, closure: null };
}
