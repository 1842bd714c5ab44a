import type { SosEvent } from '../schemas/sos';
import { maskEvent, maskStatus } from './concealment';
import { selectRecipients } from './delivery-progress';
import { applyConcealedEvents, applyConcealedStatus, requestDuressEnd } from './duress-transitions';
import { isPractice } from './event-transitions';
import {
  INITIAL_SOS_STATE,
  type PhoneSosEvent,
  type PhoneSosState,
  type SosContext,
  type SosEffect,
  type SosTransition,
} from './phone-sos';
import {
  applyAcknowledgement,
  applyRefusal,
  createDuressCommand,
  getDesiredCommand,
  isQueued,
} from './sos-commands';
import { getSosPhase, isUnsent, updatePress } from './sos-phase';
import {
  addPress,
  applyEvents,
  type DevicePress,
  hasEnded,
  isAlerting,
  isInProgress,
  requestEnd,
  shouldOpenSosScreen,
  type TrackedSos,
  trackPress,
  trackRevealedSos,
} from './tracked-sos';

/**
 * Applies `event`, then the transitions that the time and the context require, and lists the
 * effects.
 */
export function reduceSos(
  previous: PhoneSosState,
  event: PhoneSosEvent,
  context: SosContext,
): SosTransition {
  const state = { ...applyEvent(previous, event, context) };
  const effects: SosEffect[] = event.type === 'signed_out' ? [{ type: 'clear_queue' }] : [];

  if (state.sos?.isDismissed && hasEnded(state.sos.serverState)) state.sos = null;
  state.sos &&= updatePress(state.sos, context);

  const phones = state.sos ? selectComposerPhones(state.sos, context) : [];
  if (state.sos && phones.length > 0) {
    state.sos = { ...state.sos, hasOpenedComposer: true };
    effects.push({ type: 'open_composer', phones });
  }
  if (state.sos?.sosId !== previous.sos?.sosId) {
    state.deliveries = state.deliveries.filter(({ sosId }) => sosId === state.sos?.sosId);
    effects.push({ type: 'subscribe_to_deliveries' });
  }
  if (state.sos && shouldOpenSosScreen(previous.sos, state.sos)) state.screenRequestCount += 1;

  effects.push(...listStorageEffects(previous, state));
  effects.push(...listCommandEffects(previous.sos, state.sos, event, context));
  return { state, effects };
}

function applyEvent(state: PhoneSosState, event: PhoneSosEvent, context: SosContext) {
  const { sos } = state;
  switch (event.type) {
    case 'pressed':
      if (!sos || !isAlerting(sos) || isPractice(sos)) {
        return { ...state, sos: trackPress(event.press) };
      }
      return openScreen(event.press.trigger === 'voice' ? repeatAlert(state, event.press) : state);
    case 'practice_started':
      if (sos && (isInProgress(sos) || isAlerting(sos))) return openScreen(state);
      return { ...state, sos: trackPress(event.press) };
    case 'alert_repeated':
      return repeatAlert(state, event.press);
    case 'end_requested':
      return sos && isAlerting(sos) ? { ...state, sos: requestEnd(sos, event.intent) } : state;
    case 'duress_entered':
      return { ...state, sos: requestDuressEnd(sos, event.duressId, event.isEndRequested) };
    case 'concealed_sos_ended':
      if (!state.concealedSos || (sos && isAlerting(sos))) return state;
      return openScreen({ ...state, sos: trackRevealedSos(state.concealedSos) });
    case 'screen_opened':
      return openScreen(state);
    case 'screen_dismissed':
      return sos && !isAlerting(sos) ? { ...state, sos: { ...sos, isDismissed: true } } : state;
    case 'command_acknowledged': {
      const status = maskStatus(event.status, sos);
      const concealedSos = applyConcealedStatus(
        state.concealedSos,
        event.status,
        state.recentEvents,
      );
      const endedSosIds = [...state.endedSosIds, ...(hasEnded(status.state) ? [status.sosId] : [])];
      return {
        ...state,
        concealedSos,
        endedSosIds,
        sos: sos && applyAcknowledgement(sos, event.command, status),
      };
    }
    case 'command_refused':
      return { ...state, sos: sos && applyRefusal(sos, event.command, event.reason) };
    case 'events_received':
      return applySnapshot({ ...state, recentEvents: event.events }, context);
    case 'deliveries_received':
      return { ...state, deliveries: event.deliveries, areDeliveriesCached: false };
    case 'restored':
      return restoreSos({ ...state, concealedSos: event.concealedSos ?? null }, event, context);
    case 'signed_out':
      return { ...INITIAL_SOS_STATE, isRestored: true };
    case 'context_changed':
      return state;
  }
}

function openScreen(state: PhoneSosState): PhoneSosState {
  const { sos, screenRequestCount } = state;
  if (!sos) return state;
  const visibleSos = sos.isDismissed ? { ...sos, isDismissed: false } : sos;
  return { ...state, sos: visibleSos, screenRequestCount: screenRequestCount + 1 };
}

function repeatAlert(state: PhoneSosState, press: DevicePress): PhoneSosState {
  const { sos } = state;
  if (sos?.serverState !== 'active' || !isAlerting(sos) || isPractice(sos)) return state;
  return sos.unconfirmedPress ? state : { ...state, sos: addPress(sos, press) };
}

/** A snapshot that arrives before storage has been read is applied by `restoreSos`. */
function applySnapshot(state: PhoneSosState, { queuedCommands }: SosContext): PhoneSosState {
  if (!state.isRestored) return state;
  function isEndedByWalker({ id, state: eventState, lastTriggerId }: SosEvent): boolean {
    if (eventState !== 'active' || id === state.sos?.sosId) return false;
    const isResolveQueued = queuedCommands.some((command) =>
      command.kind === 'duress'
        ? command.ending?.triggerIds.includes(lastTriggerId)
        : command.kind === 'resolve' && command.lastTriggerId === lastTriggerId,
    );
    return isResolveQueued || state.endedSosIds.includes(id);
  }
  const currentEvents = state.recentEvents
    .map((event) => maskEvent(event, state.sos))
    .filter((event) => !isEndedByWalker(event));
  const concealedSos = applyConcealedEvents(state.concealedSos, state.recentEvents);
  return { ...state, concealedSos, sos: applyEvents(state.sos, currentEvents) };
}

function restoreSos(
  state: PhoneSosState,
  { sos, report }: Extract<PhoneSosEvent, { type: 'restored' }>,
  context: SosContext,
): PhoneSosState {
  // A press made while storage was being read takes precedence. The server joins it to the stored
  // SOS.
  if (state.sos || !sos) return applySnapshot({ ...state, isRestored: true }, context);
  const deliveries = report?.deliveries ?? [];
  const restored = { ...state, isRestored: true, sos, deliveries, areDeliveriesCached: true };
  if (state.recentEvents.length > 0) return applySnapshot(restored, context);
  return { ...restored, recentEvents: report?.event ? [report.event] : [] };
}

/** The composer opens once, only in the foreground, and never by itself in a practice. */
function selectComposerPhones(sos: TrackedSos, context: SosContext): string[] {
  if (sos.hasOpenedComposer || isPractice(sos) || !context.isForeground) return [];
  if (!isUnsent(getSosPhase(sos, context))) return [];
  return selectRecipients(sos, context.contacts ?? []).flatMap(({ phone }) => phone ?? []);
}

function listStorageEffects(previous: PhoneSosState, state: PhoneSosState): SosEffect[] {
  const { recentEvents, deliveries, concealedSos } = state;
  const sos = state.sos && !hasEnded(state.sos.serverState) ? state.sos : null;
  const effects: SosEffect[] = [];
  if (state.sos !== previous.sos) {
    effects.push({ type: 'store_sos', sos, isRevocation: isRevoked(previous.sos, sos) });
  }
  if (concealedSos !== previous.concealedSos)
    effects.push({ type: 'store_concealed_sos', concealedSos });
  const hasNewReport = recentEvents !== previous.recentEvents || deliveries !== previous.deliveries;
  if (sos ? hasNewReport : state.sos !== previous.sos) {
    const event = recentEvents.find(({ id }) => id === sos?.sosId) ?? null;
    effects.push({ type: 'store_report', report: sos && { event, deliveries } });
  }
  return effects;
}

/** True when `previous` has an unconfirmed press or end that `next` revokes. */
function isRevoked(previous: TrackedSos | null, next: TrackedSos | null): boolean {
  if (!previous || !next || (previous.intent === 'alert' && !previous.unconfirmedPress)) {
    return false;
  }
  return (
    previous.intent !== next.intent ||
    previous.duressId !== next.duressId ||
    isPractice(previous) !== isPractice(next)
  );
}

function listCommandEffects(
  previous: TrackedSos | null,
  sos: TrackedSos | null,
  event: PhoneSosEvent,
  context: SosContext,
): SosEffect[] {
  const effects: SosEffect[] = [];
  if (event.type === 'duress_entered' && sos?.duressId !== event.duressId) {
    effects.push({ type: 'enqueue_command', command: createDuressCommand(null, event.duressId) });
  }
  const command = sos && getDesiredCommand(sos, context.deviceNow);
  // A press that the walker has ended or replaced may still be in flight, and must alert no one.
  const pressId = previous?.unconfirmedPress?.id;
  const isWalkerAction = ['pressed', 'end_requested', 'duress_entered'].includes(event.type);
  if (isWalkerAction && pressId && ![sos?.unconfirmedPress?.id, command?.id].includes(pressId)) {
    effects.push({ type: 'enqueue_command', command: { id: pressId, kind: 'cancel' } });
  }
  if (command && !isQueued(command, context.queuedCommands)) {
    effects.push({ type: 'enqueue_command', command });
  }
  return effects;
}
