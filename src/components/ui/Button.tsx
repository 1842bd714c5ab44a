import { createContext, use } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  FILLS,
  MAX_CONTROL_TEXT_SCALE,
  RADIUS,
  SIZES,
  SPACING,
  type Theme,
} from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'success' | 'white' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** True inside a ButtonRow, whose buttons grow to share its width. */
export const ButtonRowContext = createContext(false);

function getVariantColors({ colors }: Theme, variant: ButtonVariant | 'disabled') {
  return {
    primary: { background: colors.primary, foreground: colors.onPrimary },
    secondary: { background: colors.surfaceVariant, foreground: colors.text },
    danger: { background: FILLS.sos, foreground: FILLS.white },
    success: { background: FILLS.safeSpace, foreground: FILLS.white },
    white: { background: FILLS.white, foreground: FILLS.sosDeep },
    text: { background: 'transparent', foreground: colors.accentText },
    disabled: { background: colors.surfaceVariant, foreground: colors.textSecondary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { background, foreground } = getVariantColors(
    useTheme(),
    isDisabled ? 'disabled' : variant,
  );
  const isInRow = use(ButtonRowContext);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        isInRow && styles.inRow,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'strong' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: SIZES.touchTarget, gap: 6, paddingHorizontal: SPACING.md },
  regular: { minHeight: SIZES.button },
  large: { minHeight: 64 },
  inRow: { flexGrow: 1, maxWidth: '100%' },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
