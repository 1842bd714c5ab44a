import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SOS_CANCEL_WINDOW_MS } from '@domain/schemas/sos';
import { type DevicePress, getElapsedMs } from '@domain/sos/tracked-sos';
import { SECOND_MS } from '@domain/time';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS, applyAlpha } from '@/constants/theme';
import { useServices } from '@/hooks/use-app-context';

const FRAME_INTERVAL_MS = 40;

export function CountdownRing({ press, size }: { press: DevicePress; size: number }) {
  const { clock, haptics } = useServices().device;
  const isMotionReduced = useReducedMotion();
  const [deviceNow, setDeviceNow] = useState(() => clock.now());
  const remainingMs = Math.max(0, SOS_CANCEL_WINDOW_MS - getElapsedMs(press, deviceNow));
  const remainingSeconds = Math.max(1, Math.ceil(remainingMs / SECOND_MS));

  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(clock.now()), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  useEffect(() => haptics.play('tick'), [haptics, remainingSeconds]);

  return (
    <ProgressRing
      progress={
        (isMotionReduced ? remainingSeconds * SECOND_MS : remainingMs) / SOS_CANCEL_WINDOW_MS
      }
      size={size}
      thickness={14}
      color={FILLS.white}
      trackColor={applyAlpha(FILLS.white, 0.22)}
    >
      <Text
        role="timer"
        aria-label={SOS_STRINGS.countdown.describeSecondsLeft(remainingSeconds)}
        variant="display"
        color="white"
        allowFontScaling={false}
        style={[styles.seconds, { fontSize: size * 0.5, lineHeight: size * 0.6 }]}
      >
        {remainingSeconds}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ seconds: { letterSpacing: 0 } });
