import { getServerUrl, type StackAddress } from '../stack-address';
import { startServerProcess, waitUntilReady } from './processes';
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
