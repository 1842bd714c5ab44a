import { rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import baseConfig from '../../firebase.dev.json';
import { getPort, getServerUrl, PROJECT_ID, type StackAddress } from '../stack-address';
import { getFunctionsDirectory } from './dev-functions-bundle';
import { startServerProcess, waitUntilReady } from './processes';
import { getStackPath } from './stack-directory';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

/** The most worker processes that the Functions emulator starts. */
export const FUNCTION_WORKER_COUNT = 4;

const LISTENER_NAMES = ['auth', 'functions', 'tasks', 'eventarc', 'hub', 'logging'] as const;

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  FUNCTIONS_EMULATOR_PARALLEL: String(FUNCTION_WORKER_COUNT),
};

/** The CLI takes ports only from a config file, which must be beside the files that it names. */
async function writeConfig(address: StackAddress): Promise<string> {
  const { host } = address;
  const listeners = LISTENER_NAMES.map((name) => [name, { host, port: getPort(address, name) }]);
  const config = {
    ...baseConfig,
    functions: { ...baseConfig.functions, source: getFunctionsDirectory(address) },
    emulators: {
      ...baseConfig.emulators,
      ...Object.fromEntries(listeners),
      firestore: {
        host,
        port: getPort(address, 'firestore'),
        websocketPort: getPort(address, 'firestoreWebsocket'),
      },
    },
  };
  const configPath = path.resolve(`firebase.${address.basePort}.local`);
  await writeFile(configPath, JSON.stringify(config, null, 2));
  process.once('exit', () => rmSync(configPath, { force: true }));
  return configPath;
}

/** Resolves when each emulator accepts requests. */
export async function startEmulators(address: StackAddress, names: EmulatorName[]): Promise<void> {
  const configPath = await writeConfig(address);
  startServerProcess(
    'firebase',
    ['emulators:start', '--only', names.join(), '--project', PROJECT_ID, '--config', configPath],
    {
      env: CLI_ENVIRONMENT,
      cwd: getStackPath(address),
      logPath: getStackPath(address, 'emulators.log'),
    },
  );
  await Promise.all(
    names.map((name) =>
      waitUntilReady(`The ${name} emulator`, () => fetch(getServerUrl(address, name))),
    ),
  );
}
