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

interface DetailLevel {
  minZoom: number;
  featureTypes: readonly FeatureType[];
  /** A shorter gap is too small to render as a dotted line. */
  minGapLengthM: number;
}

const OVERVIEW_LEVEL: DetailLevel = { minZoom: 0, featureTypes: [], minGapLengthM: 100 };
/** From further out, a pin would hide whole streets of the line. */
const DETAIL_LEVELS: DetailLevel[] = [
  { minZoom: 17, featureTypes: ROUTE_FEATURE_TYPES, minGapLengthM: 0 },
  { minZoom: 16, featureTypes: ['safe_space', 'guardian'], minGapLengthM: 0 },
  { minZoom: 14.5, featureTypes: ['safe_space'], minGapLengthM: 50 },
];
/** Keeps a very short route from filling the screen. */
const FIT_MARGIN_M = 10;

/** Shows every candidate, with the chosen one in colour, in the space above the sheet. */
export function RoutePreviewMap(props: RoutePreviewMapProps) {
  const { destination, origin, candidates, chosenIndex, padding, onChoose } = props;
  const mapRef = useRef<MapHandle>(null);
  const [detail, setDetail] = useState(OVERVIEW_LEVEL);
  const paths = useMemo(
    () => candidates?.map(({ polyline }) => decodePolyline(polyline)) ?? [],
    [candidates],
  );
  const lines = useMemo(
    () =>
      paths.flatMap((points, index): MapLine[] => {
        const route = index === chosenIndex && candidates?.[index];
        if (route) return buildRouteLines(route, points, destination, detail);
        return [{ id: String(index), points, kind: 'alternative' }];
      }),
    [candidates, paths, chosenIndex, destination, detail],
  );
  const features = useRouteFeatures(paths[chosenIndex], destination);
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
      featureTypes={detail.featureTypes}
      initialCamera={{ centre: destination, zoom: STREET_ZOOM }}
      padding={padding}
      lines={lines}
      extraMarkers={markers}
      onViewportChange={({ zoom }) =>
        setDetail(DETAIL_LEVELS.find(({ minZoom }) => zoom >= minZoom) ?? OVERVIEW_LEVEL)
      }
      onLinePress={(lineId) => onChoose(Number(lineId))}
    />
  );
}
