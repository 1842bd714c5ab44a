import type { SosEvent } from '../schemas/sos';
import { DAY_MS } from '../time';
import { isPractice } from './event-transitions';

export const POSITION_RETENTION_MS = DAY_MS;
export const SOS_POSITION_RETENTION_MS = 30 * DAY_MS;

/** A position is tied to an SOS by its time range, whatever the `context` of its ping. */
export function isPositionExpired(
  recordedAt: number,
  userEvents: readonly SosEvent[],
  now: number,
): boolean {
  const isWithinSosWindow = userEvents.some(
    (event) =>
      event.activatedAt !== null &&
      !isPractice(event) &&
      recordedAt >= event.startedAt &&
      recordedAt <= (event.resolvedAt ?? now),
  );
  return now - recordedAt > (isWithinSosWindow ? SOS_POSITION_RETENTION_MS : POSITION_RETENTION_MS);
}
