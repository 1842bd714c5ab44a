import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { BackButton } from './BackButton';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  navigationAction?: 'back' | 'close';
  /** Defaults to going back. */
  onNavigateBack?(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigationAction,
  onNavigateBack,
  trailing,
}: ScreenHeaderProps) {
  const hasBothAccessories = Boolean(navigationAction && trailing);
  return (
    <Stack direction="row" style={styles.header}>
      {navigationAction && <BackButton kind={navigationAction} onPress={onNavigateBack} />}
      <View style={[styles.titles, !navigationAction && styles.indented]}>
        {title && (
          <Text role="heading" variant={hasBothAccessories ? 'heading' : 'title'}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text color="textSecondary" numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.button },
  titles: { flex: 1 },
  indented: { paddingLeft: SPACING.xs },
});
