import { StyleSheet, Text, View } from 'react-native';

import { type ColorScheme, THEMES, TYPOGRAPHY } from '@/constants/theme';

const BADGE_SIZE = 30;
const FIRST_RANK_Z_INDEX = 100;

/** Where badges overlap, the better rank is on top. */
export const getRankZIndex = (rank: number) => FIRST_RANK_Z_INDEX + 1 - rank;

export function RankBadge({ rank, scheme }: { rank: number; scheme: ColorScheme }) {
  const { danger, surface } = THEMES[scheme].colors;
  return (
    <View
      collapsable={false}
      style={[styles.badge, { backgroundColor: danger, borderColor: surface }]}
    >
      <Text allowFontScaling={false} style={[TYPOGRAPHY.captionStrong, { color: surface }]}>
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
