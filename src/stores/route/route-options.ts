import type { Coordinates } from '@domain/geometry/coordinates';
import { planShortestRoute } from '@domain/routing/shortest-route';
import type { Destination, RouteCandidate, RoutePlan } from '@domain/schemas/route';
import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';

import type { DeviceStatusStore } from '@/stores/device-status-store';
import type { SosStore } from '@/stores/sos/sos-store';
import { ConnectionError, isConnectionFailure } from '@/utils/connection-error';

export interface RouteRequest {
  origin: Coordinates;
  destination: Destination;
  isSafeSpace: boolean;
}

export interface RouteOptions {
  /** Null when the phone planned the route itself. */
  planId: string | null;
  /** Safest first. */
  candidates: RouteCandidate[];
  unscoredReason: RoutePlan['unscoredReason'] | 'offline' | 'sos';
}

const PLAN_TIMEOUT_MS = 20 * SECOND_MS;
/** Short, because the phone can find the way to a safe space without the server. */
const SAFE_SPACE_PLAN_TIMEOUT_MS = 5 * SECOND_MS;

/** Rejects with a RefusalError when there is no route, and with a ConnectionError otherwise. */
export async function requestRouteOptions(
  { routeProvider, town }: Services,
  stores: { deviceStatus: DeviceStatusStore; sos: SosStore },
  { origin, destination, isSafeSpace }: RouteRequest,
): Promise<RouteOptions> {
  function planOnPhone(unscoredReason: 'offline' | 'sos'): RouteOptions {
    const route = planShortestRoute(town.getStreetGraph(), origin, destination);
    return { planId: null, candidates: [route], unscoredReason };
  }

  if (isSafeSpace && stores.sos.getState().isInProgress) return planOnPhone('sos');
  try {
    if (!stores.deviceStatus.getState().isOnline) throw new ConnectionError('The phone is offline');
    const timeoutMs = isSafeSpace ? SAFE_SPACE_PLAN_TIMEOUT_MS : PLAN_TIMEOUT_MS;
    const plan = await routeProvider.planRoute(origin, destination, timeoutMs);
    return { planId: plan.id, candidates: plan.candidates, unscoredReason: plan.unscoredReason };
  } catch (error) {
    if (isSafeSpace && isConnectionFailure(error)) return planOnPhone('offline');
    throw error;
  }
}
