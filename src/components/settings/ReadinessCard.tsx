import { StyleSheet, View } from 'react-native';

import { READINESS_ITEMS, type Readiness } from '@domain/account/readiness';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { READINESS_STRINGS as strings } from '@/constants/strings/readiness';
import { FILLS, SPACING, applyAlpha } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const RING_SIZE = 56;
const ITEM_COUNT = READINESS_ITEMS.length;

function describeReadiness({ firstProblem, readyCount }: Readiness) {
  if (!firstProblem) return { title: strings.ready, subtitle: strings.readySubtitle };
  const isAlmostReady = readyCount >= ITEM_COUNT - 2 && firstProblem !== 'no_contacts';
  return {
    title: isAlmostReady ? strings.almostReady : strings.notReady,
    subtitle: strings.problems[firstProblem].advice,
  };
}

export function ReadinessCard({
  readiness,
  onPress,
}: {
  readiness: Readiness | null;
  onPress?(): void;
}) {
  const { colors } = useTheme();
  if (!readiness) return <SkeletonList rowCount={1} />;

  const { readyCount, firstProblem } = readiness;
  const { title, subtitle } = describeReadiness(readiness);
  const backgroundColor = firstProblem ? colors.primary : FILLS.safeSpace;
  const color = firstProblem ? colors.onPrimary : FILLS.white;
  return (
    <Card
      aria-label={
        onPress && `${strings.title}: ${strings.describeCount(readyCount, ITEM_COUNT)}. ${subtitle}`
      }
      onPress={onPress}
      style={[styles.card, { backgroundColor }]}
    >
      <ProgressRing
        progress={readyCount / ITEM_COUNT}
        size={RING_SIZE}
        color={color}
        trackColor={applyAlpha(color, 0.16)}
      >
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.2}>
          {readyCount}/{ITEM_COUNT}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="heading" color={color}>
          {title}
        </Text>
        <Text color={color}>{subtitle}</Text>
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg },
  texts: { flex: 1 },
});
