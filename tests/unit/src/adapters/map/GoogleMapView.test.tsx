import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { GoogleMapView } from '@/adapters/map/GoogleMapView';
import type { MapHandle, MapViewProps } from '@/types/map';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const CENTRE = { lat: 51.45, lon: -2.59 };
const coordinate = { latitude: 51.46, longitude: -2.58 };

beforeEach(() => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
  jest.spyOn(MapView.prototype, 'fitToCoordinates').mockImplementation();
  const camera = { center: coordinate, zoom: 17, heading: 0, pitch: 0 };
  jest.spyOn(MapView.prototype, 'getCamera').mockResolvedValue(camera);
  jest.spyOn(MapView.prototype, 'getMapBoundaries').mockResolvedValue({
    southWest: { latitude: 51.4, longitude: -2.6 },
    northEast: { latitude: 51.5, longitude: -2.5 },
  });
});

function buildMap(props: Partial<MapViewProps> = {}) {
  const initialCamera = { centre: CENTRE, zoom: 16 };
  return <GoogleMapView accessibilityLabel="Map" initialCamera={initialCamera} {...props} />;
}

const renderMap = (props?: Partial<MapViewProps>) => render(buildMap(props));

function coverScreen() {
  jest.mocked(useIsFocused).mockReturnValue(false);
  screen.rerender(buildMap());
}

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;

function sendNativeEvent(name: string, nativeEvent = {}) {
  const nativeView = screen.UNSAFE_getByType(MapView).find(({ type }) => typeof type === 'string');
  return act(async () => fireEvent(nativeView, name, { nativeEvent }));
}

it('reports the viewport when the map is ready', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await sendNativeEvent('mapReady');

  expect(onViewportChange).toHaveBeenCalledWith({
    centre: { lat: 51.46, lon: -2.58 },
    bounds: { minLat: 51.4, minLon: -2.6, maxLat: 51.5, maxLon: -2.5 },
    zoom: 17,
  });
});

it('applies padding only once the map is ready', async () => {
  renderMap({ padding: { top: 10, bottom: 20 } });
  expect(getMapProps().mapPadding).toBeUndefined();

  await sendNativeEvent('mapReady');

  expect(getMapProps().mapPadding).toEqual({ top: 10, bottom: 20, left: 0, right: 0 });
});

it.each([
  [true, 1],
  [false, 0],
])('with isGesture %s, reports %d user pans', async (isGesture, expectedCount) => {
  const onUserPan = jest.fn();
  renderMap({ onUserPan });

  await sendNativeEvent('regionChangeStart', { region: {}, isGesture });

  expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [undefined, 1],
  ['press', 1],
  ['marker-press', 0],
  ['polyline-press', 0],
])('with action %s, reports %d map presses', async (action, expectedCount) => {
  const onPress = jest.fn();
  renderMap({ onPress });

  await sendNativeEvent('press', { action, coordinate });

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

it('mounts no polyline for a line with no points', async () => {
  renderMap({ lines: [{ id: 'walked', kind: 'walked', points: [] }] });

  await sendNativeEvent('mapReady');

  expect(screen.UNSAFE_queryAllByType(Polyline)).toEqual([]);
});

it('passes a marker’s bitmap as `icon` on iOS and as `image` on Android', async () => {
  renderMap({ markers: [{ ...CENTRE, id: 'pin', icon: 'cctv', accessibilityLabel: 'Camera' }] });

  await sendNativeEvent('mapReady');

  const { props } = screen.UNSAFE_getByType(Marker);
  const bitmapPropNames = ['icon', 'image'].filter((name) => name in props);
  expect(bitmapPropNames).toEqual([Platform.OS === 'ios' ? 'icon' : 'image']);
});

it('reports where a marker was dropped', async () => {
  const onMarkerDragEnd = jest.fn();
  const marker = { ...CENTRE, id: 'pin', icon: 'cctv', accessibilityLabel: 'Camera' } as const;
  renderMap({ markers: [{ ...marker, isDraggable: true }], onMarkerDragEnd });
  await sendNativeEvent('mapReady');

  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', { nativeEvent: { coordinate } });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('pin', { lat: 51.46, lon: -2.58 });
});

it('unmounts a map whose screen is covered before it is ready', () => {
  renderMap();

  coverScreen();

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it('keeps a ready map while its screen is covered', async () => {
  renderMap();
  await sendNativeEvent('mapReady');

  coverScreen();

  expect(screen.UNSAFE_queryByType(MapView)).not.toBeNull();
});

describe('the arrow of a walker who heads east', () => {
  const ref = createRef<MapHandle>();
  const getRotation = () => screen.UNSAFE_getByType(Marker).props.rotation;

  beforeEach(async () => {
    renderMap({ ref, position: { ...CENTRE, accuracyM: 5, headingDeg: 90 } });
    await sendNativeEvent('mapReady');
    act(() => ref.current?.moveCamera({ centre: CENTRE, zoom: 17, headingDeg: 90 }));
  });

  it('points up while the camera heads east too', () => {
    expect(getRotation()).toBe(0);
  });

  it('points right after fitted bounds turn the camera north', () => {
    act(() => ref.current?.fitBounds({ minLat: 51.4, minLon: -2.6, maxLat: 51.5, maxLon: -2.5 }));

    expect(getRotation()).toBe(90);
  });
});

it('gives the dots of a gap their length in the unit that the platform reads', async () => {
  renderMap({ lines: [{ id: 'gap', kind: 'gap', points: [CENTRE, { lat: 51.46, lon: -2.58 }] }] });

  await sendNativeEvent('mapReady');

  // A dot is 5.5 points: 4.1 m at zoom 17 in Bristol, or 11 pixels at Jest's pixel ratio of 2.
  const [dotLength] = screen.UNSAFE_getAllByType(Polyline).at(-1).props.lineDashPattern;
  expect(dotLength).toBeCloseTo(Platform.OS === 'ios' ? 4.1 : 11, 1);
});
