import type { ContactLink, SosSummary } from '../schemas/contact';
import { HOUR_MS } from '../time';

const RESOLVED_DISPLAY_MS = HOUR_MS;

export function hasRealActiveSos({ sos }: Pick<ContactLink, 'sos'>): boolean {
  return sos?.state === 'active' && !sos.isPractice;
}

/** Returns the walker's SOS while it is active and for an hour after it was resolved. */
export function selectCurrentSos({ sos }: ContactLink, now: number): SosSummary | null {
  if (!sos || sos.resolvedAt === null) return sos;
  return now - sos.resolvedAt < RESOLVED_DISPLAY_MS ? sos : null;
}

/** Returns who can see the walker: contacts in the app and, during an SOS, those on its web page. */
export function selectWatchers(contacts: readonly ContactLink[]): ContactLink[] {
  return contacts.filter((link) => link.canWatch || hasRealActiveSos(link));
}

/** Identifies one alert. It changes when the same SOS alerts everyone again. */
export function getAlertKey({ sosId, alertedAt }: SosSummary): string {
  return `${sosId} ${alertedAt}`;
}
