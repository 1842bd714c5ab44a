import type { SosSummary } from '@domain/schemas/contact';

import { watchStrings } from '@/constants/strings/watch';

import { formatClockTime } from './format-time';

/** Describes a walker's SOS to a contact. */
export function formatSosSummary(walkerName: string, sos: SosSummary, timeZone: string) {
  if (sos.isPractice) {
    const describeTitle =
      sos.state === 'active' ? watchStrings.describePractice : watchStrings.describePracticeEnd;
    return { title: describeTitle(walkerName), detail: watchStrings.practiceDetail };
  }
  const time = formatClockTime(sos.resolvedAt ?? sos.triggeredAt, timeZone);
  return sos.state === 'active'
    ? {
        title: watchStrings.describeSos(walkerName),
        detail: watchStrings.triggers[sos.trigger](time),
      }
    : { title: watchStrings.describeSafe(walkerName), detail: watchStrings.describeResolved(time) };
}
