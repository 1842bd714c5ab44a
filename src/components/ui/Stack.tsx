import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: number;
  direction?: 'column' | 'row';
  isWrapping?: boolean;
}

export function Stack({
  gap = SPACING.md,
  direction = 'column',
  isWrapping,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[{ gap }, direction === 'row' && styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
