import { z } from 'zod';

import type { RefusalReason } from '../refusal';
import { idSchema } from '../schemas/fields';
import {
  duressEndingSchema,
  MAX_ENDED_TRIGGER_COUNT,
  SOS_CANCEL_WINDOW_MS,
  type SosStatus,
} from '../schemas/sos';
import { isPractice } from './event-transitions';
import {
  applyStatus,
  devicePressSchema,
  getElapsedMs,
  hasEnded,
  type TrackedSos,
} from './tracked-sos';

export const sosCommandSchema = z.discriminatedUnion('kind', [
  devicePressSchema.extend({ kind: z.enum(['start', 'activate']) }),
  z.object({ id: idSchema, kind: z.literal('cancel') }),
  z.object({ id: idSchema, kind: z.literal('resolve'), lastTriggerId: idSchema }),
  /** It has an id of its own, so no later command replaces it. */
  z.object({ id: idSchema, kind: z.literal('duress'), ending: duressEndingSchema.nullable() }),
]);
export type SosCommand = z.infer<typeof sosCommandSchema>;

export function createDuressCommand(sos: TrackedSos | null, duressId: string): SosCommand {
  const ending =
    sos?.duressId === duressId
      ? { sosId: sos.sosId, triggerIds: sos.knownTriggerIds.slice(-MAX_ENDED_TRIGGER_COUNT) }
      : null;
  return { id: duressId, kind: 'duress', ending };
}

/** Returns the command that synchronises the server with the walker's intent, if one is needed. */
export function getDesiredCommand(sos: TrackedSos, deviceNow: number): SosCommand | null {
  const { sosId, lastTriggerId, serverState, unconfirmedPress: press } = sos;
  if (hasEnded(serverState)) return null;
  if (sos.intent === 'cancel') return { id: sosId, kind: 'cancel' };
  if (sos.intent === 'resolve')
    return sos.duressId
      ? createDuressCommand(sos, sos.duressId)
      : { id: sosId, kind: 'resolve', lastTriggerId };
  if (!press || sos.rejection === 'press_refused') return null;
  if (serverState === 'active' || getElapsedMs(press, deviceNow) >= SOS_CANCEL_WINDOW_MS) {
    return { ...press, kind: 'activate' };
  }
  return serverState === null ? { ...press, kind: 'start' } : null;
}

export function isQueued(command: SosCommand, queuedCommands: SosCommand[]): boolean {
  const queued = queuedCommands.find(({ id }) => id === command.id);
  if (queued?.kind === 'resolve' && command.kind === 'resolve') {
    return queued.lastTriggerId === command.lastTriggerId;
  }
  return queued?.kind === command.kind;
}

/**
 * Contacts must not be told "safe" after a newer press or duress report, so a resolve waits for it.
 * Once it has joined the event, the server refuses the older resolve.
 */
export function isCommandBlocked(command: SosCommand, queuedCommands: SosCommand[]): boolean {
  if (command.kind !== 'resolve') return false;
  return queuedCommands.some(
    (queued) => queued.kind === 'duress' || (queued.kind === 'activate' && !isPractice(queued)),
  );
}

/** Commands outlive the SOS that queued them, so a response may concern an earlier one. */
function isCommandOf(sos: TrackedSos, command: SosCommand): boolean {
  if (command.kind === 'duress') return command.id === sos.duressId;
  return command.id === sos.sosId || command.id === sos.unconfirmedPress?.id;
}

export function applyAcknowledgement(
  sos: TrackedSos,
  command: SosCommand,
  status: SosStatus,
): TrackedSos {
  if (!isCommandOf(sos, command)) return sos;
  const isPressConfirmed = command.id === sos.unconfirmedPress?.id && status.state !== 'pending';
  return applyStatus(isPressConfirmed ? { ...sos, unconfirmedPress: null } : sos, status);
}

/** A refused end gives null: the server holds no SOS for this account to end. */
export function applyRefusal(
  sos: TrackedSos,
  command: SosCommand,
  refusalReason: RefusalReason,
): TrackedSos | null {
  if (!isCommandOf(sos, command)) return sos;
  if (command.kind !== 'start' && command.kind !== 'activate') return null;
  if (sos.serverState === 'active') return { ...sos, unconfirmedPress: null };
  return { ...sos, rejection: 'press_refused', refusalReason };
}
