import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Color, MAX_BODY_TEXT_SCALE, resolveColor, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

type TextVariant = keyof typeof TYPOGRAPHY;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that a timer does not jitter. */
  isTabular?: boolean;
}

/** Large text grows less than body text, as the platforms' own text styles do. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  label: 1.8,
  tab: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_BODY_TEXT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: resolveColor(theme, color), textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
