import { z } from 'zod';

import type { SecurityCheck } from '../schemas/check';
import { selectNewerCheck } from './check-progress';

/** `id` is the check's id, so a later command replaces an earlier one. */
export const checkCommandSchema = z.discriminatedUnion('action', [
  z.object({ id: z.string(), action: z.enum(['confirm', 'cancel']) }),
  z.object({ id: z.string(), action: z.literal('extend'), extensionId: z.string() }),
]);
export type CheckCommand = z.infer<typeof checkCommandSchema>;
export type CheckAction = CheckCommand['action'];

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
}

export const INITIAL_CHECK_STATE: PhoneCheckState = {
  isRestored: false,
  latestCheck: null,
  isStarting: false,
  submittedAt: null,
  outcome: null,
  lateCommandSosId: null,
  isArrivalPromptOpen: false,
};

export type PhoneCheckEvent =
  | { type: 'restored'; check: SecurityCheck | null }
  | { type: 'check_received' | 'response_received'; check: SecurityCheck }
  | { type: 'start_requested' | 'start_settled' }
  /** `startCheck` got no response. */
  | { type: 'start_unconfirmed'; checkId: string }
  | { type: 'command_submitted'; action: CheckAction; commandId: string; deviceNow: number }
  | { type: 'walk_ended' | 'arrival_prompt_closed' | 'outcome_dismissed' | 'signed_out' };

export type CheckEffect =
  | { type: 'store_check'; check: SecurityCheck }
  | { type: 'enqueue_command'; command: CheckCommand }
  | { type: 'clear_queue' };

interface CheckTransition {
  state: PhoneCheckState;
  effects: CheckEffect[];
}

export function reduceCheck(state: PhoneCheckState, event: PhoneCheckEvent): CheckTransition {
  const runningCheck = state.latestCheck?.state === 'running' ? state.latestCheck : null;
  const update = (changes: Partial<PhoneCheckState>, ...effects: CheckEffect[]) => ({
    state: { ...state, ...changes },
    effects,
  });

  switch (event.type) {
    case 'restored':
      if (!event.check) return update({ isRestored: true });
      return receiveCheck({ ...state, isRestored: true }, event.check);
    case 'check_received':
      return receiveCheck(state, event.check);
    case 'response_received':
      return receiveCheck({ ...state, lateCommandSosId: event.check.sosId }, event.check);
    case 'start_requested':
      return update({ isStarting: true });
    case 'start_settled':
      return update({ isStarting: false });
    case 'start_unconfirmed': {
      // The request may have arrived, and a check that the walker cannot see would expire.
      const command = { id: event.checkId, action: 'cancel' } as const;
      return update({}, { type: 'enqueue_command', command });
    }
    case 'command_submitted': {
      if (!runningCheck) return update({});
      const { id } = runningCheck;
      const { action, commandId, deviceNow } = event;
      const command = action === 'extend' ? { id, action, extensionId: commandId } : { id, action };
      const changes = { submittedAt: deviceNow, isArrivalPromptOpen: false };
      return update(changes, { type: 'enqueue_command', command });
    }
    case 'walk_ended':
      return update({ isArrivalPromptOpen: runningCheck?.isArrivalCheck === true });
    case 'arrival_prompt_closed':
      return update({ isArrivalPromptOpen: false });
    case 'outcome_dismissed':
      return update({ outcome: null });
    case 'signed_out':
      return update(INITIAL_CHECK_STATE, { type: 'clear_queue' });
  }
}

function receiveCheck(state: PhoneCheckState, check: SecurityCheck): CheckTransition {
  if (selectNewerCheck(state.latestCheck, check) === state.latestCheck) {
    return { state, effects: [] };
  }
  const next = { ...state, latestCheck: check };
  if (check.state === 'running') next.outcome = null;
  else if (check.id === state.latestCheck?.id) next.outcome = check.state;
  next.isArrivalPromptOpen &&= check.state === 'running';
  return { state: next, effects: [{ type: 'store_check', check }] };
}
