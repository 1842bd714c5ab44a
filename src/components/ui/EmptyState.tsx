import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconHalo } from './IconHalo';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Shrinks the illustration, to leave room for content below. */
  isCompact?: boolean;
  action?: ButtonProps;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact,
  action,
  children,
  style,
}: EmptyStateProps) {
  return (
    <Card isPadded={false} style={[styles.card, style]}>
      <IconHalo icon={icon} tone={tone} isCompact={isCompact} />
      <Stack gap={SPACING.sm}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xl, padding: SPACING.xxl } });
