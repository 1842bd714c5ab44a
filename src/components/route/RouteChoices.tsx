import { useState } from 'react';

import { findCandidateIndex } from '@domain/navigation/walk';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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

export function RouteChoices(props: RouteChoicesProps) {
  const { options, chosenIndex, onChoose, onPlanThroughCentre } = props;
  const { planId, candidates, unscoredReason, canPlanThroughCentre } = options;
  const fastestIndex = findCandidateIndex(candidates, 'fastest');
  const [isExplaining, setIsExplaining] = useState(false);
  const chosenRoute = candidates[chosenIndex];
  useAnnouncement(ROUTE_STRINGS.describeRouteCount(candidates.length));

  return (
    <Stack gap={SPACING.sm}>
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
      {!unscoredReason && !planId && <Notice tone="offline" {...ROUTE_STRINGS.savedMap} />}
      {chosenRoute?.score !== null &&
        chosenRoute?.stretches.some(({ kind }) => kind === 'unscored') && (
          <Text variant="caption" color="textSecondary" align="center">
            {ROUTE_STRINGS.unscoredStretch}
          </Text>
        )}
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
