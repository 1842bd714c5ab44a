import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ButtonRowContext } from './Button';

/** Buttons side by side. They wrap when their labels do not fit on one line. */
export function ButtonRow({ style, ...props }: ViewProps) {
  return (
    <ButtonRowContext value>
      <View style={[styles.row, style]} {...props} />
    </ButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
