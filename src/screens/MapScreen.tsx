import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FEATURE_RADIUS_M } from '@domain/routing/scoring';
import { FEATURE_TYPES, type FeatureType, type MapFeature } from '@domain/schemas/feature';

import { DestinationBar } from '@/components/map/DestinationBar';
import { FeatureDetails } from '@/components/map/FeatureDetails';
import { FeatureMap } from '@/components/map/FeatureMap';
import { LayerChips } from '@/components/map/LayerChips';
import { MapControls } from '@/components/map/MapControls';
import { MapNotice } from '@/components/map/MapNotice';
import { MapSheet } from '@/components/map/MapSheet';
import { ArrivalSummary } from '@/components/route/ArrivalSummary';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { getToneColor, SIZES, SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';
import { useHomeCamera } from '@/hooks/use-home-camera';
import { useTheme } from '@/hooks/use-theme';

export function MapScreen() {
  const theme = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const arrival = useAppStore('walk', (state) => state.arrival);
  const dismissArrival = useAppStore('walk', (state) => state.dismissArrival);
  const [visibleTypes, setVisibleTypes] = useState<readonly FeatureType[]>(FEATURE_TYPES);
  const [feature, setFeature] = useState<MapFeature | null>(null);
  const [bottomHeight, setBottomHeight] = useState(0);
  const { mapRef, isUserInTown, recentreCamera, handleUserPan } = useHomeCamera(bottomHeight);

  const coverage = useMemo(() => {
    if (!feature) return null;
    const color = getToneColor(theme, FEATURE_APPEARANCE[feature.type].tone);
    return { lat: feature.lat, lon: feature.lon, radiusM: FEATURE_RADIUS_M[feature.type], color };
  }, [feature, theme]);

  const closeSheet = useCallback(() => {
    setFeature(null);
    dismissArrival();
  }, [dismissArrival]);

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        showsUserPosition
        featureTypes={visibleTypes}
        circle={coverage}
        padding={{ top: paddingTop + SIZES.button + SIZES.touchTarget, bottom: bottomHeight }}
        onFeaturePress={setFeature}
        onPress={closeSheet}
        onUserPan={handleUserPan}
      />
      <View style={[styles.header, { paddingTop }]}>
        <DestinationBar />
        <LayerChips visibleTypes={visibleTypes} onChange={setVisibleTypes} />
        <MapNotice />
      </View>
      {feature || arrival ? (
        <MapSheet height={bottomHeight} onHeightChange={setBottomHeight} onClose={closeSheet}>
          {feature && <FeatureDetails feature={feature} onClose={closeSheet} />}
          {!feature && arrival && <ArrivalSummary arrival={arrival} />}
        </MapSheet>
      ) : (
        <MapControls
          isUserInTown={isUserInTown}
          onRecentre={recentreCamera}
          onHeightChange={setBottomHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
});
