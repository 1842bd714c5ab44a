import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import { measureDoorToDoor } from '@domain/routing/route-candidate';
import type { RouteCandidate } from '@domain/schemas/route';
import { SECOND_MS } from '@domain/time';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { RADIUS, SPACING, type Theme, applyAlpha } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';
import { formatDuration } from '@/utils/format-time';

import { listCoverageBadges, listWarningBadges } from './route-badges';

interface RouteCardProps {
  route: RouteCandidate;
  isSafest: boolean;
  isFastest: boolean;
  isSelected: boolean;
  onSelect(): void;
  onExplainScore(): void;
}

const RING_SIZE = 54;
const COMPACT_RING_SIZE = 38;
const SELECTED_BORDER_WIDTH = 2;

function ScoreRing({ route: { score }, isSafest, isSelected }: RouteCardProps) {
  const { map } = useTheme();
  if (score === null) return <IconTile icon="walk" tone="accent" />;
  return (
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
  );
}

/** One candidate route with its warnings. The selected one also shows how well it is covered. */
export function RouteCard(props: RouteCardProps) {
  const { route, isSafest, isFastest, isSelected, onSelect, onExplainScore } = props;
  const styles = useStyles(createStyles);
  const { distanceM, durationS } = measureDoorToDoor(route);
  const duration = formatDuration(durationS * SECOND_MS);
  const distance = formatDistance(distanceM);
  const street = route.mainStreet && ROUTE_STRINGS.describeMainStreet(route.mainStreet);
  const turns = isSelected && ROUTE_STRINGS.describeTurnCount(route.turnCount);
  const caption = [street, turns].filter(Boolean);
  const warnings = listWarningBadges(route);
  const badges = [...(isSelected ? listCoverageBadges(route) : []), ...warnings];
  const labelParts = [
    isSafest && ROUTE_STRINGS.safest,
    isFastest && ROUTE_STRINGS.fastest,
    route.score !== null && ROUTE_STRINGS.describeScore(route.score),
    duration,
    distance,
    ...caption,
    ...badges.map(({ label }) => label),
  ];
  const badgeRow = badges.length > 0 && (
    <Stack direction="row" gap={SPACING.xs} isWrapping style={styles.shrinkable}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Stack>
  );

  return (
    <View>
      <Card
        role="radio"
        aria-checked={isSelected}
        aria-label={labelParts.filter(Boolean).join(', ')}
        variant={isSelected ? 'selected' : 'outlined'}
        isPadded={false}
        onPress={onSelect}
        style={isSelected ? styles.selectedCard : styles.card}
      >
        <Stack direction="row" gap={SPACING.sm}>
          <View style={[styles.scoreColumn, isSelected && styles.selectedScoreColumn]}>
            <ScoreRing {...props} />
          </View>
          <View style={styles.summary}>
            <View style={styles.line}>
              <Text color="textSecondary" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
                <Text
                  variant={isSelected ? 'heading' : 'label'}
                  maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
                >
                  {duration}
                </Text>{' '}
                · {distance}
              </Text>
              {isSafest && (
                <Badge tone="success" icon="shield-check" label={ROUTE_STRINGS.safest} />
              )}
              {isFastest && !isSafest && (
                <Text
                  variant="captionStrong"
                  maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
                  color="textSecondary"
                >
                  {ROUTE_STRINGS.fastest}
                </Text>
              )}
            </View>
            <View style={styles.line}>
              {caption.length > 0 && (
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
                  color="textSecondary"
                  style={styles.shrinkable}
                >
                  {caption.join(' · ')}
                </Text>
              )}
              {!isSelected && badgeRow}
            </View>
          </View>
        </Stack>
        {isSelected && badgeRow}
      </Card>
      {/* It lies over the ring as the card's sibling, because a screen reader skips a nested control. */}
      {isSelected && route.coverage && (
        <Touchable
          aria-label={ROUTE_STRINGS.score.explain}
          onPress={onExplainScore}
          style={styles.scoreButton}
        >
          <View style={styles.scoreHint}>
            <Icon name="information" size={18} color="textSecondary" />
          </View>
        </Touchable>
      )}
    </View>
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
    selectedScoreColumn: { alignSelf: 'flex-start' },
    scoreButton: {
      position: 'absolute',
      top: SPACING.md + SELECTED_BORDER_WIDTH,
      left: SPACING.md + SELECTED_BORDER_WIDTH,
      width: RING_SIZE + SPACING.xs,
      height: RING_SIZE + SPACING.xs / 2,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
    },
    scoreHint: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
    summary: { flex: 1, gap: 1 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.xs,
      rowGap: 2,
    },
    shrinkable: { flexShrink: 1 },
  });
