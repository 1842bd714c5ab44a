import { StyleSheet, Text, View } from 'react-native';

import { FILLS, THEMES, TYPOGRAPHY } from '@/constants/theme';
import type { MapPosition } from '@/types/map';

const BADGE_SIZE = 36;

/** A watched walker's initial. It is a view, because no fixed set of images covers every letter. */
export function WalkerBadge({ initial, color = FILLS.guardian, tone }: MapPosition) {
  const backgroundColor = tone === 'stale' ? THEMES.light.colors.textSecondary : color;
  return (
    <View collapsable={false} style={[styles.badge, { backgroundColor }]}>
      <Text allowFontScaling={false} style={styles.initial}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 3,
    borderColor: FILLS.white,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { ...TYPOGRAPHY.strong, color: FILLS.white },
});
