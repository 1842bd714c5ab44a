import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR_NAME_BY_TONE, SIZES, SPACING, type Tone } from '@/constants/theme';

import { FloatingSurface } from './FloatingSurface';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  onPress?(): void;
  /** Makes the chip a toggle. When false, its label is struck through. */
  isSelected?: boolean;
}

export function Chip({ label, icon, tone = 'accent', leading, onPress, isSelected }: ChipProps) {
  const isOff = isSelected === false;
  const pill = (
    <FloatingSurface style={styles.pill}>
      {leading}
      {icon && <Icon name={icon} size={16} color={COLOR_NAME_BY_TONE[isOff ? 'neutral' : tone]} />}
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        color={isOff ? 'textSecondary' : 'text'}
        style={[styles.label, isOff && styles.offLabel]}
      >
        {label}
      </Text>
    </FloatingSurface>
  );

  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 3,
  },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingLeft: SPACING.sm,
    paddingRight: 9,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  offLabel: { textDecorationLine: 'line-through' },
});
