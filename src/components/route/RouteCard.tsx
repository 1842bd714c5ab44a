import { StyleSheet, View } from 'react-native';

import type { RouteCandidate } from '@domain/schemas/route';
import { SECOND_MS } from '@domain/time';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING, type Theme, applyAlpha } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';
import { formatDistance } from '@/utils/format-distance';
import { formatDuration } from '@/utils/format-time';

interface RouteCardProps {
  route: RouteCandidate;
  isSafest: boolean;
  isFastest: boolean;
  isSelected: boolean;
  onSelect(): void;
}

const RING_SIZE = 54;
const COMPACT_RING_SIZE = 38;

function formatCoverage(coverage: NonNullable<RouteCandidate['coverage']>) {
  const { litRatio, cctvRatio, openSafeSpaceCount, maxUncoveredDistanceM } = coverage;
  return {
    safeSpaces: ROUTE_STRINGS.describeOpenSafeSpaces(openSafeSpaceCount),
    lit: ROUTE_STRINGS.describeLighting(Math.round(litRatio * 100)),
    cctv: ROUTE_STRINGS.describeCctv(Math.round(cctvRatio * 100)),
    gap:
      maxUncoveredDistanceM > 0
        ? ROUTE_STRINGS.describeLongestGap(formatDistance(maxUncoveredDistanceM))
        : ROUTE_STRINGS.noGaps,
  };
}

/** One candidate route. The selected one also shows the reasons for its score. */
export function RouteCard({ route, isSafest, isFastest, isSelected, onSelect }: RouteCardProps) {
  const { map } = useTheme();
  const styles = useStyles(createStyles);
  const score = route.score === null ? null : Math.round(route.score);
  const duration = formatDuration(route.durationS * SECOND_MS);
  const distance = formatDistance(route.distanceM);
  const reasons = isSelected && route.coverage ? formatCoverage(route.coverage) : null;
  const labelParts = [
    isSafest && ROUTE_STRINGS.safest,
    isFastest && ROUTE_STRINGS.fastest,
    score !== null && ROUTE_STRINGS.describeScore(score),
    duration,
    distance,
    ...Object.values(reasons ?? {}),
  ];

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      variant={isSelected ? 'selected' : 'outlined'}
      isPadded={false}
      onPress={onSelect}
      style={isSelected ? styles.selectedCard : styles.card}
    >
      <Stack direction="row">
        <View style={styles.scoreColumn}>
          {score === null ? (
            <IconTile icon="walk" tone="accent" />
          ) : (
            <ProgressRing
              progress={score / 100}
              size={isSelected ? RING_SIZE : COMPACT_RING_SIZE}
              thickness={isSelected ? 5 : 4}
              color={isSafest ? 'success' : map.routeAlternative}
            >
              <Text variant={isSelected ? 'heading' : 'strong'} maxFontSizeMultiplier={1.2}>
                {score}
              </Text>
            </ProgressRing>
          )}
        </View>
        <View style={styles.summary}>
          <View style={styles.headline}>
            <Text color="textSecondary">
              <Text variant={isSelected ? 'heading' : 'label'}>{duration}</Text> · {distance}
            </Text>
            {isSafest && <Badge tone="success" icon="shield-check" label={ROUTE_STRINGS.safest} />}
            {isFastest && !isSafest && (
              <Text variant="caption" color="textSecondary">
                {ROUTE_STRINGS.fastest}
              </Text>
            )}
          </View>
          {reasons && (
            <Text variant="caption" color="textSecondary">
              {reasons.safeSpaces}
            </Text>
          )}
        </View>
      </Stack>
      {reasons && (
        <Stack direction="row" gap={6} isWrapping>
          <Badge {...FEATURE_APPEARANCE.light} label={reasons.lit} />
          <Badge {...FEATURE_APPEARANCE.cctv} label={reasons.cctv} />
          <Badge label={reasons.gap} />
        </Stack>
      )}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: SPACING.md + 1, paddingVertical: 7 },
    // The tint is lighter than Card's own, so that the badges on it keep a contrast of 4.5.
    selectedCard: {
      gap: SPACING.sm,
      padding: SPACING.md,
      backgroundColor: applyAlpha(colors.primary, 0.08),
    },
    scoreColumn: { width: RING_SIZE, alignItems: 'center' },
    summary: { flex: 1 },
    headline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
  });
