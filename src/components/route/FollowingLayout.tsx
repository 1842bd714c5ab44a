import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Guidance } from '@domain/navigation/guidance';
import type { ActiveWalk } from '@domain/navigation/walk';

import { Chip } from '@/components/ui/Chip';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { SignalWarning } from '@/hooks/route/use-signal-warning';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useToastOffset } from '@/hooks/ui/use-toast-offset';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { FollowingMap } from './FollowingMap';
import { SignalNotice } from './SignalNotice';
import { TurnBanner } from './TurnBanner';

interface FollowingLayoutProps {
  walk: ActiveWalk;
  guidance: Guidance;
  signalWarning: SignalWarning | null;
  /** Rendered below the turn banner. */
  notices?: ReactNode;
  /** Rendered above the sheet, on the left. */
  pills?: ReactNode;
  /** Rendered above the sheet, on the right. */
  buttons?: ReactNode;
  renderSheet(onHeightChange: (height: number) => void): ReactNode;
}

/** The map, turn banner and controls of a walk. It keeps the screen on and announces each prompt. */
export function FollowingLayout({
  walk,
  guidance,
  signalWarning,
  notices,
  pills,
  buttons,
  renderSheet,
}: FollowingLayoutProps) {
  const { wakeLock } = useServices().device;
  const { top } = useSafeAreaInsets();
  const [isCameraFollowing, setIsCameraFollowing] = useState(true);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pillsHeight, setPillsHeight] = useState(0);
  const hasTurn = guidance.step.maneuver !== 'arrive';
  useAnnouncement(useAppStore('walk', (state) => state.prompt));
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
        {notices}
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
          {pills}
        </View>
        <View style={styles.buttons}>{buttons}</View>
      </View>
      {renderSheet(setSheetHeight)}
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
  buttons: { alignItems: 'center', gap: SPACING.lg, pointerEvents: 'box-none' },
});
