import { getFeatureStatus } from '@domain/hours/opening-hours';
import type { MapFeature } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { OpeningStatusText } from '@/components/safe-spaces/OpeningStatusText';
import { Text } from '@/components/ui/Text';
import { MAP_STRINGS } from '@/constants/strings/map';
import { useNow } from '@/hooks/ui/use-now';
import { useServices } from '@/hooks/use-app-context';

export function FeatureStatusCaption({ feature }: { feature: MapFeature }) {
  const { timeZone } = useServices().town.config;
  const status = getFeatureStatus(feature, useNow(MINUTE_MS), timeZone);
  return (
    <Text variant="caption" color="textSecondary">
      {MAP_STRINGS.typeNames[feature.type]} ·{' '}
      <OpeningStatusText status={status} isDuty={feature.type === 'guardian'} />
    </Text>
  );
}
