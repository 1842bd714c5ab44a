import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';

/** Installed at deployment: the runtime loads the Firebase SDKs, and `pages` reads the font's file. */
const EXTERNAL_DEPENDENCIES = {
  '@fontsource-variable/figtree': dependencies['@fontsource-variable/figtree'],
  'firebase-admin': dependencies['firebase-admin'],
  'firebase-functions': dependencies['firebase-functions'],
};

export function createBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: { index: entryPath },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    // The town's files stay separate, so a function that needs none of them starts without them.
    loader: { '.json': 'copy' },
    assetNames: 'data/[name]-[hash]',
    logLevel: 'warning',
  };
}

export async function writePackageManifest(outputDirectory: string): Promise<void> {
  const manifest = { private: true, main: 'index.js', dependencies: EXTERNAL_DEPENDENCIES };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
