import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, type Theme, applyAlpha } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

import { Touchable } from './Touchable';

interface FloatingSurfaceProps extends ViewProps {
  shape?: 'card' | 'pill';
  onPress?(): void;
}

/** A panel over a map, without padding. It is near-opaque because Android does not blur. */
export function FloatingSurface({
  shape = 'card',
  onPress,
  style,
  ...props
}: FloatingSurfaceProps) {
  const styles = useStyles(createStyles);
  const surfaceStyle = [styles.surface, { borderRadius: RADIUS[shape] }, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={surfaceStyle} {...props} />;
  return <View style={surfaceStyle} {...props} />;
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    surface: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: applyAlpha(colors.surface, 0.98),
      boxShadow: shadows.floating,
    },
  });
