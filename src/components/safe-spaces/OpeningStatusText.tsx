import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { OpeningStatus } from '@domain/hours/opening-hours';
import { HOUR_MS } from '@domain/time';

import { Text } from '@/components/ui/Text';
import { safeSpaceStrings } from '@/constants/strings/safe-spaces';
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
  /** Replaces the closing or opening time. */
  detail?: string;
}

export function OpeningStatusText({ status, detail }: OpeningStatusTextProps) {
  const { serverClock, town } = useServices();

  function formatTime(epochMs: number) {
    const pattern = epochMs - serverClock.now() > MAX_TIME_ONLY_MS ? 'EEE HH:mm' : 'HH:mm';
    return format(epochMs, pattern, { in: tz(town.config.timeZone) });
  }

  function describeTime() {
    switch (status.state) {
      case 'open':
        return status.closesAt === null
          ? safeSpaceStrings.alwaysOpen
          : safeSpaceStrings.describeUntil(formatTime(status.closesAt));
      case 'closes_soon':
        return safeSpaceStrings.describeClosing(formatTime(status.closesAt));
      case 'closed':
        return status.opensAt === null
          ? ''
          : safeSpaceStrings.describeOpening(formatTime(status.opensAt));
      case 'not_listed':
        return '';
    }
  }

  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="captionStrong" color={COLOR_BY_STATE[status.state]}>
        {safeSpaceStrings.states[status.state]}
      </Text>
      {detail ? ` · ${detail}` : describeTime()}
    </Text>
  );
}
