import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@domain/geometry/coordinates';

import { FeatureMap } from '@/components/map/FeatureMap';
import { MapTopBar, useMapTopBarHeight } from '@/components/map/MapTopBar';
import { ReportFormSheet, ReportStatusSheet } from '@/components/reports/ReportSheet';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { STREET_ZOOM } from '@/constants/map';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { useReportForm } from '@/hooks/reports/use-report-form';
import type { MapMarker } from '@/types/map';
import type { StackScreenProps } from '@/types/navigation';

const FEATURE_TYPES = ['light', 'safe_space'] as const;

export function ReportScreen({ route: { params } }: StackScreenProps<'Report'>) {
  const form = useReportForm(params);
  const { isSubmitted } = form;
  const { lat, lon } = form.position.field.value;
  const [sheetHeight, setSheetHeight] = useState(0);
  const markers = useMemo<MapMarker[]>(
    () => [
      {
        id: 'report',
        lat,
        lon,
        icon: 'report',
        isDraggable: !isSubmitted,
        accessibilityLabel: REPORT_STRINGS.pin,
      },
    ],
    [isSubmitted, lat, lon],
  );
  const StepSheet = isSubmitted ? ReportStatusSheet : ReportFormSheet;

  function movePin(point: Coordinates) {
    if (!isSubmitted) form.position.field.onChange({ lat: point.lat, lon: point.lon });
  }

  return (
    <View style={styles.screen}>
      <FeatureMap
        initialCamera={{ centre: { lat, lon }, zoom: STREET_ZOOM + 1 }}
        padding={{ top: useMapTopBarHeight(), bottom: sheetHeight }}
        featureTypes={FEATURE_TYPES}
        hiddenFeatureId={form.feature?.id}
        extraMarkers={markers}
        onPress={movePin}
        onFeaturePress={movePin}
        onMarkerDragEnd={(_markerId, point) => movePin(point)}
      />
      <MapTopBar />
      <StepSheet form={form} onHeightChange={setSheetHeight} />
      <DiscardDialog guard={form.guard} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
