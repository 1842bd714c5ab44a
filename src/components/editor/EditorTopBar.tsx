import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SosButton } from '@/components/sos/SosButton';
import { BackButton } from '@/components/ui/BackButton';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';
import { useToastOffset } from '@/hooks/ui/use-toast-offset';

interface EditorTopBarProps {
  /** Makes the title a search button. */
  onSearchPress?(): void;
  /** Rendered under the bar. */
  children?: ReactNode;
  onHeightChange(height: number): void;
}

export function EditorTopBar({ onSearchPress, children, onHeightChange }: EditorTopBarProps) {
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const [height, setHeight] = useState(0);
  useToastOffset(height);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        onHeightChange(layout.height);
      }}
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
            {EDITOR_STRINGS.title}
          </Text>
          {onSearchPress && <Icon name="magnify" color="textSecondary" />}
        </FloatingSurface>
        <View style={styles.sos}>
          <SosButton />
        </View>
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
  sos: { marginLeft: 'auto', paddingLeft: SPACING.xs },
  text: { flexShrink: 1 },
});
