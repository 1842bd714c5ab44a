// Phrases that the e-mails, the push payloads and the public pages share.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { type Coordinates, isWithinBounds } from '@domain/geometry/coordinates';
import { isLocationStale } from '@domain/location/ping-policy';
import { formatPositionHeading } from '@domain/places/position-description';
import { sanitizeName } from '@domain/sanitize-name';
import type { LocationFix } from '@domain/schemas/location';
import type { PartnershipDetails } from '@domain/schemas/partnership';
import type { SosTrigger } from '@domain/schemas/sos';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import type { Town } from '@domain/town/town';
import { formatTimeWithDate } from '@domain/town/town-time';

import type { FunctionDependencies } from '../dependencies';

type TownAndClock = Pick<FunctionDependencies, 'town' | 'clock'>;

export const LOCATION_UNAVAILABLE = 'Location unavailable';

export const TRIGGER_PHRASES: Record<SosTrigger, string> = {
  button: 'Pressed SOS',
  voice: 'Raised an SOS by voice',
  check: 'Missed a security check',
  duress: 'Entered their duress PIN',
};

/** Replaces line breaks and control characters, so that `text` cannot start a header or a line. */
export function formatSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
}

export function formatName(walker: User): string {
  return sanitizeName(walker.displayName);
}

/** Returns "22:41" in the town's time zone, with the date when that is not today. */
export function formatTownTime({ town, clock }: TownAndClock, time: number): string {
  return formatTimeWithDate(time, clock.now(), town.config.timeZone);
}

export function describeTrigger(dependencies: TownAndClock, event: SosRecord): string {
  const time = formatTownTime(dependencies, event.lastTriggeredAt);
  return `${TRIGGER_PHRASES[event.lastTrigger]} at ${time}`;
}

export function describePlace(town: Town, fix: LocationFix): string {
  const description = town.describePosition(fix);
  if (description) return formatPositionHeading(description);
  const { bounds, name } = town.config;
  return isWithinBounds(fix, bounds) ? `In or near ${name}` : `Outside the ${name} street map`;
}

export function describeAccuracy(fix: LocationFix): string {
  return `accurate to ${Math.max(1, Math.round(fix.accuracyM))} m`;
}

export function describeFix(dependencies: TownAndClock, fix: LocationFix): string {
  const now = dependencies.clock.now();
  const time = formatTownTime(dependencies, Math.min(fix.recordedAt, now));
  const isStale = isLocationStale(fix.recordedAt, now);
  const age = isStale ? ` (${formatDistanceStrict(fix.recordedAt, now)} old)` : '';
  return `Position from ${time}${age}, ${describeAccuracy(fix)}`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/**
 * It may follow an alert, so it states that the partnership's contacts are not an emergency
 * service.
 */
export function describePartnership({
  name,
  email,
  phone,
  privacyEmail,
}: PartnershipDetails): string {
  const contacts = [email, phone].filter(Boolean).join(', ');
  const sentences = [
    `Waylight is run by ${name}, which is not told about alerts.`,
    contacts && `Questions, not emergencies: ${contacts}.`,
    privacyEmail && `Privacy: ${privacyEmail}.`,
  ];
  return formatSingleLine(sentences.filter(Boolean).join(' '));
}
