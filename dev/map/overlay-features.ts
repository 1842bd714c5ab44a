import { type Coordinates, offsetCoordinates } from '@domain/geometry/coordinates';

import { getLineStrokes } from '@/adapters/map/overlay-styles';
import type { Theme } from '@/constants/theme';
import type { MapCircle, MapLine } from '@/types/map';

const CIRCLE_VERTEX_COUNT = 64;

export function convertToLngLat({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

function buildLineFeatures({ id, kind, points }: MapLine, theme: Theme): GeoJSON.Feature[] {
  return getLineStrokes(kind, theme).map((stroke) => ({
    type: 'Feature',
    properties: { pattern: 'solid', ...stroke, lineId: kind === 'alternative' ? id : null },
    geometry: { type: 'LineString', coordinates: points.map(convertToLngLat) },
  }));
}

function buildCircleFeature(circle: MapCircle): GeoJSON.Feature {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    const { radiusM } = circle;
    return offsetCoordinates(circle, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
  return {
    type: 'Feature',
    properties: { color: circle.color, width: 1.5, zIndex: 0, pattern: 'dashed' },
    geometry: { type: 'Polygon', coordinates: [ring.map(convertToLngLat)] },
  };
}

export function buildOverlayFeatures(
  lines: readonly MapLine[],
  circles: readonly MapCircle[],
  theme: Theme,
): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...circles.map(buildCircleFeature),
      ...lines
        .filter(({ points }) => points.length >= 2)
        .flatMap((line) => buildLineFeatures(line, theme)),
    ],
  };
}
