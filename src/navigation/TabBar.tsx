import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SCREEN_MARGIN, SIZES, SPRING, type Theme } from '@/constants/theme';
import { useHomeBarInset } from '@/hooks/ui/use-bottom-inset';
import { useIsKeyboardVisible } from '@/hooks/ui/use-is-keyboard-visible';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';
import { useServices } from '@/hooks/use-app-context';

const ICON_SIZE = 22;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { haptics } = useServices().device;
  const bottom = useHomeBarInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tabWidth, setTabWidth] = useState(0);
  const { index: selectedIndex, routes } = state;
  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, SPRING));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: indicatorIndex.get() * tabWidth }],
  }));

  function selectTab({ key, name }: (typeof routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    haptics.play('selection');
    navigation.navigate(name);
  }

  if (isKeyboardVisible) return null;
  return (
    <FloatingSurface shape="pill" style={[styles.bar, { bottom }]}>
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / routes.length)}
      >
        <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
        {routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === selectedIndex;
          const color = focused ? colors.onPrimary : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={focused}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused, color, size: ICON_SIZE })}
              <Text variant="tab" color={color} numberOfLines={1}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FloatingSurface>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: SCREEN_MARGIN,
      right: SCREEN_MARGIN,
      height: SIZES.tabBar,
      padding: 5,
      backgroundColor: colors.surface,
    },
    tabs: { flex: 1, flexDirection: 'row' },
    indicator: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  });
