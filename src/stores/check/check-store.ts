import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CheckPhase, getCheckPhase, selectNewerCheck } from '@domain/check/check-progress';
import type { CallableInput } from '@domain/schemas/callables';
import type { SecurityCheck } from '@domain/schemas/check';
import { SECOND_MS } from '@domain/time';

import { sendCheckCommand } from '@/services/check/send-check-command';
import { createCommandQueue } from '@/services/command-queue';
import type { Services } from '@/services/create-services';
import {
  type CheckCommand,
  createCheckCache,
  createStoredCheckCommands,
} from '@/storage/check/check-storage';
import {
  canSendCommands,
  runWhileAuthenticated,
  runWhileSignedIn,
} from '@/stores/account/session-scope';
import { selectIsAccountDeleted, selectIsExpired } from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { ConnectionError, isConnectionFailure } from '@/utils/connection-error';
import { logFailure } from '@/utils/log-failure';

import { createCheckNotifications } from './check-notifications';

export type CheckAction = CheckCommand['action'];
export type CheckOutcome = Exclude<SecurityCheck['state'], 'running'>;

export interface CheckState {
  /** The check that the server holds as running. */
  runningCheck: SecurityCheck | null;
  phase: CheckPhase | null;
  /** The answer to `runningCheck` that the server has not yet acknowledged. */
  pendingAction: CheckAction | null;
  /** True once `pendingAction` has waited long enough that the walker must be told. */
  isAnswerUnsent: boolean;
  /** True while a start that got no answer may be running, because its cancel is unacknowledged. */
  isWithdrawingStart: boolean;
  /** How the last running check ended, until it is dismissed. */
  outcome: CheckOutcome | null;
  /** True from the end of a walk until the walker answers or dismisses the prompt. */
  isArrivalPromptOpen: boolean;
  /** True while the Check tab is in view, where a prompt would repeat it. */
  isTabFocused: boolean;
  /** Resolves to false when another check was already running. It is never queued. */
  start(request: Omit<CallableInput<'startCheck'>, 'checkId'>): Promise<boolean>;
  answer(action: CheckAction): void;
  dismissOutcome(): void;
  promptForArrival(): void;
  closeArrivalPrompt(): void;
  setTabFocused(isTabFocused: boolean): void;
  /** Attempts what is queued. The background task calls it, because timers stop there. */
  flush(): Promise<void>;
}

export type CheckStore = StoreApi<CheckState>;

const UNSENT_DELAY_MS = 4 * SECOND_MS;

export function createCheckStore(services: Services, stores: CoreStores): CheckStore {
  const { device, functions, serverClock } = services;
  const cache = createCheckCache(device.storage);
  const notifications = createCheckNotifications(services);
  let latestCheck: SecurityCheck | null = null;
  let answeredAt = 0;
  let phaseTimer: ReturnType<typeof setInterval> | undefined;

  const queue = createCommandQueue({
    clock: device.clock,
    storedCommands: createStoredCheckCommands(device.storage),
    canSend: () => canSendCommands(stores.session),
    send: (command: CheckCommand) => sendCheckCommand(functions, command),
    onAcknowledged(_command, { check }) {
      receiveCheck(check);
      if (check.state === 'expired') notifications.showLateAnswer();
    },
    onRefused: (command, error) => logFailure(`Check command ${command.action}`)(error),
    onChange: updateState,
  });

  const store: CheckStore = createStore<CheckState>((set, get) => ({
    runningCheck: null,
    phase: null,
    pendingAction: null,
    isAnswerUnsent: false,
    isWithdrawingStart: false,
    outcome: null,
    isArrivalPromptOpen: false,
    isTabFocused: false,
    start: startCheck,
    answer(action) {
      const id = get().runningCheck?.id;
      if (!id) return;
      answeredAt = device.clock.now();
      set({ isArrivalPromptOpen: false });
      queue.enqueue(
        action === 'extend' ? { id, action, extensionId: device.createId() } : { id, action },
      );
    },
    dismissOutcome: () => set({ outcome: null }),
    promptForArrival: () =>
      set({ isArrivalPromptOpen: get().runningCheck?.isArrivalCheck === true }),
    closeArrivalPrompt: () => set({ isArrivalPromptOpen: false }),
    setTabFocused: (isTabFocused) => set({ isTabFocused }),
    flush: () => queue.flush(),
  }));

  async function startCheck(request: Omit<CallableInput<'startCheck'>, 'checkId'>) {
    // Otherwise the server could answer with an earlier check that a queued command then ends.
    await queue.flush();
    if (queue.getCommands().length > 0)
      throw new ConnectionError('An earlier check command is still queued');

    const checkId = device.createId();
    const { deviceId } = stores.session.getState();
    try {
      const { check } = await functions.call('startCheck', { ...request, checkId, deviceId });
      receiveCheck(check);
      return check.id === checkId;
    } catch (error) {
      if (latestCheck?.id === checkId) return true;
      // The request may have arrived, and a check that the walker cannot see would expire unanswered.
      if (isConnectionFailure(error)) queue.enqueue({ id: checkId, action: 'cancel' });
      throw error;
    }
  }

  function receiveCheck(incoming: SecurityCheck) {
    if (incoming.userId !== stores.session.getState().session?.user.id) return;
    const previous = latestCheck;
    latestCheck = selectNewerCheck(previous, incoming);
    if (latestCheck === previous) return;
    cache.save(incoming).catch(logFailure('Caching the check'));
    if (incoming.state === 'running') store.setState({ outcome: null });
    else if (incoming.id === previous?.id)
      store.setState({ outcome: incoming.state, isArrivalPromptOpen: false });
    updateState();
  }

  function updateState() {
    // The server deletes an account's checks with it.
    const isDeleted = selectIsAccountDeleted(stores.session.getState());
    const runningCheck = latestCheck?.state === 'running' && !isDeleted ? latestCheck : null;
    const pendingAction =
      queue.getCommands().find(({ id }) => id === runningCheck?.id)?.action ?? null;
    const isDelayed =
      !stores.deviceStatus.getState().isOnline ||
      selectIsExpired(stores.session.getState()) ||
      device.clock.now() - answeredAt >= UNSENT_DELAY_MS;
    store.setState({
      runningCheck,
      pendingAction,
      phase: runningCheck && getCheckPhase(runningCheck, serverClock.now()),
      isAnswerUnsent: pendingAction !== null && isDelayed,
      isWithdrawingStart: queue.getCommands().some(({ id }) => id !== latestCheck?.id),
    });
  }

  function updateReminders() {
    const { runningCheck, pendingAction } = store.getState();
    notifications.updateReminders(runningCheck, {
      isAnswerPending: pendingAction !== null,
      isSessionExpired: selectIsExpired(stores.session.getState()),
    });
  }

  store.subscribe(({ runningCheck, pendingAction }, previous) => {
    if (runningCheck === previous.runningCheck && pendingAction === previous.pendingAction) return;
    updateReminders();
    clearInterval(phaseTimer);
    if (runningCheck) phaseTimer = setInterval(updateState, SECOND_MS);
  });

  stores.session.subscribe((state, previous) => {
    if (selectIsExpired(state) === selectIsExpired(previous) || !store.getState().runningCheck)
      return;
    updateState();
    updateReminders();
  });

  serverClock.subscribeToCorrections(updateReminders);

  subscribeToResume(stores.deviceStatus, () => {
    void queue.flush();
    if (store.getState().runningCheck) updateReminders();
  });

  runWhileAuthenticated(stores.session, (userId) => {
    void queue.flush();
    return services.checks.subscribeToRecentChecks(userId, {
      onValue: (checks) => checks.forEach(receiveCheck),
    });
  });

  runWhileSignedIn(stores.session, () => {
    void cache.load().then((check) => check && receiveCheck(check));
    return () => {
      latestCheck = null;
      store.setState({ outcome: null, isArrivalPromptOpen: false });
      queue.clear();
    };
  });

  return store;
}
