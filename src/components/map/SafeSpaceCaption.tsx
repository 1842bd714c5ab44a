import { getOpeningStatus } from '@domain/hours/opening-hours';
import type { MapFeature } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { OpeningStatusText } from '@/components/safe-spaces/OpeningStatusText';
import { Text } from '@/components/ui/Text';
import { MAP_STRINGS } from '@/constants/strings/map';
import { useNow } from '@/hooks/ui/use-now';
import { useServices } from '@/hooks/use-app-context';

export function SafeSpaceCaption({ safeSpace }: { safeSpace: MapFeature }) {
  const { timeZone } = useServices().town.config;
  const status = getOpeningStatus(safeSpace.openingHours, useNow(MINUTE_MS), timeZone);
  return (
    <Text variant="caption" color="textSecondary">
      {MAP_STRINGS.typeNames.safe_space} · <OpeningStatusText status={status} />
    </Text>
  );
}
