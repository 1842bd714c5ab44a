import pTimeout from 'p-timeout';

import { SECOND_MS } from '@domain/time';

import { logCrash } from '../common/crash-log';
import type { DueWork, FunctionDependencies } from '../dependencies';

const SCHEDULE_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Schedules a task for `dueAt`, or nothing when it is null. It never rejects: the due time is
 * already in Firestore, so `processOverdueWork` recovers work that has no task.
 */
export async function scheduleWork(
  { taskScheduler }: FunctionDependencies,
  work: DueWork,
  dueAt: number | null,
): Promise<void> {
  if (dueAt === null) return;
  try {
    await pTimeout(taskScheduler.schedule(work, dueAt), { milliseconds: SCHEDULE_TIMEOUT_MS });
  } catch (error) {
    logCrash(`scheduleWork.${work.kind}`, error);
  }
}
