import { FUNCTIONS_REGION } from '@domain/schemas/callables';

/** The `demo-` prefix makes the Firebase CLI refuse to reach any real project. */
export const PROJECT_ID = 'demo-waylight';

/** Without both fields, the Admin SDK asks the cloud metadata server for them. */
export const ADMIN_APP_OPTIONS = {
  projectId: PROJECT_ID,
  serviceAccountId: `functions@${PROJECT_ID}.iam.gserviceaccount.com`,
};

export const DEV_EMAIL_SENDER = 'Waylight <alerts@waylight.test>';

/** A stack's servers listen on consecutive ports, in this order. */
export const SERVER_NAMES = [
  'app',
  'inbox',
  'smtp',
  'control',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'tasks',
  'eventarc',
  'hub',
  'logging',
] as const;
export type ServerName = (typeof SERVER_NAMES)[number];

/** Locates one running set of emulators and dev servers. */
export interface StackAddress {
  host: string;
  basePort: number;
}

export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_ADDRESS: StackAddress = { host: LOOPBACK_HOST, basePort: 8100 };

/** The sandbox of the preview, the development build and the seed. Each browser test has its own. */
export const DEFAULT_SANDBOX_ID = 'default';

export function getPort({ basePort }: StackAddress, server: ServerName): number {
  return basePort + SERVER_NAMES.indexOf(server);
}

export function getHostAndPort(address: StackAddress, server: ServerName): string {
  return `${address.host}:${getPort(address, server)}`;
}

export function getServerUrl(address: StackAddress, server: ServerName): string {
  return `http://${getHostAndPort(address, server)}`;
}

/** Returns the URL under which each function is served by its name. */
export function getFunctionsUrl(address: StackAddress, sandboxId: string): string {
  const origin = getServerUrl(address, 'functions');
  return `${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/gateway/${sandboxId}`;
}

/** The inverse of `getServerUrl(address, 'app')`. */
export function parseStackAddress(appUrl: string | undefined): StackAddress {
  if (!appUrl) throw new Error('appUrl is not set: start this through an npm script');
  const { hostname, port } = new URL(appUrl);
  return { host: hostname, basePort: Number(port) };
}

/** Returns the variables that point the Admin SDK and the rules tests at the emulators. */
export function getEmulatorEnvironment(address: StackAddress) {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: getHostAndPort(address, 'auth'),
    FIRESTORE_EMULATOR_HOST: getHostAndPort(address, 'firestore'),
    CLOUD_TASKS_EMULATOR_HOST: getHostAndPort(address, 'tasks'),
  };
}
