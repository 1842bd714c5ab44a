import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isLocationStale } from '@domain/location/ping-policy';
import { type RouteOrigin, shouldReplaceOrigin } from '@domain/navigation/route-origin';
import { roundPosition } from '@domain/navigation/safe-space-proximity';

import { type AppDependencies, useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { RouteParams } from '@/types/route-navigation';

function findOrigin(
  { services, stores }: AppDependencies,
  params: RouteParams,
): RouteOrigin | null {
  if (params.origin) return { ...params.origin, accuracyM: 0 };
  const fix = selectFixNearTown(stores.position.getState(), services.town.config);
  if (!fix) return null;
  // The way to a safe space waits for no fresh fix, and starts where its card measured from.
  if (params.isSafeSpace) return { ...roundPosition(fix), accuracyM: fix.accuracyM };
  return isLocationStale(fix.recordedAt, services.serverClock.now()) ? null : fix;
}

/** Returns where the route starts, or null until it can. It changes only when a new plan is needed. */
export function useRouteOrigin(params: RouteParams): RouteOrigin | null {
  const context = useAppContext();
  const [origin, setOrigin] = useState(() => findOrigin(context, params));
  const isForeground = useAppStore('deviceStatus', (state) => state.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (!isVisible) return;
    function updateOrigin() {
      const next = findOrigin(context, params);
      setOrigin((current) =>
        next && (!current || shouldReplaceOrigin(current, next, params.destination))
          ? next
          : current,
      );
    }
    updateOrigin();
    return context.stores.position.subscribe(updateOrigin);
  }, [context, isVisible, params]);
  return origin;
}
