import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import type { DueWork, TaskScheduler } from '../dependencies';

const TASK_FUNCTION_NAME = `locations/${FUNCTIONS_REGION}/functions/processDueWork`;

/**
 * `app` needs the options `projectId` and `serviceAccountId`, or the client asks the metadata server
 * for them. Tasks have no id, because Cloud Tasks refuses a reused one and a duplicate is harmless.
 */
export function createCloudTasksScheduler(app: App): TaskScheduler {
  return {
    schedule: (work, dueAt) =>
      getFunctions(app)
        .taskQueue<DueWork>(TASK_FUNCTION_NAME)
        .enqueue(work, { scheduleTime: new Date(dueAt) }),
  };
}
