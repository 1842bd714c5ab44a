import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { FILLS, RADIUS, SIZES, SPRING, type Theme, applyAlpha } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';
import { useServices } from '@/hooks/use-app-context';

import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices().device;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        haptics.play('selection');
        onChange(!value);
      }}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.onTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
    disabled: { opacity: 0.5 },
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 6,
      padding: 2,
      borderWidth: 1,
      borderRadius: RADIUS.pill,
      borderColor: applyAlpha(colors.textSecondary, 0.45),
      backgroundColor: colors.surfaceVariant,
    },
    onTrack: { borderColor: FILLS.safeSpace, backgroundColor: FILLS.safeSpace },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: FILLS.white,
      boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    },
  });
