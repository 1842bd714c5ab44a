import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertDelivery, SosEvent } from '@domain/schemas/sos';
import { isPractice } from '@domain/sos/event-transitions';
import { getPhaseChangeDelayMs, getSosPhase, type SosPhase } from '@domain/sos/sos-phase';
import {
  addPress,
  type DevicePress,
  hasEnded,
  isAlerting,
  needsAttention,
  requestEnd,
  type TrackedSos,
  trackPress,
} from '@domain/sos/tracked-sos';

import type { Services } from '@/services/create-services';
import type { Unsubscribe } from '@/services/device';

import { runWhileAuthenticated, runWhileSignedIn } from '@/stores/account/session-scope';
import { selectAuthenticatedUserId, selectIsExpired } from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { createSosPrompts } from './sos-prompts';
import { createSosTracker } from './sos-tracker';

export interface SosStoreState {
  /** True from the press until the server confirms that a real SOS has ended. False in a practice. */
  isInProgress: boolean;
  sos: TrackedSos | null;
  phase: SosPhase | null;
  recentEvents: SosEvent[];
  /** The deliveries of `sos`. */
  deliveries: AlertDelivery[];
  /** Increases each time the SOS screen must open. */
  screenRequestCount: number;
  /** Starts the countdown. During an SOS it opens the screen, and the voice phrase alerts again. */
  press(trigger: 'button' | 'voice'): void;
  startPractice(contactLinkIds: string[]): void;
  alertAgain(): void;
  cancel(): void;
  resolve(): void;
  /** Leaves an SOS that has ended, or whose cancel or resolve is still being retried. */
  dismiss(): void;
  /** Attempts what is queued. The background task calls it, because timers stop there. */
  flush(): Promise<void>;
}

export type SosStore = StoreApi<SosStoreState>;

export function createSosStore(services: Services, stores: CoreStores): SosStore {
  const { device } = services;
  const prompts = createSosPrompts(services, stores);
  const tracker = createSosTracker(services, stores, handleSosChange);
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromDeliveries: Unsubscribe | undefined;

  const store = createStore<SosStoreState>(() => ({
    isInProgress: false,
    sos: null,
    phase: null,
    recentEvents: [],
    deliveries: [],
    screenRequestCount: 0,
    press(trigger) {
      if (stores.session.getState().status === 'signed_out') return;
      const sos = tracker.getSos();
      if (!sos || !isAlerting(sos) || isPractice(sos)) {
        if (sos?.unconfirmedPress) tracker.withdrawPress(sos.unconfirmedPress.id);
        tracker.setSos(trackPress(createPress(trigger, null)));
      } else if (trigger === 'voice') {
        alertAgain(trigger);
      }
      requestScreen();
    },
    startPractice(contactLinkIds) {
      const sos = tracker.getSos();
      const isOpen = sos && (store.getState().isInProgress || isAlerting(sos));
      // An open SOS is shown instead, even one that the walker left while it was ending.
      tracker.setSos(
        isOpen ? { ...sos, isDismissed: false } : trackPress(createPress('button', contactLinkIds)),
      );
      requestScreen();
    },
    alertAgain: () => alertAgain('button'),
    cancel: () => endSos('cancel'),
    resolve: () => endSos('resolve'),
    dismiss() {
      const sos = tracker.getSos();
      if (sos && !isAlerting(sos)) tracker.setSos({ ...sos, isDismissed: true });
    },
    async flush() {
      await tracker.waitForRestore();
      updatePhase();
      await tracker.flush();
    },
  }));

  function createPress(trigger: DevicePress['trigger'], practiceContactLinkIds: string[] | null) {
    return {
      id: device.createId(),
      pressedAt: device.clock.now(),
      trigger,
      practiceContactLinkIds,
    };
  }

  function requestScreen() {
    store.setState(({ screenRequestCount }) => ({ screenRequestCount: screenRequestCount + 1 }));
  }

  function alertAgain(trigger: DevicePress['trigger']) {
    const sos = tracker.getSos();
    if (store.getState().phase !== 'active' || !sos || isPractice(sos)) return;
    if (!sos.unconfirmedPress) tracker.setSos(addPress(sos, createPress(trigger, null)));
  }

  function endSos(intent: 'cancel' | 'resolve') {
    const sos = tracker.getSos();
    if (!sos || !isAlerting(sos)) return;
    const pressId = sos.unconfirmedPress?.id ?? sos.sosId;
    if (pressId !== sos.sosId) tracker.withdrawPress(pressId);
    tracker.setSos(requestEnd(sos, intent));
  }

  /** Applies whatever depends on the time. It is safe to call at any moment. */
  function updatePhase() {
    clearTimeout(phaseTimer);
    const sos = tracker.getSos();
    const deviceNow = device.clock.now();
    const { isOnline } = stores.deviceStatus.getState();
    const isSessionExpired = selectIsExpired(stores.session.getState());
    const phase = sos && getSosPhase(sos, deviceNow, { isOnline, isSessionExpired });
    const isInProgress = sos !== null && !isPractice(sos) && !hasEnded(sos.serverState);
    const delayMs = sos && getPhaseChangeDelayMs(sos, deviceNow);
    if (delayMs !== null) phaseTimer = setTimeout(updatePhase, delayMs);

    tracker.enqueueDesiredCommand();
    const state = store.getState();
    if (sos !== state.sos || phase !== state.phase) store.setState({ sos, phase, isInProgress });
    if (sos && prompts.isComposerDue(sos, phase)) {
      tracker.setSos({ ...sos, hasOpenedComposer: true });
      prompts.openComposer(sos);
    }
  }

  function followDeliveries() {
    unsubscribeFromDeliveries?.();
    unsubscribeFromDeliveries = undefined;
    const sosId = tracker.getSos()?.sosId;
    const userId = selectAuthenticatedUserId(stores.session.getState());
    if (!sosId || !userId) return;
    unsubscribeFromDeliveries = services.sos.subscribeToDeliveries(userId, sosId, {
      onValue: (deliveries) => store.setState({ deliveries }),
    });
  }

  function handleSosChange(sos: TrackedSos | null, previous: TrackedSos | null) {
    if (sos?.sosId !== previous?.sosId) {
      store.setState({ deliveries: [] });
      followDeliveries();
    }
    updatePhase();
    prompts.updateNotification(sos, previous);
    if (sos && !sos.isDismissed && (!previous || needsAttention(previous, sos))) requestScreen();
  }

  async function receiveEvents(recentEvents: SosEvent[]) {
    store.setState({ recentEvents });
    await tracker.waitForRestore();
    tracker.receiveEvents(store.getState().recentEvents);
  }

  runWhileSignedIn(stores.session, () => () => {
    store.setState({ recentEvents: [] });
    tracker.clear();
  });
  runWhileAuthenticated(stores.session, (userId) => {
    followDeliveries();
    void store.getState().flush();
    const unsubscribeFromEvents = services.sos.subscribeToRecentEvents(userId, {
      onValue: (events) => void receiveEvents(events),
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromDeliveries?.();
    };
  });
  subscribeToResume(stores.deviceStatus, () => void store.getState().flush());
  stores.deviceStatus.subscribe(updatePhase);
  stores.contacts.subscribe(updatePhase);
  stores.session.subscribe(updatePhase);
  return store;
}
