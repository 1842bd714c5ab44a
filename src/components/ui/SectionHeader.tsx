import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.accent} />
      <Text role="heading" variant="strong" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
    accent: { width: 3, height: 18, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
    title: { flex: 1 },
  });
