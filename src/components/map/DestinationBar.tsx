import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAP_STRINGS } from '@/constants/strings/map';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SIZES, SPACING, type Theme } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';
import { useStyles } from '@/hooks/use-theme';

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
        <Text variant="strong" color="onPrimary" numberOfLines={1}>
          {FOLLOWING_STRINGS.describeWalk(destination)}
        </Text>
        <Text variant="caption" color="onPrimary">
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
      // Above the layer chips, whose scroll view extends beneath it.
      zIndex: 1,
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
