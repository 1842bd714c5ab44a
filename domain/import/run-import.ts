import { pickFields } from '../editor/feature-fields';
import {
  type FeatureImportRecord,
  featureImportRecordSchema,
  featureStateSchema,
  type UndoLogEntry,
  undoLogSchema,
} from '../schemas/editor';
import { type FeatureChange, readState } from './plan-row';
import type { UndoPlan } from './plan-undo';

/** Documents in their stored form. The writer adds `updatedBy` and `updatedAt`, except to the log. */
export interface ImportBatch {
  importId: string;
  record: object;
  undoLog: { id: string; document: object } | null;
  /** Each is merged into its document, whose `revision` must be one less. */
  features: { id: string; document: { revision: number } }[];
}

export interface ImportWriter {
  /** Writes all of `batch` or none. Rejects when a feature has changed since it was planned. */
  writeImportBatch(batch: ImportBatch): Promise<void>;
}

export interface ImportProgress {
  doneCount: number;
  totalCount: number;
}

type ProgressListener = (progress: ImportProgress) => void;

/** Keeps a batch's undo log within the 1 MiB of a Firestore document. */
const BATCH_SIZE = 200;

export function countChanges(changes: readonly FeatureChange[]) {
  const counts = { added: 0, changed: 0, removed: 0, linked: 0 };
  for (const { kind } of changes) counts[kind] += 1;
  return counts;
}

function encodeBatch(
  record: FeatureImportRecord,
  changes: readonly FeatureChange[],
  undoLog: UndoLogEntry[] = [],
): ImportBatch {
  const { id: importId, ...storedRecord } = featureImportRecordSchema.encode(record);
  return {
    importId,
    record: storedRecord,
    undoLog:
      undoLog.length > 0
        ? {
            id: String(record.batchCount),
            document: undoLogSchema.encode({ batchNumber: record.batchCount, entries: undoLog }),
          }
        : null,
    features: changes.map(({ id, before, after }) => ({
      id,
      document: { ...featureStateSchema.encode(after), revision: (before?.revision ?? 0) + 1 },
    })),
  };
}

/** An addition needs no entry, because its `importId` identifies it. */
function createLogEntries(changes: readonly FeatureChange[]): UndoLogEntry[] {
  return changes.flatMap(({ id, before, after }) => {
    if (!before) return [];
    const { deleted, importId } = after;
    return [{ id, before: readState(before), after: { ...pickFields(after), deleted, importId } }];
  });
}

/** Writes at least one batch, so that the record reaches its final state even with no changes. */
async function writeInBatches(
  changes: readonly FeatureChange[],
  writeBatch: (batch: FeatureChange[], isLast: boolean) => Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = changes.length;
  let doneCount = 0;
  onProgress({ doneCount, totalCount });
  do {
    const batch = changes.slice(doneCount, doneCount + BATCH_SIZE);
    doneCount += batch.length;
    await writeBatch(batch, doneCount === totalCount);
    onProgress({ doneCount, totalCount });
  } while (doneCount < totalCount);
}

/** Writes `changes` and returns the import's final record. */
export async function runImport(
  writer: ImportWriter,
  initialRecord: FeatureImportRecord,
  changes: readonly FeatureChange[],
  onProgress: ProgressListener,
): Promise<FeatureImportRecord> {
  let record = initialRecord;
  function writeBatch(batch: FeatureChange[], isLast: boolean) {
    const counts = countChanges(batch);
    record = {
      ...record,
      featureCount: record.featureCount + counts.added,
      changedCount: record.changedCount + counts.changed,
      removedCount: record.removedCount + counts.removed,
      batchCount: record.batchCount + 1,
      state: isLast ? 'complete' : 'importing',
    };
    return writer.writeImportBatch(encodeBatch(record, batch, createLogEntries(batch)));
  }
  await writeInBatches(changes, writeBatch, onProgress);
  return record;
}

export function undoImport(
  writer: ImportWriter,
  { record, changes }: UndoPlan,
  onProgress: ProgressListener,
): Promise<void> {
  const writeBatch = (batch: FeatureChange[], isLast: boolean) =>
    writer.writeImportBatch(
      encodeBatch({ ...record, state: isLast ? 'undone' : 'undoing' }, batch),
    );
  return writeInBatches(changes, writeBatch, onProgress);
}
