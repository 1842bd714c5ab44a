import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

export function useIsInTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the distance from the screen's bottom edge that clears the home bar. */
export function useHomeBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** Returns the distance that clears the home bar and, on a tab, the floating tab bar. */
export function useBottomInset(): number {
  return useHomeBarInset() + (useIsInTab() ? SIZES.tabBar + SPACING.md : 0);
}
