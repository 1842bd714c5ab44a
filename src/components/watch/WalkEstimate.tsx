import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { estimateArrival } from '@domain/followed-walk/follower-view';
import { formatDistance } from '@domain/format-distance';
import type { Coordinates } from '@domain/geometry/coordinates';
import type { LiveLocation } from '@domain/schemas/location';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { SPACING } from '@/constants/theme';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useIsLocationStale } from '@/hooks/watch/use-is-location-stale';
import { formatDuration } from '@/utils/format-time';

const strings = FOLLOWER_STRINGS.watch;

interface WalkEstimateProps {
  location: LiveLocation;
  destination: Coordinates;
}

export function WalkEstimate({ location, destination }: WalkEstimateProps) {
  const formatTime = useClockTime();
  const isStale = useIsLocationStale(location);
  const estimate = useMemo(() => estimateArrival(location, destination), [location, destination]);
  if (!estimate) return null;

  const time = formatTime(estimate.arrivalAt);
  const remaining = strings.describeRemaining(formatDistance(estimate.remainingDistanceM));
  return (
    <Stack gap={SPACING.sm}>
      <Stack direction="row" gap={SPACING.sm} isWrapping style={styles.row}>
        <Text variant="title" isTabular>
          {isStale ? strings.describeStaleEstimate(time) : strings.describeEstimate(time)}
        </Text>
        <Text color="textSecondary">
          {isStale ? remaining : `${formatDuration(estimate.remainingMs)} · ${remaining}`}
        </Text>
      </Stack>
      <ProgressBar progress={estimate.completedRatio} label={strings.progressLabel} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', justifyContent: 'space-between' },
});
