import { mkdir, mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runImport } from '../../../../scripts/town/run-import';
import { encodePbf } from './encode-pbf';

const SETTINGS = [
  '--name',
  'Milltown',
  '--time-zone',
  'Europe/London',
  '--emergency-number',
  '999',
];
const XML = `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <node id="1" lat="51.45" lon="-2.59"/>
  <node id="2" lat="51.45" lon="-2.588"><tag k="highway" v="street_lamp"/></node>
  <node id="3" lat="51.45" lon="-2.586"><tag k="man_made" v="surveillance"/></node>
  <node id="4" lat="51.4502" lon="-2.588">
    <tag k="amenity" v="cafe"/><tag k="name" v="Café &amp; Co"/><tag k="name:en" v="The Cafe"/>
    <tag k="addr:street" v="High Street"/><tag k="addr:housenumber" v="7"/>
  </node>
  <node id="5" lat="51.46" lon="-2.588"><tag k="shop" v="farm"/><tag k="name" v="Far Farm"/></node>
  <node id="6" lat="51.4501" lon="-2.587" action="delete"><tag k="shop" v="books"/><tag k="name" v="Deleted"/></node>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/><tag k="name" v="High Street"/></way>
  <way id="2"><nd ref="2"/><nd ref="3"/><tag k="highway" v="primary"/><tag k="name" v="High Street"/></way>
  <way id="3"><nd ref="1"/><nd ref="2"/><nd ref="4"/></way>
  <way id="4"><nd ref="1"/><nd ref="4"/></way>
  <relation id="1">
    <member type="way" ref="3" role="outer"/><member type="way" ref="4" role="outer"/>
    <tag k="type" v="multipolygon"/><tag k="natural" v="water"/>
  </relation>
</osm>`;

let directory;
let outputDirectory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'town-import-'));
  outputDirectory = join(directory, 'town');
});
afterEach(() => rm(directory, { recursive: true }));

async function importFile(fileName, content, settings = SETTINGS) {
  const lines = [];
  const path = join(directory, fileName);
  if (content !== null) await writeFile(path, content);
  await runImport([path, ...settings, '--output-directory', outputDirectory], (line) =>
    lines.push(line),
  );
  return lines;
}

const readOutput = (fileName) => readFile(join(outputDirectory, fileName), 'utf8');
const readJson = async (fileName) => JSON.parse(await readOutput(fileName));

it('ends with a summary', async () => {
  const lines = await importFile('town.osm', XML);

  expect(lines.at(-1)).toBe(
    'Imported Milltown: 0.3 km of walkable ways, 3 junctions, 3 places, 1 lights, 1 cameras',
  );
});

it('writes the settings and the credit', async () => {
  await importFile('town.osm', XML, [...SETTINGS, '--emergency-advice', 'Press 55.']);

  expect(await readJson('town.json')).toMatchObject({
    name: 'Milltown',
    timeZone: 'Europe/London',
    emergencyNumber: '999',
    emergencyAdvice: 'Press 55.',
    credit: '© OpenStreetMap contributors',
    bounds: { minLat: 51.45, minLon: -2.59, maxLat: 51.45, maxLon: -2.586 },
  });
  expect(await readOutput('LICENCE.md')).toContain('Open Database License 1.0');
});

it('lists each reachable venue, address and street once', async () => {
  await importFile('town.osm', XML);

  expect((await readJson('places.json')).map((place) => place.slice(0, 4))).toEqual([
    ['Café & Co', 'The Cafe', 'cafe', '7 High Street'],
    ['7 High Street', null, 'address', null],
    ['High Street', null, 'street', null],
  ]);
});

it('writes the lamps and cameras as CSV', async () => {
  await importFile('town.osm', XML);

  expect(await readOutput('lights.csv')).toBe('name,lat,lon\nStreet light,51.45,-2.588\n');
  expect(await readOutput('cameras.csv')).toBe('name,lat,lon\nCCTV camera,51.45,-2.586\n');
});

it('draws a multipolygon from its ways, under the named roads', async () => {
  await importFile('town.osm', XML);

  expect((await readJson('basemap.json')).features).toMatchObject([
    { properties: { kind: 'water' }, geometry: { type: 'Polygon', coordinates: [{ length: 4 }] } },
    { properties: { kind: 'major_road', name: 'High Street' } },
    { properties: { kind: 'major_road', name: 'High Street' } },
  ]);
});

it('reads XML with a byte order mark and Windows line endings', async () => {
  await importFile('town.osm', `\uFEFF${XML.replace(/\n/g, '\r\n')}`);

  expect((await readJson('streets.json')).names).toEqual(['High Street']);
});

it('reads a PBF file', async () => {
  await importFile('town.osm.pbf', encodePbf());

  expect(await readJson('streets.json')).toMatchObject({ junctionCount: 2, names: ['Mill Lane'] });
});

it.each([
  ['a missing file', 'absent.osm', null, 'no such file'],
  ['another format', 'town.geojson', '{}', 'ends in .osm.pbf or .osm'],
  ['an empty file', 'town.osm.pbf', '', 'is empty'],
  [
    'an error page saved as PBF',
    'town.osm.pbf',
    '<html>Not found</html>',
    'not a complete OpenStreetMap PBF file',
  ],
  [
    'a truncated PBF file',
    'town.osm.pbf',
    encodePbf().subarray(0, -5),
    'not a complete OpenStreetMap PBF file',
  ],
  [
    'a corrupt PBF file',
    'town.osm.pbf',
    encodePbf().fill(0, 40),
    'not a complete OpenStreetMap PBF file',
  ],
  ['truncated XML', 'town.osm', XML.slice(0, -40), 'not a complete OpenStreetMap XML file'],
  ['an impossible latitude', 'town.osm', XML.replace('51.46', '151.46'), 'invalid lat'],
  [
    'an extract with no streets',
    'town.osm',
    XML.replace(/primary/g, 'motorway'),
    'no walkable street',
  ],
])('refuses %s and leaves the town as it was', async (_name, fileName, content, message) => {
  await mkdir(outputDirectory);
  await writeFile(join(outputDirectory, 'town.json'), 'previous');

  await expect(importFile(fileName, content)).rejects.toThrow(message);

  expect(await readdir(outputDirectory)).toEqual(['town.json']);
  expect(await readOutput('town.json')).toBe('previous');
});

it.each([
  [SETTINGS.slice(2), '--name is required'],
  [[...SETTINGS, '--time-zone', 'Europe/Milltown'], '--time-zone must be an IANA zone'],
  [[...SETTINGS, '--emergency-number', 'police'], '--emergency-number must be digits'],
  [[...SETTINGS, 'second.osm'], 'Expected one FILE, received 2'],
])('refuses the options %j', async (settings, message) => {
  await expect(importFile('town.osm', XML, settings)).rejects.toThrow(message);
});

it.each([
  ['town.osm.pbf', 16, 'is 16 MB, and the limit is 15 MB'],
  ['town.osm', 251, 'is 251 MB, and the limit is 250 MB'],
])('refuses a %s of %d MB before parsing it', async (fileName, sizeMb, message) => {
  await writeFile(join(directory, fileName), '');
  await truncate(join(directory, fileName), sizeMb * 1024 * 1024);

  await expect(importFile(fileName, null)).rejects.toThrow(message);
});
