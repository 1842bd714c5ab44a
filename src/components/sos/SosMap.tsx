import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocationFix } from '@domain/schemas/location';

import { FeatureMap } from '@/components/map/FeatureMap';
import { Chip } from '@/components/ui/Chip';
import { STREET_ZOOM } from '@/constants/map';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStreetName } from '@/hooks/map/use-street-name';
import { useAppStore } from '@/hooks/use-app-context';
import type { MapHandle } from '@/types/map';

const VISIBLE_FEATURE_TYPES = ['safe_space'] as const;

/** The walker's position, with the street to give in an emergency call. It is absent without a fix. */
export function SosMap() {
  const fix = useAppStore('position', (state) => state.fix);
  // While the walker follows a route, a second moving map would only drain the battery.
  const isFocused = useIsFocused();
  return isFocused && fix && <PositionMap fix={fix} />;
}

function PositionMap({ fix }: { fix: LocationFix }) {
  const { lat, lon } = fix;
  const street = useStreetName(fix);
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
      {street && (
        <View style={styles.street}>
          <Chip icon="map-marker" tone="info" label={SOS_STRINGS.location.describeStreet(street)} />
        </View>
      )}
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
  street: { position: 'absolute', top: SPACING.xs, left: SPACING.sm, right: SPACING.sm },
});
