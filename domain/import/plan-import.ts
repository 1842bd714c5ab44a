import { createPositionCheck } from '../editor/boundary';
import { listChangedFields } from '../editor/feature-fields';
import { createPointIndex } from '../geometry/point-index';
import { iterateInSteps, type Steps } from '../incremental-task';
import { MAX_FEATURE_COUNT } from '../limits';
import {
  type FeatureImport,
  type FeatureImportRecord,
  MAX_IMPORT_FILE_NAME_LENGTH,
} from '../schemas/editor';
import type { Polygon } from '../schemas/feature';
import {
  createIdGenerator,
  getSourceId,
  type ImportHistory,
  type TrackedFeature,
  trackFeatures,
} from './import-history';
import { DEFAULT_FEATURE_NAMES, importMessages } from './import-messages';
import { ImportError } from './import-table';
import { matchDistinctRows } from './match-distinct-rows';
import { MATCH_RADIUS_M } from './match-rows';
import type { ParsedRow, ParseResult, RejectedRow } from './parse-features';
import {
  type ConflictChoice,
  type FeatureChange,
  type ImportConflict,
  planMissingFeature,
  planMatchedRow,
  planNewRow,
  type RowOutcome,
} from './plan-row';

export interface TownSnapshot extends ImportHistory {
  boundary: Polygon;
}

export interface ImportRequest extends Pick<FeatureImportRecord, 'fileName' | 'type' | 'filter'> {
  /** Unused when the request continues an interrupted import. */
  id: string;
  /** The import that the file updates, or null for a new list. */
  previousImport: FeatureImport | null;
}

export interface ImportPlan {
  /** The import's record before the first write of this plan. */
  record: FeatureImportRecord;
  changes: FeatureChange[];
  conflicts: ImportConflict[];
  /** Rows that change nothing on the map and need no choice. */
  unchangedCount: number;
  rejectedRows: RejectedRow[];
}

/** By `ImportConflict.id`. */
export type ConflictChoices = Readonly<Partial<Record<string, ConflictChoice>>>;

/** An interrupted import of the same file continues under its own id, so that one undo covers it. */
function createRecord({ id, previousImport, ...settings }: ImportRequest): FeatureImportRecord {
  const fileName = settings.fileName.slice(0, MAX_IMPORT_FILE_NAME_LENGTH);
  const isContinued = previousImport?.state === 'importing' && previousImport.fileName === fileName;
  const counts = { featureCount: 0, changedCount: 0, removedCount: 0, batchCount: 0 };
  return {
    ...(isContinued ? previousImport : { id, ...counts }),
    ...settings,
    fileName,
    sourceId: previousImport ? getSourceId(previousImport) : id,
    state: 'importing',
  };
}

/** Returns the test of whether a rejected row may be the one that lists a feature. */
function createRejectionCheck(rejectedRows: readonly RejectedRow[]) {
  const identities = rejectedRows.flatMap(({ identity }) => identity ?? []);
  const assetIds = new Set(identities.flatMap(({ assetId }) => assetId ?? []));
  const unidentified = identities.filter(({ assetId }) => !assetId);
  const unplacedNames = new Set(unidentified.flatMap((row) => (row.position ? [] : [row.name])));
  const positionIndex = createPointIndex(
    identities.flatMap(({ position }) => position ?? []),
    MATCH_RADIUS_M,
  );
  const names = new Set(identities.map(({ name }) => name));
  return ({ identity, isIdentifiedByPosition }: TrackedFeature): boolean => {
    const { type, name, assetId } = identity;
    if (assetId && assetIds.has(assetId)) return true;
    if (unplacedNames.has(name) && name !== DEFAULT_FEATURE_NAMES[type]) return true;
    return (isIdentifiedByPosition || names.has(name)) && positionIndex.hasPointInRange(identity);
  };
}

/** Such a feature can be updated even where a new boundary has left it far away. */
function isOnMapAtRow(feature: TrackedFeature | undefined, row: ParsedRow): boolean {
  if (!feature || feature.stored.deleted) return false;
  return !listChangedFields(feature.stored, row.feature).includes('position');
}

function countAdditions({ changes, conflicts }: ImportPlan): number {
  const acceptedChanges = conflicts.map((conflict) => conflict.changes.accept);
  const additions = [...changes, ...acceptedChanges].filter((change) => change?.kind === 'added');
  return additions.length - changes.filter(({ kind }) => kind === 'removed').length;
}

/** Compares a file with the map. Throws an ImportError when the town would exceed the feature limit. */
export function* planImport(
  { parsedRows, rejectedRows }: ParseResult,
  request: ImportRequest,
  town: TownSnapshot,
): Steps<ImportPlan> {
  const record = createRecord(request);
  const plan: ImportPlan = {
    record,
    changes: [],
    conflicts: [],
    unchangedCount: 0,
    rejectedRows,
  };
  const isOwn = ({ sourceId }: TrackedFeature) => sourceId === record.sourceId;
  const isNearBoundary = createPositionCheck(town.boundary);
  const createId = createIdGenerator(town.features);

  function addOutcome(outcome: RowOutcome) {
    if (outcome && 'changes' in outcome) plan.conflicts.push(outcome);
    else if (outcome) plan.changes.push(outcome);
  }

  const features = yield* trackFeatures(town);
  const { rows, matches, repeatedRows } = yield* matchDistinctRows(parsedRows, features, isOwn);
  plan.rejectedRows = plan.rejectedRows.concat(repeatedRows);

  yield* iterateInSteps(rows, (row) => {
    const feature = matches.get(row);
    if (!isOnMapAtRow(feature, row) && !isNearBoundary(row.feature)) {
      plan.rejectedRows.push({ label: row.label, reason: importMessages.tooFarFromBoundary });
      return;
    }
    const outcome = feature
      ? planMatchedRow(row, feature, { importId: record.id, isOwn: isOwn(feature) })
      : planNewRow(row, row.featureId ?? createId(row.feature), record.id);
    if (!outcome || outcome.kind === 'linked') plan.unchangedCount += 1;
    addOutcome(outcome);
  });

  const matchedFeatures = new Set(matches.values());
  const mayBeRejected = createRejectionCheck(rejectedRows);
  // A file with no readable row cannot show which features were removed from it.
  yield* iterateInSteps(rows.length > 0 ? features.filter(isOwn) : [], (feature) => {
    if (!matchedFeatures.has(feature) && !mayBeRejected(feature))
      addOutcome(planMissingFeature(feature));
  });

  const featureCount = town.features.filter(({ deleted }) => !deleted).length;
  const additionCount = countAdditions(plan);
  if (additionCount > 0 && featureCount + additionCount > MAX_FEATURE_COUNT) {
    throw new ImportError(importMessages.describeFeatureLimit(additionCount, featureCount));
  }
  return plan;
}

export const getChoice = (
  conflict: ImportConflict,
  choices: ConflictChoices,
): ConflictChoice | null => choices[conflict.id] ?? conflict.defaultChoice;

/** Returns what to write. A conflict without a choice is left as it is, and the next import asks again. */
export function listChosenChanges(plan: ImportPlan, choices: ConflictChoices): FeatureChange[] {
  const chosenChanges = plan.conflicts.flatMap((conflict) => {
    const choice = getChoice(conflict, choices);
    return (choice && conflict.changes[choice]) ?? [];
  });
  return [...plan.changes, ...chosenChanges];
}
