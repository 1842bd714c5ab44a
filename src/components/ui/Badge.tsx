import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getToneColor, getToneTint, RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const theme = useTheme();
  const color = getToneColor(theme, tone);
  // The outer row keeps the badge at its content's width inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.row, styles.badge, { backgroundColor: getToneTint(theme, tone) }]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  badge: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
