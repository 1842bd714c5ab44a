import { buildMapLink } from '@domain/geometry/map-link';
import type { LocationMessage } from '@domain/schemas/contact';
import type { Town } from '@domain/town/town';

import { CONTACT_STRINGS } from '@/constants/strings/contacts';

import { formatPositionSummary } from './format-help-message';

const strings = CONTACT_STRINGS.locationMessage;

export function formatLocationText(
  town: Town,
  walkerName: string,
  { fix, safeSpace }: LocationMessage,
): string {
  const point = fix ?? safeSpace;
  const parts = [
    strings.describeSender(walkerName),
    fix && formatPositionSummary(town, fix),
    safeSpace && strings.describeDestination(safeSpace.name),
    point && buildMapLink(point),
  ];
  return parts.filter(Boolean).join(' ');
}
