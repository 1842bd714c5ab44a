import { z } from 'zod';

import { refusalReasonSchema } from '../refusal';
import { idSchema } from '../schemas/fields';
import {
  SOS_CANCEL_WINDOW_MS,
  type SosEvent,
  type SosState,
  sosStateSchema,
  type SosStatus,
  pressTriggerSchema,
} from '../schemas/sos';
import { isPractice } from './event-transitions';

export const devicePressSchema = z.object({
  id: idSchema,
  trigger: pressTriggerSchema,
  /** Phone time, because the offset to server time can change during the countdown. */
  pressedAt: z.number(),
  practiceContactLinkIds: z.array(idSchema).nullable(),
});
export type DevicePress = z.infer<typeof devicePressSchema>;

/** The SOS that this phone follows: the walker's intent, and what the server has confirmed. */
export const trackedSosSchema = z.object({
  sosId: idSchema,
  practiceContactLinkIds: z.array(idSchema).nullable(),
  intent: z.enum(['alert', 'cancel', 'resolve']),
  /** Null until the server has responded. */
  serverState: sosStateSchema.nullable(),
  lastTriggerId: idSchema,
  /** The triggers that the walker made or was shown. "I'm safe" ends only these. */
  knownTriggerIds: z.array(idSchema),
  /** This phone's press, until the server confirms that it is active. */
  unconfirmedPress: devicePressSchema.nullable(),
  /** The phone time at which `unconfirmedPress` could first be sent. */
  firstSentAt: z.number().nullable().default(null),
  /** Why the walker's last action did not take effect. */
  rejection: z.enum(['cancel_too_late', 'newer_trigger', 'press_refused']).nullable(),
  /** The server's reason for `press_refused`. */
  refusalReason: refusalReasonSchema.nullable().catch(null),
  hasOpenedComposer: z.boolean(),
  /** The walker left the screen while a cancel or resolve was unacknowledged. */
  isDismissed: z.boolean(),
  /** The duress report that replaces the resolve. */
  duressId: idSchema.nullable().default(null),
  /** The walker is ending this concealed event with the real PIN, so its true state is shown. */
  isRevealed: z.boolean().default(false),
});
export type TrackedSos = z.infer<typeof trackedSosSchema>;

const INITIAL_FIELDS = {
  intent: 'alert',
  firstSentAt: null,
  rejection: null,
  refusalReason: null,
  hasOpenedComposer: false,
  isDismissed: false,
  duressId: null,
  isRevealed: false,
} as const;

const STATE_ORDER: Record<SosState, number> = { pending: 0, active: 1, resolved: 2, cancelled: 2 };

export function hasEnded(state: SosState | null): boolean {
  return state === 'resolved' || state === 'cancelled';
}

/** True while the SOS is requested, whether or not the server has received it. */
export function isAlerting(sos: TrackedSos): boolean {
  return sos.intent === 'alert' && !hasEnded(sos.serverState);
}

/** True from the press until the server confirms that a real SOS has ended. */
export function isInProgress(sos: TrackedSos): boolean {
  return !isPractice(sos) && !hasEnded(sos.serverState);
}

/** A clock that was set back ends the countdown, because it must never postpone an SOS. */
export function getElapsedMs({ pressedAt }: DevicePress, deviceNow: number): number {
  return deviceNow < pressedAt ? SOS_CANCEL_WINDOW_MS : deviceNow - pressedAt;
}

export function trackPress(press: DevicePress): TrackedSos {
  return {
    ...INITIAL_FIELDS,
    sosId: press.id,
    practiceContactLinkIds: press.practiceContactLinkIds,
    serverState: null,
    lastTriggerId: press.id,
    knownTriggerIds: [press.id],
    unconfirmedPress: press,
  };
}

/** Adds a press that alerts everyone again during an active SOS. */
export function addPress(sos: TrackedSos, press: DevicePress): TrackedSos {
  return {
    ...sos,
    knownTriggerIds: [...sos.knownTriggerIds, press.id],
    unconfirmedPress: press,
    rejection: null,
  };
}

export function requestEnd(sos: TrackedSos, intent: 'cancel' | 'resolve'): TrackedSos {
  return { ...sos, intent, unconfirmedPress: null, rejection: null, duressId: null };
}

/** A concealed event, as last reported by the server. */
export const concealedSosSchema = z.object({ sosId: idSchema, lastTriggerId: idSchema });
export type ConcealedSos = z.infer<typeof concealedSosSchema>;

/** Tracks a concealed event in order to resolve it. */
export function trackRevealedSos({ sosId, lastTriggerId }: ConcealedSos): TrackedSos {
  return {
    ...INITIAL_FIELDS,
    sosId,
    practiceContactLinkIds: null,
    intent: 'resolve',
    serverState: 'active',
    lastTriggerId,
    knownTriggerIds: [lastTriggerId],
    unconfirmedPress: null,
    isRevealed: true,
  };
}

function applyActiveStatus(sos: TrackedSos, { sosId, lastTriggerId }: SosStatus): TrackedSos {
  const isKnownTrigger = sos.knownTriggerIds.includes(lastTriggerId);
  const pressId = sos.unconfirmedPress?.id;
  const activeSos: TrackedSos = {
    ...sos,
    serverState: 'active',
    lastTriggerId,
    knownTriggerIds: isKnownTrigger ? sos.knownTriggerIds : [...sos.knownTriggerIds, lastTriggerId],
    unconfirmedPress: pressId === sosId || pressId === lastTriggerId ? null : sos.unconfirmedPress,
  };
  const reopenedSos: TrackedSos = { ...activeSos, intent: 'alert', isDismissed: false };
  if (sos.intent === 'cancel') return { ...reopenedSos, rejection: 'cancel_too_late' };
  if (sos.intent === 'resolve' && !isKnownTrigger) {
    return { ...reopenedSos, rejection: 'newer_trigger' };
  }
  return activeSos;
}

/** Applies a callable's response or a snapshot. They arrive in any order, so an older state is ignored. */
export function applyStatus(sos: TrackedSos, status: SosStatus): TrackedSos {
  if (status.sosId !== sos.sosId) {
    // The press joined another event, which is never a practice.
    const joinedSos = { ...sos, sosId: status.sosId, practiceContactLinkIds: null };
    return applyStatus({ ...joinedSos, serverState: null }, status);
  }
  if (sos.serverState && STATE_ORDER[status.state] < STATE_ORDER[sos.serverState]) return sos;
  if (status.state === 'active') return applyActiveStatus(sos, status);
  if (status.state === 'pending') return { ...sos, serverState: 'pending' };

  const press = sos.unconfirmedPress;
  // Another phone ended the SOS before this phone's repeat press arrived, which starts a new one.
  if (press && press.id !== sos.sosId)
    return { ...trackPress(press), firstSentAt: sos.firstSentAt };
  return { ...sos, serverState: status.state, unconfirmedPress: null };
}

function trackEvent(event: SosEvent): TrackedSos {
  return {
    ...INITIAL_FIELDS,
    sosId: event.id,
    practiceContactLinkIds: event.practiceContactLinkIds,
    serverState: event.state,
    lastTriggerId: event.lastTriggerId,
    knownTriggerIds: [event.lastTriggerId],
    unconfirmedPress: null,
  };
}

/**
 * Applies a snapshot of the walker's recent events. An active event that the server or another phone
 * started replaces the tracked one, but a practice never replaces an SOS in progress.
 */
export function applyEvents(sos: TrackedSos | null, events: SosEvent[]): TrackedSos | null {
  const trackedEvent = events.find((event) => event.id === sos?.sosId);
  const updatedSos =
    sos && trackedEvent ? applyStatus(sos, { ...trackedEvent, sosId: trackedEvent.id }) : sos;

  const otherEvents = events.filter((event) => event.state === 'active' && event !== trackedEvent);
  const realEvent = otherEvents.find((event) => !isPractice(event));
  if (!updatedSos) {
    const event = realEvent ?? otherEvents[0];
    return event ? trackEvent(event) : null;
  }
  if (!realEvent) return updatedSos;
  const canJoin = isAlerting(updatedSos) && !isPractice(updatedSos);
  return canJoin
    ? applyStatus(updatedSos, { ...realEvent, sosId: realEvent.id })
    : trackEvent(realEvent);
}

/** True for a new SOS, and when the server reports a trigger that the walker has not been shown. */
export function shouldOpenSosScreen(previous: TrackedSos | null, next: TrackedSos): boolean {
  if (next.isDismissed) return false;
  if (!previous) return true;
  if (!isAlerting(next)) return false;
  return previous.intent !== 'alert' || !previous.knownTriggerIds.includes(next.lastTriggerId);
}
