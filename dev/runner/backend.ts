import { getCallablePath } from '@domain/callable-paths';

import { callFunction } from '../call-function';
import { startControlServer } from '../control/control-server';
import { DEFAULT_SANDBOX_ID, getFunctionsUrl, type StackAddress } from '../stack-address';
import { buildDevFunctions } from './dev-functions-bundle';
import { FUNCTION_WORKER_COUNT, startEmulators } from './emulators';
import { forwardAuthEmails, startInbox } from './inbox';
import { waitUntilReady } from './processes';

/** Calls a callable without an ID token. Only a bundle that has loaded responds with `UNAUTHENTICATED`. */
export async function probeFunctions(address: StackAddress) {
  const url = getFunctionsUrl(address, DEFAULT_SANDBOX_ID) + getCallablePath('createProfile');
  await callFunction(url, {}).catch((error: unknown) => {
    if (!String(error).includes('UNAUTHENTICATED')) throw error;
  });
}

/** Starts the emulators, the inbox and the control server, and resolves when the functions respond. */
export async function startBackend(address: StackAddress): Promise<void> {
  await buildDevFunctions(address);
  startControlServer(address);
  await Promise.all([
    startEmulators(address, ['auth', 'firestore', 'functions']),
    startInbox(address),
  ]);
  forwardAuthEmails(address);
  await waitUntilReady('The functions bundle', () => probeFunctions(address));
  // Concurrent calls start every worker, so that no SOS waits for a cold start.
  await Promise.all(Array.from({ length: FUNCTION_WORKER_COUNT }, () => probeFunctions(address)));
}
