import { createPositionCheck } from '../editor/boundary';
import { MAX_FEATURE_COUNT } from '../limits';
import type { FeatureFields, MapFeature, Polygon, SafetyFeature } from '../schemas/feature';
import { importMessages } from './import-messages';
import { ImportError } from './import-table';
import type { ParseResult, RejectedRow } from './parse-features';

/** What the server holds when an import is planned. */
export interface TownSnapshot {
  boundary: Polygon;
  /** Every feature document, tombstones included. */
  features: readonly SafetyFeature[];
}

export interface ImportPlan {
  additions: MapFeature[];
  /** Rows that are on the map already, or that an editor has since changed, moved or deleted. */
  skippedCount: number;
  rejectedRows: RejectedRow[];
}

/** Five decimal places are about 1 m, so a file saved again with fewer digits keeps its ids. */
const POSITION_KEY_SCALE = 1e5;

function createPositionKey({ type, lat, lon }: FeatureFields): string {
  return [type, Math.round(lat * POSITION_KEY_SCALE), Math.round(lon * POSITION_KEY_SCALE)].join(
    '_',
  );
}

/**
 * Returns a generator of ids made of type, position and ordinal among the features at that position.
 * Councils' own ids repeat, and names change between editions of a file, so neither is used.
 */
function createIdGenerator(): (feature: FeatureFields) => string {
  const countsByKey = new Map<string, number>();
  return (feature) => {
    const key = createPositionKey(feature);
    const ordinal = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, ordinal);
    return `${key}_${ordinal}`;
  };
}

/** True for the tombstone that undoing an import leaves. An editor's deletion keeps `importId`. */
export function isUndone({ deleted, importId }: SafetyFeature): boolean {
  return deleted && importId === null;
}

/** Returns the ids of earlier imports, and the ids that features now on the map would be given. */
function collectTakenIds(features: readonly SafetyFeature[]): Set<string> {
  return new Set([
    ...features.filter((feature) => !isUndone(feature)).map(({ id }) => id),
    ...features.filter(({ deleted }) => !deleted).map(createIdGenerator()),
  ]);
}

/** Decides what to add. Throws an ImportError when the town would exceed the feature limit. */
export function planImport(
  { parsedRows, rejectedRows }: ParseResult,
  town: TownSnapshot,
): ImportPlan {
  const isNearBoundary = createPositionCheck(town.boundary);
  const takenIds = collectTakenIds(town.features);
  const createId = createIdGenerator();
  const plan: ImportPlan = { additions: [], skippedCount: 0, rejectedRows: [...rejectedRows] };

  for (const { label, feature } of parsedRows) {
    const id = createId(feature);
    if (takenIds.has(id)) plan.skippedCount += 1;
    else if (isNearBoundary(feature)) plan.additions.push({ ...feature, id });
    else plan.rejectedRows.push({ label, reason: importMessages.tooFarFromBoundary });
  }

  const featureCount = town.features.filter(({ deleted }) => !deleted).length;
  if (featureCount + plan.additions.length > MAX_FEATURE_COUNT) {
    throw new ImportError(importMessages.featureLimitExceeded(plan.additions.length, featureCount));
  }
  return plan;
}
