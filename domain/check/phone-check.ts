// The types of `reduceCheck` and `getCheckStatus`.
import { z } from 'zod';

import type { ActiveWalk } from '../navigation/walk';
import type { WalkOutcome } from '../navigation/walk-events';
import { deadlineMoveSchema, type SecurityCheck } from '../schemas/check';
import type { LocationFix } from '../schemas/location';
import { type WalkMonitor } from './walk-monitor';

/**
 * A later command replaces an earlier one with the same `id`. That is the check's id, except for a
 * move, which the phone makes by itself and which must not replace what the walker asked for.
 */
export const checkCommandSchema = z.discriminatedUnion('action', [
  z.object({ id: z.string(), action: z.enum(['confirm', 'cancel']) }),
  z.object({ id: z.string(), action: z.literal('extend'), extensionId: z.string() }),
  z.object({
    id: z.string(),
    action: z.literal('move'),
    checkId: z.string(),
    move: deadlineMoveSchema,
  }),
]);
export type CheckCommand = z.infer<typeof checkCommandSchema>;
/** What the walker can do. `resume` responds to "Still OK?", and is sent as a move. */
export type CheckAction = 'confirm' | 'cancel' | 'extend' | 'resume';

export interface PhoneCheckState {
  /** False until storage has been read. */
  isRestored: boolean;
  /** The newest report of the newest check, which may have ended. */
  latestCheck: SecurityCheck | null;
  /** True while a `startCheck` awaits its response. */
  isStarting: boolean;
  /** The phone time of the walker's last command in this launch. */
  submittedAt: number | null;
  /** How the last running check ended, until it is dismissed. */
  outcome: Exclude<SecurityCheck['state'], 'running'> | null;
  /** The SOS that had already started when the walker's command reached the server. */
  lateCommandSosId: string | null;
  /** True from the end of a walk until the walker responds to the prompt or dismisses it. */
  isArrivalPromptOpen: boolean;
  /** Null unless `latestCheck` is a running arrival check. */
  monitor: WalkMonitor | null;
  /** The note for the walk that is about to start and take the arrival check. */
  nextWalkNote: string | null;
}

export const INITIAL_CHECK_STATE: PhoneCheckState = {
  isRestored: false,
  latestCheck: null,
  isStarting: false,
  submittedAt: null,
  outcome: null,
  lateCommandSosId: null,
  isArrivalPromptOpen: false,
  monitor: null,
  nextWalkNote: null,
};

export interface EventTime {
  deviceNow: number;
  serverNow: number;
}

export type PhoneCheckEvent =
  | { type: 'restored'; check: SecurityCheck | null; monitor: WalkMonitor | null }
  | { type: 'check_received' | 'response_received'; check: SecurityCheck }
  | { type: 'start_requested' | 'start_settled' }
  /** `startCheck` got no response. */
  | { type: 'start_unconfirmed'; checkId: string }
  | ({ type: 'command_submitted'; action: CheckAction; commandId: string } & EventTime)
  | { type: 'walk_expected'; note: string }
  | ({ type: 'walk_started'; walk: ActiveWalk } & EventTime)
  | ({ type: 'fix_received'; fix: LocationFix; walk: ActiveWalk | null } & EventTime)
  | { type: 'walk_ended'; outcome: WalkOutcome }
  | { type: 'arrival_prompt_closed' | 'outcome_dismissed' | 'signed_out' };

export type CheckEffect =
  | { type: 'store_check'; check: SecurityCheck }
  | { type: 'store_monitor'; monitor: WalkMonitor | null }
  | { type: 'enqueue_command'; command: CheckCommand }
  | { type: 'clear_queue' };
