import type { FieldName } from '@domain/editor/feature-fields';
import { formatCount } from '@domain/import/import-messages';
import type { ImportConflict } from '@domain/import/plan-row';
import type { UndoPlan } from '@domain/import/plan-undo';
import { countChanges, type ImportProgress } from '@domain/import/run-import';
import type { FeatureImport, FeatureImportRecord } from '@domain/schemas/editor';
import type { FeatureType } from '@domain/schemas/feature';

import { EDITOR_STRINGS, formatQuantity } from './editor';

const getNoun = (type: FeatureType | null) => (type ? EDITOR_STRINGS.typeNouns[type] : 'feature');

const formatFeatures = (count: number, type: FeatureType | null) =>
  formatQuantity(count, getNoun(type));

const STATE_LABELS: Record<FeatureImport['state'], string | null> = {
  importing: 'Not finished',
  complete: null,
  undoing: 'Partly undone',
  undone: 'Undone',
};

function describeCounts({ type, featureCount, changedCount, removedCount }: FeatureImportRecord) {
  if (changedCount + removedCount === 0) {
    return featureCount > 0
      ? `${formatFeatures(featureCount, type)} added`
      : 'No changes to the map';
  }
  return `${formatCount(featureCount)}\u00A0new, ${formatCount(changedCount)}\u00A0changed, ${formatCount(removedCount)}\u00A0gone`;
}

function describeEdit(fieldNames: readonly FieldName[], isActive: boolean): string {
  if (fieldNames.includes('active') && !isActive) return 'Made inactive';
  return fieldNames.join() === 'position' ? 'Moved' : 'Changed';
}

function describeConflict(conflict: ImportConflict, editorName: string | null): string {
  const { kind, lookUp, fieldNames, mapFields, defaultChoice } = conflict;
  if (lookUp?.isStreetOnly) {
    return `For “${lookUp.address}”, only ${lookUp.placeName} was found. Move its pin after importing.`;
  }
  if (lookUp)
    return `The row has no position. “${lookUp.address}” was found at ${lookUp.placeName}.`;
  const author = editorName ?? EDITOR_STRINGS.authors.unknown;
  if (kind === 'deleted') {
    return `Deleted by ${author}, and ${defaultChoice ? 'still' : 'now different'} in the file`;
  }
  const edit = `${describeEdit(fieldNames, mapFields.active)} by ${author}`;
  if (kind === 'gone') return `${edit}, and now gone from the file`;
  return editorName ? `${edit}, and different in the file` : 'The map and the file differ';
}

function describeUndo({ record, changes, retainedCount }: UndoPlan): string {
  const { added, changed, removed } = countChanges(changes);
  const { type, fileName } = record;
  const effects = [
    removed > 0 && `removes ${formatFeatures(removed, type)}`,
    changed > 0 && `reverses its changes to ${formatFeatures(changed, type)}`,
    added > 0 && `puts back ${formatFeatures(added, type)}`,
  ].filter(Boolean);
  const summary = effects.join(', ').replace(/, (?!.*, )/, ' and ') || 'changes nothing on the map';
  const editorChanges =
    retainedCount > 0
      ? `It keeps ${formatFeatures(retainedCount, type)} that editors have changed.`
      : 'Editors’ changes are kept.';
  return `Undoing ${fileName} ${summary}. ${editorChanges}`;
}

export const IMPORT_STRINGS = {
  title: 'Import',
  describeCounts,
  start: {
    title: 'Add or update from a file',
    message:
      'Choose a CSV or GeoJSON file with positions or addresses. You’ll see what is new, changed and gone before the map changes.',
    chooseFile: 'Choose a file',
    unreadable: 'That file can’t be imported',
  },
  settings: {
    typeQuestion: 'What does this file list?',
    types: {
      cctv: { title: 'Cameras', subtitle: 'CCTV that watches the street' },
      light: { title: 'Street lights', subtitle: 'Lamps that light the way' },
      guardian: { title: 'Guardians', subtitle: 'People on duty, such as street pastors' },
      safe_space: { title: 'Safe spaces', subtitle: 'Places where a walker can get help' },
    },
    describeRowCount: (count: number) =>
      `It has ${formatQuantity(count, 'row')}. You can choose which to import next.`,
    typeTitle: 'Import the rows as',
    source: 'This file replaces',
    newList: 'Nothing, it’s a new list',
  },
  filter: {
    title: 'Rows to import',
    describeEveryRow: (count: number) => `All ${formatQuantity(count, 'row')}`,
    describeColumn: (column: string) => `By ${column}`,
    emptyValue: '(empty)',
    excludedWords: 'Leave out names with these words',
    excludedWordsExample: 'For example: lift, stairwell',
  },
  preview: {
    describeTitle: (type: FeatureType | null, isUpdate: boolean) =>
      `${isUpdate || !type ? 'Update' : 'Add'} ${getNoun(type)}s`,
    kinds: { added: 'New', changed: 'Changed', removed: 'Gone' },
    listTitles: { added: 'To add', changed: 'To change', removed: 'To remove' },
    describeUnchanged: (count: number, fileName?: string) =>
      `${formatCount(count)} ${count === 1 ? 'is' : 'are'} ${fileName ? `the same as in ${fileName}` : 'already on the map'}`,
    describeRejected: (count: number) => `${formatQuantity(count, 'row')} can’t be imported`,
    describeMostlyGone: (fileName: string) => `Most of ${fileName} would be removed`,
    mostlyGoneMessage:
      'Check the rows to import. If this file only adds to that one, import it as a new list.',
    describeMove: (distanceM: number) =>
      `Moved ${formatCount(Math.max(1, Math.round(distanceM)))}\u00A0m`,
    describeFieldChange: (label: string, before: string, after: string) =>
      `${label}: ${after} (was ${before})`,
    mapLabel: 'Map of the features to add',
    rejectedTitle: 'Rows that can’t be imported',
    describeShowMore: (count: number) => `Show more (${formatCount(count)} left)`,
    describeAdd: (count: number, type: FeatureType | null) => `Add ${formatFeatures(count, type)}`,
    describeApply: (count: number) => `Apply ${formatQuantity(count, 'change')}`,
    describeUndecided: (count: number) => `${formatQuantity(count, 'decision')} to make`,
    link: 'Save as the latest file',
    nothingToChange: 'Nothing to change',
    planFailedTitle: 'This can’t be imported',
    interruptedTitle: 'The import stopped',
    interruptedMessage:
      'The connection was lost, or someone changed the map meanwhile. What was saved is kept, and this shows what is left.',
  },
  conflicts: {
    title: 'Needs a decision',
    locatedTitle: 'Check these positions',
    locatedMapLabel: 'Map of the addresses that were found',
    deletedTitle: 'Deleted from the map',
    describeConflict,
    onMap: 'On the map',
    inFile: 'In the file',
    choices: {
      edited: { keep: 'Keep the map’s', accept: 'Use the file’s' },
      gone: { keep: 'Keep it', accept: 'Remove it' },
      deleted: { keep: 'Leave it off', accept: 'Add it back' },
      located: { keep: 'Skip it', accept: 'Add it there' },
    },
    bulkLabel: 'Decide them all',
    bulkChoices: { keep: 'Keep all as they are', accept: 'Follow the file' },
    bulkLocatedChoices: { keep: 'Skip them all', accept: 'Add them all' },
  },
  progress: {
    importing: 'Importing…',
    undoing: 'Undoing the import…',
    describeCount: ({ doneCount, totalCount }: ImportProgress) =>
      `${formatCount(doneCount)} of ${formatCount(totalCount)}`,
    keepOpen: 'Keep Waylight open until this finishes.',
  },
  result: {
    message: 'The map is up to date, and the next route uses it.',
    viewMap: 'See the map',
    chooseAnother: 'Import another file',
  },
  history: {
    title: 'Past imports',
    states: STATE_LABELS,
    replaced: 'Replaced',
    describeAuthor: (state: FeatureImport['state'], editorName: string) =>
      `${state === 'undone' || state === 'undoing' ? 'Undone' : 'Imported'} by ${editorName}`,
    resumeHint: 'To finish an import, choose the same file again.',
    undo: 'Undo',
    describeUndoLabel: (fileName: string) => `Undo ${fileName}`,
    undoTitle: 'Undo this import?',
    describeUndo,
    undoConfirm: 'Undo import',
    undone: 'Import undone',
    alreadyChanged: 'Someone has already undone or replaced that import.',
    undoStoppedTitle: 'The undo stopped',
    undoStoppedMessage:
      'The connection was lost, or someone changed the map meanwhile. Undo again to finish.',
  },
};
