import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import type { LightingGap } from '@domain/schemas/partnership';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { applyAlpha, getToneTint, RADIUS, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

interface GapRowProps {
  gap: LightingGap;
  rank: number;
  isSelected: boolean;
  onPress(): void;
}

const strings = PARTNERSHIP_STRINGS.gaps;
const TILE_SIZE = 40;

export function GapRow({ gap, rank, isSelected, onPress }: GapRowProps) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      leading={
        <View style={styles.tile}>
          <Text variant="label" color="danger" maxFontSizeMultiplier={1.3}>
            {rank}
          </Text>
        </View>
      }
      title={strings.describeName(gap)}
      subtitle={strings.describeLength(formatDistance(gap.lengthM))}
      trailing={
        <View accessible>
          <Text variant="label" align="right" isTabular>
            {strings.describeShare(gap.walkShare)}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {strings.ofWalks}
          </Text>
        </View>
      }
      onPress={onPress}
      style={isSelected && styles.selected}
    />
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: getToneTint(theme, 'danger'),
    },
    selected: { backgroundColor: applyAlpha(theme.colors.primary, 0.12) },
  });
