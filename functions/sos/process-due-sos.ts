import { isDue } from '@domain/due-time';
import { applyActiveDueWork, applyFix, isSosOpen } from '@domain/sos/event-transitions';
import { applyTrigger } from '@domain/sos/trigger-transitions';

import { readLiveFix } from '../common/live-location';
import { readOpenSosEvents, readSos } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import { runSosTransaction } from './sos-change';

/**
 * Activates a pending event whose phone has stopped sending requests, or does an active event's due
 * work.
 */
export async function processDueSos(
  dependencies: FunctionDependencies,
  sosId: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  await runSosTransaction(dependencies, async (transaction) => {
    const event = await readSos(firestore, transaction, sosId);
    if (!event || !isSosOpen(event)) return null;
    const now = clock.now();
    if (!isDue(event.dueAt, now)) return { previous: event, event };

    const liveFix = await readLiveFix(dependencies, event.userId);
    if (event.state === 'active')
      return { previous: event, event: applyActiveDueWork(event, liveFix, now) };
    const openEvents = await readOpenSosEvents(firestore, transaction, event.userId);
    return applyTrigger(openEvents, applyFix(event, liveFix, now), true, now);
  });
}
