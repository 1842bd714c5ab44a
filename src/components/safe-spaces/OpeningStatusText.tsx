import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { isOpenStatus, type OpeningStatus } from '@domain/hours/opening-hours';
import { HOUR_MS } from '@domain/time';

import { Text } from '@/components/ui/Text';
import { HOURS_STRINGS } from '@/constants/strings/hours';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { useServices } from '@/hooks/use-app-context';

/** A time further ahead than this is shown with its day. */
const MAX_TIME_ONLY_MS = 18 * HOUR_MS;

const COLOR_BY_STATE = {
  open: 'success',
  closes_soon: 'accentText',
  closed: 'textSecondary',
  not_listed: 'textSecondary',
} as const;

interface OpeningStatusTextProps {
  status: OpeningStatus;
  /** Words the status as a guardian's duty. */
  isDuty?: boolean;
  /** Replaces the closing or opening time. */
  detail?: string;
  maxFontSizeMultiplier?: number;
}

export function OpeningStatusText({
  status,
  isDuty,
  detail,
  maxFontSizeMultiplier = 2,
}: OpeningStatusTextProps) {
  const { serverClock, town } = useServices();

  function formatTime(epochMs: number) {
    const pattern = epochMs - serverClock.now() > MAX_TIME_ONLY_MS ? 'EEE HH:mm' : 'HH:mm';
    return format(epochMs, pattern, { in: tz(town.config.timeZone) });
  }

  function describeTime() {
    switch (status.state) {
      case 'open':
        return status.closesAt === null
          ? SAFE_SPACE_STRINGS.alwaysOpen
          : SAFE_SPACE_STRINGS.describeUntil(formatTime(status.closesAt));
      case 'closes_soon':
        return SAFE_SPACE_STRINGS.describeClosing(formatTime(status.closesAt));
      case 'closed':
        return status.opensAt === null
          ? ''
          : SAFE_SPACE_STRINGS.describeOpening(formatTime(status.opensAt));
      case 'not_listed':
        return '';
    }
  }

  function describeDutyTime() {
    if (status.state === 'not_listed') return '';
    const changesAt = status.state === 'closed' ? status.opensAt : status.closesAt;
    return changesAt === null ? '' : HOURS_STRINGS.duty.describeUntil(formatTime(changesAt));
  }

  const dutyLabel = isOpenStatus(status) ? HOURS_STRINGS.duty.on : HOURS_STRINGS.duty.off;
  const time = isDuty ? describeDutyTime() : describeTime();

  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
      <Text
        variant="captionStrong"
        color={COLOR_BY_STATE[status.state]}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {isDuty ? dutyLabel : SAFE_SPACE_STRINGS.states[status.state]}
      </Text>
      {detail ? ` · ${detail}` : time}
    </Text>
  );
}
