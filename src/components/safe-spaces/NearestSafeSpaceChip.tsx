import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconTile } from '@/components/ui/IconTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { SPACING } from '@/constants/theme';
import { useHasFirstDownloadFailed } from '@/hooks/map/use-has-first-download-failed';
import { useRankedSafeSpaces } from '@/hooks/safe-spaces/use-ranked-safe-spaces';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';

import { describeNoNearest, selectNearestSafeSpace } from './nearest-safe-space';
import { OpeningStatusText } from './OpeningStatusText';

export function NearestSafeSpaceChip() {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <FloatingSurface onPress={() => navigation.navigate('SafeSpaces')} style={styles.chip}>
      {!isNarrowScreen && <IconTile {...FEATURE_APPEARANCE.safe_space} />}
      <View style={styles.texts}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        >
          {SAFE_SPACE_STRINGS.nearest}
        </Text>
        <NearestSummary />
      </View>
    </FloatingSurface>
  );
}

function NearestSummary() {
  const safeSpaces = useRankedSafeSpaces('leading');
  const hasFailed = useHasFirstDownloadFailed();
  if (!safeSpaces && !hasFailed) return <Skeleton width="70%" height={20} />;

  const nearest = safeSpaces && selectNearestSafeSpace(safeSpaces);
  return (
    <>
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
        {nearest?.safeSpace.feature.name ?? describeNoNearest(safeSpaces)}
      </Text>
      {nearest && (
        <OpeningStatusText
          status={nearest.safeSpace.status}
          detail={nearest.distanceText}
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    minHeight: 76,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
