import {
  type FeatureImport,
  type FeatureImportRecord,
  MAX_IMPORT_FILE_NAME_LENGTH,
} from '../schemas/editor';
import type { MapFeature } from '../schemas/feature';

/** Each write stores its features and the import's record atomically. */
export interface ImportWriter {
  /** Most recently changed first. */
  listImports(): Promise<FeatureImport[]>;
  /** Rejects rather than overwrite a feature, unless that feature's import was undone. */
  addImportedFeatures(record: FeatureImportRecord, features: readonly MapFeature[]): Promise<void>;
}

export interface ImportRemover {
  /** Returns the features of an import that are not deleted. */
  listImportedFeatureIds(importId: string): Promise<string[]>;
  /** Turns the features into tombstones without an `importId`, and stores `record` atomically. */
  removeImportedFeatures(record: FeatureImportRecord, featureIds: readonly string[]): Promise<void>;
}

export interface ImportProgress {
  doneCount: number;
  totalCount: number;
}

type ProgressListener = (progress: ImportProgress) => void;

const BATCH_SIZE = 250;

/** Writes at least one batch, so that the record reaches its final state even with no items. */
async function writeInBatches<Item>(
  items: readonly Item[],
  writeBatch: (batch: Item[], progress: ImportProgress) => Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = items.length;
  let doneCount = 0;
  onProgress({ doneCount, totalCount });
  do {
    const batch = items.slice(doneCount, doneCount + BATCH_SIZE);
    doneCount += batch.length;
    await writeBatch(batch, { doneCount, totalCount });
    onProgress({ doneCount, totalCount });
  } while (doneCount < totalCount);
}

/**
 * Adds `additions` and returns the import's record. An interrupted import of the same file and type
 * is continued under its own id, so that one undo removes both parts.
 */
export async function runImport(
  writer: ImportWriter,
  source: Pick<FeatureImport, 'id' | 'fileName' | 'type'>,
  additions: readonly MapFeature[],
  onProgress: ProgressListener,
): Promise<FeatureImportRecord> {
  const { type } = source;
  const fileName = source.fileName.slice(0, MAX_IMPORT_FILE_NAME_LENGTH);
  const interrupted = (await writer.listImports()).find(
    (past) => past.state === 'importing' && past.fileName === fileName && past.type === type,
  );
  const createRecord = (doneCount: number): FeatureImportRecord => ({
    id: interrupted?.id ?? source.id,
    fileName,
    type,
    featureCount: (interrupted?.featureCount ?? 0) + doneCount,
    state: doneCount === additions.length ? 'complete' : 'importing',
  });

  await writeInBatches(
    additions,
    (batch, { doneCount }) => writer.addImportedFeatures(createRecord(doneCount), batch),
    onProgress,
  );
  return createRecord(additions.length);
}

/** Removes every feature that the import added. It can be run again after an interruption. */
export async function undoImport(
  remover: ImportRemover,
  record: FeatureImportRecord,
  onProgress: ProgressListener,
): Promise<void> {
  await writeInBatches(
    await remover.listImportedFeatureIds(record.id),
    (batch, { doneCount, totalCount }) =>
      remover.removeImportedFeatures(
        { ...record, state: doneCount === totalCount ? 'undone' : 'undoing' },
        batch,
      ),
    onProgress,
  );
}
