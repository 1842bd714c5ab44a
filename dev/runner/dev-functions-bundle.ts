import { execFile } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { build, context, type Plugin } from 'esbuild';

import { createBundleOptions, writePackageManifest } from '../../scripts/functions-bundle';
import { DEV_EMAIL_SENDER, getServerUrl, type StackAddress } from '../stack-address';
import { getStackPath } from './stack-directory';

const ENTRY_PATH = 'dev/functions/index.ts';

const getStagingDirectory = (address: StackAddress) => getStackPath(address, 'functions-staging');
export const getFunctionsDirectory = (address: StackAddress) => getStackPath(address, 'functions');

/** Gives the emulator the staged bundle if it loads, so that a bad edit leaves the last good one. */
async function publishBundle(address: StackAddress) {
  const stagingDirectory = getStagingDirectory(address);
  await promisify(execFile)(process.execPath, [path.join(stagingDirectory, 'index.js')]);
  await cp(stagingDirectory, getFunctionsDirectory(address), { recursive: true });
}

export async function buildDevFunctions(
  address: StackAddress,
  entryPath = ENTRY_PATH,
): Promise<void> {
  const outputDirectory = getFunctionsDirectory(address);
  await writePackageManifest(outputDirectory);
  // The emulator prompts for a deploy parameter that has no value here.
  const environmentLines = [
    `STACK_URL=${getServerUrl(address, 'app')}`,
    `EMAIL_SENDER="${DEV_EMAIL_SENDER}"`,
    'MIN_INSTANCES=0',
  ];
  await writeFile(path.join(outputDirectory, '.env.local'), environmentLines.join('\n'));
  await build(createBundleOptions(entryPath, getStagingDirectory(address)));
  await publishBundle(address);
}

export async function watchDevFunctions(address: StackAddress): Promise<void> {
  const bundlePath = path.join(getStagingDirectory(address), 'index.js');
  const publishedPath = path.join(getFunctionsDirectory(address), 'index.js');
  const publishPlugin: Plugin = {
    name: 'publish',
    setup(builder) {
      builder.onEnd(async ({ errors }) => {
        if (errors.length > 0) return;
        // Publishing restarts the emulator's workers.
        if ((await readFile(bundlePath)).equals(await readFile(publishedPath))) return;
        await publishBundle(address).then(
          () => console.log('Rebuilt the functions.'),
          (error: unknown) => console.error(`The new functions do not load: ${String(error)}`),
        );
      });
    },
  };
  const options = createBundleOptions(ENTRY_PATH, getStagingDirectory(address));
  await (await context({ ...options, plugins: [publishPlugin] })).watch();
}
