import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { getPort, getServerUrl, type StackAddress } from '../stack-address';
import { runProcess, startServerProcess, waitUntilReady } from './processes';
import { getStackPath } from './stack-directory';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Starts Metro for the Expo project in `projectDirectory`, and resolves when it responds. */
export async function startMetro(address: StackAddress, projectDirectory: string, args: string[]) {
  const appUrl = getServerUrl(address, 'app');
  startServerProcess('expo', ['start', projectDirectory, `--port=${address.basePort}`, ...args], {
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_STACK_URL: appUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
    },
    logPath: getStackPath(address, 'metro.log'),
  });
  await waitUntilReady('Metro', () => fetch(`${appUrl}/status`));
}

/** Requests the preview's bundle, so that the first page load does not wait for Metro to build it. */
export async function warmPreviewBundle(address: StackAddress): Promise<void> {
  const appUrl = getServerUrl(address, 'app');
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} names no bundle`);
  const response = await fetch(new URL(bundlePath, appUrl));
  await response.arrayBuffer();
  if (!response.ok) {
    console.warn(`The app does not bundle. See ${getStackPath(address, 'metro.log')}.`);
  }
}

/** Exports the preview with Metro, and serves it to the browser tests. */
export async function servePreviewExport(address: StackAddress): Promise<void> {
  const outputDirectory = getStackPath(address, 'preview');
  const logPath = getStackPath(address, 'metro.log');
  const exitCode = await runProcess(
    'expo',
    ['export', '--platform=web', '--no-minify', `--output-dir=${path.resolve(outputDirectory)}`],
    { env: EXPO_ENVIRONMENT, cwd: 'dev', logPath },
  );
  if (exitCode !== 0) throw new Error(`expo export stopped with code ${exitCode}. See ${logPath}.`);

  const app = new Hono();
  app.use(serveStatic({ root: outputDirectory }));
  app.get('*', serveStatic({ root: outputDirectory, path: 'index.html' }));
  serve({ fetch: app.fetch, hostname: address.host, port: getPort(address, 'app') });
}
