import { isFollowingWalk } from '../followed-walk/walk-transitions';
import type { ContactLink, SosSummary } from '../schemas/contact';
import type { LiveLocation, LocationFix } from '../schemas/location';
import { HOUR_MS } from '../time';
import { limitFixTime, selectNewerFix } from './fix-time';
import { isLocationStale } from './ping-policy';

export const RESOLVED_DISPLAY_MS = HOUR_MS;
export const LOW_BATTERY_PERCENT = 20;

export function hasRealActiveSos({ sos }: Pick<ContactLink, 'sos'>): boolean {
  return sos?.state === 'active' && !sos.isPractice;
}

/** Returns the walker's SOS while it is active and for an hour after it was resolved. */
export function selectCurrentSos({ sos }: ContactLink, now: number): SosSummary | null {
  if (!sos || sos.resolvedAt === null) return sos;
  return now - sos.resolvedAt < RESOLVED_DISPLAY_MS ? sos : null;
}

/**
 * Returns whether `sos` still describes the walker. "Alex is safe" was true when the SOS ended, and
 * does not apply to a position recorded since.
 */
export function isSosCurrent({ resolvedAt }: SosSummary, location: LocationFix | null): boolean {
  return resolvedAt === null || location === null || location.recordedAt <= resolvedAt;
}

/** Returns who can see the walker: contacts in the app and, during an SOS or a walk, those on its page. */
export function selectWatchers(contacts: readonly ContactLink[]): ContactLink[] {
  return contacts.filter(
    (link) => link.canWatch || isFollowingWalk(link) || hasRealActiveSos(link),
  );
}

/** Returns the newer of the live location and the position that came with the walker's SOS. */
export function selectWatchedLocation(
  storedLocation: LiveLocation | null,
  sos: Pick<SosSummary, 'fix'> | null,
): LiveLocation | null {
  const location = storedLocation && limitFixTime(storedLocation, storedLocation.receivedAt);
  const fix = selectNewerFix(location, sos?.fix ?? null);
  if (!fix) return null;
  // The route and battery level of a much older live location belong to an earlier walk.
  const isRecent = location && !isLocationStale(location.recordedAt, fix.recordedAt);
  return { ...(isRecent ? location : { batteryLevel: null, routePolyline: null }), ...fix };
}

/** Identifies one alert. It changes when the same SOS alerts everyone again. */
export function getAlertKey({ sosId, alertedAt }: SosSummary): string {
  return `${sosId} ${alertedAt}`;
}
