import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDistance } from '@domain/format-distance';
import { findSafeSpace, getSafeSpaceClosure } from '@domain/navigation/safe-space-closure';
import type { ActiveWalk } from '@domain/navigation/walk';
import { getWalkGuidance } from '@domain/navigation/walk-guidance';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';
import type { MapFeature } from '@domain/schemas/feature';
import { SECOND_MS } from '@domain/time';

import { FollowingMap } from '@/components/route/FollowingMap';
import { SignalNotice } from '@/components/route/SignalNotice';
import { TurnBanner } from '@/components/route/TurnBanner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { HELP_STRINGS } from '@/constants/strings/help';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useRecentFix } from '@/hooks/help/use-recent-fix';
import { useWalkWithoutAccount } from '@/hooks/help/use-walk-without-account';
import { useSignalWarning } from '@/hooks/route/use-signal-warning';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useHardwareBack } from '@/hooks/ui/use-hardware-back';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { formatDuration } from '@/utils/format-time';

import { EmergencyCallButton, TextSomeoneButton } from './HelpActions';

interface HelpDirectionsProps {
  walk: ActiveWalk;
  safeSpaces: MapFeature[];
  /** Open and nearest first. */
  rankedSafeSpaces: RankedSafeSpace[];
}

/** Warns when the safe space will be unavailable on arrival, and offers the next one. */
function ClosureWarning({
  walk,
  safeSpaces,
  rankedSafeSpaces,
  remainingMs,
}: HelpDirectionsProps & { remainingMs: number }) {
  const { timeZone } = useServices().town.config;
  const { now } = useRecentFix();
  const startDirections = useWalkWithoutAccount();
  const target = findSafeSpace(safeSpaces, walk.destination);
  const closure = getSafeSpaceClosure(target, { now, arrivalAt: now + remainingMs, timeZone });
  if (!closure) return null;

  const strings = FOLLOWING_STRINGS.otherSafeSpace;
  const next = rankedSafeSpaces.find(
    ({ feature, status }) => feature.id !== target?.id && status.state !== 'closed',
  );
  return (
    <Notice
      tone="danger"
      title={FOLLOWING_STRINGS.describeClosure(closure, walk.destination.label)}
      message={
        next
          ? strings.describeNext(next.feature.name, formatDistance(next.distanceM ?? 0))
          : strings.none
      }
      action={next && { label: strings.go, onPress: () => startDirections.run(next.feature) }}
    />
  );
}

/** Following for someone with no account: a call and a text replace the SOS button. */
export function HelpDirections(props: HelpDirectionsProps) {
  const { walk } = props;
  const { wakeLock } = useServices().device;
  const { top } = useSafeAreaInsets();
  const cancelWalk = useAppStore('walk', (state) => state.cancel);
  const signalWarning = useSignalWarning();
  const guidance = getWalkGuidance(walk, useRecentFix().fix);
  const remainingMs = guidance.remainingDurationS * SECOND_MS;
  const [isCameraFollowing, setIsCameraFollowing] = useState(true);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  useAnnouncement(useAppStore('walk', (state) => state.prompt));
  useHardwareBack(cancelWalk);
  useEffect(() => wakeLock.acquire(), [wakeLock]);

  const footer = (
    <ButtonRow>
      <TextSomeoneButton label={HELP_STRINGS.textWithoutPosition} />
      <EmergencyCallButton />
    </ButtonRow>
  );

  return (
    <View style={styles.screen}>
      <FollowingMap
        walk={walk}
        padding={{ top: bannerHeight, bottom: sheetHeight }}
        isCameraFollowing={isCameraFollowing}
        onUserPan={() => setIsCameraFollowing(false)}
      />
      <View
        style={[styles.banners, { paddingTop: top + SPACING.sm }]}
        onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
      >
        <TurnBanner walk={walk} guidance={guidance} />
        {signalWarning && (
          <SignalNotice
            signalWarning={signalWarning}
            hasTurn={guidance.step.maneuver !== 'arrive'}
          />
        )}
      </View>
      {!isCameraFollowing && (
        <View style={[styles.recentre, { bottom: sheetHeight + SPACING.xxxl }]}>
          <Chip
            icon="navigation"
            tone="info"
            label={FOLLOWING_STRINGS.recentre}
            onPress={() => setIsCameraFollowing(true)}
          />
        </View>
      )}
      <Sheet onHeightChange={setSheetHeight} footer={footer}>
        <ClosureWarning {...props} remainingMs={remainingMs} />
        <ListRow
          {...FEATURE_APPEARANCE.safe_space}
          isPadded={false}
          title={walk.destination.label}
          subtitle={`${formatDuration(remainingMs)} · ${formatDistance(guidance.remainingDistanceM)}`}
          trailing={
            <Button
              variant="secondary"
              size="compact"
              label={HELP_STRINGS.endDirections}
              aria-label={HELP_STRINGS.endDirectionsLabel}
              onPress={cancelWalk}
            />
          }
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banners: { gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  recentre: { position: 'absolute', left: SCREEN_MARGIN },
});
