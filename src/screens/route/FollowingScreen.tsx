import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveWalk } from '@domain/navigation/walk';
import { getWalkGuidance, isNearEnd } from '@domain/navigation/walk-guidance';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { LowBatteryNotice } from '@/components/check/LowBatteryNotice';
import { FollowerChips } from '@/components/followers/FollowerChips';
import { ActiveSosNotice } from '@/components/route/ActiveSosNotice';
import { ClosureNotice } from '@/components/route/ClosureNotice';
import { DiversionNotice } from '@/components/route/DiversionNotice';
import { FollowingMap } from '@/components/route/FollowingMap';
import { SignalNotice } from '@/components/route/SignalNotice';
import { TurnBanner } from '@/components/route/TurnBanner';
import { WalkSummarySheet } from '@/components/route/WalkSummarySheet';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useSignalWarning } from '@/hooks/route/use-signal-warning';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useToastOffset } from '@/hooks/ui/use-toast-offset';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';

/** WalkRedirect opens this screen when a walk starts, and closes it when the walk ends. */
export function FollowingScreen() {
  const walk = useAppStore('walk', (state) => state.walk);
  return walk && <Directions walk={walk} />;
}

/** An SOS makes no sound, so there is nothing to switch on during one. */
function SpeechButton() {
  const isEnabled = useAppStore('routeSettings', (state) => state.isSpeechEnabled);
  const setSetting = useAppStore('routeSettings', (state) => state.setSetting);
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  if (isSosInProgress) return null;
  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-off'}
      label={isEnabled ? FOLLOWING_STRINGS.speechOff : FOLLOWING_STRINGS.speechOn}
      onPress={() => setSetting('isSpeechEnabled', !isEnabled)}
    />
  );
}

function Directions({ walk }: { walk: ActiveWalk }) {
  const {
    device: { wakeLock },
    town,
  } = useServices();
  const { top } = useSafeAreaInsets();
  const fix = useAppStore('position', (state) => selectFixNearTown(state, town.config));
  const confirmArrival = useAppStore('walk', (state) => state.confirmArrival);
  const signalWarning = useSignalWarning();
  const guidance = getWalkGuidance(walk, fix);
  const hasTurn = guidance.step.maneuver !== 'arrive';
  const canConfirmArrival = isNearEnd(walk, fix) || (signalWarning !== null && !hasTurn);
  useAnnouncement(useAppStore('walk', (state) => state.prompt));
  const [isCameraFollowing, setIsCameraFollowing] = useState(true);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pillsHeight, setPillsHeight] = useState(0);
  useToastOffset(bannerHeight);
  useEffect(() => wakeLock.acquire(), [wakeLock]);

  return (
    <View style={styles.screen}>
      <FollowingMap
        walk={walk}
        padding={{ top: bannerHeight, bottom: sheetHeight }}
        overlayHeight={pillsHeight + SPACING.xxxl}
        isCameraFollowing={isCameraFollowing}
        onUserPan={() => setIsCameraFollowing(false)}
      />
      <View
        style={[styles.banners, { paddingTop: top + SPACING.sm }]}
        onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
      >
        <TurnBanner walk={walk} guidance={guidance} />
        <ActiveSosNotice />
        <LowBatteryNotice isFloating />
        {walk.closure && (
          <ClosureNotice isFloating closure={walk.closure} destination={walk.destination} />
        )}
        <DiversionNotice walk={walk} />
        {signalWarning && <SignalNotice signalWarning={signalWarning} hasTurn={hasTurn} />}
      </View>
      <View style={[styles.controls, { bottom: sheetHeight + SPACING.xxxl }]}>
        <View
          style={styles.pills}
          onLayout={(event) => setPillsHeight(event.nativeEvent.layout.height)}
        >
          {!isCameraFollowing && (
            <Chip
              icon="navigation"
              tone="info"
              label={FOLLOWING_STRINGS.recentre}
              onPress={() => setIsCameraFollowing(true)}
            />
          )}
          <FollowerChips />
          <CheckTimePill />
          {canConfirmArrival && (
            <Button
              icon="flag-checkered"
              label={FOLLOWING_STRINGS.confirmArrival}
              onPress={confirmArrival}
              style={styles.arrivalButton}
            />
          )}
        </View>
        <View style={styles.buttons}>
          <SpeechButton />
          <SosButton size="medium" />
        </View>
      </View>
      <WalkSummarySheet guidance={guidance} onHeightChange={setSheetHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banners: { gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  pills: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  arrivalButton: { marginTop: SPACING.xs, borderRadius: RADIUS.pill },
  buttons: { alignItems: 'center', gap: SPACING.lg, pointerEvents: 'box-none' },
});
