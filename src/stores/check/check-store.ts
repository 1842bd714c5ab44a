import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CheckContext, type CheckStatus, getCheckStatus } from '@domain/check/check-status';
import {
  type CheckAction,
  type CheckCommand,
  type CheckEffect,
  INITIAL_CHECK_STATE,
  type PhoneCheckEvent,
  type PhoneCheckState,
} from '@domain/check/phone-check';
import { reduceCheck } from '@domain/check/reduce-check';
import type { ActiveWalk } from '@domain/navigation/walk';
import type { WalkOutcome } from '@domain/navigation/walk-events';
import { RefusalError } from '@domain/refusal';
import type { CallableInput } from '@domain/schemas/callables';
import type { LocationFix } from '@domain/schemas/location';
import { SECOND_MS } from '@domain/time';

import { sendCheckCommand } from '@/services/check/send-check-command';
import { createCommandQueue } from '@/services/command-queue';
import type { Services } from '@/services/create-services';
import {
  createCheckCache,
  createStoredCheckCommands,
  createStoredWalkMonitor,
} from '@/storage/check/check-storage';
import {
  canSendCommands,
  runWhileAuthenticated,
  runWhileSignedIn,
} from '@/stores/account/session-scope';
import { selectIsAccountDeleted, selectIsExpired } from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import type { SosStore } from '@/stores/sos/sos-store';
import { ConnectionError, isConnectionFailure } from '@/utils/connection-error';
import { reportFailure } from '@/utils/log-failure';

type StartRequest = Omit<CallableInput<'startCheck'>, 'checkId' | 'deviceId'>;

export interface CheckState extends PhoneCheckState, CheckStatus {
  /** True while the Check tab is in view, where a prompt would repeat it. */
  isTabFocused: boolean;
  /** Resolves to false when another check was already running. It is never queued. */
  start(request: StartRequest): Promise<boolean>;
  submitCommand(action: CheckAction): void;
  dismissOutcome(): void;
  /** The next walk that starts takes the running arrival check, with `note` for the contacts. */
  expectWalk(note: string): void;
  reportWalkStart(walk: ActiveWalk): void;
  /** `walk` has already followed `fix`. It is null after the arrival. */
  reportFix(fix: LocationFix, walk: ActiveWalk | null): void;
  reportWalkEnd(outcome: WalkOutcome): void;
  closeArrivalPrompt(): void;
  setTabFocused(isTabFocused: boolean): void;
  /** Attempts what is queued. The background task calls it, because timers stop there. */
  flush(): Promise<void>;
}

export type CheckStore = StoreApi<CheckState>;

export function createCheckStore(
  services: Services,
  stores: CoreStores & { sos: SosStore },
): CheckStore {
  const { device, functions, serverClock } = services;
  const cache = createCheckCache(device.storage);
  const storedMonitor = createStoredWalkMonitor(device.storage);
  let state = INITIAL_CHECK_STATE;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  const queue = createCommandQueue({
    name: 'Check',
    clock: device.clock,
    storedCommands: createStoredCheckCommands(device.storage),
    canSend,
    // The response to a command that has since been replaced still reports the check.
    async send(command: CheckCommand, signal) {
      const { check } = await sendCheckCommand(functions, command, signal);
      const type = command.action === 'move' ? 'check_received' : 'response_received';
      if (check.userId === getUserId()) dispatch({ type, check });
    },
    onAcknowledged: publishStatus,
    onRefused: publishStatus,
  });

  const store: CheckStore = createStore<CheckState>((set) => ({
    ...state,
    ...getCheckStatus(state, getContext()),
    isTabFocused: false,
    start: startCheck,
    submitCommand: (action) =>
      dispatch({ type: 'command_submitted', action, commandId: device.createId(), ...getTime() }),
    dismissOutcome: () => dispatch({ type: 'outcome_dismissed' }),
    expectWalk: (note) => dispatch({ type: 'walk_expected', note }),
    reportWalkStart: (walk) => dispatch({ type: 'walk_started', walk, ...getTime() }),
    reportFix(fix, walk) {
      // A walker in an SOS may be hiding, and must not be asked why they have stopped.
      if (state.monitor && !stores.sos.getState().isInProgress)
        dispatch({ type: 'fix_received', fix, walk, ...getTime() });
    },
    reportWalkEnd: (outcome) => dispatch({ type: 'walk_ended', outcome }),
    closeArrivalPrompt: () => dispatch({ type: 'arrival_prompt_closed' }),
    setTabFocused: (isTabFocused) => set({ isTabFocused }),
    flush: queue.flush,
  }));

  /** A check that is ended under duress must keep running until the server has the duress report. */
  async function canSend(): Promise<boolean> {
    await stores.sos.getState().waitForRestore();
    return (
      (await canSendCommands(stores.session)) && stores.sos.getState().duressState !== 'unsent'
    );
  }

  function getTime() {
    return { deviceNow: device.clock.now(), serverNow: serverClock.now() };
  }

  function getContext(): CheckContext {
    const session = stores.session.getState();
    return {
      ...getTime(),
      isOnline: stores.deviceStatus.getState().isOnline,
      isSessionExpired: selectIsExpired(session),
      isAccountDeleted: selectIsAccountDeleted(session),
      queuedCommands: queue.getCommands(),
    };
  }

  function dispatch(event: PhoneCheckEvent) {
    const transition = reduceCheck(state, event);
    state = transition.state;
    transition.effects.forEach(runEffect);
    // Most fixes only wait to become a sample, which changes nothing that is shown.
    const isIdleFix = event.type === 'fix_received' && transition.effects.length === 0;
    if (!isIdleFix || store.getState().pendingAction) publishStatus();
  }

  function runEffect(effect: CheckEffect) {
    switch (effect.type) {
      case 'store_check':
        return void cache.save(effect.check).catch(reportFailure('storeCheck'));
      case 'store_monitor': {
        const write = effect.monitor ? storedMonitor.save(effect.monitor) : storedMonitor.remove();
        return void write.catch(reportFailure('storeWalkMonitor'));
      }
      case 'enqueue_command':
        return queue.enqueue(effect.command);
      case 'clear_queue':
        return queue.clear();
    }
  }

  function publishStatus() {
    const status = getCheckStatus(state, getContext());
    clearTimeout(statusTimer);
    if (status.runningCheck) statusTimer = setTimeout(publishStatus, SECOND_MS);
    store.setState({ ...state, ...status });
  }

  async function startCheck(request: StartRequest) {
    // Otherwise the server could respond with an earlier check that a queued command then ends.
    await queue.flush();
    if (state.isStarting || queue.getCommands().length > 0) {
      throw new ConnectionError('An earlier check request is still unacknowledged');
    }
    const checkId = device.createId();
    const { deviceId } = stores.session.getState();
    dispatch({ type: 'start_requested' });
    try {
      const { check } = await functions.call('startCheck', { ...request, checkId, deviceId });
      if (check.userId === getUserId()) dispatch({ type: 'check_received', check });
      return check.id === checkId;
    } catch (error) {
      if (state.latestCheck?.id === checkId) return true;
      if (isConnectionFailure(error)) dispatch({ type: 'start_unconfirmed', checkId });
      else if (!(error instanceof RefusalError)) reportFailure('startCheck')(error);
      throw error;
    } finally {
      dispatch({ type: 'start_settled' });
    }
  }

  function getUserId() {
    return stores.session.getState().session?.user.id;
  }

  runWhileSignedIn(stores.session, () => {
    void Promise.all([cache.load(), storedMonitor.load(), queue.waitForRestore()]).then(
      ([check, monitor]) =>
        dispatch({
          type: 'restored',
          check: check?.userId === getUserId() ? check : null,
          monitor,
        }),
    );
    return () => dispatch({ type: 'signed_out' });
  });
  runWhileAuthenticated(stores.session, (userId) => {
    void queue.flush();
    return services.checks.subscribeToRecentChecks(userId, {
      onValue: (checks) => checks.forEach((check) => dispatch({ type: 'check_received', check })),
    });
  });
  subscribeToResume(stores.deviceStatus, () => void queue.flush());
  stores.session.subscribe(publishStatus);
  stores.sos.subscribe(({ duressState }, previous) => {
    if (previous.duressState === 'unsent' && duressState !== 'unsent') void queue.flush();
  });
  return store;
}
