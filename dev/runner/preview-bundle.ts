import { readFile } from 'node:fs/promises';

import { transformAsync } from '@babel/core';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { build, type Plugin } from 'esbuild';
import { Hono } from 'hono';

import { getPort, type StackAddress } from '../stack-address';
import { getStackPath } from './stack-directory';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const BABEL_CALLER = { name: 'esbuild', platform: 'web', supportsStaticESM: true };

const PAGE_HTML = `<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Waylight preview</title>
  <style>html, body, #root { height: 100% } body { overflow: hidden } #root { display: flex }</style>
  <link rel="stylesheet" href="/index.css" />
  <div id="root"></div>
  <script src="/index.js"></script>
</html>`;

/** Reanimated's hooks find their dependencies through the Babel plugin in Expo's preset. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(builder) {
    builder.onLoad({ filter: /\.(tsx?|js)$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!/use(Animated\w+|DerivedValue)\b[^;]*from 'react-native-reanimated'/.test(source))
        return;
      const result = await transformAsync(source, {
        filename: path,
        caller: BABEL_CALLER,
      });
      return { contents: result?.code ?? undefined };
    });
  },
};

/** expo-font imports a Node built-in for server rendering. Metro, too, makes it an empty module. */
const nodeBuiltInsPlugin: Plugin = {
  name: 'node-built-ins',
  setup(builder) {
    builder.onResolve({ filter: /^node:/ }, ({ path }) => ({ path, namespace: 'node' }));
    builder.onLoad({ filter: /./, namespace: 'node' }, () => ({ loader: 'empty', contents: '' }));
  },
};

function buildPreview(outputDirectory: string) {
  return build({
    entryPoints: { index: 'dev/preview/index.tsx' },
    outdir: outputDirectory,
    outbase: '.',
    bundle: true,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: [
      ...EXTENSIONS.map((extension) => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'file' },
    assetNames: '[dir]/[name]',
    publicPath: '/',
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.EXPO_OS': '"web"',
      'process.env.NODE_ENV': '"production"',
    },
    plugins: [workletsPlugin, nodeBuiltInsPlugin],
    logLevel: 'error',
  });
}

/** Serves the preview to the browser tests. esbuild takes seconds, and a cold Metro takes minutes. */
export async function servePreviewBundle(address: StackAddress): Promise<void> {
  const outputDirectory = getStackPath(address, 'preview');
  await buildPreview(outputDirectory);

  const app = new Hono();
  // The map asks for each marker's 3× file, which no module imports.
  app.use('/assets/*', serveStatic({ root: '.' }));
  app.use(serveStatic({ root: outputDirectory }));
  app.get('*', (context) => context.html(PAGE_HTML));
  serve({ fetch: app.fetch, hostname: address.host, port: getPort(address, 'app') });
}
