import type { FeatureCollection, LineString, Polygon } from 'geojson';

export interface BasemapProperties {
  /** `building`, `park` and `water` are polygons; the rest are lines. */
  kind: 'building' | 'park' | 'water' | 'major_road' | 'road' | 'path' | 'rail';
  name?: string;
}

/** `town/basemap.json`: what the SOS page and the preview draw in place of map tiles. */
export type Basemap = FeatureCollection<LineString | Polygon, BasemapProperties>;
