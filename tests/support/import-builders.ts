import { createPolygon, listCorners } from '@domain/editor/boundary';
import { NO_FILTER } from '@domain/import/filter-rows';
import { parseFeatures, type ParseOptions } from '@domain/import/parse-features';
import { listChosenChanges, planImport } from '@domain/import/plan-import';
import type { ConflictChoice } from '@domain/import/plan-row';
import { planUndo } from '@domain/import/plan-undo';
import { readImportFile } from '@domain/import/read-import-file';
import { runImport, undoImport } from '@domain/import/run-import';
import { suggestPreviousImport } from '@domain/import/suggest-source';
import { runAllSteps } from '@domain/incremental-task';
import type { FeatureImport } from '@domain/schemas/editor';
import type { FeatureFields } from '@domain/schemas/feature';

import type { EditorRepository } from '@/services/editor/editor-repository';

export const BRISTOL_BOUNDS = { minLat: 51.44, minLon: -2.62, maxLat: 51.47, maxLon: -2.57 };
export const BRISTOL_BOUNDARY = createPolygon(listCorners(BRISTOL_BOUNDS));

export function buildFile(text: string, name = 'lights.csv') {
  return { name, sizeBytes: text.length, readText: async () => text };
}

export async function parseText(text: string, options: Partial<ParseOptions> = {}) {
  const steps = parseFeatures(await readImportFile(buildFile(text)), {
    type: 'safe_space',
    filter: NO_FILTER,
    townBounds: BRISTOL_BOUNDS,
    findPlace: () => undefined,
    ...options,
  });
  const result = runAllSteps(steps);
  return { ...result, features: result.parsedRows.map(({ feature }) => feature) };
}

interface ImportOptions extends Partial<ParseOptions> {
  fileName?: string;
  /** Undefined takes the suggestion. */
  previousImport?: FeatureImport | null;
  /** The choice for every conflict that needs one. */
  choice?: ConflictChoice;
  onProgress?(): void;
}

/** Imports, edits and undoes through `repository` as the screens do. Imports are `import-1` onwards. */
export function createImportDriver(repository: EditorRepository, boundary = BRISTOL_BOUNDARY) {
  async function planText(text: string, options: ImportOptions = {}) {
    const { fileName = 'list.csv', type = 'safe_space', filter = NO_FILTER } = options;
    const parseResult = await parseText(text, options);
    const history = await repository.readImportHistory();
    const settings = { fileName, type, filter };
    const {
      previousImport = runAllSteps(
        suggestPreviousImport(parseResult.parsedRows, settings, history),
      ),
    } = options;
    const request = { ...settings, id: `import-${history.imports.length + 1}`, previousImport };
    return runAllSteps(planImport(parseResult, request, { ...history, boundary }));
  }

  async function planUndoOf(importId: string) {
    const history = await repository.readImportHistory();
    const record = history.imports.find(({ id }) => id === importId)!;
    return planUndo(record, await repository.readUndoLog(importId), history);
  }

  async function listFeatures() {
    const { features } = await repository.readImportHistory();
    return features.filter(({ deleted }) => !deleted).sort((a, b) => a.name.localeCompare(b.name));
  }

  const findFeature = async (name: string) =>
    (await listFeatures()).find((feature) => feature.name === name)!;

  return {
    planText,
    planUndoOf,
    /** Sorted by name. */
    listFeatures,
    findFeature,
    listNames: async () => (await listFeatures()).map(({ name }) => name),
    async importText(text: string, options: ImportOptions = {}) {
      const plan = await planText(text, options);
      const required = plan.conflicts.filter(({ defaultChoice }) => defaultChoice === null);
      const choices = Object.fromEntries(required.map(({ id }) => [id, options.choice]));
      const changes = listChosenChanges(plan, choices);
      return runImport(repository, plan.record, changes, options.onProgress ?? (() => {}));
    },
    undoImport: async (importId: string) =>
      undoImport(repository, await planUndoOf(importId), () => {}),
    async editFeature(name: string, changes: Partial<FeatureFields>) {
      const base = await findFeature(name);
      return repository.updateFeature(base.id, { base, edited: { ...base, ...changes } });
    },
    deleteFeature: async (name: string) => repository.deleteFeature((await findFeature(name)).id),
  };
}
