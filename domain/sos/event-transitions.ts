// Transitions of one SOS event. Each returns the event itself when it changes nothing.
import { isDue } from '../due-time';
import { isLocationStale } from '../location/ping-policy';
import type { LocationFix } from '../schemas/location';
import type { SosEvent, SosStatus } from '../schemas/sos';
import type { SosRecord } from '../schemas/sos-record';
import { MINUTE_MS, SECOND_MS } from '../time';
import { calculateNextReminderAt } from './reminders';

const SERVER_ACTIVATION_DELAY_MS = 10 * SECOND_MS;
export const MIN_ALERT_INTERVAL_MS = MINUTE_MS;
const MAX_PRACTICE_DURATION_MS = 15 * MINUTE_MS;
/** An event that needs a position polls for one at the SOS ping rate, and after a while each minute. */
const FAST_POSITION_POLL_INTERVAL_MS = 10 * SECOND_MS;
const FAST_POSITION_POLL_DURATION_MS = 10 * MINUTE_MS;

export const NO_POSITION = { lastLat: null, lastLon: null, lastAccuracyM: null, lastFixAt: null };

export function isPractice(event: Pick<SosEvent, 'practiceContactLinkIds'>): boolean {
  return event.practiceContactLinkIds !== null;
}

export function isSosOpen(event: SosEvent): boolean {
  return event.state === 'pending' || event.state === 'active';
}

export function isConcealedSos({ state, isConcealed }: SosEvent): boolean {
  return state === 'active' && isConcealed;
}

/** Returns what an SOS callable responds with. */
export function getEventStatus(event: SosEvent): SosStatus {
  const status = { sosId: event.id, state: event.state, lastTriggerId: event.lastTriggerId };
  return isConcealedSos(event) ? { ...status, isConcealed: true } : status;
}

type TriggerFields = 'id' | 'userId' | 'trigger' | 'startedAt';
type OptionalTriggerFields = 'lastTriggerId' | 'note' | 'practiceContactLinkIds';

export function createPendingSos(
  fields: Pick<SosEvent, TriggerFields> & Partial<Pick<SosEvent, OptionalTriggerFields>>,
): SosRecord {
  return {
    ...NO_POSITION,
    state: 'pending',
    activatedAt: null,
    resolvedAt: null,
    note: null,
    lastTriggerId: fields.id,
    lastTrigger: fields.trigger,
    lastTriggeredAt: fields.startedAt,
    alertRound: 0,
    alertedAt: null,
    nextReminderAt: null,
    duressAt: null,
    isConcealed: false,
    practiceContactLinkIds: null,
    dueAt: fields.startedAt + SERVER_ACTIVATION_DELAY_MS,
    hasDelayedAlert: false,
    ...fields,
  };
}

export function getEventFix(event: SosEvent): LocationFix | null {
  const { lastLat: lat, lastLon: lon, lastAccuracyM: accuracyM, lastFixAt: recordedAt } = event;
  if (lat === null || lon === null || accuracyM === null || recordedAt === null) return null;
  return { lat, lon, accuracyM, recordedAt };
}

/** Keeps the newer of the event's position and `fix`. A practice has no position. */
export function applyFix(event: SosRecord, fix: LocationFix | null, now: number): SosRecord {
  if (!fix || isPractice(event)) return event;
  // A fix dated in the future would otherwise outrank every later one.
  const lastFixAt = Math.min(fix.recordedAt, now);
  if (event.lastFixAt !== null && event.lastFixAt >= lastFixAt) return event;
  return { ...event, lastLat: fix.lat, lastLon: fix.lon, lastAccuracyM: fix.accuracyM, lastFixAt };
}

/** Makes `joiningEvent` the newest trigger of `event`, and takes its note and newer position. */
export function mergeTrigger(event: SosRecord, joiningEvent: SosRecord): SosRecord {
  const hasNewerPosition = (joiningEvent.lastFixAt ?? -1) > (event.lastFixAt ?? -1);
  const { lastLat, lastLon, lastAccuracyM, lastFixAt } = hasNewerPosition ? joiningEvent : event;
  return {
    ...event,
    lastLat,
    lastLon,
    lastAccuracyM,
    lastFixAt,
    note: joiningEvent.note ?? event.note,
    lastTriggerId: joiningEvent.lastTriggerId,
    lastTrigger: joiningEvent.lastTrigger,
    lastTriggeredAt: joiningEvent.lastTriggeredAt,
  };
}

/** True when the event has no position, or one that was already stale at its latest alert. */
export function isPositionMissing({ lastFixAt, alertedAt, startedAt }: SosRecord): boolean {
  return lastFixAt === null || isLocationStale(lastFixAt, alertedAt ?? startedAt);
}

function getEarliestAlertAt({ alertedAt }: SosRecord): number {
  return alertedAt === null ? 0 : alertedAt + MIN_ALERT_INTERVAL_MS;
}

function calculateDueAt(event: SosRecord, now: number): number | null {
  if (isPractice(event)) return now + MAX_PRACTICE_DURATION_MS;
  const dueTimes = event.hasDelayedAlert ? [getEarliestAlertAt(event)] : [];
  if (event.nextReminderAt !== null) dueTimes.push(event.nextReminderAt);
  if (isPositionMissing(event)) {
    const isRecent = now - (event.alertedAt ?? now) < FAST_POSITION_POLL_DURATION_MS;
    dueTimes.push(now + (isRecent ? FAST_POSITION_POLL_INTERVAL_MS : MINUTE_MS));
  }
  return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
}

function updateDueAt(event: SosRecord, now: number): SosRecord {
  return { ...event, dueAt: calculateDueAt(event, now) };
}

/** Makes the event active and starts an alert round, or delays it until a minute after the last. */
export function requestAlert(event: SosRecord, now: number): SosRecord {
  if (now < getEarliestAlertAt(event)) return updateDueAt({ ...event, hasDelayedAlert: true }, now);
  return startAlertRound(event, now);
}

export function startAlertRound(event: SosRecord, now: number): SosRecord {
  const activatedAt = event.activatedAt ?? now;
  const alertedEvent: SosRecord = {
    ...event,
    state: 'active',
    activatedAt,
    alertRound: event.alertRound + 1,
    alertedAt: now,
    nextReminderAt: isPractice(event) ? null : calculateNextReminderAt(activatedAt, now),
    hasDelayedAlert: false,
  };
  return updateDueAt(alertedEvent, now);
}

/** Cancels a pending event and resolves an active one. */
export function endSos(event: SosRecord, now: number): SosRecord {
  if (!isSosOpen(event)) return event;
  const endedEvent = { ...event, dueAt: null, nextReminderAt: null, hasDelayedAlert: false };
  return event.state === 'pending'
    ? { ...endedEvent, ...NO_POSITION, state: 'cancelled' }
    : { ...endedEvent, state: 'resolved', resolvedAt: now };
}

/** Contacts have been alerted once the event is active, so a cancel then changes nothing. */
export function applyCancel(event: SosRecord, now: number): SosRecord {
  return event.state === 'pending' ? endSos(event, now) : event;
}

/** Changes nothing when a trigger other than `lastTriggerId` was the last to join an active event. */
export function applyResolve(event: SosRecord, lastTriggerId: string, now: number): SosRecord {
  if (!isSosOpen(event)) return event;
  if (event.state === 'active' && event.lastTriggerId !== lastTriggerId) return event;
  return { ...endSos(event, now), state: 'resolved', resolvedAt: now };
}

/** Does what an active event is due for: a practice's end, an alert, a reminder or a position poll. */
export function applyActiveDueWork(
  event: SosRecord,
  liveFix: LocationFix | null,
  now: number,
): SosRecord {
  if (isPractice(event)) return endSos(event, now);
  if (event.hasDelayedAlert && now >= getEarliestAlertAt(event))
    return requestAlert(applyFix(event, liveFix, now), now);
  // A declined contact can see the event's position, so a reminder must not advance it.
  const locatedEvent = isPositionMissing(event) ? applyFix(event, liveFix, now) : event;
  const nextReminderAt = isDue(event.nextReminderAt, now)
    ? calculateNextReminderAt(event.activatedAt ?? now, now)
    : event.nextReminderAt;
  return updateDueAt({ ...locatedEvent, nextReminderAt }, now);
}
