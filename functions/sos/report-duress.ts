import { applyFix, createPendingSos, getEventStatus } from '@domain/sos/event-transitions';
import { applyDuress } from '@domain/sos/trigger-transitions';

import type { CallableHandler } from '../common/define-callable';
import { readLiveFix } from '../common/live-location';
import { readOpenSosEvents, readOwnSos } from '../common/sos-documents';
import { writeLocationTakeover } from '../location/location-device';
import { runSosTransaction } from './sos-change';

export const reportDuress: CallableHandler<'reportDuress'> = async (
  dependencies,
  { user },
  { duressId, ending, deviceId, fix },
) => {
  const { firestore, clock } = dependencies;
  const userId = user.id;
  const takeover = { deviceId, reason: 'sos_activated', sosId: duressId } as const;

  const change = await runSosTransaction(dependencies, async (transaction) => {
    const [knownEvent, endedEvent, openEvents, storedFix, publisher] = await Promise.all([
      readOwnSos(firestore, transaction, userId, duressId),
      ending && readOwnSos(firestore, transaction, userId, ending.sosId),
      readOpenSosEvents(firestore, transaction, userId),
      readLiveFix(dependencies, userId),
      writeLocationTakeover(firestore, transaction, userId, takeover),
    ]);
    if (knownEvent) return { previous: knownEvent, event: knownEvent };

    const now = clock.now();
    const candidate = createPendingSos({
      // Taking the id of a press that has not arrived makes that press do nothing when it does.
      id: ending && !endedEvent ? ending.sosId : duressId,
      userId,
      trigger: 'duress',
      startedAt: now,
      lastTriggerId: duressId,
    });
    const liveFix = publisher.hasReplacedPhone ? null : storedFix;
    const locatedCandidate = applyFix(applyFix(candidate, liveFix, now), fix, now);
    return applyDuress(openEvents, locatedCandidate, ending, now);
  });
  return getEventStatus(change.event);
};
