import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseImportArguments } from '../../../scripts/features/parse-arguments';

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

    expect(filter).toEqual({ column: 'kind', value: 'a=b' });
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
    [['--dry-run'], 'Usage:'],
  ])('refuses %j', (args, message) => {
    expect(() => parseImportArguments(args)).toThrow(message);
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
