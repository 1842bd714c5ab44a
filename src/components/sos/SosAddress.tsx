import { isLocationStale } from '@domain/location/ping-policy';
import { formatPositionHeading } from '@domain/places/position-description';
import type { LocationFix } from '@domain/schemas/location';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { usePositionDescription } from '@/hooks/map/use-position-description';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { formatFixCoordinates } from '@/utils/format-help-message';

const strings = HELP_STRINGS.position;

/** Where the walker is, in words for an emergency call. It is absent without a fix. */
export function SosAddress() {
  const fix = useAppStore('position', (state) => state.fix);
  return fix && <AddressCard fix={fix} />;
}

function AddressCard({ fix }: { fix: LocationFix }) {
  const { town } = useServices();
  const time = useClockTime()(fix.recordedAt);
  const isStale = isLocationStale(fix.recordedAt, useNow());
  const description = usePositionDescription(fix);

  function getText() {
    if (!description) {
      return {
        title: isStale ? strings.describeEarlierUnnamedLead(time) : strings.unnamedLead,
        subtitle: formatFixCoordinates(fix),
      };
    }
    return {
      title: formatPositionHeading(description),
      subtitle: isStale
        ? SOS_STRINGS.location.describeEarlier(description.townName, time)
        : strings.describeTown(description.townName, town.config.emergencyNumber),
    };
  }

  return (
    <Card isPadded={false}>
      <ListRow icon="map-marker" tone="info" {...getText()} />
    </Card>
  );
}
