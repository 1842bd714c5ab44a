import { StyleSheet } from 'react-native';

import type { ActiveWalk } from '@domain/navigation/walk';
import { getWalkGuidance, isNearEnd } from '@domain/navigation/walk-guidance';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { LowBatteryNotice } from '@/components/check/LowBatteryNotice';
import { FollowerChips } from '@/components/followers/FollowerChips';
import { ActiveSosNotice } from '@/components/route/ActiveSosNotice';
import { ClosureNotice } from '@/components/route/ClosureNotice';
import { DiversionNotice } from '@/components/route/DiversionNotice';
import { FollowingLayout } from '@/components/route/FollowingLayout';
import { WalkSummarySheet } from '@/components/route/WalkSummarySheet';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { RADIUS, SPACING } from '@/constants/theme';
import { useSignalWarning } from '@/hooks/route/use-signal-warning';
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
  const { town } = useServices();
  const fix = useAppStore('position', (state) => selectFixNearTown(state, town.config));
  const confirmArrival = useAppStore('walk', (state) => state.confirmArrival);
  const signalWarning = useSignalWarning();
  const guidance = getWalkGuidance(walk, fix);
  const hasTurn = guidance.step.maneuver !== 'arrive';
  const canConfirmArrival = isNearEnd(walk, fix) || (signalWarning !== null && !hasTurn);

  return (
    <FollowingLayout
      walk={walk}
      guidance={guidance}
      signalWarning={signalWarning}
      notices={
        <>
          <ActiveSosNotice />
          <LowBatteryNotice isFloating />
          {walk.closure && (
            <ClosureNotice isFloating closure={walk.closure} destination={walk.destination} />
          )}
          <DiversionNotice walk={walk} />
        </>
      }
      pills={
        <>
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
        </>
      }
      buttons={
        <>
          <SpeechButton />
          <SosButton size="medium" />
        </>
      }
      renderSheet={(onHeightChange) => (
        <WalkSummarySheet guidance={guidance} onHeightChange={onHeightChange} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  arrivalButton: { marginTop: SPACING.xs, borderRadius: RADIUS.pill },
});
