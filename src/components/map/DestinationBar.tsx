import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { MAP_STRINGS } from '@/constants/strings/map';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SIZES, SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';

/** Opens the search or, during a walk, returns to its directions. */
export function DestinationBar() {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const destination = useAppStore('walk', ({ walk }) => walk?.destination.label);

  if (destination === undefined) {
    return (
      <FloatingSurface
        shape="pill"
        style={styles.bar}
        onPress={() => navigation.navigate('Search')}
      >
        <Icon name="magnify" size={26} color="accentText" />
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
          {MAP_STRINGS.searchPrompt}
        </Text>
      </FloatingSurface>
    );
  }
  return (
    <FloatingSurface
      shape="pill"
      style={[styles.bar, styles.walkBar]}
      onPress={() => navigation.navigate('Following')}
    >
      <Icon name="walk" size={26} color="onPrimary" />
      <View style={styles.text}>
        <Text
          variant="strong"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        >
          {FOLLOWING_STRINGS.describeWalk(destination)}
        </Text>
        <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
          {FOLLOWING_STRINGS.resume}
        </Text>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </FloatingSurface>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: SIZES.button,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    walkBar: { borderColor: colors.primary, backgroundColor: colors.primary },
    text: { flex: 1 },
  });
