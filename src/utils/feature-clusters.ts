import { type Bounds, isWithinBounds, RADIANS_PER_DEGREE } from '@domain/geometry/coordinates';
import type { FeatureType, MapFeature } from '@domain/schemas/feature';

/** The features of a single type that one marker represents. */
export interface FeatureCluster {
  /** The member that the marker is positioned at, because a centroid may be inside a building. */
  feature: MapFeature;
  members: MapFeature[];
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
/** The fraction of `maxCount` that the other types may take when lights are shown too. */
const MAX_PIN_RATIO = 0.5;
/** Exceeds the number of cells across any marker area, so that a cell's key is unique in it. */
const ROW_STRIDE = 2 ** 16;
/** The keys of a cell and its eight neighbours, relative to its own. */
const NEIGHBOUR_OFFSETS = [0, -ROW_STRIDE, ROW_STRIDE].flatMap((row) => [row, row - 1, row + 1]);

/** Merges each cluster into an earlier one within `radiusDeg` of longitude, found through a grid. */
function mergeClusters(clusters: FeatureCluster[], radiusDeg: number, lat: number) {
  const latRadiusDeg = radiusDeg * Math.cos(lat * RADIANS_PER_DEGREE);
  const clusterByCell = new Map<number, FeatureCluster>();

  function findNeighbour(cell: number, x: number, y: number) {
    for (const offset of NEIGHBOUR_OFFSETS) {
      const neighbour = clusterByCell.get(cell + offset);
      if (!neighbour) continue;
      const { lon, lat } = neighbour.feature;
      if (offset === 0 || Math.hypot(lon / radiusDeg - x, lat / latRadiusDeg - y) < 1) {
        return neighbour;
      }
    }
    return null;
  }

  for (const cluster of clusters) {
    const x = cluster.feature.lon / radiusDeg;
    const y = cluster.feature.lat / latRadiusDeg;
    const cell = Math.floor(y) * ROW_STRIDE + Math.floor(x);
    const neighbour = findNeighbour(cell, x, y);
    if (neighbour) neighbour.members.push(...cluster.members);
    else clusterByCell.set(cell, cluster);
  }
  return [...clusterByCell.values()];
}

/** Clusters more coarsely, one zoom level at a time, until the result has at most `maxCount`. */
function clusterFeatures(features: readonly MapFeature[], query: ClusterQuery): FeatureCluster[] {
  // A rounded latitude keeps the grid, and so the markers, the same after a pan.
  const lat = Math.round(query.bounds.minLat);
  let groups = query.types.flatMap((type) =>
    (query.includesInactive ? [true, false] : [true]).map((isActive) => ({
      type,
      clusters: features
        .filter((feature) => feature.type === type && feature.active === isActive)
        .map((feature) => ({ feature, members: [feature] })),
    })),
  );
  const listClusters = () => groups.flatMap(({ clusters }) => clusters);

  for (let zoomLevel = query.zoomLevel; zoomLevel >= MIN_ZOOM_LEVEL; zoomLevel--) {
    const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoomLevel);
    if (zoomLevel <= MAX_CLUSTER_ZOOM_LEVEL) {
      groups = groups.map(({ type, clusters }) => ({
        type,
        clusters: mergeClusters(clusters, CLUSTER_RADIUS[type] * degreesPerPoint, lat),
      }));
    }
    if (listClusters().length <= query.maxCount) break;
  }
  return listClusters().slice(0, query.maxCount);
}

/** Returns at most `query.maxCount` clusters for the features within `query.bounds`. */
export function selectFeatureClusters(
  features: readonly MapFeature[],
  query: ClusterQuery,
): FeatureCluster[] {
  const showsLights = query.types.includes('light') && query.zoomLevel >= MIN_LIGHT_ZOOM_LEVEL;
  const visibleFeatures = features.filter(
    (feature) => (showsLights || feature.type !== 'light') && isWithinBounds(feature, query.bounds),
  );
  const pins = clusterFeatures(visibleFeatures, {
    ...query,
    types: query.types.filter((type) => type !== 'light'),
    maxCount: showsLights ? Math.floor(query.maxCount * MAX_PIN_RATIO) : query.maxCount,
  });
  if (!showsLights) return pins;

  const maxCount = query.maxCount - pins.length;
  const lights = clusterFeatures(visibleFeatures, { ...query, types: ['light'], maxCount });
  // Lights are thinned instead of counted, so that they still trace the lit streets.
  return [...lights.map(({ feature }) => ({ feature, members: [feature] })), ...pins];
}
