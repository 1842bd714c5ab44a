// Builds the directory that `firebase deploy` uploads.
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import firebaseConfig from '../firebase.json';
import { createBundleOptions, writePackageManifest } from './functions-bundle';
import { runCommand } from './run-command';

async function buildFunctions() {
  const outputDirectory = firebaseConfig.functions.source;
  // The rest of the directory is kept, because the Firebase CLI saves deploy parameters in it.
  await rm(path.join(outputDirectory, 'data'), { recursive: true, force: true });
  await build({ ...createBundleOptions('functions/index.ts', outputDirectory), sourcemap: true });
  await writePackageManifest(outputDirectory);
  console.log(`Built the functions in ${outputDirectory}`);
}

runCommand(buildFunctions);
