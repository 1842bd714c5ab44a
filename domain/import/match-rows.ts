import { appendToGroup } from '../append-to-group';
import {
  calculatePlanarDistanceM,
  type Coordinates,
  METRES_PER_DEGREE,
} from '../geometry/coordinates';
import { iterateInSteps, type Steps } from '../incremental-task';
import type { FeatureFields } from '../schemas/feature';
import { createValueKey } from './filter-rows';
import type { TrackedFeature } from './import-history';
import { DEFAULT_FEATURE_NAMES } from './import-messages';
import type { ParsedRow } from './parse-features';

/** Covers coordinates that were saved with four decimal places. */
export const MATCH_RADIUS_M = 7;
/** A feature from elsewhere may be a neighbour of the row, so it must be nearer. */
const OTHER_SOURCE_RADIUS_M = 3;
/** Keeps matching linear when thousands of features share a position. */
const MAX_CELL_SIZE = 32;
const CELL_DEGREES = (2 * MATCH_RADIUS_M) / METRES_PER_DEGREE;

interface MatchPass {
  /** A row and a feature can match only when their keys are equal and not null. */
  createKey(fields: FeatureFields): string | null;
  isEligible?(row: FeatureFields, feature: TrackedFeature): boolean;
}

const isUnnamed = ({ type, name }: FeatureFields) => name === DEFAULT_FEATURE_NAMES[type];

/** True for a feature that left its file and that an editor kept. Its row may return. */
const isRetainedAfterImport = ({ sourceId, lastRow }: TrackedFeature) =>
  sourceId === null && lastRow !== null;

const createIdKey = ({ assetId }: FeatureFields) => assetId ?? null;
const createIdAndNameKey = ({ assetId, name }: FeatureFields) =>
  assetId ? `${assetId}\n${name}` : null;

/** In order of certainty. The name precedes the id alone, because GIS exports renumber their rows. */
const NEARBY_PASSES: MatchPass[] = [
  { createKey: createIdAndNameKey },
  { createKey: ({ name }) => createValueKey(name) },
  { createKey: createIdKey },
];

const POSITION_PASS: MatchPass = {
  createKey: () => '',
  isEligible: (row, { isIdentifiedByPosition, identity }) =>
    isIdentifiedByPosition || isUnnamed(row) || isUnnamed(identity),
};

/** Returns the cell of `position`, then the three neighbours that can be within the radius. */
function listCells({ lat, lon }: Coordinates): string[] {
  // A cell spans 3 times as many degrees of longitude, so it is wide enough up to latitude 70.
  const [y, x] = [lat / CELL_DEGREES, lon / CELL_DEGREES / 3];
  const [row, column] = [Math.floor(y), Math.floor(x)];
  const nextRow = row + (y - row < 0.5 ? -1 : 1);
  const nextColumn = column + (x - column < 0.5 ? -1 : 1);
  return [
    `${row} ${column}`,
    `${row} ${nextColumn}`,
    `${nextRow} ${column}`,
    `${nextRow} ${nextColumn}`,
  ];
}

/** Equal for two features only when all their fields are identical. */
export const createContentKey = (fields: FeatureFields) => {
  const { type, name, lat, lon, openingHours, phone, active, note, assetId } = fields;
  const values = [type, name, lat, lon, openingHours, phone, active, note, assetId ?? null];
  return JSON.stringify(fields.hoursExceptions ? [...values, fields.hoursExceptions] : values);
};

/**
 * Pairs each row with at most one feature, and each feature with at most one row. `isOwn` tells
 * whether a feature belongs to the source that the rows update.
 */
export function* matchRows(
  rows: readonly ParsedRow[],
  features: readonly TrackedFeature[],
  isOwn: (feature: TrackedFeature) => boolean,
): Steps<Map<ParsedRow, TrackedFeature>> {
  const matches = new Map<ParsedRow, TrackedFeature>();
  // A tombstone that still has a source is an editor's deletion, which a row must not reverse.
  const unmatchedFeatures = new Set(
    features.filter((item) => !item.stored.deleted || item.sourceId),
  );
  const listUnmatchedRows = () => rows.filter((row) => !matches.has(row) && !row.featureId);

  function addMatch(row: ParsedRow, feature: TrackedFeature) {
    matches.set(row, feature);
    unmatchedFeatures.delete(feature);
  }

  function* matchAnywhere(
    createKey: MatchPass['createKey'],
    isCandidate: typeof isOwn,
  ): Steps<void> {
    const groups = new Map<string, TrackedFeature[]>();
    yield* iterateInSteps([...unmatchedFeatures].filter(isCandidate), (feature) => {
      const key = createKey(feature.identity);
      if (key !== null) appendToGroup(groups, key, feature);
    });
    yield* iterateInSteps(groups.size > 0 ? listUnmatchedRows() : [], (row) => {
      const feature = groups.get(createKey(row.feature) ?? '')?.pop();
      if (feature) addMatch(row, feature);
    });
  }

  function canMatch(row: FeatureFields, feature: TrackedFeature, distanceM: number): boolean {
    if (isOwn(feature) || isRetainedAfterImport(feature)) return distanceM <= MATCH_RADIUS_M;
    const { assetId } = feature.identity;
    const hasOtherId = Boolean(assetId && row.assetId) && assetId !== row.assetId;
    return distanceM <= OTHER_SOURCE_RADIUS_M && !hasOtherId;
  }

  function* matchNearby({ createKey, isEligible }: MatchPass): Steps<void> {
    const unmatchedRows = listUnmatchedRows();
    const cells = new Map<string, TrackedFeature[]>();
    yield* iterateInSteps(unmatchedRows.length > 0 ? [...unmatchedFeatures] : [], (feature) => {
      const { identity } = feature;
      const key = createKey(identity);
      if (key === null) return;
      appendToGroup(cells, `${identity.type} ${listCells(identity)[0]} ${key}`, feature);
    });

    const pairs: { row: ParsedRow; feature: TrackedFeature; cost: number }[] = [];
    yield* iterateInSteps(cells.size > 0 ? unmatchedRows : [], (row) => {
      const fields = row.feature;
      const key = createKey(fields);
      if (key === null) return;
      const candidates = listCells(fields).flatMap(
        (cell) => cells.get(`${fields.type} ${cell} ${key}`)?.slice(0, MAX_CELL_SIZE) ?? [],
      );
      for (const feature of candidates) {
        const distanceM = calculatePlanarDistanceM(fields, feature.identity);
        if (!canMatch(fields, feature, distanceM) || isEligible?.(fields, feature) === false)
          continue;
        pairs.push({ row, feature, cost: distanceM + (isOwn(feature) ? 0 : MATCH_RADIUS_M) });
      }
    });
    for (const { row, feature } of pairs.sort((first, second) => first.cost - second.cost)) {
      if (!matches.has(row) && unmatchedFeatures.has(feature)) addMatch(row, feature);
    }
  }

  const featuresById = new Map(features.map((feature) => [feature.stored.id, feature]));
  for (const row of rows) {
    const feature = featuresById.get(row.featureId ?? '');
    if (feature) addMatch(row, feature);
  }
  yield* matchAnywhere(createContentKey, isOwn);
  for (const pass of NEARBY_PASSES) yield* matchNearby(pass);
  yield* matchAnywhere(createIdKey, isOwn);
  yield* matchAnywhere(createIdAndNameKey, isRetainedAfterImport);
  yield* matchNearby(POSITION_PASS);
  return matches;
}
