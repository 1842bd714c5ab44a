import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

/** `progress` is from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
    fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  });
