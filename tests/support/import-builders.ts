import { parseFeatures, type ParseOptions } from '@domain/import/parse-features';
import { readImportFile } from '@domain/import/read-import-file';

export const BRISTOL_BOUNDS = { minLat: 51.44, minLon: -2.62, maxLat: 51.47, maxLon: -2.57 };

export const IMPORT_RECORD = {
  id: 'first',
  fileName: 'a.csv',
  type: 'light',
  featureCount: 1,
  state: 'complete',
} as const;

export function buildFile(text: string, name = 'lights.csv') {
  return { name, sizeBytes: text.length, readText: async () => text };
}

export async function parseText(text: string, options: Partial<ParseOptions> = {}) {
  const result = parseFeatures(await readImportFile(buildFile(text)), {
    type: 'safe_space',
    filter: null,
    townBounds: BRISTOL_BOUNDS,
    ...options,
  });
  return { ...result, features: result.parsedRows.map(({ feature }) => feature) };
}
