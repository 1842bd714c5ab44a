import { buildMapLink } from '@domain/geometry/map-link';
import type { ContactLink } from '@domain/schemas/contact';
import type { LocationFix } from '@domain/schemas/location';

import { SOS_STRINGS } from '@/constants/strings/sos';
import type { Services } from '@/services/create-services';
import { formatClockTime } from '@/utils/format-time';

export interface SosText {
  /** The text without its map link. */
  summary: string;
  body: string;
}

export function getPhones(contacts: ContactLink[]): string[] {
  return contacts.flatMap(({ phone }) => phone ?? []);
}

/** Composes the text message of an SOS. Its time is the fix's, so an old position shows its age. */
export function composeSosText(
  { serverClock, town }: Pick<Services, 'serverClock' | 'town'>,
  details: { walkerName: string; fix: LocationFix | null; isPractice: boolean },
): SosText {
  const { walkerName, fix, isPractice } = details;
  const strings = SOS_STRINGS.sms;
  if (isPractice) {
    const summary = strings.composePractice(walkerName);
    return { summary, body: summary };
  }
  const time = formatClockTime(fix?.recordedAt ?? serverClock.now(), town.config.timeZone);
  if (!fix) {
    const summary = strings.composeWithoutPosition(walkerName, time);
    return { summary, body: summary };
  }
  const placeName = town.describePosition(fix)?.name ?? null;
  const summary = strings.composeWithPosition(walkerName, placeName, time);
  return { summary, body: `${summary} ${buildMapLink(fix)}` };
}
