import Supercluster from 'supercluster';

import type { Bounds } from '@domain/geometry/coordinates';
import type { FeatureType, MapFeature } from '@domain/schemas/feature';

/** One marker's worth of features of a single type. */
export interface FeatureCluster {
  /** The feature itself when `count` is 1, and otherwise one of the members. */
  feature: MapFeature;
  count: number;
}

export interface ClusterQuery {
  bounds: Bounds;
  /** An integer zoom. */
  zoomLevel: number;
  types: readonly FeatureType[];
  includesInactive: boolean;
  maxCount: number;
}

export const MIN_LIGHT_ZOOM_LEVEL = 15;

const MIN_ZOOM_LEVEL = 8;
const MAX_CLUSTER_ZOOM_LEVEL = 18;
const TILE_SIZE = 256;
/** In points on the screen. */
const CLUSTER_RADIUS: Record<FeatureType, number> = {
  cctv: 76,
  light: 8,
  guardian: 36,
  safe_space: 36,
};
/** The share of `maxCount` that the other types may take when lights are shown too. */
const MAX_PIN_SHARE = 0.5;

type ClusterIndex = Supercluster<{ feature: MapFeature }>;

/** Every map on the navigation stack shares the indexes of one `features` array. */
const indexCache = new WeakMap<readonly MapFeature[], Map<string, ClusterIndex>>();

function getIndex(features: readonly MapFeature[], type: FeatureType, isActive: boolean) {
  const indexes = indexCache.get(features) ?? new Map<string, ClusterIndex>();
  indexCache.set(features, indexes);
  const key = `${type} ${isActive}`;
  const index =
    indexes.get(key) ??
    new Supercluster<{ feature: MapFeature }>({
      extent: TILE_SIZE,
      radius: CLUSTER_RADIUS[type],
      minZoom: MIN_ZOOM_LEVEL,
      maxZoom: MAX_CLUSTER_ZOOM_LEVEL,
    }).load(
      features
        .filter((feature) => feature.type === type && feature.active === isActive)
        .map((feature) => ({
          type: 'Feature',
          properties: { feature },
          geometry: { type: 'Point', coordinates: [feature.lon, feature.lat] },
        })),
    );
  indexes.set(key, index);
  return index;
}

/** Clusters more coarsely, one zoom level at a time, until the result has at most `maxCount`. */
function queryClusters(features: readonly MapFeature[], query: ClusterQuery): FeatureCluster[] {
  const { minLon, minLat, maxLon, maxLat } = query.bounds;
  const indexes = query.types.flatMap((type) =>
    (query.includesInactive ? [true, false] : [true]).map((isActive) =>
      getIndex(features, type, isActive),
    ),
  );
  const points = indexes.flatMap((index) =>
    index
      .getClusters([minLon, minLat, maxLon, maxLat], query.zoomLevel)
      .map(({ properties }) => ({ index, properties })),
  );
  if (points.length > query.maxCount && query.zoomLevel > MIN_ZOOM_LEVEL) {
    return queryClusters(features, { ...query, zoomLevel: query.zoomLevel - 1 });
  }

  // A cluster stands on one of its members, because its centroid may be inside a building.
  return points.slice(0, query.maxCount).flatMap(({ index, properties }) => {
    const isCluster = 'cluster' in properties;
    const feature = isCluster
      ? index.getLeaves(properties.cluster_id, 1)[0]?.properties.feature
      : properties.feature;
    const count = isCluster ? properties.point_count : 1;
    return feature ? [{ feature, count }] : [];
  });
}

/** Returns at most `query.maxCount` clusters for the features within `query.bounds`. */
export function selectFeatureClusters(
  features: readonly MapFeature[],
  query: ClusterQuery,
): FeatureCluster[] {
  const showsLights = query.types.includes('light') && query.zoomLevel >= MIN_LIGHT_ZOOM_LEVEL;
  const pins = queryClusters(features, {
    ...query,
    types: query.types.filter((type) => type !== 'light'),
    maxCount: showsLights ? Math.floor(query.maxCount * MAX_PIN_SHARE) : query.maxCount,
  });
  if (!showsLights) return pins;

  const maxCount = query.maxCount - pins.length;
  const lights = queryClusters(features, { ...query, types: ['light'], maxCount });
  // Lights are thinned instead of counted, so that they still trace the lit streets.
  return [...lights.map((light) => ({ ...light, count: 1 })), ...pins];
}
