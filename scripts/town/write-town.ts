import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import Papa from 'papaparse';

import type { NamedPosition, TownData } from './build-town';

const LICENCE_TEXT = `# Licence of the town data

The files in this directory are derived from OpenStreetMap data, © OpenStreetMap contributors
(https://www.openstreetmap.org/copyright). They are available under the Open Database License 1.0
(https://opendatacommons.org/licenses/odbl/1-0/).

\`npm run town:import\` writes them.
`;

function formatCsv(positions: readonly NamedPosition[]): string {
  const rows = positions.map(({ name, lat, lon }) => [name, lat, lon]);
  return `${Papa.unparse([['name', 'lat', 'lon'], ...rows], { newline: '\n' })}\n`;
}

/** Replaces the town's files only once all of them are written, and leaves other files alone. */
export async function writeTown(town: TownData, outputDirectory: string): Promise<void> {
  const contentByFileName = {
    'streets.json': JSON.stringify(town.streets),
    'places.json': JSON.stringify(town.places),
    'basemap.json': JSON.stringify(town.basemap),
    'lights.csv': formatCsv(town.lights),
    'cameras.csv': formatCsv(town.cameras),
    'LICENCE.md': LICENCE_TEXT,
    'town.json': `${JSON.stringify(town.config, null, 2)}\n`,
  };

  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(outputDirectory, '.import-'));
  try {
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      await writeFile(join(stagingDirectory, fileName), content);
    }
    for (const fileName of Object.keys(contentByFileName)) {
      await rename(join(stagingDirectory, fileName), join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
