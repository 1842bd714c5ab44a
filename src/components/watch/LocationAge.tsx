import type { LocationFix } from '@domain/schemas/location';

import { Text } from '@/components/ui/Text';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useNow } from '@/hooks/ui/use-now';
import { formatAge } from '@/utils/format-time';

export function LocationAge({ location }: { location: LocationFix }) {
  const age = formatAge(useNow() - location.recordedAt);
  return (
    <Text variant="caption" color="textSecondary">
      {WATCH_STRINGS.describeAge(age, `${Math.ceil(location.accuracyM)} m`)}
    </Text>
  );
}
