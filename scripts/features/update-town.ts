import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import { listChangedFields } from '@domain/editor/feature-fields';
import type { ParseResult, RejectedRow } from '@domain/import/parse-features';
import {
  type ConflictChoices,
  getChoice,
  type ImportPlan,
  listChosenChanges,
  planImport,
  type TownSnapshot,
} from '@domain/import/plan-import';
import type { FeatureChange, ImportConflict } from '@domain/import/plan-row';
import { countChanges, type ImportWriter, runImport } from '@domain/import/run-import';
import { listUpdatableImports, suggestPreviousImport } from '@domain/import/suggest-source';
import { runAllSteps } from '@domain/incremental-task';
import type { FeatureFields } from '@domain/schemas/feature';

import type { ImportArguments } from './parse-arguments';

export function printRejectedRows(rejectedRows: readonly RejectedRow[]): void {
  for (const { label, reason } of rejectedRows) console.error(`${label}: ${reason}`);
}

const formatFeature = ({ name, assetId }: FeatureFields) =>
  assetId ? `${name} [${assetId}]` : name;

function formatChange({ kind, before, after }: FeatureChange): string {
  const fieldNames = before && kind === 'changed' ? listChangedFields(before, after) : [];
  return [kind, formatFeature(after), fieldNames.join(', ')].filter(Boolean).join(': ');
}

function formatConflict({ kind, mapFields, fieldNames, lookUp }: ImportConflict): string {
  const reasons: Record<ImportConflict['kind'], string> = {
    edited: `the map and the file differ in ${fieldNames.join(', ')}`,
    gone: 'an editor changed it, and it has left the file',
    deleted: 'an editor deleted it, and its row has changed',
    located: `${lookUp?.address} was found ${lookUp?.isStreetOnly ? 'only as the street' : 'at'} ${lookUp?.placeName}`,
  };
  return `Needs a decision: ${formatFeature(mapFields)}: ${reasons[kind]}`;
}

function planUpdate(parseResult: ParseResult, options: ImportArguments, town: TownSnapshot) {
  const { filePath, type, filter, replacedFileName, isNewList } = options;
  const settings = { fileName: basename(filePath), type, filter };

  function findPreviousImport() {
    if (isNewList) return null;
    if (replacedFileName === null) {
      return runAllSteps(suggestPreviousImport(parseResult.parsedRows, settings, town));
    }
    const candidates = listUpdatableImports(town, type);
    const record = candidates.find(({ fileName }) => fileName === replacedFileName);
    if (record) return record;
    const fileNames = candidates.map(({ fileName }) => fileName).join(', ');
    throw new Error(`--replaces must be one of [${fileNames}], received ${replacedFileName}`);
  }

  const previousImport = findPreviousImport();
  const request = { ...settings, id: randomUUID(), previousImport };
  return { previousImport, plan: runAllSteps(planImport(parseResult, request, town)) };
}

function createChoices({ conflicts }: ImportPlan, options: ImportArguments): ConflictChoices {
  const addressChoice = options.acceptsAddresses ? 'accept' : undefined;
  return Object.fromEntries(
    conflicts
      .filter(({ defaultChoice }) => defaultChoice === null)
      .map(({ id, kind }) => [
        id,
        kind === 'located' ? addressChoice : (options.conflictChoice ?? undefined),
      ]),
  );
}

/** Compares the file with `town`, prints the result, and writes it unless it is a preview. */
export async function updateTown(
  parseResult: ParseResult,
  options: ImportArguments,
  town: TownSnapshot,
  writer: ImportWriter,
): Promise<void> {
  const { plan, previousImport } = planUpdate(parseResult, options, town);
  const choices = createChoices(plan, options);
  const changes = listChosenChanges(plan, choices);
  const undecided = plan.conflicts.filter((conflict) => getChoice(conflict, choices) === null);
  const { added, changed, removed } = countChanges(changes);

  printRejectedRows(plan.rejectedRows);
  for (const conflict of undecided) console.error(formatConflict(conflict));
  if (plan.changes.length + plan.conflicts.length + plan.unchangedCount === 0) {
    throw new Error('Every row was rejected.');
  }
  console.log(previousImport ? `Compared with ${previousImport.fileName}.` : 'A new list.');

  if (options.isPreview) {
    for (const change of changes) if (change.kind !== 'linked') console.log(formatChange(change));
  } else if (removed > parseResult.parsedRows.length && options.replacedFileName === null) {
    throw new Error(
      `This would remove ${removed} features, more than the file lists. Pass --replaces "${previousImport?.fileName}" to do that, or --new-list to keep them.`,
    );
  } else if (changes.length > 0) {
    await runImport(writer, plan.record, changes, ({ doneCount, totalCount }) =>
      console.log(`Written ${doneCount} of ${totalCount}`),
    );
  }
  console.log(
    `${added} new, ${changed} changed, ${removed} gone, ${plan.unchangedCount} unchanged, ${undecided.length} undecided, ${plan.rejectedRows.length} rejected.`,
  );
}
