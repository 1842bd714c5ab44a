import { memo } from 'react';
import { Circle, Polyline } from 'react-native-maps';

import { type Theme, applyAlpha } from '@/constants/theme';
import type { MapCircle, MapLine, MapViewProps } from '@/types/map';

import { convertToLatLng } from './lat-lng';
import { CIRCLE_FILL_ALPHA, getLineStrokes } from './overlay-styles';

/** Android reads these lengths as pixels and iOS as metres. They suit both at street scale. */
const DASH_PATTERN = [18, 12];

type GoogleLineProps = MapLine & Pick<MapViewProps, 'onLinePress'> & { theme: Theme };

export const GoogleLine = memo(function GoogleLine(props: GoogleLineProps) {
  const { id, points, kind, theme, onLinePress } = props;
  // iOS keeps drawing the previous path of a polyline whose coordinates become empty.
  if (points.length < 2) return null;

  const coordinates = points.map(convertToLatLng);
  return getLineStrokes(kind, theme).map(({ color, width, zIndex, isDashed }) => (
    <Polyline
      key={zIndex}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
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
