import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addStretchEnd } from '@domain/editor/closure-form';
import { decodePolyline } from '@domain/geometry/polyline';

import { ClosureSheet } from '@/components/editor/closure/ClosureSheet';
import { EditorTopBar } from '@/components/editor/EditorTopBar';
import { FeatureMap } from '@/components/map/FeatureMap';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { NO_FEATURE_TYPES } from '@/constants/feature-appearance';
import { STREET_ZOOM } from '@/constants/map';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { useClosureForm } from '@/hooks/editor/use-closure-form';
import type { MapLine, MapMarker } from '@/types/map';
import type { StackScreenProps } from '@/types/navigation';

export function EditorClosureScreen({ route: { params } }: StackScreenProps<'EditorClosure'>) {
  const form = useClosureForm(params);
  const { ends, setEnds, stretch } = form;
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const centre = params.closure ? decodePolyline(params.closure.polyline)[0] : params.centre;

  const lines = useMemo<MapLine[]>(
    () =>
      stretch ? [{ id: 'draft', kind: 'closure', points: decodePolyline(stretch.polyline) }] : [],
    [stretch],
  );
  const markers = useMemo(
    () =>
      ends.map((end, index): MapMarker => ({
        ...end,
        id: String(index),
        icon: 'vertex',
        isDraggable: true,
        accessibilityLabel: CLOSURE_STRINGS.editor.describeEnd(index + 1),
      })),
    [ends],
  );

  return (
    <View style={styles.screen}>
      <FeatureMap
        initialCamera={centre && { centre, zoom: STREET_ZOOM + 0.5 }}
        padding={{ top: topHeight, bottom: sheetHeight }}
        featureTypes={NO_FEATURE_TYPES}
        hiddenClosureId={form.id}
        lines={lines}
        extraMarkers={markers}
        onPress={(point) => setEnds(addStretchEnd(ends, point))}
        onMarkerDragEnd={(markerId, point) =>
          setEnds(ends.map((end, index) => (String(index) === markerId ? point : end)))
        }
      />
      <EditorTopBar onHeightChange={setTopHeight} />
      <ClosureSheet form={form} onHeightChange={setSheetHeight} />
      <DiscardDialog guard={form.guard} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
