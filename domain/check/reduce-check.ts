import { isWeakFix } from '../navigation/route-progress';
import type { ActiveWalk } from '../navigation/walk';
import { type SecurityCheck } from '../schemas/check';
import type { LocationFix } from '../schemas/location';
import { selectNewerCheck } from './check-progress';
import {
  type CheckAction,
  type CheckCommand,
  type CheckEffect,
  type EventTime,
  INITIAL_CHECK_STATE,
  type PhoneCheckEvent,
  type PhoneCheckState,
} from './phone-check';
import {
  attachWalk,
  type MonitoredWalk,
  observeFix,
  reconcileMonitor,
  resumeWalk,
  type WalkMonitor,
} from './walk-monitor';

interface CheckTransition {
  state: PhoneCheckState;
  effects: CheckEffect[];
}

export function reduceCheck(state: PhoneCheckState, event: PhoneCheckEvent): CheckTransition {
  const { monitor } = state;
  const createTransition = (changes: Partial<PhoneCheckState>, ...effects: CheckEffect[]) => ({
    state: { ...state, ...changes },
    effects,
  });

  switch (event.type) {
    case 'restored':
      return restoreCheck(state, event.check, event.monitor);
    case 'check_received':
      return receiveCheck(state, event.check);
    case 'response_received':
      return receiveCheck({ ...state, lateCommandSosId: event.check.sosId }, event.check);
    case 'start_requested':
      return createTransition({ isStarting: true });
    case 'start_settled':
      return createTransition({ isStarting: false });
    case 'start_unconfirmed': {
      // The request may have arrived, and a check that the walker cannot see would expire.
      const command = { id: event.checkId, action: 'cancel' } as const;
      return createTransition({}, { type: 'enqueue_command', command });
    }
    case 'command_submitted':
      return submitCommand(state, event.action, event.commandId, event);
    case 'walk_expected':
      return createTransition({ nextWalkNote: monitor ? event.note : null });
    case 'walk_started':
      return startWalk(state, event.walk, event);
    case 'fix_received':
      return receiveFix(state, event.fix, event.walk, event);
    case 'walk_ended': {
      if (!monitor?.walk) return createTransition({});
      const changes = event.outcome === 'arrived' ? { hasArrived: true } : null;
      return updateWalk({ ...state, isArrivalPromptOpen: true }, changes);
    }
    case 'arrival_prompt_closed':
      return updateWalk({ ...state, isArrivalPromptOpen: false }, { stayStart: null });
    case 'outcome_dismissed':
      return createTransition({ outcome: null });
    case 'signed_out':
      return createTransition(INITIAL_CHECK_STATE, { type: 'clear_queue' });
  }
}

function receiveCheck(state: PhoneCheckState, check: SecurityCheck): CheckTransition {
  if (selectNewerCheck(state.latestCheck, check) === state.latestCheck) {
    return { state, effects: [] };
  }
  const next = { ...state, latestCheck: check, monitor: reconcileMonitor(state.monitor, check) };
  if (check.state === 'running') next.outcome = null;
  else if (check.id === state.latestCheck?.id) next.outcome = check.state;
  next.isArrivalPromptOpen &&= check.state === 'running';
  const effects: CheckEffect[] = [{ type: 'store_check', check }];
  if (state.isRestored && state.monitor)
    effects.push({ type: 'store_monitor', monitor: next.monitor });
  return { state: next, effects };
}

function createMoveEffect({ checkId, move }: WalkMonitor): CheckEffect {
  const command = { id: `move-${checkId}`, action: 'move', checkId, move } as const;
  return { type: 'enqueue_command', command };
}

function restoreCheck(
  state: PhoneCheckState,
  check: SecurityCheck | null,
  storedMonitor: WalkMonitor | null,
): CheckTransition {
  const { state: next, effects } = check ? receiveCheck(state, check) : { state, effects: [] };
  const monitor = reconcileMonitor(storedMonitor, next.latestCheck);
  // The process may have ended between storing the monitor and storing its move.
  const isUnacknowledged =
    monitor && monitor.move.sequence > (next.latestCheck?.walkDeadline?.sequence ?? 0);
  return {
    state: { ...next, isRestored: true, monitor },
    effects: isUnacknowledged ? [...effects, createMoveEffect(monitor)] : effects,
  };
}

/** Stores `monitor`, and sends its move if that is new. */
function setMonitor(
  state: PhoneCheckState,
  monitor: WalkMonitor,
  time: EventTime,
): CheckTransition {
  const effects: CheckEffect[] = [{ type: 'store_monitor', monitor }];
  if (monitor.move === state.monitor?.move) return { state: { ...state, monitor }, effects };
  const submittedAt = state.monitor?.move.promptDueAt ? time.deviceNow : state.submittedAt;
  return {
    state: { ...state, monitor, submittedAt },
    effects: [...effects, createMoveEffect(monitor)],
  };
}

/** With null for `changes`, the check stops following the walk and keeps its deadline. */
function updateWalk(
  state: PhoneCheckState,
  changes: Partial<MonitoredWalk> | null,
): CheckTransition {
  if (!state.monitor?.walk) return { state, effects: [] };
  const monitor = { ...state.monitor, walk: changes && { ...state.monitor.walk, ...changes } };
  return { state: { ...state, monitor }, effects: [{ type: 'store_monitor', monitor }] };
}

function submitCommand(
  state: PhoneCheckState,
  action: CheckAction,
  extensionId: string,
  time: EventTime,
): CheckTransition {
  if (state.latestCheck?.state !== 'running') return { state, effects: [] };
  const { id } = state.latestCheck;
  const next = { ...state, submittedAt: time.deviceNow, isArrivalPromptOpen: false };
  switch (action) {
    case 'resume':
      if (!next.monitor) return { state, effects: [] };
      return setMonitor(next, resumeWalk(next.monitor, time.serverNow), time);
    case 'extend': {
      const command = { id, action, extensionId };
      return { state: next, effects: [{ type: 'enqueue_command', command }] };
    }
    default:
      return endCheck(next, { id, action });
  }
}

function endCheck(state: PhoneCheckState, command: CheckCommand): CheckTransition {
  const { state: next, effects } = updateWalk(state, null);
  return { state: next, effects: [{ type: 'enqueue_command', command }, ...effects] };
}

function startWalk(state: PhoneCheckState, walk: ActiveWalk, time: EventTime): CheckTransition {
  const { monitor, nextWalkNote } = state;
  const { startedAt, destination, route } = walk;
  if (!monitor) return { state, effects: [] };
  const next = { ...state, nextWalkNote: null, isArrivalPromptOpen: false };
  if (nextWalkNote === null) return updateWalk(next, null);
  const trip = { startedAt, destination, remainingDistanceM: route.distanceM + route.shortfallM };
  return setMonitor(next, attachWalk(monitor, trip, nextWalkNote, time.serverNow), time);
}

function receiveFix(
  state: PhoneCheckState,
  fix: LocationFix,
  walk: ActiveWalk | null,
  time: EventTime,
): CheckTransition {
  if (!state.monitor?.walk || isWeakFix(fix, time.serverNow)) return { state, effects: [] };
  const route =
    walk?.startedAt === state.monitor.walk.startedAt
      ? { lengthM: walk.route.distanceM, offsetM: walk.progress.offsetM }
      : null;
  const { monitor, hasStayed } = observeFix(state.monitor, fix, route, time.serverNow);
  if (hasStayed) {
    const next = { ...state, submittedAt: time.deviceNow, isArrivalPromptOpen: false };
    return endCheck(next, { id: monitor.checkId, action: 'confirm' });
  }
  const isSampleComplete = monitor.walk?.progress.pendingFixes.length === 0;
  return isSampleComplete
    ? setMonitor(state, monitor, time)
    : { state: { ...state, monitor }, effects: [] };
}
