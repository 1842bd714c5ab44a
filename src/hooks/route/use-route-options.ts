import { useEffect, useState } from 'react';

import type { Coordinates } from '@domain/geometry/coordinates';
import { isLocationStale } from '@domain/location/ping-policy';

import { useIsFarFromTown } from '@/hooks/map/use-is-far-from-town';
import { type AppDependencies, useAppContext, useAppStore } from '@/hooks/use-app-context';
import { subscribeToResume } from '@/stores/device-status-store';
import { selectFixNearTown } from '@/stores/location/position-store';
import { canLocate } from '@/stores/permissions-store';
import { requestRouteOptions, type RouteOptions } from '@/stores/route/route-options';
import type { RouteParams } from '@/types/route-navigation';
import { isConnectionFailure } from '@/utils/connection-error';
import { isExpectedError } from '@/utils/format-error';
import { logFailure } from '@/utils/log-failure';

export type RoutePlanning =
  | { status: 'location_off' | 'far_from_town' | 'locating' | 'planning' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; options: RouteOptions };

/** Returns null until a route can start. The way to a safe space does not wait for a fresh fix. */
function findOrigin({ services, stores }: AppDependencies, params: RouteParams) {
  if (params.origin) return params.origin;
  const fix = selectFixNearTown(stores.position.getState(), services.town.config);
  if (!fix) return null;
  const isStale = isLocationStale(fix.recordedAt, services.serverClock.now());
  return isStale && !params.isSafeSpace ? null : fix;
}

/** Plans once for `params`, which must not change while the caller is mounted. */
export function useRouteOptions(params: RouteParams) {
  const context = useAppContext();
  const { services, stores } = context;
  const [origin, setOrigin] = useState<Coordinates | null>(() => findOrigin(context, params));
  const [result, setResult] = useState<RoutePlanning | null>(null);
  const isLocationOn = useAppStore('permissions', canLocate);
  const isFarFromTown = useIsFarFromTown();

  useEffect(() => {
    if (origin) return;
    return stores.position.subscribe(() => setOrigin(findOrigin(context, params)));
  }, [origin, context, params, stores]);

  const { destination, isSafeSpace = false } = params;
  useEffect(() => {
    if (!origin || result) return;
    let isCurrent = true;
    requestRouteOptions(services, stores, { origin, destination, isSafeSpace }).then(
      (options) => isCurrent && setResult({ status: 'ready', options }),
      (error: unknown) => {
        if (!isExpectedError(error)) logFailure('Planning a route')(error);
        if (isCurrent) setResult({ status: 'failed', error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [origin, result, destination, isSafeSpace, services, stores]);

  function retry() {
    setOrigin(findOrigin(context, params));
    setResult(null);
  }

  useEffect(() => {
    if (result?.status !== 'failed' || !isConnectionFailure(result.error)) return;
    return subscribeToResume(stores.deviceStatus, retry);
  });

  function getPlanning(): RoutePlanning {
    if (origin) return result ?? { status: 'planning' };
    if (!isLocationOn) return { status: 'location_off' };
    return { status: isFarFromTown ? 'far_from_town' : 'locating' };
  }

  return { planning: getPlanning(), retry };
}
