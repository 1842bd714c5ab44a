import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBounds, expandBounds } from '@domain/geometry/coordinates';
import { areAllDistant } from '@domain/navigation/safe-space-proximity';

import { FeatureMap } from '@/components/map/FeatureMap';
import { MapTopBar, useMapTopBarHeight } from '@/components/map/MapTopBar';
import { SafeSpaceList } from '@/components/safe-spaces/SafeSpaceList';
import { Sheet } from '@/components/ui/Sheet';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { useRankedSafeSpaces } from '@/hooks/safe-spaces/use-ranked-safe-spaces';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { MapHandle } from '@/types/map';

const VISIBLE_FEATURE_TYPES = ['safe_space', 'light'] as const;
const FRAME_MARGIN_M = 60;
const HIGHLIGHT_RADIUS_M = 45;

export function SafeSpacesScreen() {
  const { services, stores } = useAppContext();
  const safeSpaces = useRankedSafeSpaces();
  const hasPosition = useAppStore('position', (state) => state.fix !== null);
  const isDistant = safeSpaces !== null && areAllDistant(safeSpaces);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const selected = safeSpaces?.find(({ feature, status }) =>
    chosenId ? feature.id === chosenId : !isDistant && status.state !== 'closed',
  )?.feature;

  const color = useTheme().colors.success;
  const highlight = selected && {
    lat: selected.lat,
    lon: selected.lon,
    radiusM: HIGHLIGHT_RADIUS_M,
    color,
  };

  const mapRef = useRef<MapHandle>(null);
  const top = useMapTopBarHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = useMemo(() => ({ top, bottom: sheetHeight }), [sheetHeight, top]);

  useEffect(() => {
    if (!selected) return;
    const fix = selectFixNearTown(stores.position.getState(), services.town.config);
    const points = fix ? [selected, fix] : [selected];
    mapRef.current?.fitBounds(expandBounds(calculateBounds(points), FRAME_MARGIN_M));
  }, [padding, selected, services, stores]);

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        accessibilityLabel={SAFE_SPACE_STRINGS.mapLabel}
        featureTypes={VISIBLE_FEATURE_TYPES}
        padding={padding}
        circle={highlight}
        showsUserPosition
        showsLitStreets
        onFeaturePress={({ id, type }) => type === 'safe_space' && setChosenId(id)}
      />
      <MapTopBar />
      <Sheet
        background="background"
        title={
          hasPosition && !isDistant ? SAFE_SPACE_STRINGS.title : SAFE_SPACE_STRINGS.unsortedTitle
        }
        onHeightChange={setSheetHeight}
      >
        <SafeSpaceList safeSpaces={safeSpaces} selectedId={selected?.id} onSelect={setChosenId} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
