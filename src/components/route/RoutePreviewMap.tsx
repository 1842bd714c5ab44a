import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { calculateBounds, expandBounds } from '@domain/geometry/coordinates';
import { decodePolyline } from '@domain/geometry/polyline';
import type { RouteCandidate } from '@domain/schemas/route';

import { FeatureMap } from '@/components/map/FeatureMap';
import { STREET_ZOOM } from '@/constants/map';
import type { MapHandle, MapLine, MapPadding } from '@/types/map';
import type { RouteParams } from '@/types/route-navigation';
import { MIN_LIGHT_ZOOM_LEVEL } from '@/utils/feature-clusters';

import { buildDestinationMarker, buildOriginMarker } from './route-markers';

interface RoutePreviewMapProps extends Pick<RouteParams, 'destination' | 'origin'> {
  candidates: readonly RouteCandidate[] | undefined;
  chosenIndex: number;
  padding: MapPadding;
  onChoose(index: number): void;
}

/** Keeps a very short route from filling the screen. */
const FIT_MARGIN_M = 10;

/** Shows every candidate, with the chosen one in colour, in the space above the sheet. */
export function RoutePreviewMap(props: RoutePreviewMapProps) {
  const { destination, origin, candidates, chosenIndex, padding, onChoose } = props;
  const mapRef = useRef<MapHandle>(null);
  const paths = useMemo(
    () => candidates?.map(({ polyline }) => decodePolyline(polyline)) ?? [],
    [candidates],
  );
  const lines = useMemo(
    () =>
      paths.map((points, index): MapLine => {
        return { id: String(index), points, kind: index === chosenIndex ? 'route' : 'alternative' };
      }),
    [paths, chosenIndex],
  );
  const markers = useMemo(
    () => [buildDestinationMarker(destination), ...(origin ? [buildOriginMarker(origin)] : [])],
    [destination, origin],
  );

  const windowHeight = useWindowDimensions().height;
  useEffect(() => {
    if (paths.length === 0) return;
    const bounds = calculateBounds([...paths.flat(), ...markers]);
    mapRef.current?.fitBounds(expandBounds(bounds, FIT_MARGIN_M));
  }, [paths, markers, padding.bottom, windowHeight]);

  return (
    <FeatureMap
      ref={mapRef}
      showsUserPosition
      minFeatureZoomLevel={MIN_LIGHT_ZOOM_LEVEL}
      initialCamera={{ centre: destination, zoom: STREET_ZOOM }}
      padding={padding}
      lines={lines}
      extraMarkers={markers}
      onLinePress={(lineId) => onChoose(Number(lineId))}
    />
  );
}
