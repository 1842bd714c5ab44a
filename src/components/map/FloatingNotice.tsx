import { StyleSheet } from 'react-native';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import type { Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/use-theme';

/** A Notice raised above a map, whose colours are close to the notice's own tint. */
export function FloatingNotice(props: Omit<NoticeProps, 'style'>) {
  return <Notice {...props} style={useStyles(createStyles).notice} />;
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({ notice: { backgroundColor: colors.surface, boxShadow: shadows.floating } });
