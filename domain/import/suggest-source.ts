import { calculatePlanarDistanceM } from '../geometry/coordinates';
import type { Steps } from '../incremental-task';
import type { FeatureImport, FeatureImportRecord } from '../schemas/editor';
import {
  getSourceId,
  type ImportHistory,
  listCurrentImports,
  trackFeatures,
} from './import-history';
import { MATCH_RADIUS_M, matchRows } from './match-rows';
import type { ParsedRow } from './parse-features';

type ImportSettings = Pick<FeatureImportRecord, 'fileName' | 'type' | 'filter'>;

/** Returns the imports that a file of `type` can update. */
export function listUpdatableImports({ imports }: ImportHistory, type: ImportSettings['type']) {
  return listCurrentImports(imports).filter((record) => record.type === type);
}

const createFilterKey = ({ filter }: Pick<FeatureImport, 'filter'>) =>
  JSON.stringify(filter?.conditions ?? []).toLowerCase();

/**
 * Returns the import that `rows` are probably a newer edition of: one that shares half of the
 * shorter list, or one of the same file name that shares a row or the filter.
 */
export function* suggestPreviousImport(
  rows: readonly ParsedRow[],
  settings: ImportSettings,
  history: ImportHistory,
): Steps<FeatureImport | null> {
  const candidates = listUpdatableImports(history, settings.type);
  if (candidates.length === 0) return null;
  const features = yield* trackFeatures(history);

  let best: { record: FeatureImport; sharedCount: number } | null = null;
  for (const record of candidates) {
    const ownFeatures = features.filter(({ sourceId }) => sourceId === getSourceId(record));
    const matches = yield* matchRows(rows, ownFeatures, () => true);
    // Unrelated files can both number their rows from 1, so an id alone is no evidence.
    const sharedCount = [...matches].filter(
      ([{ feature }, { identity }]) =>
        feature.name === identity.name ||
        calculatePlanarDistanceM(feature, identity) <= MATCH_RADIUS_M,
    ).length;
    const hasSameName = record.fileName === settings.fileName;
    const isEdition =
      sharedCount > 0
        ? hasSameName || 2 * sharedCount >= Math.min(rows.length, ownFeatures.length)
        : hasSameName && createFilterKey(record) === createFilterKey(settings);
    if (isEdition && (!best || sharedCount > best.sharedCount)) best = { record, sharedCount };
  }
  return best?.record ?? null;
}
