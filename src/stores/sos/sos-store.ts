import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SosStatus } from '@domain/schemas/sos';
import {
  INITIAL_SOS_STATE,
  type PhoneSosEvent,
  type PhoneSosState,
  type SosContext,
  type SosEffect,
} from '@domain/sos/phone-sos';
import { reduceSos } from '@domain/sos/reduce-sos';
import { isCommandBlocked, type SosCommand } from '@domain/sos/sos-commands';
import { getPhaseChangeDelayMs } from '@domain/sos/sos-phase';
import {
  type DuressStatus,
  getDuressStatus,
  getSosStatus,
  NO_SOS_STATUS,
  type PhoneSosStatus,
} from '@domain/sos/sos-status';
import type { DevicePress } from '@domain/sos/tracked-sos';

import { type CommandQueueOptions, createCommandQueue } from '@/services/command-queue';
import type { Services } from '@/services/create-services';
import type { Unsubscribe } from '@/services/device';
import { sendSosCommand } from '@/services/sos/send-sos-command';
import { composeSosText } from '@/services/sos/sos-text';
import {
  createSosStorage,
  createStoredDuressCommands,
  createStoredSosCommands,
} from '@/storage/sos/sos-storage';
import {
  canSendCommands,
  runWhileAuthenticated,
  runWhileSignedIn,
} from '@/stores/account/session-scope';
import {
  selectAuthenticatedUserId,
  selectDisplayName,
  selectIsExpired,
} from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { reportFailure } from '@/utils/log-failure';

/** Screens read only the fields of `PhoneSosStatus`. */
export interface SosStoreState extends PhoneSosState, PhoneSosStatus, DuressStatus {
  /** Starts the countdown. During an SOS it opens the screen, and the voice phrase alerts again. */
  press(trigger: DevicePress['trigger']): void;
  startPractice(contactLinkIds: string[]): void;
  alertAgain(): void;
  cancel(): void;
  /** Screens end an SOS through the PIN store, which calls this or `reportDuress`. */
  resolve(): void;
  /** With `isEndRequested`, the phone then shows what `resolve` would have shown. */
  reportDuress(isEndRequested: boolean): void;
  endConcealedSos(): void;
  waitForRestore(): Promise<void>;
  /** Opens the SOS screen, even if the walker has left it. */
  open(): void;
  /** Leaves an SOS that has ended, or whose cancel or resolve is still being retried. */
  dismiss(): void;
  /** Attempts what is queued. The background task calls it, because timers stop there. */
  flush(): Promise<void>;
}

export type SosStore = StoreApi<SosStoreState>;

export function createSosStore(services: Services, stores: CoreStores): SosStore {
  const { device } = services;
  const storage = createSosStorage(device.storage);
  let state = INITIAL_SOS_STATE;
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromDeliveries: Unsubscribe | undefined;

  const queueOptions: Omit<
    CommandQueueOptions<SosCommand, SosStatus>,
    'name' | 'storedCommands'
  > = {
    clock: device.clock,
    canSend,
    send(command: SosCommand, signal) {
      const { deviceId } = stores.session.getState();
      return sendSosCommand(
        services,
        command,
        { deviceId, fix: stores.position.getState().fix },
        signal,
      );
    },
    onAcknowledged: (command, status) =>
      dispatch({ type: 'command_acknowledged', command, status }),
    onRefused: (command, { reason }) => dispatch({ type: 'command_refused', command, reason }),
  };
  const queue = createCommandQueue({
    ...queueOptions,
    name: 'Sos',
    storedCommands: createStoredSosCommands(device.storage),
  });
  // A queue whose write fails removes all that it has stored, which must not include a duress report.
  const duressQueue = createCommandQueue({
    ...queueOptions,
    name: 'Duress',
    storedCommands: createStoredDuressCommands(device.storage),
  });
  const restoration = Promise.all([
    storage.load(),
    queue.waitForRestore(),
    duressQueue.waitForRestore(),
  ]).then(([stored]) => dispatch({ type: 'restored', ...stored }));

  const store = createStore<SosStoreState>(() => ({
    ...state,
    ...NO_SOS_STATUS,
    ...getDuressStatus(state, { queuedCommands: [] }),
    press(trigger) {
      if (stores.session.getState().status === 'signed_out') return;
      dispatch({ type: 'pressed', press: createPress(trigger, null) });
    },
    startPractice: (contactLinkIds) =>
      dispatch({ type: 'practice_started', press: createPress('button', contactLinkIds) }),
    alertAgain: () => dispatch({ type: 'alert_repeated', press: createPress('button', null) }),
    cancel: () => dispatch({ type: 'end_requested', intent: 'cancel' }),
    resolve: () => dispatch({ type: 'end_requested', intent: 'resolve' }),
    reportDuress: (isEndRequested) =>
      dispatch({ type: 'duress_entered', duressId: device.createId(), isEndRequested }),
    endConcealedSos: () => dispatch({ type: 'concealed_sos_ended' }),
    waitForRestore: () => restoration,
    open: () => dispatch({ type: 'screen_opened' }),
    dismiss: () => dispatch({ type: 'screen_dismissed' }),
    flush,
  }));

  function createPress(trigger: DevicePress['trigger'], practiceContactLinkIds: string[] | null) {
    const pressedAt = device.clock.now();
    return { id: device.createId(), pressedAt, trigger, practiceContactLinkIds };
  }

  function getQueuedCommands(): SosCommand[] {
    return [...duressQueue.getCommands(), ...queue.getCommands()];
  }

  function getContext(): SosContext {
    return {
      ...stores.deviceStatus.getState(),
      deviceNow: device.clock.now(),
      isSessionExpired: selectIsExpired(stores.session.getState()),
      contacts: stores.contacts.getState().contacts,
      queuedCommands: getQueuedCommands(),
    };
  }

  function dispatch(event: PhoneSosEvent) {
    const context = getContext();
    const transition = reduceSos(state, event, context);
    state = transition.state;
    transition.effects.forEach(runEffect);

    const delayMs = state.sos && getPhaseChangeDelayMs(state.sos, context.deviceNow);
    clearTimeout(phaseTimer);
    if (delayMs !== null) phaseTimer = setTimeout(handleContextChange, delayMs);
    const duressStatus = getDuressStatus(state, { queuedCommands: getQueuedCommands() });
    store.setState({ ...state, ...getSosStatus(state, context), ...duressStatus });
  }

  function runEffect(effect: SosEffect) {
    switch (effect.type) {
      case 'store_sos':
        return storage.saveSos(effect.sos, effect.isRevocation);
      case 'store_report':
        return storage.saveReport(effect.report);
      case 'store_concealed_sos':
        return storage.saveConcealedSos(effect.concealedSos);
      case 'enqueue_command':
        return (effect.command.kind === 'duress' ? duressQueue : queue).enqueue(effect.command);
      case 'clear_queue':
        duressQueue.clear();
        return queue.clear();
      case 'subscribe_to_deliveries':
        return subscribeToDeliveries();
      case 'open_composer':
        return void openComposer(effect.phones).catch(reportFailure('openSmsComposer'));
    }
  }

  async function openComposer(phones: string[]) {
    const walkerName = selectDisplayName(stores.session.getState());
    const { fix } = stores.position.getState();
    const { body } = composeSosText(services, { walkerName, fix, isPractice: false });
    await device.messaging.openSmsComposer(phones, body);
  }

  function subscribeToDeliveries() {
    unsubscribeFromDeliveries?.();
    const userId = selectAuthenticatedUserId(stores.session.getState());
    if (!state.sos || !userId) return;
    unsubscribeFromDeliveries = services.sos.subscribeToDeliveries(userId, state.sos.sosId, {
      onValue: (deliveries) => dispatch({ type: 'deliveries_received', deliveries }),
    });
  }

  async function canSend(command: SosCommand): Promise<boolean> {
    // The restored record may replace a stored command.
    const [isAllowed] = await Promise.all([canSendCommands(stores.session), restoration]);
    return isAllowed && !isCommandBlocked(command, getQueuedCommands());
  }

  function handleContextChange() {
    if (state.sos) dispatch({ type: 'context_changed' });
  }

  async function flush() {
    await restoration;
    handleContextChange();
    await Promise.all([duressQueue.flush(), queue.flush()]);
  }

  runWhileSignedIn(stores.session, () => () => dispatch({ type: 'signed_out' }));
  runWhileAuthenticated(stores.session, (userId) => {
    subscribeToDeliveries();
    void flush();
    const unsubscribeFromEvents = services.sos.subscribeToRecentEvents(userId, {
      onValue: (events) => dispatch({ type: 'events_received', events }),
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromDeliveries?.();
    };
  });
  subscribeToResume(stores.deviceStatus, () => void flush());
  for (const source of [stores.deviceStatus, stores.contacts, stores.session]) {
    source.subscribe(handleContextChange);
  }
  return store;
}
