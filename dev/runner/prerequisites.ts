import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { getPort, LOOPBACK_HOST, SERVER_NAMES, type StackAddress } from '../stack-address';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const TEST_BASE_PORTS = [8200, 8220, 8240, 8260];

function findExecutable(command: string): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

export function assertEmulatorsInstalled(): void {
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools');
  }
  // macOS has a `java` command even when no Java runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs it: install a JDK.');
  }
}

export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', (error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? resolve(false) : reject(error),
    );
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

async function findBusyPort(address: StackAddress): Promise<number | undefined> {
  for (const server of SERVER_NAMES) {
    const port = getPort(address, server);
    if (!(await isPortFree(address.host, port))) return port;
  }
  return undefined;
}

export async function assertPortsFree(address: StackAddress): Promise<void> {
  const busyPort = await findBusyPort(address);
  if (busyPort !== undefined) {
    throw new Error(`Port ${busyPort} is in use. Stop what is using it, or pass --port NUMBER.`);
  }
}

export async function findFreeTestAddress(): Promise<StackAddress> {
  for (const basePort of TEST_BASE_PORTS) {
    const address = { host: LOOPBACK_HOST, basePort };
    if ((await findBusyPort(address)) === undefined) return address;
  }
  throw new Error(`The test ports from each of ${TEST_BASE_PORTS.join(', ')} are in use.`);
}
