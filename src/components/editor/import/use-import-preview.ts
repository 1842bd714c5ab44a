import { useMemo, useState } from 'react';

import type { RowFilter } from '@domain/import/filter-rows';
import { ImportError, type ImportTable } from '@domain/import/import-table';
import { parseFeatures } from '@domain/import/parse-features';
import { planImport } from '@domain/import/plan-import';
import type { FeatureType, Polygon } from '@domain/schemas/feature';

import { useServerData } from '@/hooks/editor/use-server-data';
import { useServices } from '@/hooks/use-app-context';

/** Plans the import of `table` against the server's features, for the chosen type and filter. */
export function useImportPreview(table: ImportTable, boundary: Polygon) {
  const { editor, town } = useServices();
  const [type, setType] = useState<FeatureType>('light');
  const [filter, setFilter] = useState<RowFilter | null>(null);
  const documents = useServerData(() => editor.listFeatureDocuments());
  const features = documents.value;
  const townBounds = town.config.bounds;

  const outcome = useMemo(() => {
    if (!features) return { plan: null, limitMessage: null };
    try {
      const parseResult = parseFeatures(table, { type, filter, townBounds });
      return { plan: planImport(parseResult, { boundary, features }), limitMessage: null };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      return { plan: null, limitMessage: error.message };
    }
  }, [boundary, features, filter, table, townBounds, type]);

  return { ...outcome, type, setType, filter, setFilter, documents };
}
