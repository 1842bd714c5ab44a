import type { SecurityCheck } from '../schemas/check';
import { SECOND_MS } from '../time';
import { type CheckPhase, getCheckPhase } from './check-progress';
import type { CheckAction, CheckCommand, PhoneCheckState } from './phone-check';

const UNSENT_DELAY_MS = 4 * SECOND_MS;

export interface CheckContext {
  deviceNow: number;
  serverNow: number;
  isOnline: boolean;
  isSessionExpired: boolean;
  isAccountDeleted: boolean;
  queuedCommands: CheckCommand[];
}

/** Everything that a screen or a notification may claim about the walker's check. */
export interface CheckStatus {
  /** The check that the server holds as running. */
  runningCheck: SecurityCheck | null;
  phase: CheckPhase | null;
  /** The command for `runningCheck` that the server has not yet acknowledged. */
  pendingAction: CheckAction | null;
  /** True once `pendingAction` has been unacknowledged long enough to show a warning. */
  isCommandUnsent: boolean;
  /** The deadline of the "Still OK?" prompt, or null when no prompt is active. */
  promptDueAt: number | null;
  /** The earliest time at which the server may start an SOS, given what it has not acknowledged. */
  earliestDueAt: number | null;
  /** The check will end once the walker has stayed at the destination. */
  isEndingOnArrival: boolean;
  /** A start that got no response may be running, because its cancel is unacknowledged. */
  isStartCancellationPending: boolean;
  /** The server holds, or may hold, a running check, so the phone must keep running when locked. */
  isInProgress: boolean;
}

export function getCheckStatus(
  { isStarting, latestCheck, submittedAt, monitor }: PhoneCheckState,
  context: CheckContext,
): CheckStatus {
  const queuedCommands = context.queuedCommands.filter((command) => command.action !== 'move');
  // The server deletes an account's checks with it.
  const runningCheck =
    latestCheck?.state === 'running' && !context.isAccountDeleted ? latestCheck : null;
  const queuedAction = queuedCommands.find(({ id }) => id === runningCheck?.id)?.action ?? null;
  const promptDueAt = monitor?.move.promptDueAt ?? null;
  const withdrawnDueAt = monitor?.withdrawnDueAt ?? null;
  const isResuming = runningCheck !== null && withdrawnDueAt !== null && promptDueAt === null;
  const pendingAction = queuedAction ?? (isResuming ? 'resume' : null);
  const isEnding = queuedAction === 'confirm' || queuedAction === 'cancel';
  const isRecent =
    submittedAt !== null && Math.abs(context.deviceNow - submittedAt) < UNSENT_DELAY_MS;
  const isDelayed = !context.isOnline || context.isSessionExpired || !isRecent;
  const isStartCancellationPending = queuedCommands.some(({ id }) => id !== latestCheck?.id);

  return {
    runningCheck,
    phase: runningCheck && getCheckPhase(runningCheck, context.serverNow),
    pendingAction,
    isCommandUnsent: pendingAction !== null && isDelayed,
    promptDueAt: runningCheck && !isEnding ? promptDueAt : null,
    earliestDueAt:
      runningCheck &&
      Math.min(runningCheck.dueAt, promptDueAt ?? Infinity, withdrawnDueAt ?? Infinity),
    isEndingOnArrival: runningCheck !== null && monitor?.walk?.hasArrived === true,
    isStartCancellationPending,
    isInProgress: runningCheck !== null || isStarting || isStartCancellationPending,
  };
}
