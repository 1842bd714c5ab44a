import { iterateInSteps, type Steps } from '../incremental-task';
import type { TrackedFeature } from './import-history';
import { importMessages } from './import-messages';
import { createContentKey, matchRows } from './match-rows';
import type { ParsedRow, RejectedRow } from './parse-features';

interface DistinctRows {
  rows: ParsedRow[];
  matches: Map<ParsedRow, TrackedFeature>;
  repeatedRows: RejectedRow[];
}

/**
 * Matches `parsedRows` and rejects repeats. Rounding can make the rows of two neighbours identical,
 * so a repeat is kept when it matches a feature that differed from the matched ones.
 */
export function* matchDistinctRows(
  parsedRows: readonly ParsedRow[],
  features: readonly TrackedFeature[],
  isOwn: (feature: TrackedFeature) => boolean,
): Steps<DistinctRows> {
  const rowsByKey = new Map<string, ParsedRow>();
  const originalsByRepeat = new Map<ParsedRow, ParsedRow>();
  yield* iterateInSteps(parsedRows, (row) => {
    const key = row.featureId ?? createContentKey(row.feature);
    const original = rowsByKey.get(key);
    if (original) originalsByRepeat.set(row, original);
    else rowsByKey.set(key, row);
  });
  const rows = [...rowsByKey.values()];
  const matches = yield* matchRows(rows, features, isOwn);
  if (originalsByRepeat.size === 0) return { rows, matches, repeatedRows: [] };

  const matchedKeys = new Set<string>();
  yield* iterateInSteps([...matches.values()], ({ identity }) =>
    matchedKeys.add(createContentKey(identity)),
  );
  const neighbours: TrackedFeature[] = [];
  yield* iterateInSteps(features.filter(isOwn), (feature) => {
    if (!matchedKeys.has(createContentKey(feature.identity))) neighbours.push(feature);
  });
  const repeatMatches = yield* matchRows([...originalsByRepeat.keys()], neighbours, isOwn);
  return {
    rows: [...rows, ...repeatMatches.keys()],
    matches: new Map([...matches, ...repeatMatches]),
    repeatedRows: [...originalsByRepeat]
      .filter(([row]) => !repeatMatches.has(row))
      .map(([{ label }, original]) => ({
        label,
        reason: importMessages.describeRepeat(original.label),
      })),
  };
}
