import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { noVendorPushChannel } from '@domain/push-channel';
import { FUNCTIONS_REGION } from '@domain/schemas/callables';
import { systemClock } from '@domain/time';

import { bundledTown } from '../bundled-town';
import { emailSender, smtpUrl } from './common/deploy-parameters';
import { createFunctions } from './create-functions';
import { createSmtpChannel } from './emails/smtp-channel';
import { createCloudTasksScheduler } from './scheduling/cloud-tasks-scheduler';

const projectId = process.env.GCLOUD_PROJECT;
if (!projectId) throw new Error('GCLOUD_PROJECT is not set: load this through the Firebase CLI');

// The functions run as this account, and Cloud Tasks calls `processDueWork` as it too.
const serviceAccountId = `waylight-functions@${projectId}.iam.gserviceaccount.com`;
setGlobalOptions({ serviceAccount: serviceAccountId });

const app = initializeApp({ projectId, serviceAccountId });

export = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: systemClock,
  emailChannel: createSmtpChannel(() => ({ url: smtpUrl.value(), sender: emailSender.value() })),
  pushChannel: noVendorPushChannel,
  taskScheduler: createCloudTasksScheduler(app),
  town: bundledTown,
  loadBasemap: () => require('../town/basemap.json'),
  getPagesUrl: () => `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/pages`,
});
