import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { calculateBounds, expandBounds } from '@domain/geometry/coordinates';
import { decodePolyline } from '@domain/geometry/polyline';
import type { FeatureType } from '@domain/schemas/feature';
import type { RouteCandidate } from '@domain/schemas/route';

import { FeatureMap } from '@/components/map/FeatureMap';
import { STREET_ZOOM } from '@/constants/map';
import type { MapHandle, MapLine, MapPadding } from '@/types/map';
import type { RouteParams } from '@/types/route-navigation';

import { buildRouteLines } from './route-lines';
import { buildDestinationMarker, buildOriginMarker } from './route-markers';
import { ROUTE_FEATURE_TYPES, useRouteFeatures } from './use-route-features';

interface RoutePreviewMapProps extends Pick<RouteParams, 'destination' | 'origin'> {
  candidates: readonly RouteCandidate[] | undefined;
  chosenIndex: number;
  padding: MapPadding;
  onChoose(index: number): void;
}

const PLACE_FEATURE_TYPES: readonly FeatureType[] = ['safe_space', 'guardian'];
const NO_FEATURE_TYPES: readonly FeatureType[] = [];
/** Keeps a very short route from filling the screen. */
const FIT_MARGIN_M = 10;

/** A camera stands on the line, so from further out its pin would hide a whole street of it. */
function selectFeatureTypes(zoom: number): readonly FeatureType[] {
  if (zoom >= 17) return ROUTE_FEATURE_TYPES;
  return zoom >= 14 ? PLACE_FEATURE_TYPES : NO_FEATURE_TYPES;
}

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
      paths.flatMap((points, index): MapLine[] => {
        const route = index === chosenIndex && candidates?.[index];
        if (route) return buildRouteLines(route, points, destination);
        return [{ id: String(index), points, kind: 'alternative' }];
      }),
    [candidates, paths, chosenIndex, destination],
  );
  const features = useRouteFeatures(paths, destination);
  const [featureTypes, setFeatureTypes] = useState(NO_FEATURE_TYPES);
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
      features={features}
      featureTypes={featureTypes}
      initialCamera={{ centre: destination, zoom: STREET_ZOOM }}
      padding={padding}
      lines={lines}
      extraMarkers={markers}
      onViewportChange={({ zoom }) => setFeatureTypes(selectFeatureTypes(zoom))}
      onLinePress={(lineId) => onChoose(Number(lineId))}
    />
  );
}
