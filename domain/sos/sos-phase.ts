import { SOS_CANCEL_WINDOW_MS } from '../schemas/sos';
import { SECOND_MS } from '../time';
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

/** The time from the press after which an SOS that the server holds as pending counts as unsent. */
const ACTIVATION_TIMEOUT_MS = SOS_CANCEL_WINDOW_MS + 4 * SECOND_MS;

export function getSosPhase(
  sos: TrackedSos,
  deviceNow: number,
  { isOnline, isSessionExpired }: { isOnline: boolean; isSessionExpired: boolean },
): SosPhase {
  if (hasEnded(sos.serverState)) {
    return sos.serverState === 'resolved' || sos.intent === 'resolve' ? 'resolved' : 'cancelled';
  }
  if (sos.intent === 'cancel') return 'cancelling';
  if (sos.intent === 'resolve') return 'resolving';
  if (sos.serverState === 'active') return 'active';
  // A countdown would promise an alert that cannot be sent. The server activates a pending SOS by
  // itself, but this phone can no longer learn whether it did.
  if (isSessionExpired) return sos.serverState === 'pending' ? 'unconfirmed' : 'refused';

  const elapsedMs = sos.unconfirmedPress ? getElapsedMs(sos.unconfirmedPress, deviceNow) : Infinity;
  if (elapsedMs < SOS_CANCEL_WINDOW_MS) return 'countdown';
  if (sos.rejection === 'press_refused') return 'refused';
  const isServerReachable = isOnline && sos.serverState === 'pending';
  return isServerReachable && elapsedMs < ACTIVATION_TIMEOUT_MS ? 'sending' : 'unsent';
}

/** True when the countdown has ended and the walker cannot rely on the server to alert anyone. */
export function isUnsent(phase: SosPhase | null): boolean {
  return phase === 'unsent' || phase === 'refused' || phase === 'unconfirmed';
}

/** Returns the delay until time alone can change the phase, or null when it cannot. */
export function getPhaseChangeDelayMs(sos: TrackedSos, deviceNow: number): number | null {
  if (!sos.unconfirmedPress) return null;
  const elapsedMs = getElapsedMs(sos.unconfirmedPress, deviceNow);
  const thresholdMs = [SOS_CANCEL_WINDOW_MS, ACTIVATION_TIMEOUT_MS].find((ms) => ms > elapsedMs);
  return thresholdMs === undefined ? null : thresholdMs - elapsedMs;
}
