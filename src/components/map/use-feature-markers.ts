import { useMemo } from 'react';

import { isWithinBounds } from '@domain/geometry/coordinates';
import { getFeatureStatus } from '@domain/hours/opening-hours';
import { FEATURE_TYPES, type FeatureType, type MapFeature } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { MAP_STRINGS } from '@/constants/strings/map';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { MapMarker } from '@/types/map';
import { type FeatureCluster, selectFeatureClusters } from '@/utils/feature-clusters';
import type { MarkerArea } from '@/utils/marker-area';

export interface FeatureMarkerOptions {
  /** Replaces the town's features. The array must keep its identity between renders. */
  features?: readonly MapFeature[];
  featureTypes?: readonly FeatureType[];
  showsInactive?: boolean;
  /** Draws the streets that the lights cover, and each lamp only when zoomed in on a street. */
  showsLitStreets?: boolean;
  /** Leaves out one feature, such as the one that an extra marker replaces. */
  hiddenFeatureId?: string | null;
  /** Drawn in addition to the features. The array must keep its identity between renders. */
  extraMarkers?: readonly MapMarker[];
}

/** 200 markers in all, less the two that a live position takes. */
const MAX_MARKER_COUNT = 198;
const MIN_LAMP_ZOOM_LEVEL = 18;
const NO_MARKERS: readonly MapMarker[] = [];

/** The prefix keeps the id apart from that of an extra marker for the same feature. */
const getMarkerId = ({ feature }: FeatureCluster) => `feature:${feature.id}`;

function buildMarker(cluster: FeatureCluster, isClosed: boolean): MapMarker {
  const { name, type, active, lat, lon } = cluster.feature;
  const count = cluster.members.length;
  const state = active ? (isClosed ? 'closed' : 'active') : 'inactive';
  const icons = {
    active: type,
    closed: type === 'guardian' ? 'guardian_closed' : 'safe_space_closed',
    inactive: `${type}_inactive`,
  } as const;
  return {
    id: getMarkerId(cluster),
    lat,
    lon,
    icon: icons[state],
    count,
    accessibilityLabel:
      count > 1
        ? MAP_STRINGS.describeCluster(count, type)
        : MAP_STRINGS.describeFeature(name, type, state),
  };
}

function selectMarkerTypes({ zoomLevel }: MarkerArea, options: FeatureMarkerOptions) {
  const { featureTypes = FEATURE_TYPES, showsLitStreets } = options;
  const shouldHideLamps = showsLitStreets && zoomLevel < MIN_LAMP_ZOOM_LEVEL;
  return featureTypes.filter((type) => type !== 'light' || !shouldHideLamps);
}

/** Returns the markers to mount in `area`, and the cluster behind each feature marker's id. */
export function useFeatureMarkers(area: MarkerArea | null, options: FeatureMarkerOptions) {
  const { featureTypes, showsLitStreets, showsInactive = false } = options;
  const { hiddenFeatureId, extraMarkers = NO_MARKERS } = options;
  const { timeZone } = useServices().town.config;
  const features = useAppStore('features', (state) => options.features ?? state.features);
  const now = useNow(MINUTE_MS);

  const visibleExtraMarkers = useMemo(
    () =>
      extraMarkers
        .filter((marker) => area && isWithinBounds(marker, area.bounds))
        .slice(0, MAX_MARKER_COUNT),
    [area, extraMarkers],
  );
  const maxCount = MAX_MARKER_COUNT - visibleExtraMarkers.length;

  const clusters = useMemo(() => {
    if (!area) return [];
    const types = selectMarkerTypes(area, { featureTypes, showsLitStreets });
    const query = { ...area, types, includesInactive: showsInactive, maxCount };
    return selectFeatureClusters(features, query).filter(
      ({ feature, members }) => members.length > 1 || feature.id !== hiddenFeatureId,
    );
  }, [area, features, featureTypes, showsLitStreets, showsInactive, maxCount, hiddenFeatureId]);

  return useMemo(() => {
    const isClosed = (feature: MapFeature) =>
      getFeatureStatus(feature, now, timeZone).state === 'closed';
    const markers = clusters.map((cluster) =>
      buildMarker(cluster, cluster.members.every(isClosed)),
    );
    return {
      markers: [...markers, ...visibleExtraMarkers],
      clusterById: new Map(clusters.map((cluster) => [getMarkerId(cluster), cluster])),
    };
  }, [clusters, visibleExtraMarkers, now, timeZone]);
}
