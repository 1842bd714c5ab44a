import { useEffect, useMemo, useRef } from 'react';

import { calculateBounds, expandBounds } from '@domain/geometry/coordinates';
import { decodePolyline, getPointAtOffset } from '@domain/geometry/polyline';
import type { FeatureType } from '@domain/schemas/feature';
import type { LightingGap } from '@domain/schemas/partnership';

import { FeatureMap } from '@/components/map/FeatureMap';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import type { MapHandle, MapLine, MapMarker, MapPadding } from '@/types/map';

interface GapsMapProps {
  gaps: readonly LightingGap[];
  /** The camera fits this gap, or the first FITTED_GAP_COUNT when it is null. */
  selectedIndex: number | null;
  padding: MapPadding;
  onSelect(index: number): void;
}

const strings = PARTNERSHIP_STRINGS.gaps;
const FEATURE_TYPES: FeatureType[] = ['light'];
const FITTED_GAP_COUNT = 3;
const FIT_MARGIN_M = 40;

export function GapsMap({ gaps, selectedIndex, padding, onSelect }: GapsMapProps) {
  const mapRef = useRef<MapHandle>(null);
  const lines = useMemo(
    () =>
      gaps.map(({ polyline }, index): MapLine => ({
        id: `unlit:${index}`,
        kind: 'unlit',
        points: decodePolyline(polyline),
      })),
    [gaps],
  );
  const markers = useMemo(
    () =>
      gaps.map((gap, index): MapMarker => ({
        ...getPointAtOffset(decodePolyline(gap.polyline), gap.lengthM / 2),
        id: String(index),
        icon: 'vertex',
        rank: index + 1,
        accessibilityLabel: strings.describeMarker(index + 1, gap),
      })),
    [gaps],
  );

  useEffect(() => {
    const points = lines
      .filter((_, index) =>
        selectedIndex === null ? index < FITTED_GAP_COUNT : index === selectedIndex,
      )
      .flatMap((line) => line.points);
    if (points.length > 0)
      mapRef.current?.fitBounds(expandBounds(calculateBounds(points), FIT_MARGIN_M));
  }, [lines, selectedIndex, padding.bottom]);

  return (
    <FeatureMap
      ref={mapRef}
      accessibilityLabel={strings.map}
      featureTypes={FEATURE_TYPES}
      showsLitStreets
      padding={padding}
      lines={lines}
      extraMarkers={markers}
      onMarkerPress={(markerId) => onSelect(Number(markerId))}
    />
  );
}
