import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';

interface EditorTopBarProps {
  /** Makes the title a search button. */
  onSearchPress?(): void;
  actions?: ReactNode;
  /** Rendered under the bar. */
  children?: ReactNode;
  onHeightChange(height: number): void;
}

/** Below this width, the title does not fit between the buttons and the search icon. */
const MIN_TITLE_WINDOW_WIDTH = 375;

export function EditorTopBar({
  onSearchPress,
  actions,
  children,
  onHeightChange,
}: EditorTopBarProps) {
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const isNarrow = useWindowDimensions().width < MIN_TITLE_WINDOW_WIDTH;
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingTop }]}
    >
      <View style={styles.bar}>
        <BackButton />
        <FloatingSurface
          shape="pill"
          aria-label={onSearchPress && EDITOR_STRINGS.map.search}
          onPress={onSearchPress}
          style={[styles.title, onSearchPress && styles.searchTitle]}
        >
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
            {onSearchPress && isNarrow ? EDITOR_STRINGS.map.shortSearch : EDITOR_STRINGS.title}
          </Text>
          {onSearchPress && <Icon name="magnify" color="textSecondary" />}
        </FloatingSurface>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: SIZES.roundButton,
    paddingHorizontal: SPACING.lg,
  },
  searchTitle: { flexGrow: 1, paddingRight: SPACING.md },
  text: { flexShrink: 1 },
});
