import { fireEvent, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';

import { convertToLatLng } from '@/adapters/map/lat-lng';

import { buildPosition } from './builders';
import { updateApp } from './render-app';

/** Stubs the native map, which Jest lacks, with a view 600 m wide around the town centre. */
export function stubNativeMap() {
  const { prototype } = MapView;
  const center = convertToLatLng(buildPosition());
  jest.spyOn(prototype, 'getCamera').mockResolvedValue({ center, zoom: 16, heading: 0, pitch: 0 });
  jest.spyOn(prototype, 'getMapBoundaries').mockResolvedValue({
    southWest: convertToLatLng(buildPosition(-300, -300)),
    northEast: convertToLatLng(buildPosition(300, 300)),
  });
  return {
    animateCamera: jest.spyOn(prototype, 'animateCamera').mockImplementation().mockClear(),
    fitToCoordinates: jest.spyOn(prototype, 'fitToCoordinates').mockImplementation().mockClear(),
  };
}

/** Returns the map of the screen on top. */
export function getMap() {
  return screen.UNSAFE_getAllByType(MapView).at(-1)!;
}

/** Sends the native map's ready event. Tiles never load, as with no connection. */
export function loadMap() {
  const nativeView = getMap().find((node) => typeof node.type === 'string');
  return updateApp(() => fireEvent(nativeView, 'mapReady'));
}

export function listMarkers() {
  return getMap().findAllByType(Marker);
}

export function listMarkerLabels(): string[] {
  return listMarkers().flatMap(({ props }) => props.accessibilityLabel ?? []);
}
