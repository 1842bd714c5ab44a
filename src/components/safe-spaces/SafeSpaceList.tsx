import { useState } from 'react';

import { areAllDistant } from '@domain/navigation/safe-space-proximity';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { FeaturesLoadingState } from '@/components/map/FeaturesLoadingState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Stack';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { useServices } from '@/hooks/use-app-context';

import { SafeSpaceCard } from './SafeSpaceCard';
import { SafeSpaceNotices } from './SafeSpaceNotices';

const PAGE_SIZE = 30;

interface SafeSpaceListProps {
  safeSpaces: RankedSafeSpace[] | null;
  selectedId: string | undefined;
  onSelect(featureId: string): void;
}

export function SafeSpaceList({ safeSpaces, selectedId, onSelect }: SafeSpaceListProps) {
  const { emergencyNumber } = useServices().town.config;
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (!safeSpaces) {
    return (
      <FeaturesLoadingState
        errorMessage={SAFE_SPACE_STRINGS.describeLoadFailure(emergencyNumber)}
      />
    );
  }

  const [first] = safeSpaces;
  if (!first) {
    const { title, describeAdvice } = SAFE_SPACE_STRINGS.empty;
    return (
      <EmptyState
        {...FEATURE_APPEARANCE.safe_space}
        title={title}
        message={describeAdvice(emergencyNumber)}
      />
    );
  }

  const isDistant = areAllDistant(safeSpaces);
  const nextPageCount = Math.min(PAGE_SIZE, safeSpaces.length - shownCount);
  return (
    <>
      <SafeSpaceNotices first={first} isDistant={isDistant} />
      <Stack role="list">
        {safeSpaces
          .filter(({ feature }, index) => index < shownCount || feature.id === selectedId)
          .map((safeSpace) => (
            <SafeSpaceCard
              key={safeSpace.feature.id}
              safeSpace={safeSpace}
              showsDistance={!isDistant}
              isExpanded={safeSpace.feature.id === selectedId}
              onPress={() => onSelect(safeSpace.feature.id)}
            />
          ))}
      </Stack>
      {nextPageCount > 0 && (
        <Button
          variant="secondary"
          label={SAFE_SPACE_STRINGS.describeShowMore(nextPageCount)}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
