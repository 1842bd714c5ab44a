// Usage: check-bundle-sources.ts SOURCE_MAP...
import { readFileSync } from 'node:fs';

import { z } from 'zod';

const DEV_DIRECTORIES = ['dev', 'tests', 'benchmarks'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Metro writes `/src/App.tsx`, and esbuild writes `../../functions/index.ts`. */
function getTopDirectory(sourcePath: string): string {
  return sourcePath.replace(/^[./]+/, '').split('/')[0] ?? '';
}

for (const mapPath of process.argv.slice(2)) {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(mapPath, 'utf8')));
  // Every bundle holds domain/. Without it, the paths have a form that this check cannot read.
  if (!sources.map(getTopDirectory).includes('domain')) {
    throw new Error(`${mapPath} lists no source in domain/`);
  }
  const devSources = sources.filter((source) => DEV_DIRECTORIES.includes(getTopDirectory(source)));
  if (devSources.length > 0) throw new Error(`${mapPath} includes ${devSources.join(', ')}`);
  console.log(`${mapPath}: ${sources.length} sources, none from ${DEV_DIRECTORIES.join(', ')}`);
}
