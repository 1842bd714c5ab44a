import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { type Color, resolveColor } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  thickness?: number;
  color?: Color;
  trackColor?: Color;
  /** Centred in the ring. It states the value, because a screen reader skips the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  thickness = 5,
  color = 'primary',
  trackColor = 'surfaceVariant',
  children,
}: ProgressRingProps) {
  const theme = useTheme();
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Circle
          animated={false}
          progress={Math.min(1, Math.max(0, progress))}
          size={size}
          thickness={thickness}
          borderWidth={0}
          strokeCap={progress > 0 ? 'round' : 'butt'}
          color={resolveColor(theme, color)}
          unfilledColor={resolveColor(theme, trackColor)}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
