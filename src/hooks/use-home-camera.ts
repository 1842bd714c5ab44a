import { useEffect, useEffectEvent, useRef } from 'react';

import { isNearTown } from '@domain/navigation/town-proximity';

import { STREET_ZOOM } from '@/constants/map';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import type { MapHandle } from '@/types/map';

/**
 * Centres the Map on the user when they are first located, and again after each walk. A change of
 * `paddingBottom` interrupts a camera animation, so it centres the Map again too.
 */
export function useHomeCamera(paddingBottom: number) {
  const { services, stores } = useAppContext();
  const { config } = services.town;
  const mapRef = useRef<MapHandle>(null);
  const hasUserPannedRef = useRef(false);
  const isUserInTown = useAppStore(
    'position',
    ({ fix }) => fix !== null && isNearTown(fix, config),
  );
  const isWalking = useAppStore('walk', ({ walk }) => walk !== null);

  function recentreCamera() {
    const { fix } = stores.position.getState();
    const centre = fix && isUserInTown ? fix : config.centre;
    hasUserPannedRef.current = false;
    mapRef.current?.moveCamera({ centre, zoom: STREET_ZOOM });
  }

  const recentreUnlessPanned = useEffectEvent(() => {
    if (isWalking) hasUserPannedRef.current = false;
    if (!hasUserPannedRef.current) recentreCamera();
  });
  useEffect(() => recentreUnlessPanned(), [isUserInTown, isWalking, paddingBottom]);

  function handleUserPan() {
    hasUserPannedRef.current = true;
  }

  return { mapRef, isUserInTown, recentreCamera, handleUserPan };
}
