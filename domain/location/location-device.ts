/** Why a phone asks to publish the account's position in place of another. */
export type TakeoverReason =
  'app_opened' | 'sos_pressed' | 'sos_activated' | 'check_started' | 'chosen_by_walker';

/**
 * During a check or an SOS the walker has the phone that started it. A tablet at home must not take
 * over just because it is opened, or because its SOS button is pressed and then cancelled.
 */
export function canTakeOverLocation(
  reason: TakeoverReason,
  { isSosActive, isCheckRunning }: { isSosActive: boolean; isCheckRunning: boolean },
): boolean {
  if (reason === 'chosen_by_walker') return true;
  if (isSosActive) return false;
  return !isCheckRunning || reason === 'sos_activated' || reason === 'check_started';
}
