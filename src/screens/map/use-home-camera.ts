import { useEffect, useEffectEvent, useRef } from 'react';

import type { Coordinates } from '@domain/geometry/coordinates';

import { STREET_ZOOM } from '@/constants/map';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { MapHandle, MapPadding, MapViewport } from '@/types/map';

/**
 * Centres the Map on `selectedPoint`, or else on the user: when they are first located, and again
 * after each walk. A change of `padding` interrupts a camera animation, so it centres the Map too.
 */
export function useHomeCamera(padding: MapPadding, selectedPoint: Coordinates | null) {
  const { services, stores } = useAppContext();
  const { config } = services.town;
  const mapRef = useRef<MapHandle>(null);
  const zoomRef = useRef(STREET_ZOOM);
  const hasUserPannedRef = useRef(false);
  const isUserInTown = useAppStore(
    'position',
    (state) => selectFixNearTown(state, config) !== null,
  );
  const isWalking = useAppStore('walk', ({ walk }) => walk !== null);

  function recentreCamera() {
    const centre = selectFixNearTown(stores.position.getState(), config) ?? config.centre;
    hasUserPannedRef.current = false;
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

  function handleUserPan() {
    hasUserPannedRef.current = true;
  }

  function handleViewportChange({ zoom }: MapViewport) {
    zoomRef.current = zoom;
  }

  return { mapRef, isUserInTown, recentreCamera, handleUserPan, handleViewportChange };
}
