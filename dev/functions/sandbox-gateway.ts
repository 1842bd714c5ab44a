import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/create-functions';
import type { FunctionDependencies } from '../../functions/dependencies';
import { ADMIN_APP_OPTIONS } from '../stack-address';
import { createGateway } from './gateway';
import { sandboxDependencies } from './sandbox-dependencies';

/** Serves the real functions for one town, on the emulators and the sandbox's fakes. */
export function createSandboxGateway(townData: Pick<FunctionDependencies, 'town' | 'loadBasemap'>) {
  const app = initializeApp(ADMIN_APP_OPTIONS);
  const clients = { auth: getAuth(app), firestore: getFirestore(app) };
  return createGateway(createFunctions({ ...sandboxDependencies, ...clients, ...townData }));
}
