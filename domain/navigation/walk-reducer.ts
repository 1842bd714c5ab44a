import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { decodePolyline, getPointAtOffset, sliceLine } from '../geometry/polyline';
import type { LocationFix } from '../schemas/location';
import type { StreetClosure } from '../schemas/street-closure';
import { findClosureOnLine, selectCurrentClosures } from '../streets/street-closures';
import { HOUR_MS, SECOND_MS } from '../time';
import { getGuidance, STEP_EXIT_DISTANCE_M } from './guidance';
import {
  advanceProgress,
  createRouteProgress,
  isWeakFix,
  moveToOffset,
  type RouteProgress,
} from './route-progress';
import {
  type ActiveWalk,
  type Arrival,
  findCandidateIndex,
  getRoutePriority,
  type RouteOffer,
  type Walk,
  type WalkState,
} from './walk';
import { listCues, listNewCues, type WalkCue } from './walk-cues';
import type { PlanUpdate, WalkEffect, WalkEvent, WalkOutcome } from './walk-events';

export interface WalkTransition {
  state: WalkState;
  effects: WalkEffect[];
}

export const IDLE_WALK_STATE: WalkState = { walk: null, arrival: null };

const REROUTE_INTERVAL_MS = 15 * SECOND_MS;
/** A request that has not settled by then was suspended with the app, and is made again. */
const REROUTE_TIMEOUT_MS = 30 * SECOND_MS;
/** The notice of a changed route lasts for this much of the new one. */
const DIVERSION_NOTICE_M = 100;
const SAVE_INTERVAL_M = 25;
/** A stored walk with no progress for this long was abandoned, and is not resumed. */
const RESUME_TIMEOUT_MS = 2 * HOUR_MS;
/** A position this far from the arrival position dismisses the arrival. */
const DEPARTURE_DISTANCE_M = 100;

function buildPlanEffects(planId: string | null, update: PlanUpdate): WalkEffect[] {
  return planId ? [{ type: 'update_plan', planId, update }] : [];
}

function buildCueEffects(walk: Walk, cues: WalkCue[]): WalkEffect[] {
  return cues.length > 0 ? [{ type: 'play_cues', cues, walk }] : [];
}

function activateWalk(walk: Walk, progress: RouteProgress): ActiveWalk {
  const line = decodePolyline(walk.route.polyline);
  const initialState = { isRerouting: false, nextRerouteAt: 0, closure: null, diversion: null };
  return { ...initialState, ...walk, line, progress, savedOffsetM: progress.offsetM };
}

/** Follows `offer.candidates[chosenIndex]`, in place of the route of `previous`. */
function followRoute(
  previous: Walk | null,
  trip: Omit<Walk, 'planId' | 'route'>,
  { planId, candidates, plannedFrom }: RouteOffer,
  chosenIndex: number,
  now: number,
): WalkTransition {
  const route = candidates[chosenIndex];
  if (!route) throw new RangeError(`chosenIndex ${chosenIndex} is not a candidate's index`);
  const [start] = decodePolyline(route.polyline);
  const originDistanceM = plannedFrom && start ? calculateDistanceM(plannedFrom, start) : null;
  const progress = createRouteProgress(now, originDistanceM);
  const walk = activateWalk({ ...trip, planId, route }, progress);
  return {
    state: { walk, arrival: null },
    effects: [
      ...buildPlanEffects(previous?.planId ?? null, { state: 'cancelled' }),
      // Each plan of a rerouted walk has the walk's `startedAt`, so that it is counted once.
      ...buildPlanEffects(planId, { state: 'active', chosenIndex, startedAt: trip.startedAt }),
      { type: 'save_walk', walk, progress },
      ...buildCueEffects(walk, listCues({ ...walk, closure: null })),
    ],
  };
}

function restoreWalk(stored: Walk, progress: RouteProgress, now: number): WalkTransition {
  if (now - progress.matchedAt >= RESUME_TIMEOUT_MS) {
    const planEffects = buildPlanEffects(stored.planId, { state: 'cancelled' });
    return { state: IDLE_WALK_STATE, effects: [...planEffects, { type: 'remove_walk' }] };
  }
  const walk = activateWalk(stored, progress);
  return { state: { walk, arrival: null }, effects: buildCueEffects(walk, listCues(walk)) };
}

function endWalk(
  walk: ActiveWalk,
  outcome: WalkOutcome,
  position: Coordinates | null,
  now: number,
): WalkTransition {
  const { destination, isSafeSpace, planId } = walk;
  const hasArrived = outcome === 'arrived';
  const arrival = hasArrived ? { destination, isSafeSpace, arrivedAt: now, position } : null;
  return {
    state: { walk: null, arrival },
    effects: [
      ...buildPlanEffects(planId, { state: outcome }),
      { type: 'remove_walk' },
      { type: 'stop_speech' },
      ...buildCueEffects(walk, hasArrived ? [{ kind: 'arrived' }] : []),
      { type: 'report_end', outcome },
    ],
  };
}

/** Moves from `previous` to `next` on one route, with the cues and the save that the change needs. */
function updateWalk(previous: ActiveWalk, next: ActiveWalk, effects: WalkEffect[] = []) {
  const { progress } = next;
  const shouldSave = Math.abs(progress.offsetM - next.savedOffsetM) >= SAVE_INTERVAL_M;
  const walk = shouldSave ? { ...next, savedOffsetM: progress.offsetM } : next;
  const saveEffects: WalkEffect[] = shouldSave ? [{ type: 'save_walk', walk, progress }] : [];
  return {
    state: { walk, arrival: null },
    effects: [...effects, ...saveEffects, ...buildCueEffects(walk, listNewCues(previous, walk))],
  };
}

function startReroute(previous: ActiveWalk, next: ActiveWalk, origin: Coordinates, now: number) {
  const rerouting = { ...next, isRerouting: true, nextRerouteAt: now + REROUTE_TIMEOUT_MS };
  return updateWalk(previous, rerouting, [{ type: 'request_reroute', walk: previous, origin }]);
}

function followFix(walk: ActiveWalk, fix: LocationFix, now: number): WalkTransition {
  const progress = advanceProgress(walk, walk.progress, fix, now);
  if (progress.status === 'arrived') return endWalk(walk, 'arrived', fix, now);
  if (progress.status !== 'off_route' || now < walk.nextRerouteAt)
    return updateWalk(walk, { ...walk, progress });
  return startReroute(walk, { ...walk, progress }, fix, now);
}

function checkStreetClosures(
  walk: ActiveWalk,
  closures: readonly StreetClosure[],
  now: number,
): WalkTransition | null {
  const { line, progress, diversion } = walk;
  const currentClosures = selectCurrentClosures(closures, now);
  const streetClosure =
    currentClosures.length > 0 &&
    findClosureOnLine(sliceLine(line, progress.offsetM), currentClosures);
  if (!streetClosure) {
    const isUnchanged =
      !diversion || (diversion.isAvoided && progress.offsetM < DIVERSION_NOTICE_M);
    return isUnchanged ? null : updateWalk(walk, { ...walk, diversion: null });
  }
  const blocked = { ...walk, diversion: { streetClosure, isAvoided: false } };
  // Off the route, a reroute starts from the next fix instead.
  if (progress.status === 'off_route' || now < walk.nextRerouteAt) return updateWalk(walk, blocked);
  return startReroute(walk, blocked, getPointAtOffset(line, progress.offsetM), now);
}

function skipStep(walk: ActiveWalk, now: number): WalkTransition {
  const { step } = getGuidance(walk.route, walk.progress.offsetM);
  const progress = moveToOffset(walk, step.offsetM + STEP_EXIT_DISTANCE_M, now);
  if (progress.status === 'arrived') return endWalk(walk, 'arrived', null, now);
  return updateWalk(walk, { ...walk, progress }, [{ type: 'stop_speech' }]);
}

function settleReroute(walk: ActiveWalk, offer: RouteOffer | null, now: number): WalkTransition {
  const settled = { ...walk, isRerouting: false, nextRerouteAt: now + REROUTE_INTERVAL_MS };
  const diversion =
    walk.diversion?.isAvoided === false ? { ...walk.diversion, isAvoided: true } : null;
  // The walker may have returned to the line, or the street reopened, while the request was in flight.
  if (!offer || (walk.progress.status !== 'off_route' && !diversion))
    return updateWalk(walk, settled);
  const chosenIndex = findCandidateIndex(offer.candidates, walk.priority);
  const trip = { ...settled, diversion };
  return followRoute(walk, trip, offer, chosenIndex, now);
}

function trackArrival(arrival: Arrival, fix: LocationFix): Arrival | null {
  if (!arrival.position) return { ...arrival, position: fix };
  return calculateDistanceM(arrival.position, fix) > DEPARTURE_DISTANCE_M ? null : arrival;
}

/** Returns the state after `event` at server time `now`, and the effects for the store to run. */
export function reduceWalk(state: WalkState, event: WalkEvent, now: number): WalkTransition {
  const { walk, arrival } = state;
  const unchanged = { state, effects: [] };
  switch (event.type) {
    case 'started': {
      const { target, offer, chosenIndex } = event;
      const priority = getRoutePriority(offer.candidates, chosenIndex);
      return followRoute(walk, { ...target, priority, startedAt: now }, offer, chosenIndex, now);
    }
    case 'restored':
      return walk || arrival ? unchanged : restoreWalk(event.walk, event.progress, now);
    case 'fix_received':
      if (isWeakFix(event.fix, now)) return unchanged;
      if (walk) return followFix(walk, event.fix, now);
      if (!arrival) return unchanged;
      return { state: { walk, arrival: trackArrival(arrival, event.fix) }, effects: [] };
    case 'step_skipped':
      return walk ? skipStep(walk, now) : unchanged;
    case 'reroute_settled':
      return walk?.startedAt === event.startedAt
        ? settleReroute(walk, event.offer, now)
        : unchanged;
    case 'closure_changed':
      return walk ? updateWalk(walk, { ...walk, closure: event.closure }) : unchanged;
    case 'street_closures_checked':
      return (walk && checkStreetClosures(walk, event.closures, now)) ?? unchanged;
    case 'ended':
      return walk ? endWalk(walk, event.outcome, null, now) : unchanged;
    case 'arrival_dismissed':
      return { state: { walk, arrival: null }, effects: [] };
    case 'signed_out':
      return { state: IDLE_WALK_STATE, effects: [{ type: 'stop_speech' }] };
  }
}
