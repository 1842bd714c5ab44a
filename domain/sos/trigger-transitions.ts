import type { DuressEnding } from '../schemas/sos';
import type { SosRecord } from '../schemas/sos-record';
import {
  endSos,
  isConcealedSos,
  isPractice,
  mergeTrigger,
  requestAlert,
  startAlertRound,
} from './event-transitions';

export interface SosChange {
  /** The event as it is stored, or null when it is new. */
  previous: SosRecord | null;
  event: SosRecord;
  /** Triggers that became part of `event`, and so have no event of their own. */
  joinedIds?: string[];
  /** A practice or a concealed event that ends without a "resolved" message, because a newer trigger replaces it. */
  replacedEvent?: SosRecord;
}

/**
 * Decides what a press or an expired check does. `candidate` is the pending event that it would be
 * on its own. A user's `openEvents` are always one practice, one active event, or pending events. Only a
 * concealed event is active beside pending ones.
 */
export function applyTrigger(
  openEvents: readonly SosRecord[],
  candidate: SosRecord,
  shouldActivate: boolean,
  now: number,
): SosChange {
  const otherEvents = openEvents.filter(({ id }) => id !== candidate.id);
  const concealedEvent = otherEvents.find(isConcealedSos);
  const realEvents = otherEvents.filter((event) => !isPractice(event) && event !== concealedEvent);
  const practice = otherEvents.find(isPractice);
  const createChange = (event: SosRecord, joinedEvents: SosRecord[] = []): SosChange => ({
    previous: openEvents.find(({ id }) => id === event.id) ?? null,
    event,
    joinedIds: joinedEvents.map(({ id }) => id),
    replacedEvent: practice && endSos(practice, now),
  });

  if (isPractice(candidate) && (realEvents.length > 0 || concealedEvent))
    return createChange(endSos(candidate, now));

  const activeEvent = realEvents.find(({ state }) => state === 'active');
  if (activeEvent)
    return createChange(requestAlert(mergeTrigger(activeEvent, candidate), now), [candidate]);

  // Presses count down separately, so that cancelling one never cancels another.
  if (!shouldActivate) return createChange(candidate);

  const [firstEvent = candidate, ...laterEvents] = [...realEvents, candidate].sort(
    (first, second) => first.startedAt - second.startedAt,
  );
  const event = requestAlert(laterEvents.reduce(mergeTrigger, firstEvent), now);
  if (!concealedEvent) return createChange(event, laterEvents);
  // Joining would show the phone an SOS with a history, so the new event inherits the warning.
  return {
    ...createChange({ ...event, duressAt: concealedEvent.duressAt }, laterEvents),
    replacedEvent: endSos(concealedEvent, now),
  };
}

/**
 * Decides what the duress PIN does. `candidate` is the pending event that it would be on its own. The
 * result is concealed exactly when the real PIN would have left the phone with no SOS to show.
 */
export function applyDuress(
  openEvents: readonly SosRecord[],
  candidate: SosRecord,
  ending: DuressEnding | null,
  now: number,
): SosChange {
  const realEvents = openEvents.filter((event) => !isPractice(event));
  const activeEvent = realEvents.find(({ state }) => state === 'active');
  const isEnded = ({ lastTriggerId }: SosRecord) =>
    ending?.triggerIds.includes(lastTriggerId) ?? false;
  const previous = activeEvent ?? realEvents.find(isEnded) ?? null;
  const practice = openEvents.find(isPractice);

  // As the newest trigger, it also makes the server refuse a resolve that was sent before it.
  const event = {
    ...(previous ? mergeTrigger(previous, candidate) : candidate),
    duressAt: previous?.duressAt ?? now,
    isConcealed: !activeEvent || activeEvent.isConcealed || isEnded(activeEvent),
  };
  return {
    previous,
    event: startAlertRound(event, now),
    joinedIds: [...new Set([candidate.id, candidate.lastTriggerId])].filter(
      (id) => id !== event.id,
    ),
    replacedEvent: practice && endSos(practice, now),
  };
}
