import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { RouteOptions } from '@/stores/route/route-options';

import { RouteCard } from './RouteCard';

interface RouteChoicesProps {
  options: RouteOptions;
  chosenIndex: number;
  onChoose(index: number): void;
}

export function RouteChoices({ options, chosenIndex, onChoose }: RouteChoicesProps) {
  const { candidates, unscoredReason } = options;
  const distancesM = candidates.map(({ distanceM }) => distanceM);
  const fastestIndex = distancesM.indexOf(Math.min(...distancesM));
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
          />
        ))}
      </Stack>
      {unscoredReason ? (
        <Notice tone="info" {...ROUTE_STRINGS.unscored[unscoredReason]} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {ROUTE_STRINGS.scoreCaveat}
        </Text>
      )}
    </Stack>
  );
}
