import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FeatureFilter } from '@domain/editor/feature-search';
import { FEATURE_RADIUS_M } from '@domain/routing/scoring';
import { FEATURE_TYPES, type MapFeature } from '@domain/schemas/feature';

import { DestinationBar } from '@/components/map/DestinationBar';
import { FeatureDetails } from '@/components/map/FeatureDetails';
import { FeatureMap } from '@/components/map/FeatureMap';
import { LayerChips } from '@/components/map/LayerChips';
import { MapControls } from '@/components/map/MapControls';
import { MapNotice } from '@/components/map/MapNotice';
import { MapSheet } from '@/components/map/MapSheet';
import { ArrivalSummary } from '@/components/route/ArrivalSummary';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { getToneColor, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';
import { useHomeCamera } from './use-home-camera';

const INITIAL_FILTER: FeatureFilter = { types: FEATURE_TYPES, includesInactive: false };

export function MapScreen() {
  const theme = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const arrival = useAppStore('walk', (state) => state.arrival);
  const dismissArrival = useAppStore('walk', (state) => state.dismissArrival);
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [feature, setFeature] = useState<MapFeature | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const padding = { top: headerHeight, bottom: bottomHeight };
  const { mapRef, isUserInTown, recentreCamera, handleUserPan, handleViewportChange } =
    useHomeCamera(padding, feature);
  const isSheetOpen = feature !== null || arrival !== null;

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
        featureTypes={filter.types}
        circle={coverage}
        padding={padding}
        onFeaturePress={setFeature}
        onPress={closeSheet}
        onUserPan={handleUserPan}
        onViewportChange={handleViewportChange}
      />
      <View
        style={[styles.header, { paddingTop }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <DestinationBar />
        <LayerChips filter={filter} onChange={setFilter} />
        <MapNotice isHidden={isSheetOpen} />
      </View>
      {isSheetOpen ? (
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
