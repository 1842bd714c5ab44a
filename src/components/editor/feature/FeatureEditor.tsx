import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  exceptionsDraftSchema,
  findInvalidDayIndex,
  normalizeWeek,
} from '@domain/editor/week-draft';
import { FEATURE_RADIUS_M } from '@domain/routing/scoring';
import type { FeatureType, Polygon } from '@domain/schemas/feature';

import { FeatureMap } from '@/components/map/FeatureMap';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { getToneColor } from '@/constants/theme';
import { useFeatureForm } from '@/hooks/editor/use-feature-form';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useTheme } from '@/hooks/ui/use-theme';
import type { EditorScreenParams } from '@/types/editor-navigation';
import type { MapHandle, MapMarker } from '@/types/map';

import { EditorTopBar } from '../EditorTopBar';
import { ExceptionsSheet } from '../hours/ExceptionsSheet';
import { HoursSheet } from '../hours/HoursSheet';
import { FeatureFormSheet } from './FeatureFormSheet';

interface FeatureEditorProps {
  params: EditorScreenParams['EditorFeature'];
  boundary: Polygon;
}

/** The closest zoom at which each type's scoring radius fits above the form. */
const ZOOM_BY_TYPE: Record<FeatureType, number> = {
  cctv: 17.5,
  light: 17.5,
  guardian: 16.3,
  safe_space: 15.6,
};

export function FeatureEditor({ params, boundary }: FeatureEditorProps) {
  const theme = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [sheet, setSheet] = useState<'form' | 'hours' | 'exceptions'>('form');
  const form = useFeatureForm(params, boundary);
  const guard = useDiscardGuard(form.isDirty && sheet === 'form');
  const { type, active, openingHours, hoursExceptions } = form.values;
  const { lat, lon } = form.values.position;
  const camera = { centre: { lat, lon }, zoom: ZOOM_BY_TYPE[type] };

  function closeHours() {
    if (openingHours && findInvalidDayIndex(openingHours) >= 0) return;
    form.setOpeningHours(openingHours && normalizeWeek(openingHours));
    setSheet('form');
  }

  function closeExceptions() {
    const exceptions = exceptionsDraftSchema.safeParse(hoursExceptions).data;
    if (!exceptions) return;
    form.setHoursExceptions(exceptions);
    setSheet('form');
  }
  usePreventRemove(sheet !== 'form', sheet === 'hours' ? closeHours : closeExceptions);

  const markers = useMemo<MapMarker[]>(
    () => [
      {
        id: form.id,
        lat,
        lon,
        icon: active ? type : `${type}_inactive`,
        accessibilityLabel: EDITOR_STRINGS.feature.pin,
        isDraggable: true,
      },
    ],
    [active, form.id, lat, lon, type],
  );
  const color = getToneColor(theme, active ? FEATURE_APPEARANCE[type].tone : 'neutral');

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        accessibilityLabel={EDITOR_STRINGS.map.label}
        initialCamera={camera}
        padding={{ top: topHeight, bottom: sheetHeight }}
        showsInactive
        hiddenFeatureId={form.id}
        extraMarkers={markers}
        circle={{ lat, lon, color, radiusM: FEATURE_RADIUS_M[type] }}
        onPress={form.setPosition}
        onMarkerDragEnd={(_markerId, position) => form.setPosition(position)}
      />
      <EditorTopBar onHeightChange={setTopHeight} />
      {sheet === 'hours' && (
        <HoursSheet
          title={EDITOR_STRINGS.feature.describeHoursTitle(type)}
          week={openingHours}
          onChange={form.setOpeningHours}
          onClose={closeHours}
        />
      )}
      {sheet === 'exceptions' && (
        <ExceptionsSheet
          exceptions={hoursExceptions}
          onChange={form.setHoursExceptions}
          onClose={closeExceptions}
        />
      )}
      {sheet === 'form' && (
        <FeatureFormSheet
          form={form}
          onEditHours={() => setSheet('hours')}
          onEditExceptions={() => setSheet('exceptions')}
          onPositionEntered={() => mapRef.current?.moveCamera(camera)}
          onFinished={guard.leave}
          onHeightChange={setSheetHeight}
        />
      )}
      <DiscardDialog guard={guard} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
