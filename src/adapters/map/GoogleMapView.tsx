import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import MapView, {
  type Camera,
  type Details,
  type MapPressEvent,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { calculateBounds } from '@domain/geometry/coordinates';

import { useTheme } from '@/hooks/ui/use-theme';
import type { MapCamera, MapViewProps } from '@/types/map';
import { logFailure } from '@/utils/log-failure';

import { buildGoogleMapStyle } from './google-map-style';
import { GoogleMarkers, GooglePosition } from './GoogleMarkers';
import { GoogleCircle, GoogleLine } from './GoogleShapes';
import { convertFromLatLng, convertToLatLng } from './lat-lng';
import {
  CAMERA_ANIMATION_MS,
  FIT_MARGIN,
  getAccuracyCircle,
  MAX_ZOOM,
  MIN_ZOOM,
} from './overlay-styles';

function convertCamera({ centre, zoom, headingDeg = 0 }: MapCamera): Camera {
  return { center: convertToLatLng(centre), zoom, heading: headingDeg, pitch: 0 };
}

/** The phone's map. Overlays wait for the map object only, so they draw when tiles fail to load. */
export function GoogleMapView({ ref, ...props }: MapViewProps) {
  const { isInteractive = true, markers, lines, circle, position, padding } = props;
  const { onLinePress, onMarkerPress, onMarkerDragEnd } = props;
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const isFocused = useIsFocused();
  const [isReady, setIsReady] = useState(false);
  // The rotate gesture is off, so only the handle's commands change the heading.
  const [cameraHeadingDeg, setCameraHeadingDeg] = useState(props.initialCamera.headingDeg ?? 0);
  const [zoomLevel, setZoomLevel] = useState(Math.round(props.initialCamera.zoom));
  const mapStyle = useMemo(() => buildGoogleMapStyle(theme), [theme]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      setCameraHeadingDeg(camera.headingDeg ?? 0);
      if (isMotionReduced) mapRef.current?.setCamera(convertCamera(camera));
      else mapRef.current?.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
    },
    fitBounds({ minLat, minLon, maxLat, maxLon }) {
      setCameraHeadingDeg(0);
      const corners = [
        { latitude: minLat, longitude: minLon },
        { latitude: maxLat, longitude: maxLon },
      ];
      const options = { edgePadding: FIT_MARGIN, animated: !isMotionReduced };
      mapRef.current?.fitToCoordinates(corners, options);
    },
  }));

  async function reportViewport() {
    if (!mapRef.current) return;
    const [camera, { southWest, northEast }] = await Promise.all([
      mapRef.current.getCamera(),
      mapRef.current.getMapBoundaries(),
    ]);
    const zoom = camera.zoom ?? props.initialCamera.zoom;
    setZoomLevel(Math.round(zoom));
    props.onViewportChange?.({
      centre: convertFromLatLng(camera.center),
      bounds: calculateBounds([southWest, northEast].map(convertFromLatLng)),
      zoom,
    });
  }

  function handleCameraIdle() {
    reportViewport().catch(logFailure('readMapViewport'));
  }

  function handleReady() {
    setIsReady(true);
    props.onReady?.();
    handleCameraIdle();
  }

  function handleCameraStart(_region: Region, { isGesture }: Details) {
    if (isGesture) props.onUserPan?.();
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    // Android also reports a press on a marker or a line to the map, under another action.
    if ((nativeEvent.action ?? 'press') !== 'press') return;
    props.onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  // On Android, a map that is covered before it is ready never draws its overlays. That happens
  // when a restored SOS or walk opens at launch, so such a map is created again on focus.
  if (!isReady && !isFocused) return null;

  const accuracyCircle = position && getAccuracyCircle(position);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={props.style}
      accessibilityLabel={props.accessibilityLabel}
      initialCamera={convertCamera(props.initialCamera)}
      customMapStyle={mapStyle}
      userInterfaceStyle={theme.scheme}
      loadingBackgroundColor={theme.map.land}
      // Android throws when padding is set between the view's layout and the map's creation.
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onRegionChangeStart={handleCameraStart}
      onRegionChangeComplete={handleCameraIdle}
      onPress={handlePress}
    >
      {circle && <GoogleCircle circle={circle} />}
      {accuracyCircle && <GoogleCircle circle={accuracyCircle} />}
      {lines?.map((line) => (
        <GoogleLine
          key={line.id}
          {...line}
          theme={theme}
          zoom={zoomLevel}
          onLinePress={onLinePress}
        />
      ))}
      <GoogleMarkers
        markers={markers}
        onMarkerPress={onMarkerPress}
        onMarkerDragEnd={onMarkerDragEnd}
      />
      {position && <GooglePosition position={position} cameraHeadingDeg={cameraHeadingDeg} />}
    </MapView>
  );
}
