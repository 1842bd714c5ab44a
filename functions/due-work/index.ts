import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import { runWithCrashLog } from '../common/crash-log';
import { EMAIL_OPTIONS, TIME_CRITICAL_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { countActivity } from '../partnership/count-activity';
import { deleteExpiredData } from './delete-expired-data';
import { dueWorkSchema, processDueWork, processOverdueWork } from './process-due-work';

const region = FUNCTIONS_REGION;

export function createDueWorkFunctions(dependencies: FunctionDependencies) {
  return {
    processDueWork: onTaskDispatched<unknown>(
      { region, ...TIME_CRITICAL_OPTIONS, retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 } },
      async ({ data }) => {
        const work = dueWorkSchema.parse(data);
        await runWithCrashLog('processDueWork', () => processDueWork(dependencies, work));
      },
    ),
    processOverdueWork: onSchedule({ region, ...EMAIL_OPTIONS, schedule: 'every 1 minutes' }, () =>
      processOverdueWork(dependencies),
    ),
    deleteExpiredData: onSchedule(
      { region, schedule: 'every 1 hours', timeoutSeconds: 540, retryCount: 3 },
      async () => {
        // Walks are counted before their plans are deleted. A failed count does not delay deletion.
        try {
          await runWithCrashLog('countActivity', () => countActivity(dependencies));
        } finally {
          await runWithCrashLog('deleteExpiredData', () => deleteExpiredData(dependencies));
        }
      },
    ),
  };
}
