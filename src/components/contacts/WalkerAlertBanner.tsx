import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getAlertKey } from '@domain/location/watch-status';

import { useMapTopBarHeight } from '@/components/map/MapTopBar';
import { SosSummaryBanner } from '@/components/watch/SosSummaryBanner';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';

/** Shows each followed walker's alert over any screen, until it is opened or dismissed. */
export function WalkerAlertBanner() {
  const navigation = useNavigation();
  // The banner stays below the back and SOS buttons.
  const top = useMapTopBarHeight() + SPACING.lg;
  const followedWalkers = useAppStore('contacts', (state) => state.followedWalkers);
  const dismissedAlertKeys = useAppStore('contacts', (state) => state.dismissedAlertKeys);
  const dismissAlert = useAppStore('contacts', (state) => state.dismissAlert);
  const isOwnSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  if (isOwnSosInProgress) return null;

  return (
    <View style={[styles.layer, { top }]}>
      {followedWalkers?.map(({ id, ownerName, sos }) => {
        if (sos?.state !== 'active' || dismissedAlertKeys.includes(getAlertKey(sos))) return null;
        return (
          <SosSummaryBanner
            key={id}
            walkerName={ownerName}
            sos={sos}
            onPress={() => navigation.navigate('WatchWalker', { contactLinkId: id })}
            onDismiss={() => dismissAlert(sos)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
