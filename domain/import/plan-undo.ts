import { listChangedFields, mergeFields } from '../editor/feature-fields';
import type { FeatureImport, UndoLogEntry } from '../schemas/editor';
import type { SafetyFeature } from '../schemas/feature';
import { createFeatureTracker, type ImportHistory } from './import-history';
import { createChange, type FeatureChange, isEdited, readState } from './plan-row';

export interface UndoPlan {
  record: FeatureImport;
  changes: FeatureChange[];
  /** Features that the import added, and that stay because an editor has changed them. */
  retainedCount: number;
}

/** Reverses one write, except in what an editor or another import has changed since. */
function revertEntry(feature: SafetyFeature, { before, after }: UndoLogEntry): SafetyFeature {
  if (feature.importId !== after.importId) return feature;
  const deleted = feature.deleted === after.deleted ? before.deleted : feature.deleted;
  const fields = deleted ? null : mergeFields(after, feature, before).fields;
  return {
    ...feature,
    ...fields,
    deleted,
    importId: before.importId,
    importedRow: before.importedRow,
  };
}

function hasEffect({ before, after }: FeatureChange): boolean {
  return (
    before?.importId !== after.importId ||
    before.deleted !== after.deleted ||
    listChangedFields(before, after).length > 0
  );
}

/** `undoLog` is in the order of writing. Planning again after an interruption gives what is left. */
export function planUndo(
  record: FeatureImport,
  undoLog: readonly UndoLogEntry[],
  { features, imports }: ImportHistory,
): UndoPlan {
  const trackFeature = createFeatureTracker(imports);
  const undoneIds = new Set(imports.flatMap(({ id, state }) => (state === 'undone' ? [id] : [])));
  const entriesById = new Map<string, UndoLogEntry[]>();
  for (const entry of undoLog)
    entriesById.set(entry.id, [entry, ...(entriesById.get(entry.id) ?? [])]);

  const retainedChanges: FeatureChange[] = [];
  const otherChanges: FeatureChange[] = [];
  for (const stored of features) {
    const entries = entriesById.get(stored.id) ?? [];
    if (entries.length === 0 && stored.importId !== record.id) continue;
    const reverted = entries.reduce(revertEntry, stored);
    const state = readState(reverted);
    const isAddition = state.importId === record.id || undoneIds.has(state.importId ?? '');
    if (!isAddition) {
      otherChanges.push(createChange(stored, state));
    } else if (!state.deleted && isEdited(trackFeature(reverted))) {
      retainedChanges.push(createChange(stored, { ...state, importId: null }));
    } else {
      otherChanges.push(createChange(stored, { deleted: true, importId: null }));
    }
  }
  // Without `importedRow`, an edit shows only by being later than the record, which the first
  // batch rewrites. The kept features therefore go first.
  const changes = [...retainedChanges, ...otherChanges.filter(hasEffect)];
  return { record, changes, retainedCount: retainedChanges.length };
}
