import { parseArgs } from 'node:util';

import { z } from 'zod';

import { calculateLineLengthM, decodePolyline } from '@domain/geometry/polyline';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@domain/limits';

import { buildTown, type TownData } from './build-town';
import { readExtract } from './read-extract';
import { writeTown } from './write-town';

const USAGE =
  'Usage: npm run town:import -- FILE --name NAME --time-zone ZONE --emergency-number NUMBER [--emergency-advice TEXT] [--output-directory DIRECTORY]';

function isTimeZone(timeZone: string): boolean {
  try {
    // An offset such as +01:00 would ignore daylight saving time.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const requiredSchema = z.string('is required').trim().min(1, { error: 'is required', abort: true });
const optionsSchema = z.object({
  name: requiredSchema.max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`),
  'time-zone': requiredSchema.refine(isTimeZone, 'must be an IANA zone, such as Europe/London'),
  'emergency-number': requiredSchema.regex(/^\+?\d{2,15}$/, 'must be digits, such as 999'),
  'emergency-advice': z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `must have at most ${MAX_NOTE_LENGTH} characters`)
    .optional(),
  'output-directory': requiredSchema.default('town'),
});

function parseArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) {
    throw new Error(`Expected one FILE, received ${positionals.length}\n${USAGE}`);
  }
  const result = optionsSchema.safeParse({ ...values });
  if (!result.success) {
    const optionErrors = result.error.issues.map(
      (issue) => `--${issue.path.join()} ${issue.message}`,
    );
    throw new Error([...optionErrors, USAGE].join('\n'));
  }
  return { path, options: result.data };
}

function formatSummary({ streets, places, lights, cameras }: TownData): string {
  const lengthM = streets.edges.reduce(
    (totalM, [, , , , , polyline]) => totalM + calculateLineLengthM(decodePolyline(polyline)),
    0,
  );
  return [
    `${(lengthM / 1000).toFixed(1)} km of walkable ways`,
    `${streets.junctionCount} junctions`,
    `${places.length} places`,
    `${lights.length} lights`,
    `${cameras.length} cameras`,
  ].join(', ');
}

/** Runs `town:import`. On any error it rejects and leaves the output directory as it was. */
export async function runImport(args: string[], log: (line: string) => void): Promise<void> {
  const { path, options } = parseArguments(args);

  log(`Reading ${path}`);
  const extract = await readExtract(path);

  log(
    `Building streets, places and map from ${extract.nodes.size} nodes, ${extract.ways.size} ways`,
  );
  const town = buildTown(extract, {
    name: options.name,
    timeZone: options['time-zone'],
    emergencyNumber: options['emergency-number'],
    emergencyAdvice: options['emergency-advice'] || null,
  });

  log(`Writing ${options['output-directory']}`);
  await writeTown(town, options['output-directory']);
  log(`Imported ${options.name}: ${formatSummary(town)}`);
}
