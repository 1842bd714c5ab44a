import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { isLocationStale } from '@domain/location/ping-policy';
import { isAtDestination } from '@domain/navigation/route-origin';
import { findSafeSpace } from '@domain/navigation/safe-space-closure';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { ClosureNotice } from '@/components/route/ClosureNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { OpeningStatusText } from './OpeningStatusText';

const strings = FOLLOWING_STRINGS.safeSpaceArrival;

/** Returns the safe space that the walker's walk ended at, or that they stand at without one. */
export function useReachedSafeSpace(safeSpaces: readonly RankedSafeSpace[] | null) {
  const features = safeSpaces?.map(({ feature }) => feature) ?? [];
  const walkedTo = useAppStore('walk', ({ arrival }) =>
    arrival ? findSafeSpace(features, arrival.destination) : undefined,
  );
  const { serverClock } = useServices();
  const nearby = useAppStore('position', ({ fix }) =>
    fix && !isLocationStale(fix.recordedAt, serverClock.now())
      ? features.find((feature) => isAtDestination(fix, feature))
      : undefined,
  );
  return safeSpaces?.find(({ feature }) => feature === (walkedTo ?? nearby));
}

export function SafeSpaceArrivalCard({ safeSpace }: { safeSpace: RankedSafeSpace }) {
  const navigation = useNavigation();
  const { feature, status } = safeSpace;
  const isClosed = status.state === 'closed';
  const title = strings.describeTitle(feature.name);
  useAnnouncement(isClosed ? null : title);
  if (isClosed) {
    return <ClosureNotice closure="closed" destination={{ ...feature, label: feature.name }} />;
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon="flag-checkered"
        tone="success"
        title={title}
        subtitle={
          <>
            <OpeningStatusText status={status} />
            <Text variant="caption" color="textSecondary">
              {feature.note ?? strings.advice}
            </Text>
          </>
        }
      />
      <Button
        variant="secondary"
        size="compact"
        label={strings.otherSafeSpaces}
        onPress={() => navigation.navigate('SafeSpaces')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
