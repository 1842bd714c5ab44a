import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasRealActiveSos, isSosCurrent, selectCurrentSos } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';
import { buildDuressWarning } from '@domain/sos/duress-warning';
import { MINUTE_MS } from '@domain/time';

import { MapTopBar } from '@/components/map/MapTopBar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconHalo } from '@/components/ui/IconHalo';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/ui/use-now';
import { useServices } from '@/hooks/use-app-context';
import { useLiveLocation } from '@/hooks/watch/use-live-location';
import { useWatchedWalk } from '@/hooks/watch/use-watched-walk';

import { EarlierSosNotice } from './EarlierSosNotice';
import { PoliceCard } from './PoliceCard';
import { useAlertReceipt } from './use-alert-receipt';
import { useSosDetails } from './use-sos-details';
import { WalkEndNotice } from './WalkEndNotice';
import { WalkerMap } from './WalkerMap';
import { WalkerPosition } from './WalkerPosition';
import { WalkEstimate } from './WalkEstimate';
import { WatchActions, WatchOptions } from './WatchActions';
import { WatchSosActions } from './WatchSosActions';
import { WatchSosHeader } from './WatchSosHeader';

/** The height of the header or top bar, which the camera keeps clear of. */
const TOP_PADDING = 120;
/** A route may reach up between the top bar's buttons. */
const WALK_TOP_PADDING = 64;
const WALK_SHEET_HEIGHT_RATIO = 0.5;
const SOS_SHEET_HEIGHT_RATIO = 0.66;

export function WatchView({ link }: { link: ContactLink }) {
  const { emergencyNumber } = useServices().town.config;
  const live = useLiveLocation(link);
  const recentSos = selectCurrentSos(link, useNow(MINUTE_MS));
  const sos = recentSos && isSosCurrent(recentSos, live.location) ? recentSos : null;
  const { details, isOtherContactOnTheWay } = useSosDetails(link);
  const isSosActive = sos?.state === 'active';
  const watchedWalk = useWatchedWalk(link);
  // An arrival must not be read as the end of an SOS.
  const walk = isSosActive ? null : watchedWalk;
  const isWalking = walk?.state === 'active';
  const title = isWalking ? walk.title : link.ownerName;
  const topPadding = isWalking && !sos ? WALK_TOP_PADDING : TOP_PADDING;
  const walkHeightRatio = isWalking ? WALK_SHEET_HEIGHT_RATIO : undefined;
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const padding = useMemo(
    () => ({ top: topPadding, bottom: sheetHeight }),
    [sheetHeight, topPadding],
  );
  useAlertReceipt(link);

  function getPlaceholderAppearance() {
    if (sos?.state === 'resolved') return { icon: 'shield-check', tone: 'success' } as const;
    if (walk?.state === 'arrived') return { icon: 'flag-checkered', tone: 'success' } as const;
    return { icon: link.canWatch ? 'map-marker-question' : 'eye-off-outline' } as const;
  }

  const footer = isSosActive ? (
    <WatchSosActions link={link} sos={sos} position={live.location} />
  ) : (
    (link.ownerPhone || live.location) && <WatchActions link={link} position={live.location} />
  );

  return (
    <View style={styles.screen}>
      {live.location ? (
        <WalkerMap
          link={link}
          location={live.location}
          trail={details?.trail}
          padding={padding}
          isFollowing={isFollowing}
          onUserPan={() => setIsFollowing(false)}
        />
      ) : (
        <View style={[styles.noMap, { bottom: sheetHeight }]}>
          <IconHalo {...getPlaceholderAppearance()} />
        </View>
      )}
      {sos ? <WatchSosHeader walkerName={link.ownerName} sos={sos} /> : <MapTopBar />}
      {live.location && !isFollowing && (
        <View style={[styles.centreButton, { bottom: sheetHeight + SPACING.md }]}>
          <IconButton
            icon="crosshairs-gps"
            label={WATCH_STRINGS.centre}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
      <Sheet
        title={sos ? undefined : title}
        titleAccessory={
          live.location?.routePolyline &&
          !isWalking && <Badge tone="accent" icon="walk" label={WATCH_STRINGS.onRoute} />
        }
        footer={footer}
        maxHeightRatio={isSosActive ? SOS_SHEET_HEIGHT_RATIO : walkHeightRatio}
        onHeightChange={setSheetHeight}
      >
        <OfflineNotice message={WATCH_STRINGS.offline} />
        {isSosActive && sos.isDuress && (
          <Notice tone="danger" {...buildDuressWarning(link.ownerName, emergencyNumber)} />
        )}
        {walk && <WalkEndNotice walk={walk} />}
        <WalkerPosition link={link} live={live} />
        {walk?.destination && live.location && (
          <WalkEstimate location={live.location} destination={walk.destination} />
        )}
        {isSosActive && sos.note && (
          <Card variant="muted" style={styles.note}>
            <Icon name="note-text-outline" color="textSecondary" />
            <Text style={styles.noteText}>“{sos.note}”</Text>
          </Card>
        )}
        {sos && hasRealActiveSos(link) && (
          <PoliceCard link={link} sos={sos} fix={live.location} details={details} />
        )}
        {isOtherContactOnTheWay && (
          <View style={styles.otherContact}>
            <Icon name="walk" color="success" />
            <Text style={styles.noteText}>{WATCH_STRINGS.otherContactOnTheWay}</Text>
          </View>
        )}
        {recentSos && !sos && <EarlierSosNotice walkerName={link.ownerName} sos={recentSos} />}
        {!isSosActive && !isWalking && <WatchOptions link={link} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  noMap: {
    position: 'absolute',
    top: TOP_PADDING,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centreButton: { position: 'absolute', right: SCREEN_MARGIN },
  note: { flexDirection: 'row', alignItems: 'center' },
  otherContact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noteText: { flex: 1 },
});
