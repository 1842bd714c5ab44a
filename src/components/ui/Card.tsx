import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type Theme, applyAlpha } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

import { Touchable } from './Touchable';

export type CardVariant = 'raised' | 'outlined' | 'muted' | 'selected';

interface CardProps extends ViewProps {
  variant?: CardVariant;
  isPadded?: boolean;
  onPress?(): void;
}

export function Card({ variant = 'raised', isPadded = true, onPress, style, ...props }: CardProps) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, styles[variant], isPadded && styles.padded, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
    padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    raised: { boxShadow: shadows.card },
    outlined: { borderWidth: 1, borderColor: colors.border },
    muted: { backgroundColor: colors.surfaceVariant },
    selected: {
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: applyAlpha(colors.primary, 0.12),
    },
  });
