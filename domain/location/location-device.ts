/** Why a phone asks to publish the account's position in place of another. */
export type TakeoverReason =
  | 'app_opened'
  | 'sos_pressed'
  | 'sos_activated'
  | 'check_started'
  | 'walk_started'
  | 'chosen_by_walker';

export interface TakeoverState {
  isSosActive: boolean;
  /** A press is counting down. The server may activate it with no further call from its phone. */
  isSosPending: boolean;
  isCheckRunning: boolean;
  /** The publishing phone's position is not stale. */
  isOtherPhoneLive: boolean;
}

/**
 * The publishing phone, or the one that started the check or the SOS, has priority. Another device
 * must not take over when it is opened, or when its SOS button is pressed during a check.
 */
export function canTakeOverLocation(
  reason: TakeoverReason,
  { isSosActive, isSosPending, isCheckRunning, isOtherPhoneLive }: TakeoverState,
): boolean {
  if (reason === 'chosen_by_walker') return true;
  if (isSosActive) return false;
  if (reason === 'sos_activated') return true;
  if (reason === 'sos_pressed') return !isCheckRunning;
  if (isSosPending) return false;
  return reason !== 'app_opened' || (!isCheckRunning && !isOtherPhoneLive);
}
