import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isSosCurrent, selectCurrentSos } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';
import { MINUTE_MS } from '@domain/time';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { RADIUS } from '@/constants/theme';
import { useNow } from '@/hooks/ui/use-now';
import { useIsLocationStale } from '@/hooks/watch/use-is-location-stale';
import { useLiveLocation } from '@/hooks/watch/use-live-location';
import { useWatchedWalk } from '@/hooks/watch/use-watched-walk';

import { LocationAge } from './LocationAge';
import { SosSummaryBanner } from './SosSummaryBanner';
import { WalkEndNotice } from './WalkEndNotice';
import { WalkerMap } from './WalkerMap';

const SUBTITLE_BY_STATUS = {
  not_shared: WATCH_STRINGS.sosOnly,
  loading: COMMON_STRINGS.loading,
  no_position: WATCH_STRINGS.noPosition.title,
  failed: WATCH_STRINGS.loadFailed,
};

export function WalkerCard({ link }: { link: ContactLink }) {
  const navigation = useNavigation();
  const live = useLiveLocation(link);
  const isStale = useIsLocationStale(live.location);
  const sos = selectCurrentSos(link, useNow(MINUTE_MS));
  const watchedWalk = useWatchedWalk(link);
  const walk = sos?.state === 'active' ? null : watchedWalk;
  const openWalker = () => navigation.navigate('WatchWalker', { contactLinkId: link.id });

  return (
    <Card>
      {sos && isSosCurrent(sos, live.location) && (
        <SosSummaryBanner walkerName={link.ownerName} sos={sos} onPress={openWalker} />
      )}
      <ListRow
        isPadded={false}
        leading={<Avatar name={link.ownerName} />}
        title={walk?.state === 'active' ? walk.title : link.ownerName}
        titleAccessory={
          live.status === 'located' && (
            <Badge
              tone={isStale ? 'accent' : 'success'}
              label={isStale ? WATCH_STRINGS.stale.badge : WATCH_STRINGS.live}
            />
          )
        }
        subtitle={
          live.status === 'located' ? (
            <LocationAge location={live.location} />
          ) : (
            SUBTITLE_BY_STATUS[live.status]
          )
        }
        onPress={openWalker}
      />
      {walk && <WalkEndNotice walk={walk} />}
      {live.location && (
        <View style={styles.map}>
          <WalkerMap link={link} location={live.location} isInteractive={false} />
          <Touchable
            aria-label={WATCH_STRINGS.describeOpen(link.ownerName)}
            onPress={openWalker}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: RADIUS.control, overflow: 'hidden' },
});
