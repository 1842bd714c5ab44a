import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';

import { type Theme, applyAlpha } from '@/constants/theme';
import type { MapCircle, MapLine, MapViewProps } from '@/types/map';
import { calculateMetresPerPoint } from '@/utils/map-scale';

import { convertToLatLng } from './lat-lng';
import { CIRCLE_FILL_ALPHA, DOT_INTERVAL, getLineStrokes, type LineStroke } from './overlay-styles';

/** Android reads these lengths as pixels and iOS as metres. They suit both at street scale. */
const DASH_PATTERN = [18, 12];

interface GoogleLineProps extends MapLine, Pick<MapViewProps, 'onLinePress'> {
  theme: Theme;
  zoom: number;
}

/** Dots must match their stroke's width at every zoom, in the unit that the platform reads. */
function buildDashPattern({ pattern, width }: LineStroke, lat: number, zoom: number) {
  if (pattern !== 'dotted') return pattern && DASH_PATTERN;
  const unitsPerPoint =
    Platform.OS === 'ios' ? calculateMetresPerPoint(lat, zoom) : PixelRatio.get();
  return [width * unitsPerPoint, width * (DOT_INTERVAL - 1) * unitsPerPoint];
}

export const GoogleLine = memo(function GoogleLine(props: GoogleLineProps) {
  const { id, points, kind, theme, zoom, onLinePress } = props;
  const [start] = points;
  // iOS keeps drawing the previous path of a polyline whose coordinates become empty.
  if (!start || points.length < 2) return null;

  const coordinates = points.map(convertToLatLng);
  return getLineStrokes(kind, theme).map((stroke) => (
    <Polyline
      key={stroke.zIndex}
      coordinates={coordinates}
      strokeColor={stroke.color}
      strokeWidth={stroke.width}
      zIndex={stroke.zIndex}
      lineCap={stroke.pattern === 'dashed' ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={buildDashPattern(stroke, start.lat, zoom)}
      tappable={kind === 'alternative'}
      onPress={() => onLinePress?.(id)}
    />
  ));
});

export function GoogleCircle({ circle }: { circle: MapCircle }) {
  return (
    <Circle
      center={convertToLatLng(circle)}
      radius={circle.radiusM}
      fillColor={applyAlpha(circle.color, CIRCLE_FILL_ALPHA)}
      strokeColor={circle.color}
      strokeWidth={1}
    />
  );
}
