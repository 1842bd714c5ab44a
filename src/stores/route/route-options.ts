import type { Coordinates } from '@domain/geometry/coordinates';
import { runAllSteps, runStepsAsync, type Steps } from '@domain/incremental-task';
import type { WalkTarget } from '@domain/navigation/walk';
import { RefusalError } from '@domain/refusal';
import { createTownPlanner, type TownPlanner } from '@domain/routing/town-planner';
import type { RouteCandidate, RoutePlan } from '@domain/schemas/route';
import { SECOND_MS } from '@domain/time';
import type { Town } from '@domain/town/town';

import type { Services } from '@/services/create-services';
import type { DeviceStatusStore } from '@/stores/device-status-store';
import type { FeaturesStore } from '@/stores/map/features-store';
import type { SosStore } from '@/stores/sos/sos-store';
import { ConnectionError, isConnectionFailure } from '@/utils/connection-error';

export interface RouteRequest extends Omit<WalkTarget, 'priority'> {
  origin: Coordinates;
  /** Whatever the source, the phone finds the way to a safe space when the server cannot. */
  source: 'server' | 'saved_map' | 'server_or_saved_map';
}

export interface RouteOptions {
  /** Null when the phone planned the routes itself. */
  planId: string | null;
  /** Safest first. */
  candidates: RouteCandidate[];
  unscoredReason: RoutePlan['unscoredReason'] | 'offline' | 'sos';
  canPlanThroughCentre: boolean;
}

export interface PlanningStores {
  deviceStatus: DeviceStatusStore;
  features: FeaturesStore;
  sos: SosStore;
}

const PLAN_TIMEOUT_MS = 20 * SECOND_MS;
/** For a request that the phone plans itself if the server fails. */
const SHORT_PLAN_TIMEOUT_MS = 5 * SECOND_MS;

/** A planner keeps its scored streets, which makes a reroute several times faster. */
const plannerByTown = new WeakMap<Town, TownPlanner>();

function getPlanner(town: Town): TownPlanner {
  const planner = plannerByTown.get(town) ?? createTownPlanner(town);
  plannerByTown.set(town, planner);
  return planner;
}

/** Returns whether `error` is unrelated to the route, so that planning on the phone may succeed. */
export function isServerUnavailable(error: unknown): boolean {
  return error instanceof RefusalError
    ? error.reason === 'route_limit_reached'
    : isConnectionFailure(error);
}

async function planOnServer(
  { routeProvider }: Services,
  { deviceStatus }: PlanningStores,
  { origin: { lat, lon }, destination, preferences }: RouteRequest,
  timeoutMs: number,
): Promise<RouteOptions> {
  if (!deviceStatus.getState().isOnline) throw new ConnectionError('The phone is offline');
  const request = { origin: { lat, lon }, destination, preferences };
  const plan = await routeProvider.planRoute(request, timeoutMs);
  const { id, candidates, unscoredReason, canPlanThroughCentre } = plan;
  return { planId: id, candidates, unscoredReason, canPlanThroughCentre };
}

function* planFromSavedMap(
  { serverClock, town }: Services,
  { features }: PlanningStores,
  request: RouteRequest,
): Steps<RouteOptions> {
  const planner = getPlanner(town);
  const routes = yield* planner.planRoutesInSteps(features.getState(), request, serverClock.now());
  // A phone with no saved features cannot tell whether the partnership has mapped any.
  const unscoredReason =
    routes.unscoredReason === 'no_boundary' ? 'offline' : routes.unscoredReason;
  return { ...routes, planId: null, unscoredReason };
}

/** Plans in short steps, between which the SOS button responds. */
async function planOnPhone(services: Services, stores: PlanningStores, request: RouteRequest) {
  const steps = planFromSavedMap(services, stores, request);
  // In the background there are no touches to handle, and Android suspends timers.
  if (!stores.deviceStatus.getState().isForeground) return runAllSteps(steps);
  await services.town.loadStreetGraph();
  return runStepsAsync(steps);
}

function planShortestOnPhone(
  { serverClock, town }: Services,
  { features }: PlanningStores,
  request: RouteRequest,
  unscoredReason: 'offline' | 'sos',
): RouteOptions {
  const { closures } = features.getState();
  const route = getPlanner(town).planShortestRoute(request, serverClock.now(), closures);
  return { planId: null, candidates: [route], unscoredReason, canPlanThroughCentre: false };
}

/** Rejects with a RefusalError when there is no route, and with a ConnectionError otherwise. */
export async function requestRouteOptions(
  services: Services,
  stores: PlanningStores,
  request: RouteRequest,
): Promise<RouteOptions> {
  const { isSafeSpace, source } = request;
  if (isSafeSpace && stores.sos.getState().isInProgress)
    return planShortestOnPhone(services, stores, request, 'sos');
  if (source === 'saved_map') return planOnPhone(services, stores, request);
  if (source === 'server' && !isSafeSpace)
    return planOnServer(services, stores, request, PLAN_TIMEOUT_MS);

  try {
    return await planOnServer(services, stores, request, SHORT_PLAN_TIMEOUT_MS);
  } catch (error) {
    if (!isServerUnavailable(error)) throw error;
    return source === 'server'
      ? planShortestOnPhone(services, stores, request, 'offline')
      : planOnPhone(services, stores, request);
  }
}
