import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { deleteRequestedAccounts } from '../account/deletion-requests';
import { runWithCrashLog } from '../common/crash-log';
import { FUNCTION_OPTIONS } from '../common/function-options';
import type { FunctionDependencies } from '../dependencies';
import { countActivity } from '../partnership/count-activity';
import { deleteExpiredData } from './delete-expired-data';
import { dueWorkSchema, processDueWork, processOverdueWork } from './process-due-work';

/** In running order: walks are counted before their plans are deleted. */
const HOURLY_JOBS = { countActivity, deleteExpiredData, deleteRequestedAccounts };

/** A failed job does not stop the others. The first failure is then thrown, so that the run is retried. */
async function runHourlyJobs(dependencies: FunctionDependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const [name, runJob] of Object.entries(HOURLY_JOBS))
    await runWithCrashLog(name, () => runJob(dependencies)).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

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
      () => runHourlyJobs(dependencies),
    ),
  };
}
