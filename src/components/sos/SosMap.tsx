import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocationFix } from '@domain/schemas/location';

import { FeatureMap } from '@/components/map/FeatureMap';
import { STREET_ZOOM } from '@/constants/map';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { RADIUS } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';
import type { MapHandle } from '@/types/map';

const VISIBLE_FEATURE_TYPES = ['safe_space'] as const;

/** The walker's position and the safe spaces around it. It is absent while there is no position. */
export function SosMap() {
  const fix = useAppStore('position', (state) => state.fix);
  // While the walker follows a route, a second moving map would only drain the battery.
  const isFocused = useIsFocused();
  return isFocused && fix && <PositionMap fix={fix} />;
}

function PositionMap({ fix }: { fix: LocationFix }) {
  const { lat, lon } = fix;
  const mapRef = useRef<MapHandle>(null);
  useEffect(
    () => mapRef.current?.moveCamera({ centre: { lat, lon }, zoom: STREET_ZOOM }),
    [lat, lon],
  );

  return (
    <View style={styles.frame}>
      <FeatureMap
        ref={mapRef}
        accessibilityLabel={SOS_STRINGS.location.map}
        initialCamera={{ centre: fix, zoom: STREET_ZOOM }}
        position={fix}
        featureTypes={VISIBLE_FEATURE_TYPES}
        showsBoundary={false}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 112,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
