import { useMemo, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { isNearTown } from '@domain/navigation/town-proximity';
import { findNearestStreetName } from '@domain/streets/street-graph';

import { FeatureMap } from '@/components/map/FeatureMap';
import { MapTopBar, useMapTopBarHeight } from '@/components/map/MapTopBar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { STREET_ZOOM } from '@/constants/map';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { useStreetGraph } from '@/hooks/map/use-street-graph';
import { getPlaceChoiceStrings, usePlaceChoice } from '@/hooks/search/use-place-choice';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useServices } from '@/hooks/use-app-context';
import type { MapHandle, MapViewport } from '@/types/map';
import type { StackScreenProps } from '@/types/navigation';

export function ChooseOnMapScreen({ route: { params } }: StackScreenProps<'ChooseOnMap'>) {
  const strings = getPlaceChoiceStrings(params);
  const { town } = useServices();
  const choosePlace = usePlaceChoice(params);
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = { top: useMapTopBarHeight(), bottom: sheetHeight };

  const graph = useStreetGraph();
  const centre = viewport?.centre;
  const isOutsideTown = centre !== undefined && !isNearTown(centre, town.config);
  const label = useMemo(
    () =>
      SEARCH_STRINGS.describePoint(centre && graph ? findNearestStreetName(graph, centre) : null),
    [centre, graph],
  );
  useAnnouncement(label);

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        showsUserPosition
        showsLitStreets
        padding={padding}
        onViewportChange={setViewport}
        onPress={(point) =>
          mapRef.current?.moveCamera({ centre: point, zoom: viewport?.zoom ?? STREET_ZOOM })
        }
      />
      <View style={[styles.pinLayer, padding]}>
        <Image aria-hidden source={require('@assets/map/destination.png')} style={styles.pin} />
      </View>
      <MapTopBar />
      <Sheet title={strings.mapTitle} onHeightChange={setSheetHeight}>
        <ListRow
          isPadded={false}
          icon={isOutsideTown ? 'map-marker-off' : 'map-marker'}
          tone={isOutsideTown ? 'neutral' : 'accent'}
          title={label}
          subtitle={
            isOutsideTown
              ? SEARCH_STRINGS.describeOutsideTown(town.config.name)
              : SEARCH_STRINGS.moveMapHint
          }
        />
        <Button
          label={strings.confirm}
          isDisabled={!centre || isOutsideTown}
          onPress={() => centre && choosePlace({ ...centre, label })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  pinLayer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The margin puts the pin's tip at the centre of the layer.
  pin: { width: 44, height: 46, marginBottom: 40 },
});
