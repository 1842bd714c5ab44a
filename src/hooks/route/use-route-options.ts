import { useEffect, useMemo, useState } from 'react';

import { calculateDistanceM } from '@domain/geometry/coordinates';
import { isAtDestination, isEmptyRoute } from '@domain/navigation/route-origin';

import { useIsFarFromTown } from '@/hooks/map/use-is-far-from-town';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { subscribeToResume } from '@/stores/device-status-store';
import { canLocate } from '@/stores/permissions-store';
import {
  requestRouteOptions,
  type RouteOptions,
  type RouteRequest,
} from '@/stores/route/route-options';
import type { RouteParams } from '@/types/route-navigation';
import { isConnectionFailure } from '@/utils/connection-error';
import { isExpectedError } from '@/utils/format-error';
import { logFailure } from '@/utils/log-failure';

import { useRouteOrigin } from './use-route-origin';

export type RoutePlanning =
  | { status: 'location_off' | 'far_from_town' | 'locating' | 'planning' | 'at_destination' }
  /** No street leads nearer to the destination than the start is. */
  | { status: 'no_walk'; distanceM: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; options: RouteOptions };

/** What the walker has asked for on this screen. */
export interface PlanChoices {
  source: RouteRequest['source'];
  isThroughCentre: boolean;
  /** Overrides the step-free setting. */
  allowsSteps: boolean;
}

function classifyOptions(request: RouteRequest, options: RouteOptions): RoutePlanning {
  if (!options.candidates.some(isEmptyRoute)) return { status: 'ready', options };
  return { status: 'no_walk', distanceM: calculateDistanceM(request.origin, request.destination) };
}

/** Plans for `params`, and again whenever the start, the step-free setting or a choice changes. */
export function useRouteOptions(params: RouteParams, isThroughCentre = false) {
  const { services, stores } = useAppContext();
  const { destination, isSafeSpace = false } = params;
  const origin = useRouteOrigin(params);
  const [choices, setChoices] = useState<PlanChoices>({
    source: 'server',
    isThroughCentre,
    allowsSteps: false,
  });
  const [result, setResult] = useState<{ request: RouteRequest; planning: RoutePlanning }>();
  const prefersStepFree = useAppStore('routeSettings', (state) => state.isStepFree);
  const isLocationOn = useAppStore('permissions', canLocate);
  const isFarFromTown = useIsFarFromTown();
  const isStepFree = prefersStepFree && !choices.allowsSteps;

  const request = useMemo((): RouteRequest | null => {
    if (!origin || isAtDestination(origin, destination)) return null;
    const preferences = { isStepFree, isThroughCentre: choices.isThroughCentre };
    return { origin, destination, isSafeSpace, preferences, source: choices.source };
  }, [origin, destination, isSafeSpace, choices, isStepFree]);

  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    requestRouteOptions(services, stores, request).then(
      (options) => isCurrent && setResult({ request, planning: classifyOptions(request, options) }),
      (error: unknown) => {
        if (!isExpectedError(error)) logFailure('planRoute')(error);
        if (isCurrent) setResult({ request, planning: { status: 'failed', error } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [request, services, stores]);

  function getPlanning(): RoutePlanning {
    if (request) return result?.request === request ? result.planning : { status: 'planning' };
    if (origin) return { status: 'at_destination' };
    if (!isLocationOn) return { status: 'location_off' };
    return { status: isFarFromTown ? 'far_from_town' : 'locating' };
  }
  const planning = getPlanning();

  /** Plans again, also when `change` changes nothing. */
  function replan(change: Partial<PlanChoices> = {}) {
    setChoices((current) => ({ ...current, ...change }));
  }

  useEffect(() => {
    if (planning.status !== 'failed' || !isConnectionFailure(planning.error)) return;
    return subscribeToResume(stores.deviceStatus, replan);
  });

  return { planning, origin, request, isStepFree, replan };
}
