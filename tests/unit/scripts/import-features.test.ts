import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FakeEditorRepository } from '../../../dev/fakes/fake-editor-repository';
import { parseImportArguments } from '../../../scripts/features/parse-arguments';
import { updateTown } from '../../../scripts/features/update-town';
import { BRISTOL_BOUNDARY, createImportDriver, parseText } from '../../support/import-builders';

describe('parseImportArguments', () => {
  it('splits --where at its first equals sign', () => {
    const { filter } = parseImportArguments([
      'a.csv',
      '--type',
      'light',
      '--where',
      'kind=a=b',
      '--dry-run',
    ]);

    expect(filter.conditions).toEqual([{ column: 'kind', values: ['a=b'] }]);
  });

  it('collects repeated filters', () => {
    const args = 'a.csv --dry-run --where kind=a --where kind=b --exclude lift,stairwell'.split(
      ' ',
    );

    expect(parseImportArguments(args).filter).toEqual({
      conditions: [{ column: 'kind', values: ['a', 'b'] }],
      excludedWords: ['lift', 'stairwell'],
    });
  });

  it('writes to no project in a dry run', () => {
    const { projectId } = parseImportArguments([
      'a.csv',
      '--type',
      'light',
      '--project',
      'live',
      '--dry-run',
    ]);

    expect(projectId).toBeNull();
  });

  it.each([
    [['a.csv', '--type', 'light'], '--project is required'],
    [
      ['a.csv', '--type', 'lamp', '--dry-run'],
      '--type must be one of cctv, light, guardian, safe_space',
    ],
    [
      ['a.csv', '--type', 'light', '--where', 'kind', '--dry-run'],
      '--where takes one COLUMN=VALUE',
    ],
    [['a.csv', '--conflicts', 'mine', '--dry-run'], '--conflicts must be map or file'],
    [['--dry-run'], 'Usage:'],
  ])('refuses %j', (args, message) => {
    expect(() => parseImportArguments(args)).toThrow(message);
  });
});

describe('updateTown', () => {
  const HALL = 'Hall,51.45,-2.59';
  const INN = 'Inn,51.46,-2.59';
  const PUB = 'Pub,51.455,-2.59';
  let repository;
  let town;
  let output;

  async function runCommand(rows, ...flags) {
    const options = parseImportArguments([
      'a.csv',
      '--type',
      'safe_space',
      '--project',
      'demo',
      ...flags,
    ]);
    const snapshot = { ...(await repository.readImportHistory()), boundary: BRISTOL_BOUNDARY };
    await updateTown(
      await parseText(['name,lat,lon', ...rows].join('\n')),
      options,
      snapshot,
      repository,
    );
  }

  beforeEach(async () => {
    repository = new FakeEditorRepository();
    town = createImportDriver(repository);
    output = [];
    for (const method of ['log', 'error'] as const) {
      jest.spyOn(console, method).mockImplementation((line) => output.push(line));
    }
    await runCommand([HALL, INN, PUB]);
  });
  afterEach(() => jest.restoreAllMocks());

  it('applies a newer edition and prints its totals', async () => {
    await runCommand([HALL, INN]);

    expect(await town.listNames()).toEqual(['Hall', 'Inn']);
    expect(output.at(-1)).toBe('0 new, 0 changed, 1 gone, 2 unchanged, 0 undecided, 0 rejected.');
  });

  it('lists the changes without writing them for --preview', async () => {
    await runCommand([HALL, INN], '--preview');

    expect(output).toContain('removed: Pub');
    expect(await town.listNames()).toHaveLength(3);
  });

  it('refuses to remove more features than the file lists', async () => {
    await expect(runCommand([HALL])).rejects.toThrow('Pass --replaces "a.csv"');
  });

  it.each([
    [['--replaces', 'a.csv'], ['Hall']],
    [['--new-list'], ['Hall', 'Inn', 'Pub']],
  ])('follows %j', async (flags, expected) => {
    await runCommand([HALL], ...flags);

    expect(await town.listNames()).toEqual(expected);
  });

  it.each([
    [[], ['Hall', 'Inn', 'Pub']],
    [
      ['--conflicts', 'file'],
      ['Hall', 'Inn'],
    ],
  ])('decides about an edited feature by %j', async (flags, expected) => {
    await town.editFeature('Pub', { active: false });

    await runCommand([HALL, INN], ...flags);

    expect(await town.listNames()).toEqual(expected);
  });
});

describe('a dry run', () => {
  const directory = mkdtempSync(join(tmpdir(), 'features-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function runDryRun(rows: string, pipeline = '') {
    const filePath = join(directory, 'lights.csv');
    writeFileSync(filePath, `name,lat,lon\n${rows}`);
    const command = `node --import tsx scripts/import-features.ts "${filePath}" --type light --dry-run`;
    return spawnSync(`${command} ${pipeline}`, { encoding: 'utf8', shell: true });
  }

  it('prints features on standard output and rejected rows on standard error', () => {
    expect(runDryRun('Corner,51.45,-2.59\nLost,,\n')).toMatchObject({
      status: 0,
      stdout: '{"type":"light","name":"Corner","lat":51.45,"lon":-2.59,"openingHours":null}\n',
      stderr: 'Line 3: It has no position.\n',
    });
  });

  it('prints no error when its reader closes the pipe', () => {
    const { stderr } = runDryRun('Corner,51.45,-2.59\n'.repeat(2_000), '| head -n 1');

    expect(stderr).toBe('');
  });
});
