import type { SosSummary } from '@domain/schemas/contact';

import { WATCH_STRINGS } from '@/constants/strings/watch';

import { formatClockTime } from './format-time';

/** Describes a walker's SOS to a contact. */
export function formatSosSummary(walkerName: string, sos: SosSummary, timeZone: string) {
  if (sos.isPractice) {
    const describeTitle =
      sos.state === 'active' ? WATCH_STRINGS.describePractice : WATCH_STRINGS.describePracticeEnd;
    return { title: describeTitle(walkerName), detail: WATCH_STRINGS.practiceDetail };
  }
  const time = formatClockTime(sos.resolvedAt ?? sos.triggeredAt, timeZone);
  const trigger = WATCH_STRINGS.triggers[sos.trigger](time);
  return sos.state === 'active'
    ? {
        title: WATCH_STRINGS.describeSos(walkerName),
        detail: sos.isDuress ? WATCH_STRINGS.describeDuress(trigger) : trigger,
      }
    : {
        title: WATCH_STRINGS.describeSafe(walkerName),
        detail: WATCH_STRINGS.describeResolved(time),
      };
}
