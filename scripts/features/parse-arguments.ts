import { parseArgs } from 'node:util';

import { appendToGroup } from '@domain/append-to-group';
import { parseExcludedWords } from '@domain/import/filter-rows';
import type { ConflictChoice } from '@domain/import/plan-row';
import type { RowFilter } from '@domain/schemas/editor';
import { FEATURE_TYPES, type FeatureType, featureTypeSchema } from '@domain/schemas/feature';

export interface ImportArguments {
  filePath: string;
  /** Only an export can be imported without a type. */
  type: FeatureType | null;
  filter: RowFilter;
  /** Null for a dry run. */
  projectId: string | null;
  isPreview: boolean;
  /** The file name of the import to update. With neither this nor `isNewList`, it is inferred. */
  replacedFileName: string | null;
  isNewList: boolean;
  conflictChoice: ConflictChoice | null;
  acceptsAddresses: boolean;
}

const USAGE = `Usage: npm run features:import -- FILE --type TYPE (--dry-run | --project PROJECT_ID)
  [--where COLUMN=VALUE]... [--exclude WORDS] [--preview] [--replaces FILE_NAME | --new-list]
  [--conflicts map|file] [--accept-addresses]`;

/** Several values of one column are alternatives, and every column must match. */
function parseConditions(texts: readonly string[]): RowFilter['conditions'] {
  const valuesByColumn = new Map<string, string[]>();
  for (const text of texts) {
    const separatorIndex = text.indexOf('=');
    if (separatorIndex < 1) throw new Error(`--where takes one COLUMN=VALUE, received ${text}`);
    const column = text.slice(0, separatorIndex);
    const value = text.slice(separatorIndex + 1);
    appendToGroup(valuesByColumn, column, value);
  }
  return [...valuesByColumn].map(([column, values]) => ({ column, values }));
}

function parseType(text: string | undefined): FeatureType | null {
  if (text === undefined) return null;
  const type = featureTypeSchema.safeParse(text).data;
  if (!type) throw new Error(`--type must be one of ${FEATURE_TYPES.join(', ')}, received ${text}`);
  return type;
}

function parseConflictChoice(text: string | undefined): ConflictChoice | null {
  if (text === undefined) return null;
  if (text === 'map') return 'keep';
  if (text === 'file') return 'accept';
  throw new Error(`--conflicts must be map or file, received ${text}`);
}

export function parseImportArguments(args: string[]): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      type: { type: 'string' },
      where: { type: 'string', multiple: true, default: [] },
      exclude: { type: 'string', multiple: true, default: [] },
      project: { type: 'string' },
      replaces: { type: 'string' },
      conflicts: { type: 'string' },
      preview: { type: 'boolean', default: false },
      'new-list': { type: 'boolean', default: false },
      'accept-addresses': { type: 'boolean', default: false },
      'dry-run': { type: 'boolean' },
    },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(USAGE);
  if (values.replaces !== undefined && values['new-list']) {
    throw new Error('--replaces and --new-list cannot be combined.');
  }
  const projectId = values['dry-run'] ? null : values.project;
  if (projectId === undefined || projectId === '') {
    throw new Error(`--project is required unless --dry-run is given.\n${USAGE}`);
  }
  return {
    filePath,
    type: parseType(values.type),
    filter: {
      conditions: parseConditions(values.where),
      excludedWords: values.exclude.flatMap(parseExcludedWords),
    },
    projectId,
    isPreview: values.preview,
    replacedFileName: values.replaces ?? null,
    isNewList: values['new-list'],
    conflictChoice: parseConflictChoice(values.conflicts),
    acceptsAddresses: values['accept-addresses'],
  };
}
