import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateBounds, expandBounds } from '@domain/geometry/coordinates';
import { isNearTown } from '@domain/navigation/town-proximity';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';
import type { MapFeature } from '@domain/schemas/feature';
import type { LocationFix } from '@domain/schemas/location';
import type { TownConfig } from '@domain/schemas/town';

import { FeatureMap } from '@/components/map/FeatureMap';
import { BackButton } from '@/components/ui/BackButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { HELP_STRINGS } from '@/constants/strings/help';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { PublicSafeSpaces } from '@/hooks/help/use-public-safe-spaces';
import { useRecentFix } from '@/hooks/help/use-recent-fix';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { MapHandle } from '@/types/map';
import { formatPastDay } from '@/utils/format-day';

import { EmergencyCallButton, TextSomeoneButton } from './HelpActions';
import { PositionHeading } from './PositionHeading';
import { SafeSpaceOffer, type TownProximity } from './SafeSpaceOffer';

const NO_FEATURES: MapFeature[] = [];
const TOWN_CENTRE_ZOOM = 14.5;
const FRAME_MARGIN_M = 60;
const MAX_ACCURACY_M = 200;
const MAX_SHEET_HEIGHT_RATIO = 0.8;

function getTownProximity(fix: LocationFix | null, town: TownConfig): TownProximity {
  if (!fix) return 'unknown';
  if (!isNearTown(fix, town)) return 'far_from_town';
  return fix.accuracyM <= MAX_ACCURACY_M ? 'in_town' : 'unknown';
}

interface HelpOverviewProps {
  list: PublicSafeSpaces;
  rankedSafeSpaces: RankedSafeSpace[] | null;
}

export function HelpOverview({ list, rankedSafeSpaces }: HelpOverviewProps) {
  const { config } = useServices().town;
  const formatTime = useClockTime();
  const { fix, now } = useRecentFix();
  const townProximity = getTownProximity(fix, config);
  const arrival = useAppStore('walk', (state) => state.arrival);

  const mapRef = useRef<MapHandle>(null);
  const top = useSafeAreaInsets().top + SPACING.sm;
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = useMemo(() => ({ top, bottom: sheetHeight }), [sheetHeight, top]);
  const nearest = rankedSafeSpaces?.find(({ status }) => status.state !== 'closed')?.feature;
  const frameMap = useEffectEvent(() => {
    if (!fix) return mapRef.current?.moveCamera({ centre: config.centre, zoom: TOWN_CENTRE_ZOOM });
    const destinations = townProximity === 'in_town' && nearest ? [nearest] : [];
    const marginM = Math.max(FRAME_MARGIN_M, fix.accuracyM);
    mapRef.current?.fitBounds(expandBounds(calculateBounds([fix, ...destinations]), marginM));
  });
  useEffect(() => frameMap(), [nearest?.id, padding, townProximity]);

  const savedAt = list.isUnreachable && townProximity !== 'far_from_town' ? list.savedAt : null;
  const footer = (
    <>
      <EmergencyCallButton />
      {config.emergencyAdvice && (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        >
          {config.emergencyAdvice}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        accessibilityLabel={HELP_STRINGS.mapLabel}
        features={list.safeSpaces ?? NO_FEATURES}
        padding={padding}
        position={fix}
      />
      <View style={[styles.backButton, { top }]}>
        <BackButton />
      </View>
      <Sheet
        background="background"
        maxHeightRatio={MAX_SHEET_HEIGHT_RATIO}
        onHeightChange={setSheetHeight}
        footer={footer}
      >
        <PositionHeading />
        {arrival && (
          <Notice
            tone="success"
            title={FOLLOWING_STRINGS.safeSpaceArrival.describeTitle(arrival.destination.label)}
            message={FOLLOWING_STRINGS.safeSpaceArrival.advice}
          />
        )}
        {!(arrival && arrival.destination.label === nearest?.name) && (
          <SafeSpaceOffer
            list={list}
            rankedSafeSpaces={rankedSafeSpaces}
            townProximity={townProximity}
          />
        )}
        <TextSomeoneButton />
        {savedAt !== null && (
          <Notice
            tone="offline"
            message={HELP_STRINGS.safeSpaces.describeSaved(
              formatPastDay(savedAt, now, config.timeZone),
              formatTime(savedAt),
            )}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: SCREEN_MARGIN },
});
