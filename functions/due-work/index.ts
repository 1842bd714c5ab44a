import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { runWithCrashLog } from '../common/crash-log';
import { FUNCTION_OPTIONS } from '../common/function-options';
import type { FunctionDependencies } from '../dependencies';
import { countActivity } from '../partnership/count-activity';
import { deleteExpiredData } from './delete-expired-data';
import { dueWorkSchema, processDueWork, processOverdueWork } from './process-due-work';

export function createDueWorkFunctions(dependencies: FunctionDependencies) {
  const taskOptions = FUNCTION_OPTIONS.processDueWork;
  return {
    processDueWork: onTaskDispatched<unknown>(
      {
        ...taskOptions,
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 },
        // A dispatch beyond the instances' capacity would be refused, and use one of the task's attempts.
        rateLimits: { maxConcurrentDispatches: taskOptions.maxInstances * taskOptions.concurrency },
      },
      async ({ data }) => {
        const work = dueWorkSchema.parse(data);
        await runWithCrashLog('processDueWork', () => processDueWork(dependencies, work));
      },
    ),
    processOverdueWork: onSchedule(
      { ...FUNCTION_OPTIONS.processOverdueWork, schedule: 'every 1 minutes' },
      () => processOverdueWork(dependencies),
    ),
    deleteExpiredData: onSchedule(
      { ...FUNCTION_OPTIONS.deleteExpiredData, schedule: 'every 1 hours', retryCount: 3 },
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
