import { formatDistance } from '@domain/format-distance';
import { findSafeSpace, getSafeSpaceClosure } from '@domain/navigation/safe-space-closure';
import type { ActiveWalk } from '@domain/navigation/walk';
import { getWalkGuidance } from '@domain/navigation/walk-guidance';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';
import type { MapFeature } from '@domain/schemas/feature';
import { SECOND_MS } from '@domain/time';

import { FollowingLayout } from '@/components/route/FollowingLayout';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { HELP_STRINGS } from '@/constants/strings/help';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useRecentFix } from '@/hooks/help/use-recent-fix';
import { useWalkWithoutAccount } from '@/hooks/help/use-walk-without-account';
import { useSignalWarning } from '@/hooks/route/use-signal-warning';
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
  const cancelWalk = useAppStore('walk', (state) => state.cancel);
  const signalWarning = useSignalWarning();
  const guidance = getWalkGuidance(walk, useRecentFix().fix);
  const remainingMs = guidance.remainingDurationS * SECOND_MS;
  useHardwareBack(cancelWalk);

  const footer = (
    <ButtonRow>
      <TextSomeoneButton label={HELP_STRINGS.textWithoutPosition} />
      <EmergencyCallButton />
    </ButtonRow>
  );

  return (
    <FollowingLayout
      walk={walk}
      guidance={guidance}
      signalWarning={signalWarning}
      renderSheet={(onHeightChange) => (
        <Sheet onHeightChange={onHeightChange} footer={footer}>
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
      )}
    />
  );
}
