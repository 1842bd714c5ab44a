import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@domain/geometry/coordinates';
import { getGuidance } from '@domain/navigation/guidance';
import { isNearTown } from '@domain/navigation/town-proximity';
import type { RouteOffer, Walk, WalkState, WalkTarget } from '@domain/navigation/walk';
import { listCues } from '@domain/navigation/walk-cues';
import type { WalkEffect, WalkEvent } from '@domain/navigation/walk-events';
import { IDLE_WALK_STATE, reduceWalk } from '@domain/navigation/walk-reducer';
import { RefusalError } from '@domain/refusal';
import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { createStoredWalk, storedWalkSchema } from '@/storage/route/stored-walk';
import { runWhileSignedIn } from '@/stores/account/session-scope';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import { composePrompt } from '@/utils/format-guidance';
import { logFailure } from '@/utils/log-failure';

import { createCuePlayer } from './cue-player';
import { selectClosure } from './destination-closure';
import { createPlanUpdateQueue } from './plan-update-queue';
import { type PlanningStores, requestRouteOptions } from './route-options';
import type { RouteSettingsStore } from './route-settings-store';

interface WalkStoreState extends WalkState {
  /** The line of the route being followed, or null. */
  routePolyline: string | null;
  /** The latest cues as text, for a screen reader. */
  prompt: string | null;
  /** Starts to follow `offer.candidates[chosenIndex]`, in place of any current walk. */
  start(target: Omit<WalkTarget, 'priority'>, offer: RouteOffer, chosenIndex: number): void;
  cancel(): void;
  /** Ends the walk as arrived, on the walker's confirmation. */
  confirmArrival(): void;
  /** Moves past the next maneuver, for a walker whose phone has no position. */
  skipStep(): void;
  dismissArrival(): void;
}

export type WalkStore = StoreApi<WalkStoreState>;

const ROUTE_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Dispatches events to `reduceWalk` and runs its effects. It needs no mounted screen. */
export function createWalkStore(
  services: Services,
  stores: CoreStores & PlanningStores & { check: CheckStore; routeSettings: RouteSettingsStore },
): WalkStore {
  const { serverClock, town } = services;
  const storedWalk = createStoredWalk(services.device.storage);
  const planUpdates = createPlanUpdateQueue(services, stores);
  const cuePlayer = createCuePlayer(services, stores, () => {
    const { walk } = store.getState();
    return walk && composePrompt(listCues(walk), walk);
  });

  const store = createStore<WalkStoreState>(() => ({
    ...IDLE_WALK_STATE,
    routePolyline: null,
    prompt: null,
    start(target, offer, chosenIndex) {
      dispatch({ type: 'started', target, offer, chosenIndex });
      const { walk } = store.getState();
      if (walk) stores.check.getState().reportWalkStart(walk);
      checkRoute();
    },
    cancel: () => dispatch({ type: 'ended', outcome: 'cancelled' }),
    confirmArrival: () => dispatch({ type: 'ended', outcome: 'arrived' }),
    skipStep: () => dispatch({ type: 'step_skipped' }),
    dismissArrival: () => dispatch({ type: 'arrival_dismissed' }),
  }));

  /** A walk with no account is neither stored nor sent to the server. */
  const hasAccount = () => stores.session.getState().session !== null;

  function dispatch(event: WalkEvent) {
    const current = store.getState();
    const { state, effects } = reduceWalk(current, event, serverClock.now());
    const { walk, arrival } = state;
    if (walk !== current.walk || arrival !== current.arrival)
      store.setState({ walk, arrival, routePolyline: walk?.route.polyline ?? null });
    effects.forEach(runEffect);
  }

  function runEffect(effect: WalkEffect) {
    switch (effect.type) {
      case 'save_walk':
        if (!hasAccount()) return;
        // Parsing drops the fields of an active walk that are not stored.
        return storedWalk.save(storedWalkSchema.parse(effect)).catch(logFailure('storeWalk'));
      case 'remove_walk':
        return storedWalk.remove().catch(logFailure('removeWalk'));
      case 'update_plan':
        return planUpdates.enqueueUpdate(effect.planId, effect.update);
      case 'request_reroute':
        return requestReroute(effect.walk, effect.origin);
      case 'play_cues': {
        const prompt = composePrompt(effect.cues, effect.walk);
        store.setState({ prompt });
        return cuePlayer.playCues(effect.cues, prompt);
      }
      case 'stop_speech':
        return cuePlayer.stopSpeech();
      case 'report_end':
        return stores.check.getState().reportWalkEnd(effect.outcome);
    }
  }

  async function requestReroute(walk: Walk, origin: Coordinates) {
    let offer: RouteOffer | null = null;
    try {
      const source = hasAccount() ? 'server_or_saved_map' : 'saved_map';
      const request = { ...walk, origin, source } as const;
      const options = await requestRouteOptions(services, stores, request);
      offer = { ...options, plannedFrom: origin };
    } catch (error) {
      if (!(error instanceof RefusalError)) logFailure('requestReroute')(error);
    }
    dispatch({ type: 'reroute_settled', startedAt: walk.startedAt, offer });
  }

  function checkDestination() {
    const { walk } = store.getState();
    if (!walk?.isSafeSpace) return;
    const now = serverClock.now();
    const { remainingDurationS } = getGuidance(walk.route, walk.progress.offsetM);
    const arrivalAt = now + remainingDurationS * SECOND_MS;
    const timing = { now, arrivalAt, timeZone: town.config.timeZone };
    const closure = selectClosure(stores.features.getState(), walk.destination, timing);
    if (closure !== walk.closure) dispatch({ type: 'closure_changed', closure });
  }

  function checkRoute() {
    checkDestination();
    dispatch({ type: 'street_closures_checked', closures: stores.features.getState().closures });
  }

  stores.features.subscribe(checkRoute);
  stores.position.subscribe(({ fix }) => {
    // A walker far from town chose their start, and steps through the route with `skipStep`.
    const isUsable = fix && (!store.getState().walk || isNearTown(fix, town.config));
    if (isUsable) dispatch({ type: 'fix_received', fix });
    if (fix) stores.check.getState().reportFix(fix, store.getState().walk);
    checkRoute();
  });
  runWhileSignedIn(stores.session, () => {
    let isSignedIn = true;
    void storedWalk.load().then((stored) => {
      if (stored && isSignedIn) dispatch({ type: 'restored', ...stored });
    });
    // Fixes drive the check while the phone is locked, and this timer while there are none.
    const timer = setInterval(checkRoute, ROUTE_CHECK_INTERVAL_MS);
    return () => {
      isSignedIn = false;
      clearInterval(timer);
      dispatch({ type: 'signed_out' });
    };
  });
  return store;
}
