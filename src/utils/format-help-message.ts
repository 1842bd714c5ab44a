import { formatDistance } from '@domain/format-distance';
import { buildMapLink } from '@domain/geometry/map-link';
import type { LocationFix } from '@domain/schemas/location';
import type { Town } from '@domain/town/town';

import { HELP_STRINGS } from '@/constants/strings/help';

import { formatClockTime } from './format-time';

const strings = HELP_STRINGS.message;

export function formatFixCoordinates({ lat, lon, accuracyM }: LocationFix): string {
  const coordinates = `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  return HELP_STRINGS.position.describeCoordinates(coordinates, formatDistance(accuracyM));
}

export function formatPositionSummary(town: Town, fix: LocationFix): string {
  const time = formatClockTime(fix.recordedAt, town.config.timeZone);
  const description = town.describePosition(fix);
  if (!description) return strings.describePoint(time, formatDistance(fix.accuracyM));
  const { preposition, name, townName } = description;
  return strings.describePlace(time, `${preposition} ${name}, ${townName}`);
}

export function formatHelpMessage(
  town: Town,
  fix: LocationFix | null,
  safeSpaceName?: string,
): string {
  const parts = [
    strings.opening,
    fix && formatPositionSummary(town, fix),
    safeSpaceName && strings.describeDestination(safeSpaceName),
    fix && buildMapLink(fix),
  ];
  return parts.filter(Boolean).join(' ');
}
