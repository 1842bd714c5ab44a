import { parseArgs } from 'node:util';

import type { RowFilter } from '@domain/import/filter-rows';
import { FEATURE_TYPES, type FeatureType, featureTypeSchema } from '@domain/schemas/feature';

export interface ImportArguments {
  filePath: string;
  type: FeatureType;
  filter: RowFilter | null;
  /** Null for a dry run. */
  projectId: string | null;
}

const USAGE =
  'Usage: npm run features:import -- FILE --type TYPE [--where COLUMN=VALUE] (--dry-run | --project PROJECT_ID)';

function parseFilter(conditions: readonly string[]): RowFilter | null {
  const [condition] = conditions;
  if (condition === undefined) return null;
  const separatorIndex = condition.indexOf('=');
  if (conditions.length > 1 || separatorIndex < 1) {
    throw new Error(`--where takes one COLUMN=VALUE, received ${conditions.join(' and ')}`);
  }
  return { column: condition.slice(0, separatorIndex), value: condition.slice(separatorIndex + 1) };
}

export function parseImportArguments(args: string[]): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      type: { type: 'string' },
      where: { type: 'string', multiple: true, default: [] },
      project: { type: 'string' },
      'dry-run': { type: 'boolean' },
    },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || !values.type) throw new Error(USAGE);
  const type = featureTypeSchema.safeParse(values.type).data;
  if (!type) {
    throw new Error(`--type must be one of ${FEATURE_TYPES.join(', ')}, received ${values.type}`);
  }
  const projectId = values['dry-run'] ? null : values.project;
  if (projectId === undefined || projectId === '') {
    throw new Error(`--project is required unless --dry-run is given.\n${USAGE}`);
  }
  return { filePath, type, filter: parseFilter(values.where), projectId };
}
