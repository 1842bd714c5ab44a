import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBounds, expandBounds } from '@domain/geometry/coordinates';
import type { MapFeature } from '@domain/schemas/feature';

import { FeatureMap } from '@/components/map/FeatureMap';
import { NO_FEATURE_TYPES } from '@/constants/feature-appearance';
import { RADIUS } from '@/constants/theme';
import type { MapHandle, MapMarker } from '@/types/map';

interface PositionsMapProps {
  label: string;
  features: readonly MapFeature[];
}

const MAX_MARKER_COUNT = 120;
const MARGIN_M = 60;

/** Shows an even sample of `features`, which is enough to see that their positions are correct. */
export function PositionsMap({ label, features }: PositionsMapProps) {
  const mapRef = useRef<MapHandle>(null);
  const markers = useMemo(() => {
    const step = Math.ceil(features.length / MAX_MARKER_COUNT);
    return features
      .filter((_, index) => index % step === 0)
      .map(({ id, lat, lon, type, name }): MapMarker => ({
        id,
        lat,
        lon,
        icon: type,
        accessibilityLabel: name,
      }));
  }, [features]);

  useEffect(() => {
    mapRef.current?.fitBounds(expandBounds(calculateBounds(features), MARGIN_M));
  }, [features]);

  return (
    <View style={styles.frame}>
      <FeatureMap
        ref={mapRef}
        accessibilityLabel={label}
        isInteractive={false}
        featureTypes={NO_FEATURE_TYPES}
        extraMarkers={markers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: RADIUS.card, overflow: 'hidden' },
});
