import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findCandidateIndex } from '@domain/navigation/walk';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { RouteOptions } from '@/stores/route/route-options';

import { RouteCard } from './RouteCard';
import { ScoreDialog } from './ScoreDialog';

interface RouteChoicesProps {
  options: RouteOptions;
  chosenIndex: number;
  onChoose(index: number): void;
  onPlanThroughCentre(): void;
}

/** One line, which leaves the cards in view. */
function Note({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Stack direction="row" gap={SPACING.sm} style={styles.note}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.noteText}
      >
        {text}
      </Text>
    </Stack>
  );
}

export function RouteChoices(props: RouteChoicesProps) {
  const { options, chosenIndex, onChoose, onPlanThroughCentre } = props;
  const { planId, candidates, unscoredReason, canPlanThroughCentre } = options;
  const fastestIndex = findCandidateIndex(candidates, 'fastest');
  const [isExplaining, setIsExplaining] = useState(false);
  const chosenRoute = candidates[chosenIndex];
  const hasUnscoredStretch = chosenRoute?.stretches.some(({ kind }) => kind === 'unscored');
  useAnnouncement(ROUTE_STRINGS.describeRouteCount(candidates.length));

  return (
    <Stack gap={SPACING.sm}>
      {!unscoredReason && !planId && (
        <Note icon="cloud-off-outline" text={ROUTE_STRINGS.savedMap} />
      )}
      {!unscoredReason && hasUnscoredStretch && (
        <Note icon="vector-polygon" text={ROUTE_STRINGS.unscoredStretch} />
      )}
      <Stack role="radiogroup" aria-label={ROUTE_STRINGS.routesLabel} gap={SPACING.sm}>
        {candidates.map((route, index) => (
          <RouteCard
            key={route.polyline}
            route={route}
            isSafest={index === 0 && !unscoredReason}
            isFastest={index === fastestIndex}
            isSelected={index === chosenIndex}
            onSelect={() => onChoose(index)}
            onExplainScore={() => setIsExplaining(true)}
          />
        ))}
      </Stack>
      {unscoredReason && <Notice tone="info" {...ROUTE_STRINGS.unscored[unscoredReason]} />}
      {unscoredReason && canPlanThroughCentre && (
        <Button
          variant="secondary"
          size="compact"
          icon="shield-check"
          label={ROUTE_STRINGS.planThroughCentre}
          onPress={onPlanThroughCentre}
        />
      )}
      {isExplaining && chosenRoute && (
        <ScoreDialog route={chosenRoute} onClose={() => setIsExplaining(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
  noteText: { flex: 1 },
});
