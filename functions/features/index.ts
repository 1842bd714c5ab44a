import { onSchedule } from 'firebase-functions/scheduler';

import { runWithCrashLog } from '../common/crash-log';
import { FUNCTION_OPTIONS } from '../common/function-options';
import type { FunctionDependencies } from '../dependencies';
import { updateFeatureSnapshot } from './update-snapshot';

/** A job of its own, so that a rebuild cannot delay `processOverdueWork` or exhaust its memory. */
export function defineSnapshotJob(dependencies: FunctionDependencies) {
  return onSchedule(
    { ...FUNCTION_OPTIONS.updateFeatureSnapshot, schedule: 'every 1 minutes' },
    () => runWithCrashLog('updateFeatureSnapshot', () => updateFeatureSnapshot(dependencies)),
  );
}
