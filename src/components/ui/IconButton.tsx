import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  COLOR_NAME_BY_TONE,
  FILLS,
  RADIUS,
  SIZES,
  type Theme,
  type Tone,
  applyAlpha,
} from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'floating' | 'filled' | 'plain' | 'onColor' | 'danger';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_COLOR_BY_VARIANT = {
  floating: 'text',
  filled: 'text',
  plain: 'textSecondary',
  onColor: 'white',
  danger: 'danger',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  tone,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={tone ? COLOR_NAME_BY_TONE[tone] : ICON_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    button: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    floating: {
      width: SIZES.roundButton,
      height: SIZES.roundButton,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    filled: { backgroundColor: colors.surfaceVariant },
    plain: { backgroundColor: 'transparent' },
    onColor: { backgroundColor: applyAlpha(FILLS.white, 0.18) },
    danger: {
      width: SIZES.button,
      height: SIZES.button,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceVariant,
    },
    disabled: { opacity: 0.45 },
  });
