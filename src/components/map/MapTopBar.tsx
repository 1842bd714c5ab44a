import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SosButton } from '@/components/sos/SosButton';
import { BackButton } from '@/components/ui/BackButton';
import { SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';

/** Returns the height that MapTopBar covers, for the map's padding. */
export function useMapTopBarHeight(): number {
  return useSafeAreaInsets().top + SPACING.sm + SIZES.roundButton;
}

/** The back and SOS buttons, floating over a full-screen map. */
export function MapTopBar() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: top + SPACING.sm }]}>
      <BackButton />
      <SosButton size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
