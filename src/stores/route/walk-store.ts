import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@domain/geometry/coordinates';
import { decodePolyline } from '@domain/geometry/polyline';
import { getGuidance, STEP_EXIT_DISTANCE_M } from '@domain/navigation/guidance';
import {
  advanceProgress,
  createRouteProgress,
  moveToOffset,
  type RouteProgress,
} from '@domain/navigation/route-progress';
import { isNearTown } from '@domain/navigation/town-proximity';
import { RefusalError } from '@domain/refusal';
import type { LocationFix } from '@domain/schemas/location';
import { HOUR_MS, SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { createStoredWalk, type Walk } from '@/storage/route/stored-walk';
import { runWhileSignedIn } from '@/stores/account/session-scope';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import type { SosStore } from '@/stores/sos/sos-store';
import { logFailure } from '@/utils/log-failure';

import { requestRouteOptions, type RouteOptions } from './route-options';

type WalkTarget = Pick<Walk, 'destination' | 'isSafeSpace'>;

export interface Arrival {
  destination: Walk['destination'];
  arrivedAt: number;
}

export interface WalkState {
  walk: Walk | null;
  /** The line of the route being followed, or null. */
  routePolyline: string | null;
  /** `routePolyline` decoded, or empty. */
  line: readonly Coordinates[];
  /** Progress along `line`. It is meaningful only while there is a walk. */
  progress: RouteProgress;
  isRerouting: boolean;
  /** The walk that has just reached its destination, until it is dismissed. */
  arrival: Arrival | null;
  /** Starts to follow `options.candidates[chosenIndex]`, in place of any current walk. */
  start(target: WalkTarget, options: RouteOptions, chosenIndex: number): void;
  cancel(): void;
  /** Moves past the next maneuver, for a walker whose phone has no position. */
  skipStep(): void;
  dismissArrival(): void;
}

export type WalkStore = StoreApi<WalkState>;

const REROUTE_INTERVAL_MS = 15 * SECOND_MS;
const SAVE_INTERVAL_M = 25;
/** A stored walk with no progress for this long was abandoned, and is not resumed. */
const RESUME_TIMEOUT_MS = 2 * HOUR_MS;

const NO_WALK = { walk: null, routePolyline: null, line: [], isRerouting: false };

export function createWalkStore(
  services: Services,
  stores: CoreStores & { check: CheckStore; sos: SosStore },
): WalkStore {
  const { routeProvider, serverClock } = services;
  const storedWalk = createStoredWalk(services.device.storage);
  let savedOffsetM = 0;
  let nextRerouteAt = 0;

  const store = createStore<WalkState>((set, get) => ({
    ...NO_WALK,
    progress: createRouteProgress(0),
    arrival: null,
    start(target, options, chosenIndex) {
      nextRerouteAt = 0;
      followOption({ ...target, startedAt: serverClock.now() }, options, chosenIndex);
    },
    cancel: () => finishWalk('cancelled'),
    skipStep() {
      const { walk, line, progress } = get();
      if (!walk) return;
      const { step } = getGuidance(walk.route, progress.offsetM);
      setProgress(walk, moveToOffset(line, step.offsetM + STEP_EXIT_DISTANCE_M, serverClock.now()));
    },
    dismissArrival: () => set({ arrival: null }),
  }));

  function saveWalk(walk: Walk, progress: RouteProgress) {
    savedOffsetM = progress.offsetM;
    storedWalk.save({ walk, progress }).catch(logFailure('Saving the walk'));
  }

  function endPlan({ planId }: Walk, state: 'arrived' | 'cancelled') {
    if (planId) routeProvider.endPlan(planId, state).catch(logFailure('Ending the route plan'));
  }

  function setWalk(walk: Walk, progress: RouteProgress) {
    const routePolyline = walk.route.polyline;
    const line = decodePolyline(routePolyline);
    store.setState({ walk, routePolyline, line, progress, isRerouting: false, arrival: null });
    saveWalk(walk, progress);
  }

  function followOption(
    { destination, isSafeSpace, startedAt }: WalkTarget & Pick<Walk, 'startedAt'>,
    { planId, candidates }: RouteOptions,
    chosenIndex: number,
  ) {
    const route = candidates[chosenIndex];
    if (!route) throw new RangeError(`chosenIndex ${chosenIndex} is not a candidate's index`);
    const now = serverClock.now();
    const previousWalk = store.getState().walk;
    if (previousWalk) endPlan(previousWalk, 'cancelled');
    if (planId) {
      routeProvider
        .startPlan(planId, chosenIndex, now)
        .catch(logFailure('Starting the route plan'));
    }
    setWalk({ destination, isSafeSpace, planId, route, startedAt }, createRouteProgress(now));
  }

  function finishWalk(state: 'arrived' | 'cancelled') {
    const { walk } = store.getState();
    if (!walk) return;
    const arrival = { destination: walk.destination, arrivedAt: serverClock.now() };
    store.setState({ ...NO_WALK, arrival: state === 'arrived' ? arrival : null });
    endPlan(walk, state);
    storedWalk.remove().catch(logFailure('Removing the walk'));
    stores.check.getState().promptForArrival();
  }

  function setProgress(walk: Walk, progress: RouteProgress) {
    if (progress.status === 'arrived') return finishWalk('arrived');
    store.setState({ progress });
    if (Math.abs(progress.offsetM - savedOffsetM) >= SAVE_INTERVAL_M) saveWalk(walk, progress);
  }

  async function rerouteWalk(walk: Walk, origin: Coordinates) {
    store.setState({ isRerouting: true });
    const options = await requestRouteOptions(services, stores, { ...walk, origin }).catch(
      (error: unknown) => {
        if (!(error instanceof RefusalError)) logFailure('Rerouting')(error);
        return null;
      },
    );
    nextRerouteAt = serverClock.now() + REROUTE_INTERVAL_MS;
    const current = store.getState();
    if (current.walk !== walk) return;
    // The walker may have returned to the line while the request was in flight.
    if (options && current.progress.status === 'off_route') followOption(walk, options, 0);
    else store.setState({ isRerouting: false });
  }

  function handleFix(fix: LocationFix) {
    const { walk, line, progress, isRerouting } = store.getState();
    // A walker far from town chose their start, and steps through the route with `skipStep`.
    if (!walk || !isNearTown(fix, services.town.config)) return;
    const now = serverClock.now();
    const nextProgress = advanceProgress(line, progress, fix, now);
    if (nextProgress === progress) return;
    setProgress(walk, nextProgress);
    const canReroute = !isRerouting && now >= nextRerouteAt;
    if (nextProgress.status === 'off_route' && canReroute) void rerouteWalk(walk, fix);
  }

  async function restoreWalk() {
    const stored = await storedWalk.load();
    if (!stored || store.getState().walk || !stores.session.getState().session) return;
    if (serverClock.now() - stored.progress.matchedAt < RESUME_TIMEOUT_MS) {
      return setWalk(stored.walk, stored.progress);
    }
    endPlan(stored.walk, 'cancelled');
    await storedWalk.remove();
  }

  stores.position.subscribe(({ fix }) => fix && handleFix(fix));
  runWhileSignedIn(stores.session, () => {
    restoreWalk().catch(logFailure('Restoring the walk'));
    return () => store.setState({ ...NO_WALK, arrival: null });
  });
  return store;
}
