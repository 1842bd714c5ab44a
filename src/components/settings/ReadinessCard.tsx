import { StyleSheet, View } from 'react-native';

import type { Readiness } from '@domain/account/readiness';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { READINESS_STRINGS as strings } from '@/constants/strings/readiness';
import { FILLS, SPACING, applyAlpha } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const RING_SIZE = 56;

function describeReadiness({ firstFailure, items, readyCount }: Readiness) {
  if (!firstFailure) return { title: strings.ready, subtitle: strings.readySubtitle };
  const isAlmostReady =
    readyCount >= items.length - 2 &&
    firstFailure !== 'no_contacts' &&
    firstFailure !== 'no_reachable_contact';
  return {
    title: isAlmostReady ? strings.almostReady : strings.notReady,
    subtitle: strings.failures[firstFailure].advice,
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

  const { firstFailure, items, readyCount } = readiness;
  const { title, subtitle } = describeReadiness(readiness);
  const backgroundColor = firstFailure ? colors.primary : FILLS.safeSpace;
  const color = firstFailure ? colors.onPrimary : FILLS.white;
  return (
    <Card
      aria-label={
        onPress &&
        `${strings.title}: ${strings.describeCount(readyCount, items.length)}. ${subtitle}`
      }
      onPress={onPress}
      style={[styles.card, { backgroundColor }]}
    >
      <ProgressRing
        progress={readyCount / items.length}
        size={RING_SIZE}
        color={color}
        trackColor={applyAlpha(color, 0.16)}
      >
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.2}>
          {readyCount}/{items.length}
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
