import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FEATURE_RADIUS_M } from '@domain/routing/scoring';
import type { MapFeature } from '@domain/schemas/feature';

import { DestinationBar } from '@/components/map/DestinationBar';
import { FeatureDetails } from '@/components/map/FeatureDetails';
import { FeatureMap } from '@/components/map/FeatureMap';
import { LayerSwitches } from '@/components/map/LayerSwitches';
import { MapControls } from '@/components/map/MapControls';
import { MapNotice } from '@/components/map/MapNotice';
import { MapSheet } from '@/components/map/MapSheet';
import { SavedPlaceButtons } from '@/components/map/SavedPlaceButtons';
import { ArrivalSummary } from '@/components/route/ArrivalSummary';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { getToneColor, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useToastOffset } from '@/hooks/ui/use-toast-offset';
import { useAppStore } from '@/hooks/use-app-context';

import { useHomeCamera } from './use-home-camera';
import { useMapLayers } from './use-map-layers';

export function MapScreen() {
  const theme = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const arrival = useAppStore('walk', (state) => state.arrival);
  const dismissArrival = useAppStore('walk', (state) => state.dismissArrival);
  const { visibleTypes, setLayerVisibility } = useMapLayers();
  const [selection, setSelection] = useState<MapFeature | 'layers' | null>(null);
  const feature = selection === 'layers' ? null : selection;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const padding = { top: headerHeight, bottom: bottomHeight };
  const { mapRef, isUserInTown, recentreCamera, handleUserPan, handleViewportChange } =
    useHomeCamera(padding, feature);
  const isSheetOpen = selection !== null || arrival !== null;
  useToastOffset(headerHeight);

  const coverage = useMemo(() => {
    if (!feature) return null;
    const color = getToneColor(theme, FEATURE_APPEARANCE[feature.type].tone);
    return { lat: feature.lat, lon: feature.lon, radiusM: FEATURE_RADIUS_M[feature.type], color };
  }, [feature, theme]);

  const closeSheet = useCallback(() => {
    setSelection(null);
    dismissArrival();
  }, [dismissArrival]);

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        showsUserPosition
        featureTypes={visibleTypes}
        showsLitStreets={visibleTypes.includes('light')}
        circle={coverage}
        padding={padding}
        creditInset={isSheetOpen ? 0 : SIZES.roundButton + SPACING.sm}
        onFeaturePress={setSelection}
        onPress={closeSheet}
        onUserPan={handleUserPan}
        onViewportChange={handleViewportChange}
      />
      <View
        style={[styles.header, { paddingTop }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <DestinationBar />
        {!isSheetOpen && <SavedPlaceButtons />}
        <MapNotice isHidden={isSheetOpen} />
      </View>
      {isSheetOpen ? (
        <MapSheet height={bottomHeight} onHeightChange={setBottomHeight} onClose={closeSheet}>
          {feature && <FeatureDetails feature={feature} onClose={closeSheet} />}
          {selection === 'layers' && (
            <LayerSwitches
              visibleTypes={visibleTypes}
              onChange={setLayerVisibility}
              onClose={closeSheet}
            />
          )}
          {!selection && arrival && <ArrivalSummary arrival={arrival} />}
        </MapSheet>
      ) : (
        <MapControls
          isUserInTown={isUserInTown}
          headerHeight={headerHeight}
          onOpenLayers={() => setSelection('layers')}
          onRecentre={recentreCamera}
          onHeightChange={setBottomHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
});
