import { FILLS, type Theme, applyAlpha } from '@/constants/theme';
import type { MapCircle, MapLine, MapPosition } from '@/types/map';

export interface LineStroke {
  color: string;
  width: number;
  zIndex: number;
  isDashed?: boolean;
}

export const CAMERA_ANIMATION_MS = 600;
/** The space left around fitted bounds, in points. The top leaves room for a pin. */
export const FIT_MARGIN = { top: 40, right: 48, bottom: 32, left: 48 };
export const MIN_ZOOM = 10;
export const MAX_ZOOM = 20;

export const CIRCLE_FILL_ALPHA = 0.12;
/** A smaller error is covered by the position's own halo. */
const MIN_VISIBLE_ACCURACY_M = 30;

/** Returns the strokes that draw a line of `kind`, lowest first. */
export function getLineStrokes(kind: MapLine['kind'], { colors, map }: Theme): LineStroke[] {
  switch (kind) {
    case 'lit':
      return [
        { color: map.lampGlow, width: 9, zIndex: -2 },
        { color: map.litStreet, width: 2, zIndex: -1 },
      ];
    case 'boundary':
      return [{ color: applyAlpha(colors.accentText, 0.7), width: 2, zIndex: 1, isDashed: true }];
    case 'alternative':
      return [{ color: map.routeAlternative, width: 6, zIndex: 2 }];
    case 'walked':
      return [{ color: applyAlpha(map.route, 0.45), width: 7, zIndex: 3 }];
    case 'route':
      return [
        { color: map.routeOutline, width: 10, zIndex: 4 },
        { color: map.route, width: 7, zIndex: 5 },
      ];
  }
}

export function getAccuracyCircle({ lat, lon, accuracyM, tone }: MapPosition): MapCircle | null {
  if (accuracyM < MIN_VISIBLE_ACCURACY_M) return null;
  return { lat, lon, radiusM: accuracyM, color: tone === 'sos' ? FILLS.sos : FILLS.cctv };
}
