import {
  type Bounds,
  expandBounds,
  isWithinBounds,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@domain/geometry/coordinates';

import type { MapViewport } from '@/types/map';

/** The part of the map that has markers mounted: the viewport and a margin around it. */
export interface MarkerArea {
  bounds: Bounds;
  zoomLevel: number;
}

/** In points. It also covers the map that shows between the floating panels. */
const MARGIN = 130;
/** The area is replaced when the viewport comes this close to its edge, in points. */
const MIN_MARGIN = 60;
const WORLD_WIDTH_AT_ZOOM_0 = 256;

function expandViewport({ bounds, centre, zoom }: MapViewport, margin: number): Bounds {
  const worldWidthM = 360 * METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return expandBounds(bounds, (margin * worldWidthM) / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom));
}

/** Returns `area` itself while it covers `viewport`, so a following camera re-renders no marker. */
export function updateMarkerArea(area: MarkerArea | null, viewport: MapViewport): MarkerArea {
  const zoomLevel = Math.round(viewport.zoom);
  const { minLat, minLon, maxLat, maxLon } = expandViewport(viewport, MIN_MARGIN);
  const isCovered =
    area?.zoomLevel === zoomLevel &&
    isWithinBounds({ lat: minLat, lon: minLon }, area.bounds) &&
    isWithinBounds({ lat: maxLat, lon: maxLon }, area.bounds);
  return isCovered ? area : { bounds: expandViewport(viewport, MARGIN), zoomLevel };
}
