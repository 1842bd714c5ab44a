import type { SosRecord } from '../schemas/sos-record';
import { endSos, isPractice, mergeTrigger, requestAlert } from './event-transitions';

export interface SosChange {
  /** The event as it is stored, or null when it is new. */
  previous: SosRecord | null;
  event: SosRecord;
  /** Triggers that became part of `event`, and so have no event of their own. */
  joinedIds?: string[];
  /** A practice that ends without a "resolved" message, because a newer trigger replaces it. */
  endedPractice?: SosRecord;
}

/**
 * Decides what a press or an expired check does. `candidate` is the pending event that it would be
 * on its own. A user's `openEvents` are always one practice, one active event, or pending events.
 */
export function applyTrigger(
  openEvents: readonly SosRecord[],
  candidate: SosRecord,
  shouldActivate: boolean,
  now: number,
): SosChange {
  const otherEvents = openEvents.filter(({ id }) => id !== candidate.id);
  const realEvents = otherEvents.filter((event) => !isPractice(event));
  const practice = otherEvents.find(isPractice);
  const createChange = (event: SosRecord, joinedEvents: SosRecord[] = []): SosChange => ({
    previous: openEvents.find(({ id }) => id === event.id) ?? null,
    event,
    joinedIds: joinedEvents.map(({ id }) => id),
    endedPractice: practice && endSos(practice, now),
  });

  if (isPractice(candidate) && realEvents.length > 0) return createChange(endSos(candidate, now));

  const activeEvent = realEvents.find(({ state }) => state === 'active');
  if (activeEvent)
    return createChange(requestAlert(mergeTrigger(activeEvent, candidate), now), [candidate]);

  // Presses count down separately, so that cancelling one never cancels another.
  if (!shouldActivate) return createChange(candidate);

  const [firstEvent = candidate, ...laterEvents] = [...realEvents, candidate].sort(
    (first, second) => first.startedAt - second.startedAt,
  );
  return createChange(requestAlert(laterEvents.reduce(mergeTrigger, firstEvent), now), laterEvents);
}
