import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING, type Theme } from '@/constants/theme';

/** The frame that a text field and a picker share. */
export const createFieldStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.button - 2,
      paddingLeft: 14,
      paddingRight: SPACING.xs,
      borderWidth: 1.5,
      borderRadius: RADIUS.control,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
