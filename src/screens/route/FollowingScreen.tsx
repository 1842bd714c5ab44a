import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getGuidance } from '@domain/navigation/guidance';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { ActiveSosNotice } from '@/components/route/ActiveSosNotice';
import { FollowingMap } from '@/components/route/FollowingMap';
import { SignalNotice } from '@/components/route/SignalNotice';
import { TurnBanner } from '@/components/route/TurnBanner';
import { WalkSummarySheet } from '@/components/route/WalkSummarySheet';
import { SosButton } from '@/components/sos/SosButton';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { Walk } from '@/storage/route/stored-walk';
import { useTurnCues } from './use-turn-cues';

/** WalkRedirect opens this screen when a walk starts, and closes it when the walk ends. */
export function FollowingScreen() {
  const walk = useAppStore('walk', (state) => state.walk);
  return walk && <Directions walk={walk} />;
}

function Directions({ walk }: { walk: Walk }) {
  const { wakeLock } = useServices().device;
  const { top } = useSafeAreaInsets();
  const line = useAppStore('walk', (state) => state.line);
  const progress = useAppStore('walk', (state) => state.progress);
  const guidance = getGuidance(walk.route, progress.offsetM);
  const { isSpeechEnabled, isSpeechAvailable, toggleSpeech } = useTurnCues(walk, guidance);
  const [isCameraFollowing, setIsCameraFollowing] = useState(true);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  useEffect(() => wakeLock.acquire(), [wakeLock]);

  return (
    <View style={styles.screen}>
      <FollowingMap
        walk={walk}
        line={line}
        progress={progress}
        padding={{ top: bannerHeight, bottom: sheetHeight }}
        isCameraFollowing={isCameraFollowing}
        onUserPan={() => setIsCameraFollowing(false)}
      />
      <View
        style={[styles.banners, { paddingTop: top + SPACING.sm }]}
        onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
      >
        <TurnBanner guidance={guidance} destination={walk.destination.label} />
        <ActiveSosNotice />
        <SignalNotice guidance={guidance} />
      </View>
      <View style={[styles.controls, { bottom: sheetHeight + SPACING.xxxl }]}>
        <View style={styles.pills}>
          {!isCameraFollowing && (
            <Chip
              icon="navigation"
              tone="info"
              label={FOLLOWING_STRINGS.recentre}
              onPress={() => setIsCameraFollowing(true)}
            />
          )}
          <CheckTimePill />
        </View>
        <View style={styles.buttons}>
          {isSpeechAvailable && (
            <IconButton
              icon={isSpeechEnabled ? 'volume-high' : 'volume-off'}
              label={isSpeechEnabled ? FOLLOWING_STRINGS.speechOff : FOLLOWING_STRINGS.speechOn}
              onPress={toggleSpeech}
            />
          )}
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
  buttons: { alignItems: 'center', gap: SPACING.lg, pointerEvents: 'box-none' },
});
