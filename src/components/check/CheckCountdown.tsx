import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SecurityCheck } from '@domain/schemas/check';
import { HOUR_MS } from '@domain/time';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { SPACING } from '@/constants/theme';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useNow } from '@/hooks/ui/use-now';
import { useIsShortScreen } from '@/hooks/ui/use-screen-size';
import { formatCountdown, formatDuration } from '@/utils/format-time';

const MAX_RING_SIZE = 296;
const MIN_RING_SIZE = 200;
const RING_HEIGHT_RATIO = 0.32;
/** Font sizes as a fraction of the ring's size, for "18:24" and for the wider "1:18:24". */
const FONT_SIZE_RATIOS = { minutes: 0.21, hours: 0.18 };
const TICK_INTERVAL_MS = 250;

interface CheckCountdownProps {
  check: SecurityCheck;
  isUrgent: boolean;
  isBelowNotice: boolean;
}

export function CheckCountdown({ check, isUrgent, isBelowNotice }: CheckCountdownProps) {
  const { height } = useWindowDimensions();
  const dueTime = useDueTime()(check.dueAt);
  const totalMs = check.dueAt - check.startedAt;
  const remainingMs = Math.min(totalMs, check.dueAt - useNow(TICK_INTERVAL_MS));
  const size = Math.max(MIN_RING_SIZE, Math.min(MAX_RING_SIZE, height * RING_HEIGHT_RATIO));
  const fontSize = size * FONT_SIZE_RATIOS[remainingMs >= HOUR_MS ? 'hours' : 'minutes'];
  const hasRing = !useIsShortScreen() || !isBelowNotice;

  const time = (
    <>
      <Text
        variant="display"
        color={isUrgent ? 'danger' : 'text'}
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {formatCountdown(remainingMs)}
      </Text>
      <Text color="textSecondary" maxFontSizeMultiplier={1.5}>
        {CHECK_STRINGS.running.describeUntil(dueTime)}
      </Text>
    </>
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={CHECK_STRINGS.running.describeTimeLeft(formatDuration(remainingMs), dueTime)}
      style={[styles.countdown, hasRing && styles.padded]}
    >
      {hasRing ? (
        <ProgressRing
          progress={remainingMs / totalMs}
          size={size}
          thickness={14}
          color={isUrgent ? 'danger' : 'primary'}
          trackColor="border"
        >
          {time}
        </ProgressRing>
      ) : (
        time
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  padded: { paddingVertical: SPACING.md },
});
