import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { convertRingToCoordinates } from '@domain/geometry/polygon';
import type { MapFeature } from '@domain/schemas/feature';
import type { StreetClosure } from '@domain/schemas/street-closure';

import { Text } from '@/components/ui/Text';
import { STREET_ZOOM } from '@/constants/map';
import { MAP_STRINGS } from '@/constants/strings/map';
import { FONTS, RADIUS, SPACING, type Theme, applyAlpha } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { MapCamera, MapLine, MapPadding, MapViewProps } from '@/types/map';
import { type MarkerArea, updateMarkerArea } from '@/utils/marker-area';
import { StreetClosureDialog } from './StreetClosureDialog';
import { useClosureOverlays } from './use-closure-overlays';
import { type FeatureMarkerOptions, useFeatureMarkers } from './use-feature-markers';
import { useLitStreets } from './use-lit-streets';
import { useMapHandle } from './use-map-handle';
import { useStableCallback } from './use-stable-callback';

export interface FeatureMapProps
  extends FeatureMarkerOptions, Partial<Omit<MapViewProps, 'markers'>> {
  showsBoundary?: boolean;
  /** The width of the buttons at the right edge, which the data credit keeps clear of. */
  creditInset?: number;
  /** Draws the user's own position. The parent is not rendered again for each fix. */
  showsUserPosition?: boolean;
  hiddenClosureId?: string;
  onFeaturePress?(feature: MapFeature): void;
  /** Replaces the dialog that gives a closure's reason and end. */
  onClosurePress?(closure: StreetClosure): void;
}

const CLUSTER_ZOOM_STEP = 2;
/** A map cannot fit bounds into less than its margins, which large text could otherwise cause. */
const MIN_VIEWPORT_HEIGHT = 120;

/** Reduces both sides equally, so that the camera's centre stays in the gap between them. */
function clampPadding({ top, bottom }: MapPadding, windowHeight: number): MapPadding {
  const maxTotal = Math.max(0, windowHeight - MIN_VIEWPORT_HEIGHT);
  const excessPadding = Math.max(0, top + bottom - maxTotal);
  const limitedTop = Math.min(maxTotal, Math.max(0, top - excessPadding / 2));
  return { top: limitedTop, bottom: Math.min(bottom, maxTotal - limitedTop) };
}

/** The town's map with its safety features, street closures and boundary. It fills its parent. */
export function FeatureMap({ ref, ...props }: FeatureMapProps) {
  const { lines, showsBoundary = true, showsLitStreets, showsUserPosition } = props;
  const { MapView, services, stores } = useAppContext();
  const { config } = services.town;
  const styles = useStyles(createStyles);
  const windowHeight = useWindowDimensions().height;
  const { mapRef, markReady } = useMapHandle(ref);
  const [area, setArea] = useState<MarkerArea | null>(null);
  const [openedClosure, setOpenedClosure] = useState<StreetClosure | null>(null);
  const closureOverlays = useClosureOverlays(props.hiddenClosureId);
  const extraMarkers = useMemo(
    () => [...(props.extraMarkers ?? []), ...closureOverlays.markers],
    [props.extraMarkers, closureOverlays],
  );
  const { markers, clusterById } = useFeatureMarkers(area, { ...props, extraMarkers });
  const litLines = useLitStreets(showsLitStreets ? area : null);
  const boundary = useAppStore('features', (state) => (showsBoundary ? state.boundary : null));
  const userFix = useAppStore('position', (state) => (showsUserPosition ? state.fix : null));

  const [initialCamera] = useState((): MapCamera => {
    const centre = selectFixNearTown(stores.position.getState(), config) ?? config.centre;
    return props.initialCamera ?? { centre, zoom: STREET_ZOOM };
  });

  const boundaryLines = useMemo(
    () =>
      (boundary?.coordinates ?? []).map((ring, ringIndex): MapLine => {
        const points = convertRingToCoordinates(ring);
        return { id: `boundary:${ringIndex}`, kind: 'boundary', points };
      }),
    [boundary],
  );
  const allLines = useMemo(
    () => [...litLines, ...boundaryLines, ...closureOverlays.lines, ...(lines ?? [])],
    [litLines, boundaryLines, closureOverlays, lines],
  );

  const handleMarkerPress = useStableCallback((markerId: string) => {
    const closure = closureOverlays.closures.find(({ id }) => id === markerId);
    if (closure) return (props.onClosurePress ?? setOpenedClosure)(closure);
    const cluster = clusterById.get(markerId);
    if (!cluster || !area) return props.onMarkerPress?.(markerId);
    if (cluster.members.length === 1) return props.onFeaturePress?.(cluster.feature);
    if (props.isInteractive === false) return;
    props.onUserPan?.();
    const zoom = area.zoomLevel + CLUSTER_ZOOM_STEP;
    mapRef.current?.moveCamera({ centre: cluster.feature, zoom });
  });
  const handleMarkerDragEnd = useStableCallback(props.onMarkerDragEnd);

  return (
    <View style={props.style ?? StyleSheet.absoluteFill}>
      <MapView
        {...props}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel ?? MAP_STRINGS.describeMap(config.name)}
        initialCamera={initialCamera}
        padding={props.padding && clampPadding(props.padding, windowHeight)}
        markers={markers}
        lines={allLines}
        position={props.position ?? userFix}
        onReady={() => {
          markReady();
          props.onReady?.();
        }}
        onViewportChange={(viewport) => {
          setArea((current) => updateMarkerArea(current, viewport));
          props.onViewportChange?.(viewport);
        }}
        onMarkerPress={handleMarkerPress}
        onMarkerDragEnd={handleMarkerDragEnd}
      />
      <View
        style={[
          styles.credit,
          { bottom: (props.padding?.bottom ?? 0) + SPACING.xs, marginRight: props.creditInset },
        ]}
      >
        <Text
          variant="tab"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.creditText}
        >
          {config.credit}
        </Text>
      </View>
      {openedClosure && (
        <StreetClosureDialog closure={openedClosure} onClose={() => setOpenedClosure(null)} />
      )}
    </View>
  );
}

const createStyles = ({ map }: Theme) =>
  StyleSheet.create({
    // Google's logo takes the opposite corner.
    credit: {
      position: 'absolute',
      right: SPACING.lg,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: applyAlpha(map.land, 0.85),
      pointerEvents: 'none',
    },
    creditText: { fontFamily: FONTS.medium, fontSize: 10 },
  });
