import type { ImageRequireSource } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import type { MapMarker, MapPosition } from '@/types/map';

/** A PNG from assets/map/. Image markers are much cheaper than view markers on both platforms. */
export interface MarkerImage {
  source: ImageRequireSource;
  /** In points. */
  width: number;
  /** The point of the image that touches the map, as fractions of its size. */
  anchor: { x: number; y: number };
  zIndex: number;
}

export const Z_INDEX = { light: 1, pulse: 2, camera: 3, pin: 4, selected: 5, position: 6 };

function defineDisc(source: ImageRequireSource, width: number, zIndex: number): MarkerImage {
  return { source, width, anchor: { x: 0.5, y: 0.5 }, zIndex };
}

function definePin(source: ImageRequireSource, zIndex = Z_INDEX.pin): MarkerImage {
  return { source, width: 44, anchor: { x: 0.5, y: 0.93 }, zIndex };
}

const IMAGES = {
  cctv: defineDisc(require('@assets/map/cctv.png'), 36, Z_INDEX.camera),
  cctv_cluster: defineDisc(require('@assets/map/cctv-cluster.png'), 36, Z_INDEX.camera),
  cctv_inactive: defineDisc(require('@assets/map/cctv-inactive.png'), 36, Z_INDEX.camera),
  guardian: definePin(require('@assets/map/guardian.png')),
  guardian_cluster: definePin(require('@assets/map/guardian-cluster.png')),
  guardian_closed: definePin(require('@assets/map/guardian-closed.png')),
  guardian_inactive: definePin(require('@assets/map/guardian-inactive.png')),
  safe_space: definePin(require('@assets/map/safe-space.png')),
  safe_space_cluster: definePin(require('@assets/map/safe-space-cluster.png')),
  safe_space_closed: definePin(require('@assets/map/safe-space-closed.png')),
  safe_space_inactive: definePin(require('@assets/map/safe-space-inactive.png')),
  light: defineDisc(require('@assets/map/light.png'), 32, Z_INDEX.light),
  light_dark: defineDisc(require('@assets/map/light-dark.png'), 32, Z_INDEX.light),
  light_inactive: defineDisc(require('@assets/map/light-inactive.png'), 32, Z_INDEX.light),
  light_selected: definePin(require('@assets/map/light-selected.png'), Z_INDEX.selected),
  closure: defineDisc(require('@assets/map/closure.png'), 36, Z_INDEX.pin),
  report: definePin(require('@assets/map/report.png'), Z_INDEX.selected),
  destination: definePin(require('@assets/map/destination.png'), Z_INDEX.selected),
  origin: defineDisc(require('@assets/map/origin.png'), 28, Z_INDEX.selected),
  vertex: defineDisc(require('@assets/map/vertex.png'), 44, Z_INDEX.selected),
  position: defineDisc(require('@assets/map/position.png'), 68, Z_INDEX.position),
  position_stale: defineDisc(require('@assets/map/position-stale.png'), 48, Z_INDEX.position),
  position_heading: defineDisc(require('@assets/map/position-heading.png'), 68, Z_INDEX.position),
  pulse: defineDisc(require('@assets/map/pulse.png'), 96, Z_INDEX.pulse),
  pulse_sos: defineDisc(require('@assets/map/pulse-sos.png'), 96, Z_INDEX.pulse),
};

export function getMarkerImage(
  { icon, count = 1, isDraggable }: Pick<MapMarker, 'icon' | 'count' | 'isDraggable'>,
  scheme: ColorScheme,
): MarkerImage {
  // A lamp's dot is too small to drag.
  if (isDraggable && (icon === 'light' || icon === 'light_inactive')) return IMAGES.light_selected;
  if (icon === 'light' && scheme === 'dark') return IMAGES.light_dark;
  if (count > 1 && (icon === 'cctv' || icon === 'guardian' || icon === 'safe_space')) {
    return IMAGES[`${icon}_cluster`];
  }
  return IMAGES[icon];
}

export function getPositionImage({ tone, headingDeg }: MapPosition): MarkerImage {
  if (tone === 'stale') return IMAGES.position_stale;
  return headingDeg === undefined ? IMAGES.position : IMAGES.position_heading;
}

/** Returns the halo that pulses behind a watched walker, or null when there is none. */
export function getPulseImage({ initial, tone }: MapPosition): MarkerImage | null {
  if (!initial || tone === 'stale') return null;
  return tone === 'sos' ? IMAGES.pulse_sos : IMAGES.pulse;
}
