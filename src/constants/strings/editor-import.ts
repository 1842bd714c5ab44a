import { formatCount } from '@domain/import/import-messages';
import type { ImportProgress } from '@domain/import/run-import';
import type { FeatureImport } from '@domain/schemas/editor';
import type { FeatureType } from '@domain/schemas/feature';

import { EDITOR_STRINGS, formatQuantity } from './editor';

const formatFeatures = (count: number, type: FeatureType) =>
  formatQuantity(count, EDITOR_STRINGS.typeNouns[type]);

const STATE_LABELS: Record<FeatureImport['state'], string | null> = {
  importing: 'Not finished',
  complete: null,
  undoing: 'Partly undone',
  undone: 'Undone',
};

export const IMPORT_STRINGS = {
  title: 'Import',
  formatFeatures,
  start: {
    title: 'Add features from a file',
    message:
      'Choose a CSV or GeoJSON file with latitude and longitude, or British National Grid positions. You’ll see a preview before anything is added.',
    chooseFile: 'Choose a file',
    unreadable: 'That file can’t be imported',
  },
  preview: {
    title: 'Preview',
    typeLabel: 'Import the rows as',
    filterColumn: 'Rows to import',
    describeEveryRow: (count: number) => `All ${formatQuantity(count, 'row')}`,
    describeColumn: (column: string) => `By ${column}`,
    filterValue: 'With the value',
    describeValueOption: (value: string, count: number) =>
      `${value || '(empty)'} · ${formatCount(count)}`,
    mapLabel: 'Map of the features to add',
    toAdd: 'to add',
    skipped: 'added before',
    rejected: 'rejected',
    skippedHint:
      'Rows added before are left alone, even if an editor has since changed or deleted them.',
    additionsTitle: 'To add',
    rejectedTitle: 'Rejected rows',
    describeShowMore: (count: number) => `Show more (${formatCount(count)} left)`,
    describeAdd: (count: number, type: FeatureType) => `Add ${formatFeatures(count, type)}`,
    nothingToAdd: 'Nothing to add',
    limitTitle: 'Too many features',
    interruptedTitle: 'The import stopped',
    interruptedMessage:
      'The connection was lost or the change was refused. What was added is kept, and you can add the rest.',
  },
  progress: {
    importing: 'Importing…',
    undoing: 'Undoing the import…',
    describeCount: ({ doneCount, totalCount }: ImportProgress) =>
      `${formatCount(doneCount)} of ${formatCount(totalCount)}`,
    keepOpen: 'Keep Waylight open until this finishes.',
  },
  result: {
    describeTitle: (count: number, type: FeatureType) => `${formatFeatures(count, type)} added`,
    message: 'They’re on the map, and count from the next route.',
    viewMap: 'See the map',
    chooseAnother: 'Import another file',
  },
  history: {
    title: 'Past imports',
    states: STATE_LABELS,
    resumeHint: 'To finish an import, choose the same file again.',
    undo: 'Undo',
    describeUndoLabel: (fileName: string) => `Undo ${fileName}`,
    undoTitle: 'Undo this import?',
    describeUndoMessage: ({ featureCount, type, fileName }: FeatureImport) =>
      `This removes the ${formatFeatures(featureCount, type)} added from ${fileName}, including any that were edited since. You can import the file again.`,
    undoConfirm: 'Undo import',
    undone: 'Import undone',
    undoStoppedTitle: 'The undo stopped',
    undoStoppedMessage: 'The connection was lost or the change was refused. Undo again to finish.',
  },
};
