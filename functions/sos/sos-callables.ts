import type { CallableRequest } from '@domain/schemas/callables';
import { SOS_CANCEL_WINDOW_MS, type SosStatus } from '@domain/schemas/sos';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import {
  applyCancel,
  applyFix,
  applyResolve,
  createPendingSos,
  getEventStatus,
  isPractice,
  isPositionMissing,
} from '@domain/sos/event-transitions';
import { applyTrigger } from '@domain/sos/trigger-transitions';
import { DAY_MS } from '@domain/time';

import type { CallableHandler } from '../common/define-callable';
import { readLiveFix } from '../common/live-location';
import { readOpenSosEvents, readOwnSos } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import { writeLocationTakeover } from '../location/location-device';
import { runSosTransaction } from './sos-change';

/** Bounds `startedAt` when a phone's clock has jumped since the press. */
const MAX_ELAPSED_MS = DAY_MS;

async function handlePress(
  dependencies: FunctionDependencies,
  user: User,
  press: CallableRequest<'startSos'>,
  shouldActivate: boolean,
): Promise<SosStatus> {
  const { firestore, clock } = dependencies;
  const { sosId, trigger, deviceId, elapsedMs, practiceContactLinkIds } = press;
  const userId = user.id;
  const startedAt = clock.now() - Math.min(Math.round(elapsedMs), MAX_ELAPSED_MS);
  const reason = shouldActivate ? 'sos_activated' : 'sos_pressed';
  const takeover = { deviceId: isPractice(press) ? null : deviceId, reason, sosId } as const;

  const change = await runSosTransaction(dependencies, async (transaction) => {
    const [knownEvent, openEvents, storedFix, publisher] = await Promise.all([
      readOwnSos(firestore, transaction, userId, sosId),
      readOpenSosEvents(firestore, transaction, userId),
      readLiveFix(dependencies, userId),
      writeLocationTakeover(firestore, transaction, userId, takeover),
    ]);
    const liveFix = publisher.hasReplacedPhone ? null : storedFix;
    const now = clock.now();
    // A phone that joins another phone's SOS is not where the walker is.
    const isOtherPhone =
      publisher.isOtherPhonePublishing &&
      openEvents.some(
        (event) => event.id !== sosId && event.state === 'active' && !isPractice(event),
      );
    const fix = isOtherPhone ? null : press.fix;
    const applyFixes = (event: SosRecord) => applyFix(applyFix(event, liveFix, now), fix, now);

    if (knownEvent && knownEvent.state !== 'pending') {
      const shouldApplyFixes = knownEvent.state === 'active' && isPositionMissing(knownEvent);
      return {
        previous: knownEvent,
        event: shouldApplyFixes ? applyFixes(knownEvent) : knownEvent,
      };
    }
    const candidate =
      knownEvent ??
      createPendingSos({ id: sosId, userId, trigger, startedAt, practiceContactLinkIds });
    return applyTrigger(openEvents, applyFixes(candidate), shouldActivate, now);
  });
  return getEventStatus(change.event);
}

/** An end that arrives before its start is stored as an ended event, so the start does nothing. */
async function handleEnd(
  dependencies: FunctionDependencies,
  userId: string,
  sosId: string,
  endEvent: (event: SosRecord, now: number) => SosRecord,
): Promise<SosStatus> {
  const change = await runSosTransaction(dependencies, async (transaction) => {
    const previous = await readOwnSos(dependencies.firestore, transaction, userId, sosId);
    const now = dependencies.clock.now();
    const event =
      previous ?? createPendingSos({ id: sosId, userId, trigger: 'button', startedAt: now });
    return { previous, event: endEvent(event, now) };
  });
  return getEventStatus(change.event);
}

export const startSos: CallableHandler<'startSos'> = (dependencies, { user }, press) =>
  handlePress(dependencies, user, press, press.elapsedMs >= SOS_CANCEL_WINDOW_MS);

export const activateSos: CallableHandler<'activateSos'> = (dependencies, { user }, press) =>
  handlePress(dependencies, user, press, true);

export const cancelSos: CallableHandler<'cancelSos'> = (dependencies, { user }, { sosId }) =>
  handleEnd(dependencies, user.id, sosId, applyCancel);

export const resolveSos: CallableHandler<'resolveSos'> = (dependencies, { user }, request) =>
  handleEnd(dependencies, user.id, request.sosId, (event, now) =>
    applyResolve(event, request.lastTriggerId, now),
  );
