import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useHomeBarInset, useIsInTab } from '@/hooks/ui/use-bottom-inset';

/** Lets content scroll behind the floating tab bar without reappearing below it. */
export function TabBarMask({ color }: { color: string }) {
  const height = useHomeBarInset() + SIZES.tabBar / 2;
  return useIsInTab() && <View style={[styles.mask, { height, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ mask: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
