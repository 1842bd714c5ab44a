import { SOS_CANCEL_WINDOW_MS } from '../schemas/sos';
import { SECOND_MS } from '../time';
import type { SosContext } from './phone-sos';
import { getElapsedMs, hasEnded, type TrackedSos } from './tracked-sos';

/** `active`, `cancelled` and `resolved` are shown only once the server has confirmed them. */
export type SosPhase =
  | 'countdown'
  | 'sending'
  | 'unsent'
  | 'refused'
  | 'unconfirmed'
  | 'active'
  | 'cancelling'
  | 'cancelled'
  | 'resolving'
  | 'resolved';

/** How long a request that is expected to succeed may take before the walker is told. */
const RESPONSE_TIMEOUT_MS = 4 * SECOND_MS;

/** Returns the phone time until which the press counts as being sent. */
function getSendingDeadline({ serverState, unconfirmedPress, firstSentAt }: TrackedSos): number {
  const deadlines = [firstSentAt ?? -Infinity];
  if (unconfirmedPress && serverState === 'pending') {
    deadlines.push(unconfirmedPress.pressedAt + SOS_CANCEL_WINDOW_MS);
  }
  return Math.max(...deadlines) + RESPONSE_TIMEOUT_MS;
}

/** Records that the press may have left, and keeps a clock that was set back from delaying it. */
export function updatePress(sos: TrackedSos, context: SosContext): TrackedSos {
  const { deviceNow, queuedCommands } = context;
  const press = sos.unconfirmedPress;
  if (!press) return sos;
  const latestPressedAt = deviceNow - SOS_CANCEL_WINDOW_MS;
  const hasCountedDown =
    deviceNow < press.pressedAt ||
    queuedCommands.some(({ id, kind }) => id === press.id && kind === 'activate');
  const pressedAt = hasCountedDown ? Math.min(press.pressedAt, latestPressedAt) : press.pressedAt;
  const canLeave = context.isOnline && !context.isSessionExpired;
  const firstSentAt =
    canLeave || sos.firstSentAt !== null ? Math.min(sos.firstSentAt ?? deviceNow, deviceNow) : null;
  if (pressedAt === press.pressedAt && firstSentAt === sos.firstSentAt) return sos;
  return { ...sos, firstSentAt, unconfirmedPress: { ...press, pressedAt } };
}

export function getSosPhase(
  sos: TrackedSos,
  context: Pick<SosContext, 'deviceNow' | 'isOnline' | 'isSessionExpired'>,
): SosPhase {
  const { deviceNow, isOnline, isSessionExpired } = context;
  if (hasEnded(sos.serverState)) {
    return sos.serverState === 'resolved' || sos.intent === 'resolve' ? 'resolved' : 'cancelled';
  }
  if (sos.intent === 'cancel') return 'cancelling';
  if (sos.intent === 'resolve') return 'resolving';
  if (sos.serverState === 'active') return 'active';

  // A request whose response was lost has still arrived, and the server activates it by itself.
  const isRefused = sos.rejection === 'press_refused';
  const mayHaveArrived = sos.serverState === 'pending' || (sos.firstSentAt !== null && !isRefused);
  // A countdown would promise an alert that cannot be sent.
  if (isSessionExpired) return mayHaveArrived ? 'unconfirmed' : 'refused';

  const elapsedMs = sos.unconfirmedPress ? getElapsedMs(sos.unconfirmedPress, deviceNow) : Infinity;
  if (elapsedMs < SOS_CANCEL_WINDOW_MS) return 'countdown';
  if (!mayHaveArrived) return isRefused ? 'refused' : 'unsent';
  return isOnline && !isRefused && deviceNow < getSendingDeadline(sos) ? 'sending' : 'unconfirmed';
}

/** True when the countdown has ended and the walker cannot rely on the server to alert anyone. */
export function isUnsent(phase: SosPhase | null): boolean {
  return phase === 'unsent' || phase === 'refused' || phase === 'unconfirmed';
}

/** Returns the delay until time alone can change the phase, or null when it cannot. */
export function getPhaseChangeDelayMs(sos: TrackedSos, deviceNow: number): number | null {
  if (!sos.unconfirmedPress) return null;
  const changeTimes = [
    sos.unconfirmedPress.pressedAt + SOS_CANCEL_WINDOW_MS,
    getSendingDeadline(sos),
  ];
  const futureTimes = changeTimes.filter((time) => time > deviceNow);
  return futureTimes.length > 0 ? Math.min(...futureTimes) - deviceNow : null;
}
