import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SECOND_MS } from '@domain/time';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS, FONTS, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-app-context';

const HOLD_DURATION_MS = 2 * SECOND_MS;
const HAPTIC_INTERVAL_MS = 400;
/** A trembling finger can move further than the default offset of 10 points. */
const PRESS_RETENTION_OFFSET = 60;
// The fill reports progress, so it also runs when motion is reduced.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** A screen reader's activation cannot be held, so it asks for confirmation instead. */
export function HoldToEndButton({ onComplete }: { onComplete(): void }) {
  const { haptics } = useServices().device;
  const strings = SOS_STRINGS.hold;
  const [isHolding, setIsHolding] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const hold = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(PRESS_RETENTION_OFFSET)
        .runOnJS(true)
        .onBegin(() => setIsHolding(true))
        .onStart(() => {
          haptics.play('success');
          onComplete();
        })
        .onFinalize(() => setIsHolding(false)),
    [haptics, onComplete],
  );

  useEffect(() => {
    progress.set(isHolding ? withTiming(1, FILL_TIMING) : withTiming(0));
    if (!isHolding) return;
    haptics.play('tick');
    const timer = setInterval(() => haptics.play('tick'), HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [haptics, isHolding, progress]);

  return (
    <>
      <GestureDetector gesture={hold}>
        <View
          accessible
          role="button"
          aria-label={strings.label}
          accessibilityHint={strings.hint}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          // TalkBack sends the action, and VoiceOver sends the tap.
          onAccessibilityAction={() => setIsConfirming(true)}
          onAccessibilityTap={() => setIsConfirming(true)}
          style={styles.button}
        >
          <Animated.View style={[styles.fill, fillStyle]} />
          <Icon name="shield-check" color="white" />
          <Text variant="label" color="white" maxFontSizeMultiplier={1.2} style={styles.label}>
            {strings.label}
            <Text
              variant="label"
              color="white"
              maxFontSizeMultiplier={1.2}
              style={styles.instruction}
            >
              {` · ${strings.instruction}`}
            </Text>
          </Text>
        </View>
      </GestureDetector>
      <ConfirmDialog
        isVisible={isConfirming}
        title={strings.confirmTitle}
        message={strings.confirmMessage}
        confirmLabel={strings.confirm}
        cancelLabel={strings.keep}
        onConfirm={() => {
          setIsConfirming(false);
          onComplete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: FILLS.safeSpace,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: FILLS.safeSpaceDeep },
  label: { flexShrink: 1 },
  instruction: { fontFamily: FONTS.medium },
});
