import { FILLS, type Theme, applyAlpha } from '@/constants/theme';
import type { MapCircle, MapLine, MapPosition } from '@/types/map';

export interface LineStroke {
  color: string;
  width: number;
  zIndex: number;
  pattern?: 'dashed' | 'dotted';
}

export const CAMERA_ANIMATION_MS = 600;
/** The space left around fitted bounds, in points. The top leaves room for a pin. */
export const FIT_MARGIN = { top: 40, right: 48, bottom: 32, left: 48 };
export const MIN_ZOOM = 10;
export const MAX_ZOOM = 20;

/** The distance between the centres of two dots, in stroke widths. */
export const DOT_INTERVAL = 1.7;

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
    case 'unlit':
      return [
        { color: map.land, width: 9, zIndex: 4 },
        { color: colors.danger, width: 6, zIndex: 5 },
      ];
    case 'boundary':
      return [
        { color: applyAlpha(colors.accentText, 0.7), width: 2, zIndex: 1, pattern: 'dashed' },
      ];
    case 'alternative':
      return [
        { color: map.land, width: 9, zIndex: 2 },
        { color: map.routeAlternative, width: 6, zIndex: 3 },
      ];
    case 'walked':
      return [{ color: map.routeAlternative, width: 6, zIndex: 3 }];
    case 'route':
      return [
        { color: applyAlpha(map.route, 0.2), width: 20, zIndex: 4 },
        { color: map.routeOutline, width: 10, zIndex: 5 },
        { color: map.route, width: 7, zIndex: 6 },
      ];
    case 'gap':
      return [
        { color: map.routeOutline, width: 8, zIndex: 7 },
        { color: map.route, width: 5.5, zIndex: 8, pattern: 'dotted' },
      ];
    case 'unscored':
      return [{ color: map.road, width: 4, zIndex: 7 }];
    case 'connector':
      return [{ color: colors.textSecondary, width: 4, zIndex: 8, pattern: 'dotted' }];
    case 'closure':
      return [
        { color: '#FFFFFF', width: 10, zIndex: 9 },
        { color: FILLS.sos, width: 7, zIndex: 10 },
      ];
    case 'trail':
      return [{ color: colors.guardian, width: 5, zIndex: 8, pattern: 'dotted' }];
  }
}

export function getAccuracyCircle({ lat, lon, accuracyM, tone }: MapPosition): MapCircle | null {
  if (accuracyM < MIN_VISIBLE_ACCURACY_M) return null;
  return { lat, lon, radiusM: accuracyM, color: tone === 'sos' ? FILLS.sos : FILLS.cctv };
}
