import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { SPACING } from '@/constants/theme';
import { useRankedSafeSpaces } from '@/hooks/safe-spaces/use-ranked-safe-spaces';
import { useWalkToSafeSpace } from '@/hooks/safe-spaces/use-walk-to-safe-space';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';

import { describeNoNearest, selectNearestSafeSpace } from './nearest-safe-space';
import { OpeningStatusText } from './OpeningStatusText';
import { SafeSpaceArrivalCard, useReachedSafeSpace } from './SafeSpaceArrivalCard';

export function NearestSafeSpaceCard() {
  const navigation = useNavigation();
  const walkToSafeSpace = useWalkToSafeSpace();
  const safeSpaces = useRankedSafeSpaces('leading');
  const isNarrowScreen = useIsNarrowScreen();
  const reached = useReachedSafeSpace(safeSpaces);
  if (!safeSpaces?.length) return null;
  if (reached) return <SafeSpaceArrivalCard safeSpace={reached} />;

  const nearest = selectNearestSafeSpace(safeSpaces);
  if (!nearest) {
    return (
      <Card isPadded={false}>
        <ListRow
          {...FEATURE_APPEARANCE.safe_space}
          title={SAFE_SPACE_STRINGS.unsortedTitle}
          subtitle={describeNoNearest(safeSpaces)}
          onPress={() => navigation.navigate('SafeSpaces')}
        />
      </Card>
    );
  }

  const { feature, status } = nearest.safeSpace;
  const isButtonInline = !isNarrowScreen;
  const walkButton = (
    <Button
      variant="secondary"
      size="compact"
      label={SAFE_SPACE_STRINGS.walkThere}
      onPress={() => walkToSafeSpace(feature)}
      style={!isButtonInline && styles.stackedButton}
    />
  );
  return (
    <Card isPadded={false}>
      <ListRow
        {...FEATURE_APPEARANCE.safe_space}
        title={feature.name}
        subtitle={
          <>
            <Text variant="caption" color="textSecondary">
              {SAFE_SPACE_STRINGS.nearest}
            </Text>
            <OpeningStatusText status={status} detail={nearest.distanceText} />
          </>
        }
        trailing={isButtonInline && walkButton}
      />
      {!isButtonInline && walkButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
