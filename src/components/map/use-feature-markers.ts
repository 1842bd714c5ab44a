import { useMemo } from 'react';

import { isWithinBounds } from '@domain/geometry/coordinates';
import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { MAP_STRINGS } from '@/constants/strings/map';
import { useAppStore } from '@/hooks/use-app-context';
import type { MapMarker } from '@/types/map';
import { type FeatureCluster, selectFeatureClusters } from '@/utils/feature-clusters';
import type { MarkerArea } from '@/utils/marker-area';

export interface FeatureMarkerOptions {
  featureTypes?: readonly FeatureType[];
  showsInactive?: boolean;
  /** Hides every feature at a lower zoom level, where pins would cover a route. */
  minFeatureZoomLevel?: number;
  /** Leaves out one feature, such as the one that an extra marker stands in for. */
  hiddenFeatureId?: string | null;
  /** Drawn in addition to the features. The array must keep its identity between renders. */
  extraMarkers?: readonly MapMarker[];
}

/** 200 markers in all, less the two that a live position takes. */
const MAX_MARKER_COUNT = 198;
const NO_MARKERS: readonly MapMarker[] = [];

/** The prefix keeps the id apart from that of an extra marker for the same feature. */
const getMarkerId = ({ feature }: FeatureCluster) => `feature:${feature.id}`;

function buildMarker(cluster: FeatureCluster): MapMarker {
  const { name, type, active, lat, lon } = cluster.feature;
  return {
    id: getMarkerId(cluster),
    lat,
    lon,
    icon: active ? type : `${type}_inactive`,
    count: cluster.count,
    accessibilityLabel:
      cluster.count > 1
        ? MAP_STRINGS.describeCluster(cluster.count, type)
        : MAP_STRINGS.describeFeature(name, type, active),
  };
}

/** Returns the markers to mount in `area`, and the cluster behind each feature marker's id. */
export function useFeatureMarkers(area: MarkerArea | null, options: FeatureMarkerOptions) {
  const { featureTypes = FEATURE_TYPES, showsInactive = false } = options;
  const { hiddenFeatureId, minFeatureZoomLevel = 0, extraMarkers = NO_MARKERS } = options;
  const features = useAppStore('features', (state) => state.features);

  return useMemo(() => {
    if (!area) return { markers: NO_MARKERS, clusterById: new Map<string, FeatureCluster>() };
    const visibleExtraMarkers = extraMarkers
      .filter((marker) => isWithinBounds(marker, area.bounds))
      .slice(0, MAX_MARKER_COUNT);
    const clusters = selectFeatureClusters(features, {
      ...area,
      types: area.zoomLevel >= minFeatureZoomLevel ? featureTypes : [],
      includesInactive: showsInactive,
      maxCount: MAX_MARKER_COUNT - visibleExtraMarkers.length,
    }).filter(({ feature, count }) => count > 1 || feature.id !== hiddenFeatureId);
    return {
      markers: [...clusters.map(buildMarker), ...visibleExtraMarkers],
      clusterById: new Map(clusters.map((cluster) => [getMarkerId(cluster), cluster])),
    };
  }, [
    area,
    features,
    featureTypes,
    showsInactive,
    hiddenFeatureId,
    minFeatureZoomLevel,
    extraMarkers,
  ]);
}
