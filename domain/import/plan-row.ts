import {
  copyFields,
  type FieldName,
  listChangedFields,
  mergeFields,
  pickFields,
} from '../editor/feature-fields';
import { calculatePlanarDistanceM, type Coordinates } from '../geometry/coordinates';
import type { FeatureState } from '../schemas/editor';
import type { FeatureFields, SafetyFeature } from '../schemas/feature';
import { encodeRow, type TrackedFeature } from './import-history';
import { DEFAULT_FEATURE_NAMES } from './import-messages';
import type { ParsedRow } from './parse-features';

/** One document to write. `linked` changes nothing on the map, only the feature's source or row. */
export interface FeatureChange {
  kind: 'added' | 'changed' | 'removed' | 'linked';
  id: string;
  before: SafetyFeature | null;
  after: FeatureState;
}

export type ConflictChoice = 'keep' | 'accept';

/** A row or a feature for which the editor chooses between the map (`keep`) and the file. */
export interface ImportConflict {
  /** Includes `kind`, so that a choice does not carry over to another question about the feature. */
  id: string;
  /**
   * `edited`: an editor and the file changed the same field. `gone`: an edited feature has left the
   * file. `deleted`: an editor deleted a feature that the file lists. `located`: see `lookUp`.
   */
  kind: 'edited' | 'gone' | 'deleted' | 'located';
  /** The feature on the map and in the file. Each falls back to the nearest state that is known. */
  mapFields: FeatureFields;
  fileFields: FeatureFields;
  fieldNames: FieldName[];
  editorId: string | null;
  lookUp?: ParsedRow['lookUp'];
  /** Null when the editor must choose. */
  defaultChoice: ConflictChoice | null;
  changes: Record<ConflictChoice, FeatureChange | null>;
}

/** Null when nothing needs to be written. */
export type RowOutcome = FeatureChange | ImportConflict | null;

const MIN_MOVE_M = 1;
/** Half of the fourth decimal place, and a margin for floating-point error. */
const MAX_ROUNDING_DEGREES = 0.0000501;

/** False when `to` is only `from` saved with fewer decimal places, down to four. */
function isPositionChanged(from: Coordinates, to: Coordinates): boolean {
  const isRounded = (['lat', 'lon'] as const).every(
    (axis) =>
      to[axis] === Number(to[axis].toFixed(4)) &&
      Math.abs(to[axis] - from[axis]) <= MAX_ROUNDING_DEGREES,
  );
  return !isRounded && calculatePlanarDistanceM(from, to) >= MIN_MOVE_M;
}

export function readState(feature: SafetyFeature): FeatureState {
  const { deleted, importId, importedRow = null } = feature;
  return { ...pickFields(feature), deleted, importId, importedRow };
}

export function createChange(before: SafetyFeature, changes: Partial<FeatureState>): FeatureChange {
  const after = { ...readState(before), ...changes };
  const change = { id: before.id, before, after };
  if (before.deleted !== after.deleted)
    return { ...change, kind: after.deleted ? 'removed' : 'added' };
  return { ...change, kind: listChangedFields(before, after).length > 0 ? 'changed' : 'linked' };
}

export function planNewRow(
  { feature, lookUp }: ParsedRow,
  id: string,
  importId: string,
): RowOutcome {
  const after = { ...feature, deleted: false, importId, importedRow: encodeRow(feature) };
  const addition: FeatureChange = { kind: 'added', id, before: null, after };
  if (!lookUp) return addition;
  return {
    id: `located ${id}`,
    kind: 'located',
    mapFields: feature,
    fileFields: feature,
    fieldNames: [],
    editorId: null,
    lookUp,
    defaultChoice: null,
    changes: { keep: null, accept: addition },
  };
}

/** A file fills the blank fields of a feature from elsewhere, and conflicts with the others. */
function createBlankBase({ type, lat, lon }: FeatureFields): FeatureFields {
  const name = DEFAULT_FEATURE_NAMES[type];
  return { type, name, lat, lon, openingHours: null, phone: null, active: true, note: null };
}

/** Returns the fields that the feature and the row both derive from, or null when unknown. */
function findMergeBase(row: ParsedRow, feature: TrackedFeature, isOwn: boolean) {
  const { lastRow, sourceId, isIdentifiedByPosition } = feature;
  if (row.featureId) return isOwn ? lastRow : null;
  if (isOwn || isIdentifiedByPosition) return lastRow;
  return (sourceId === null && lastRow) || createBlankBase(row.feature);
}

export function planMatchedRow(
  row: ParsedRow,
  feature: TrackedFeature,
  { importId, isOwn }: { importId: string; isOwn: boolean },
): RowOutcome {
  const { stored, identity, lastRow, editorId } = feature;
  const hasMoved = isPositionChanged(identity, row.feature);
  // An export describes the map itself, so it is compared exactly and does not become the source.
  const isExported = row.featureId !== undefined && !isOwn;
  const fileFields =
    hasMoved || isExported ? row.feature : copyFields(row.feature, identity, ['position']);
  const isRowUnchanged = lastRow !== null && listChangedFields(lastRow, fileFields).length === 0;
  const isLinked = isExported || (isOwn && isRowUnchanged && !feature.isIdentifiedByPosition);

  function createUpdate(changes: Partial<FeatureState>): FeatureChange | null {
    const link = isExported ? {} : { importId, importedRow: encodeRow(fileFields) };
    const change = createChange(stored, { ...changes, ...link });
    return change.kind === 'linked' && isLinked ? null : change;
  }
  const conflict = { mapFields: stored, fileFields, editorId, defaultChoice: null };

  if (stored.deleted) {
    return {
      ...conflict,
      id: `deleted ${stored.id}`,
      kind: 'deleted',
      fieldNames: [],
      defaultChoice: isRowUnchanged || !lastRow || isExported ? 'keep' : null,
      changes: {
        keep: isLinked ? null : createUpdate({}),
        accept: createUpdate({ ...fileFields, deleted: false }),
      },
    };
  }
  if (isLinked && !isExported) return null;

  const base = findMergeBase(row, feature, isOwn);
  const merge = mergeFields(base, stored, fileFields);
  // No editor can change an asset id, and a move to a looked-up position needs confirming.
  const fields = copyFields(merge.fields, fileFields, fileFields.assetId ? ['assetId'] : []);
  const fieldNames = merge.conflictingFields.filter((name) => name !== 'assetId');
  if (row.lookUp && hasMoved && !fieldNames.includes('position')) fieldNames.push('position');
  if (fieldNames.length === 0) return createUpdate(fields);
  return {
    ...conflict,
    id: `edited ${stored.id}`,
    kind: 'edited',
    fieldNames,
    lookUp: row.lookUp,
    changes: {
      keep: createUpdate(copyFields(fields, stored, fieldNames)),
      accept: createUpdate(copyFields(fields, fileFields, fieldNames)),
    },
  };
}

export function isEdited({ stored, lastRow }: TrackedFeature): boolean {
  return lastRow === null || listChangedFields(lastRow, stored).length > 0;
}

/** Plans a feature of the source that no row matches. */
export function planMissingFeature(feature: TrackedFeature): RowOutcome {
  const { stored, identity, editorId } = feature;
  if (stored.deleted) return null;
  const removal = createChange(stored, { deleted: true, importId: null });
  if (!isEdited(feature)) return removal;
  return {
    id: `gone ${stored.id}`,
    kind: 'gone',
    mapFields: stored,
    fileFields: identity,
    fieldNames: feature.lastRow ? listChangedFields(feature.lastRow, stored) : [],
    editorId,
    defaultChoice: null,
    changes: { keep: createChange(stored, { importId: null }), accept: removal },
  };
}
