// The parts of `reduceSos` that concern the duress PIN.
import type { SosEvent, SosStatus } from '../schemas/sos';
import { isConcealedSos } from './event-transitions';
import {
  type ConcealedSos,
  hasEnded,
  isInProgress,
  requestEnd,
  type TrackedSos,
} from './tracked-sos';

/** The report also replaces an unacknowledged resolve, which must no longer succeed. */
export function requestDuressEnd(
  sos: TrackedSos | null,
  duressId: string,
  isEndRequested: boolean,
): TrackedSos | null {
  if (!sos || !isInProgress(sos) || !(isEndRequested || sos.intent === 'resolve')) return sos;
  return { ...requestEnd(sos, 'resolve'), duressId, isRevealed: false };
}

/** Applies a callable's response. `events` is the latest snapshot, which may be the newer. */
export function applyConcealedStatus(
  concealedSos: ConcealedSos | null,
  { sosId, state, lastTriggerId, isConcealed }: SosStatus,
  events: SosEvent[],
): ConcealedSos | null {
  if (isConcealed) return clearIfEnded({ sosId, lastTriggerId }, events);
  return concealedSos?.sosId === sosId && hasEnded(state) ? null : concealedSos;
}

export function applyConcealedEvents(
  concealedSos: ConcealedSos | null,
  events: SosEvent[],
): ConcealedSos | null {
  const event = events.find(isConcealedSos);
  if (!event) return concealedSos && clearIfEnded(concealedSos, events);
  const { id: sosId, lastTriggerId } = event;
  return concealedSos?.lastTriggerId === lastTriggerId ? concealedSos : { sosId, lastTriggerId };
}

function clearIfEnded(concealedSos: ConcealedSos, events: SosEvent[]): ConcealedSos | null {
  return events.some(({ id, state }) => id === concealedSos.sosId && hasEnded(state))
    ? null
    : concealedSos;
}
