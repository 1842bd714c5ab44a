import { View } from 'react-native';

import { hasRealActiveSos, LOW_BATTERY_PERCENT } from '@domain/location/watch-status';
import { formatPositionHeading } from '@domain/places/position-description';
import type { ContactLink } from '@domain/schemas/contact';
import type { LiveLocation } from '@domain/schemas/location';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { usePositionDescription } from '@/hooks/map/use-position-description';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';
import { useAppStore } from '@/hooks/use-app-context';
import { useIsLocationStale } from '@/hooks/watch/use-is-location-stale';
import type { useLiveLocation } from '@/hooks/watch/use-live-location';

import { LocationAge } from './LocationAge';

interface WalkerPositionProps {
  link: ContactLink;
  live: ReturnType<typeof useLiveLocation>;
}

/** Says where the walker is, or why that is not known. */
export function WalkerPosition({ link, live }: WalkerPositionProps) {
  const renderRow = (title: string, subtitle: string) => (
    <ListRow
      isPadded={false}
      leading={<Avatar name={link.ownerName} />}
      title={title}
      subtitle={subtitle}
    />
  );

  switch (live.status) {
    case 'located':
      return <KnownPosition walkerName={link.ownerName} location={live.location} />;
    case 'loading':
      return <SkeletonList rowCount={1} />;
    case 'failed':
      return (
        <>
          {live.location && <KnownPosition walkerName={link.ownerName} location={live.location} />}
          <Notice
            tone="danger"
            message={WATCH_STRINGS.loadFailed}
            action={{ label: COMMON_STRINGS.retry, onPress: live.retry }}
          />
        </>
      );
    case 'no_position':
      return renderRow(
        hasRealActiveSos(link) ? WATCH_STRINGS.unavailableTitle : WATCH_STRINGS.noPosition.title,
        WATCH_STRINGS.noPosition.message,
      );
    case 'not_shared':
      return renderRow(
        WATCH_STRINGS.notShared.describeTitle(link.ownerName),
        WATCH_STRINGS.notShared.message,
      );
  }
}

function KnownPosition({ walkerName, location }: { walkerName: string; location: LiveLocation }) {
  const isNarrowScreen = useIsNarrowScreen();
  const isStale = useIsLocationStale(location);
  // While the watcher is offline, the age says nothing about the walker's phone.
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const description = usePositionDescription(location);
  return (
    <>
      <ListRow
        isPadded={false}
        leading={!isNarrowScreen && <Avatar name={walkerName} />}
        title={description ? formatPositionHeading(description) : WATCH_STRINGS.unnamedPosition}
        subtitle={<LocationAge location={location} />}
        trailing={
          location.batteryLevel !== null && (
            <BatteryBadge percent={Math.round(location.batteryLevel * 100)} />
          )
        }
      />
      {isStale && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={WATCH_STRINGS.stale.title}
          message={isOnline ? WATCH_STRINGS.stale.describeCause(walkerName) : undefined}
        />
      )}
    </>
  );
}

function BatteryBadge({ percent }: { percent: number }) {
  const isLow = percent <= LOW_BATTERY_PERCENT;
  return (
    <View accessible role="img" aria-label={WATCH_STRINGS.describeBattery(percent)}>
      <Badge
        icon={isLow ? 'battery-alert' : 'battery-50'}
        tone={isLow ? 'danger' : 'neutral'}
        label={`${percent}%`}
      />
    </View>
  );
}
