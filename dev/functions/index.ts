import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { bundledTown } from '../../bundled-town';
import { createFunctions } from '../../functions/create-functions';
import { ADMIN_APP_OPTIONS } from '../stack-address';
import { createGateway } from './gateway';
import { sandboxDependencies } from './sandbox-dependencies';

const app = initializeApp(ADMIN_APP_OPTIONS);

export const gateway = createGateway(
  createFunctions({
    ...sandboxDependencies,
    auth: getAuth(app),
    firestore: getFirestore(app),
    town: bundledTown,
    loadBasemap: () => require('../../town/basemap.json'),
  }),
);
