import { useEffect, useMemo, useRef, useState } from 'react';

import { closeRing } from '@domain/editor/boundary';
import { type Bounds, calculateBounds, isWithinBounds } from '@domain/geometry/coordinates';

import { FeatureMap } from '@/components/map/FeatureMap';
import { NO_FEATURE_TYPES } from '@/constants/feature-appearance';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import type { BoundaryDraft } from '@/hooks/editor/use-boundary-draft';
import { useServices } from '@/hooks/use-app-context';
import type { MapHandle, MapLine, MapMarker, MapPadding } from '@/types/map';

interface BoundaryMapProps {
  draft: BoundaryDraft;
  padding: MapPadding;
}

/** Native markers are slow, so a detailed boundary shows its vertices only when zoomed in. */
export const MAX_VERTEX_MARKER_COUNT = 100;

const strings = EDITOR_STRINGS.boundary;

export function BoundaryMap({ draft, padding }: BoundaryMapProps) {
  const { config } = useServices().town;
  const mapRef = useRef<MapHandle>(null);
  const [visibleBounds, setVisibleBounds] = useState<Bounds | null>(null);
  const { vertices, framedVertices, selectedIndex } = draft;

  const markers = useMemo(() => {
    const allMarkers = vertices.map((vertex, index): MapMarker => ({
      ...vertex,
      id: String(index),
      icon: index === selectedIndex ? 'origin' : 'vertex',
      accessibilityLabel: strings.describeVertex(index + 1),
      isDraggable: true,
    }));
    if (allMarkers.length <= MAX_VERTEX_MARKER_COUNT) return allMarkers;
    const visible = allMarkers.filter(
      (marker) => visibleBounds && isWithinBounds(marker, visibleBounds),
    );
    return visible.length <= MAX_VERTEX_MARKER_COUNT ? visible : [];
  }, [selectedIndex, vertices, visibleBounds]);

  const lines = useMemo<MapLine[]>(
    () =>
      vertices.length > 1 ? [{ id: 'draft', kind: 'route', points: closeRing(vertices) }] : [],
    [vertices],
  );

  useEffect(() => {
    const bounds = framedVertices.length > 0 ? calculateBounds(framedVertices) : config.bounds;
    if (padding.top > 0 && padding.bottom > 0) mapRef.current?.fitBounds(bounds);
  }, [config, framedVertices, padding.top, padding.bottom]);

  return (
    <FeatureMap
      ref={mapRef}
      accessibilityLabel={strings.mapLabel}
      padding={padding}
      featureTypes={NO_FEATURE_TYPES}
      showsBoundary={false}
      extraMarkers={markers}
      lines={lines}
      onViewportChange={({ bounds }) => setVisibleBounds(bounds)}
      onPress={draft.addVertex}
      onMarkerPress={(markerId) => draft.selectVertex(Number(markerId))}
      onMarkerDragEnd={(markerId, position) => draft.moveVertex(Number(markerId), position)}
    />
  );
}
