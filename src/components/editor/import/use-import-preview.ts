import { useMemo, useState } from 'react';

import { hasAddressColumn, isExportTable } from '@domain/import/columns';
import { NO_FILTER, restrictFilter } from '@domain/import/filter-rows';
import { getSourceId } from '@domain/import/import-history';
import type { ImportTable } from '@domain/import/import-table';
import { parseFeatures } from '@domain/import/parse-features';
import { planImport } from '@domain/import/plan-import';
import { listUpdatableImports, suggestPreviousImport } from '@domain/import/suggest-source';
import type { FeatureImport, RowFilter } from '@domain/schemas/editor';
import type { FeatureType, Polygon } from '@domain/schemas/feature';

import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';

import { useSteps } from './use-steps';

export interface ChosenFile {
  fileName: string;
  table: ImportTable;
}

export type ImportPreviewState = ReturnType<typeof useImportPreview>;

/** Plans the import of a file against the server's features, once the editor has chosen its type. */
export function useImportPreview({ fileName, table }: ChosenFile, boundary: Polygon) {
  const { device, editor, town, placeSearch } = useServices();
  const [isExport] = useState(() => isExportTable(table));
  const [type, setType] = useState<FeatureType | null>(null);
  // Both are undefined until the editor overrides the suggestion.
  const [chosenSourceId, setSourceId] = useState<string | null>();
  const [chosenFilter, setFilter] = useState<RowFilter>();
  const historyData = useServerData(async () => {
    if (hasAddressColumn(table.columns)) await placeSearch.prepare();
    return editor.readImportHistory();
  });
  const history = historyData.value;
  const isTypeRequired = type === null && !isExport;

  const parseOptions = useMemo(() => {
    const { bounds, centre } = town.config;
    const findPlace = (query: string) => placeSearch.search(query, centre)[0]?.place;
    return { type, townBounds: bounds, findPlace };
  }, [placeSearch, town, type]);

  const suggestion = useSteps(
    useMemo(() => {
      if (!history || isTypeRequired) return null;
      return function* suggestImport() {
        if (listUpdatableImports(history, type).length === 0) return null;
        const { parsedRows } = yield* parseFeatures(table, { ...parseOptions, filter: NO_FILTER });
        return yield* suggestPreviousImport(parsedRows, { fileName, type, filter: null }, history);
      };
    }, [fileName, history, isTypeRequired, parseOptions, table, type]),
  );

  const updatableImports = useMemo(
    () => (history ? listUpdatableImports(history, type) : []),
    [history, type],
  );
  const previousImport: FeatureImport | null =
    chosenSourceId === undefined
      ? suggestion.value
      : (updatableImports.find((record) => getSourceId(record) === chosenSourceId) ?? null);
  const filter = useMemo(
    () => chosenFilter ?? restrictFilter(previousImport?.filter ?? NO_FILTER, table),
    [chosenFilter, previousImport, table],
  );

  const planning = useSteps(
    useMemo(() => {
      if (!history || !suggestion.isCurrent) return null;
      return function* createPlan() {
        const parseResult = yield* parseFeatures(table, { ...parseOptions, filter });
        const request = { id: device.createId(), fileName, type, filter, previousImport };
        return yield* planImport(parseResult, request, { ...history, boundary });
      };
    }, [
      boundary,
      device,
      fileName,
      filter,
      history,
      parseOptions,
      previousImport,
      suggestion.isCurrent,
      table,
      type,
    ]),
  );

  return {
    isExport,
    isTypeRequired,
    type,
    setType(nextType: FeatureType) {
      setType(nextType);
      setSourceId(undefined);
    },
    updatableImports,
    previousImport,
    setSourceId,
    filter,
    setFilter,
    historyData,
    /** While `isPlanCurrent` is false, this is the plan for the previous settings. */
    plan: history && planning.value,
    isPlanCurrent: planning.isCurrent,
    planErrorMessage: planning.errorMessage,
  };
}
