import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  calculateBounds,
  calculateDistanceM,
  type Coordinates,
  offsetCoordinates,
  RADIANS_PER_DEGREE,
} from '@domain/geometry/coordinates';
import { getPointAtOffset, sliceLine } from '@domain/geometry/polyline';
import { calculateHeadingDeg } from '@domain/navigation/guidance';
import type { ActiveWalk } from '@domain/navigation/walk';

import { FeatureMap } from '@/components/map/FeatureMap';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { MapCamera, MapHandle, MapLine, MapPadding, MapPosition } from '@/types/map';
import { calculateMetresPerPoint } from '@/utils/map-scale';

import { buildRouteLines } from './route-lines';
import { buildDestinationMarker } from './route-markers';
import { useRouteFeatures } from './use-route-features';
import { calculateWalkerOffset } from './walker-offset';

interface FollowingMapProps {
  walk: ActiveWalk;
  padding: MapPadding;
  /** The height above `padding.bottom` that chips cover. */
  overlayHeight: number;
  isCameraFollowing: boolean;
  onUserPan(): void;
}

const FOLLOWING_ZOOM = 17.25;
/** Past this distance, the camera zooms out to keep both the walker and the line in view. */
const MAX_VISIBLE_DETOUR_M = 100;

function buildCamera(position: Coordinates, headingDeg: number, lookAheadM: number): MapCamera {
  const angle = headingDeg * RADIANS_PER_DEGREE;
  const [eastM, northM] = [Math.sin(angle) * lookAheadM, Math.cos(angle) * lookAheadM];
  return { centre: offsetCoordinates(position, eastM, northM), zoom: FOLLOWING_ZOOM, headingDeg };
}

export function FollowingMap(props: FollowingMapProps) {
  const { walk, padding, overlayHeight, isCameraFollowing, onUserPan } = props;
  const { destination, route, line, progress } = walk;
  const { offsetM } = progress;
  const { config } = useServices().town;
  const mapRef = useRef<MapHandle>(null);
  const fix = useAppStore('position', (state) => selectFixNearTown(state, config));

  // On the line, the walker is drawn at their progress, which hides GPS noise.
  const detourFix = progress.status === 'on_route' ? null : fix;
  const headingDeg = calculateHeadingDeg(line, offsetM);
  const linePoint = useMemo(() => getPointAtOffset(line, offsetM), [line, offsetM]);
  const visibleHeight = useWindowDimensions().height - padding.top - padding.bottom;
  const lookAheadM =
    calculateWalkerOffset(visibleHeight, overlayHeight) *
    calculateMetresPerPoint(config.centre.lat, FOLLOWING_ZOOM);
  const camera = detourFix
    ? buildCamera(detourFix, headingDeg, Math.min(0, lookAheadM))
    : buildCamera(linePoint, headingDeg, lookAheadM);

  const followWalker = useEffectEvent(() => {
    if (detourFix && calculateDistanceM(detourFix, linePoint) > MAX_VISIBLE_DETOUR_M) {
      mapRef.current?.fitBounds(calculateBounds([detourFix, linePoint]));
    } else {
      mapRef.current?.moveCamera(camera);
    }
  });
  useEffect(() => {
    if (isCameraFollowing) followWalker();
  }, [isCameraFollowing, linePoint, detourFix?.lat, detourFix?.lon, visibleHeight, lookAheadM]);

  const lines = useMemo(
    (): MapLine[] => [
      { id: 'walked', kind: 'walked', points: offsetM > 0 ? sliceLine(line, 0, offsetM) : [] },
      ...buildRouteLines(route, line, destination, { fromM: offsetM }),
    ],
    [route, line, destination, offsetM],
  );
  const features = useRouteFeatures(line, destination);
  const markers = useMemo(() => [buildDestinationMarker(destination)], [destination]);
  const linePosition: MapPosition = fix
    ? { ...linePoint, headingDeg, accuracyM: fix.accuracyM }
    : { ...linePoint, accuracyM: 0, tone: 'stale' };

  return (
    <FeatureMap
      ref={mapRef}
      showsLitStreets
      initialCamera={camera}
      padding={padding}
      lines={lines}
      features={features}
      extraMarkers={markers}
      position={detourFix ?? linePosition}
      onUserPan={onUserPan}
    />
  );
}
