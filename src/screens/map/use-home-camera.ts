import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { calculateDistanceM, type Coordinates } from '@domain/geometry/coordinates';

import { STREET_ZOOM } from '@/constants/map';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { MapHandle, MapPadding, MapViewport } from '@/types/map';

/** A smaller movement is GPS noise, which would make the Map drift while the user stands still. */
const MIN_FOLLOW_DISTANCE_M = 10;

/**
 * Centres the Map on `selectedPoint`, or else follows the user until they pan, and again after each
 * walk. A change of `padding` interrupts a camera animation, so it centres the Map too.
 */
export function useHomeCamera(padding: MapPadding, selectedPoint: Coordinates | null) {
  const { services, stores } = useAppContext();
  const { config } = services.town;
  const mapRef = useRef<MapHandle>(null);
  const zoomRef = useRef(STREET_ZOOM);
  const centreRef = useRef(config.centre);
  const isFocused = useIsFocused();
  const hasUserPannedRef = useRef(false);
  const isUserInTown = useAppStore(
    'position',
    (state) => selectFixNearTown(state, config) !== null,
  );
  const isWalking = useAppStore('walk', ({ walk }) => walk !== null);

  function recentreCamera() {
    const centre = selectFixNearTown(stores.position.getState(), config) ?? config.centre;
    hasUserPannedRef.current = false;
    centreRef.current = centre;
    mapRef.current?.moveCamera({ centre, zoom: STREET_ZOOM });
  }

  const updateCamera = useEffectEvent(() => {
    if (isWalking) hasUserPannedRef.current = false;
    if (selectedPoint) mapRef.current?.moveCamera({ centre: selectedPoint, zoom: zoomRef.current });
    else if (!hasUserPannedRef.current) recentreCamera();
  });
  useEffect(
    () => updateCamera(),
    [isUserInTown, isWalking, padding.top, padding.bottom, selectedPoint],
  );

  // Subscribed outside rendering, so that a fix does not render the Map again.
  const followUser = useEffectEvent(() => {
    const fix = selectFixNearTown(stores.position.getState(), config);
    if (!fix || !isFocused || selectedPoint || hasUserPannedRef.current) return;
    if (calculateDistanceM(fix, centreRef.current) < MIN_FOLLOW_DISTANCE_M) return;
    centreRef.current = fix;
    mapRef.current?.moveCamera({ centre: fix, zoom: STREET_ZOOM });
  });
  useEffect(() => stores.position.subscribe(() => followUser()), [stores]);

  function handleUserPan() {
    hasUserPannedRef.current = true;
  }

  function handleViewportChange({ zoom }: MapViewport) {
    zoomRef.current = zoom;
  }

  return { mapRef, isUserInTown, recentreCamera, handleUserPan, handleViewportChange };
}
