import 'maplibre-gl/dist/maplibre-gl.css';
import './preview-map.css';

import { type GeoJSONSource, Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { calculateBounds } from '@domain/geometry/coordinates';

import {
  CAMERA_ANIMATION_MS,
  FIT_MARGIN,
  getAccuracyCircle,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@/adapters/map/overlay-styles';
import { useTheme } from '@/hooks/ui/use-theme';
import type { MapCamera, MapViewport, MapViewProps } from '@/types/map';

import {
  applyTheme,
  buildBasemapStyle,
  OVERLAY_SOURCE_ID,
  SOLID_LINE_LAYER_ID,
} from './basemap-style';
import { buildOverlayFeatures, convertToLngLat } from './overlay-features';
import { PreviewMarker, PreviewPosition } from './PreviewMarkers';

/** MapLibre's tiles are twice the size of Google's, so its zoom is one less. */
const ZOOM_OFFSET = 1;
/** Software WebGL takes time in proportion to the number of pixels. */
const BLANK_MAP_PIXEL_RATIO = 0.25;
const LINE_HIT_SLOP = 12;
const CONTAINER_STYLE = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;

function convertCamera({ centre, zoom, headingDeg = 0 }: MapCamera) {
  return { center: convertToLngLat(centre), zoom: zoom - ZOOM_OFFSET, bearing: headingDeg };
}

/** As on the phone, the bounds are those of the area that the padding leaves. */
function getViewport(map: MapLibreMap): MapViewport {
  const { top = 0, bottom = 0 } = map.getPadding();
  const { clientWidth, clientHeight } = map.getCanvas();
  const corners = [0, clientWidth].flatMap((x) =>
    [top, clientHeight - bottom].map((y) => map.unproject([x, y])),
  );
  const { lat, lng } = map.getCenter();
  return {
    centre: { lat, lon: lng },
    bounds: calculateBounds(corners.map((corner) => ({ lat: corner.lat, lon: corner.lng }))),
    zoom: map.getZoom() + ZOOM_OFFSET,
  };
}

/** False beneath another screen, and while the padding still belongs to a taller window. */
function isLargeEnoughToFit(map: MapLibreMap): boolean {
  const { top = 0, bottom = 0 } = map.getPadding();
  return map.getContainer().clientHeight > top + bottom + FIT_MARGIN.top + FIT_MARGIN.bottom;
}

/** The browser implementation of MapViewComponent. It draws the bundled town with no network. */
export function PreviewMapView({ ref, hasTiles, ...props }: MapViewProps & { hasTiles: boolean }) {
  const { markers, lines, circle, position, onMarkerPress, onMarkerDragEnd } = props;
  const { top = 0, bottom = 0 } = props.padding ?? {};
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const handleClick = useEffectEvent(({ target, point, lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target !== target.getCanvas()) return;
    const hits = target.queryRenderedFeatures(
      [
        [point.x - LINE_HIT_SLOP, point.y - LINE_HIT_SLOP],
        [point.x + LINE_HIT_SLOP, point.y + LINE_HIT_SLOP],
      ],
      { layers: [SOLID_LINE_LAYER_ID] },
    );
    const lineId = hits.map(({ properties }) => properties.lineId).find(Boolean);
    if (lineId) props.onLinePress?.(String(lineId));
    else props.onPress?.({ lat: lngLat.lat, lon: lngLat.lng });
  });
  const reportUserPan = useEffectEvent(() => props.onUserPan?.());
  const reportViewport = useEffectEvent((source: MapLibreMap) => {
    props.onViewportChange?.(getViewport(source));
  });
  const reportReady = useEffectEvent((source: MapLibreMap) => {
    setMap(source);
    props.onReady?.();
    props.onViewportChange?.(getViewport(source));
  });
  const getMapOptions = useEffectEvent(() => ({
    ...convertCamera(props.initialCamera),
    style: buildBasemapStyle(theme, hasTiles),
    pixelRatio: hasTiles ? undefined : BLANK_MAP_PIXEL_RATIO,
    interactive: props.isInteractive ?? true,
    locale: { 'Map.Title': props.accessibilityLabel },
  }));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = new MapLibreMap({
      ...getMapOptions(),
      container,
      minZoom: MIN_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      renderWorldCopies: false,
      validateStyle: false,
      trackResize: false,
    });
    newMap.on('style.load', () => reportReady(newMap));
    newMap.on('moveend', () => reportViewport(newMap));
    newMap.on('movestart', ({ originalEvent }) => originalEvent && reportUserPan());
    newMap.on('click', (event) => handleClick(event));
    // Browser tests ask the map what it has drawn.
    Object.assign(container, { map: newMap });
    // Screenshots wait until no map has this attribute.
    const markLoading = () => container.setAttribute('data-loading', 'true');
    markLoading();
    newMap.on('dataloading', markLoading);
    newMap.on('movestart', markLoading);
    newMap.on('idle', () => container.removeAttribute('data-loading'));
    // A screen beneath another has no size, and must keep its viewport.
    const resizeObserver = new ResizeObserver(() => container.clientWidth > 0 && newMap.resize());
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    if (map) applyTheme(map, theme);
  }, [map, theme]);

  useEffect(() => void map?.setPadding({ top, bottom, left: 0, right: 0 }), [map, top, bottom]);

  const circles = [circle, position && getAccuracyCircle(position)].flatMap((item) => item ?? []);
  const drawOverlays = useEffectEvent(() => {
    const features = buildOverlayFeatures(lines ?? [], circles, theme);
    void map?.getSource<GeoJSONSource>(OVERLAY_SOURCE_ID)?.setData(features);
  });
  // Circles are compared by value, so that a repeated fix does not redraw the map.
  const circlesKey = JSON.stringify(circles);
  useEffect(() => drawOverlays(), [map, lines, circlesKey, theme]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) =>
      map?.easeTo({ ...convertCamera(camera), duration: CAMERA_ANIMATION_MS }),
    fitBounds({ minLon, minLat, maxLon, maxLat }) {
      if (!map || !isLargeEnoughToFit(map)) return;
      map.resize().fitBounds([minLon, minLat, maxLon, maxLat], {
        padding: FIT_MARGIN,
        linear: true,
        duration: CAMERA_ANIMATION_MS,
      });
    },
  }));

  return (
    <View style={props.style}>
      <div ref={containerRef} style={{ ...CONTAINER_STYLE, background: theme.map.land }} />
      {map &&
        markers?.map((marker) => (
          <PreviewMarker
            key={marker.id}
            {...marker}
            map={map}
            scheme={theme.scheme}
            onMarkerPress={onMarkerPress}
            onMarkerDragEnd={onMarkerDragEnd}
          />
        ))}
      {map && position && <PreviewPosition map={map} position={position} />}
    </View>
  );
}
