import type { RefusalReason } from '../refusal';
import type { ContactLink } from '../schemas/contact';
import type { SosEvent } from '../schemas/sos';
import { maskDeliveries, maskEvent } from './concealment';
import {
  type ContactProgress,
  getAlertProgress,
  getResolutionProgress,
  markAttemptsUnconfirmed,
  selectRecipients,
} from './delivery-progress';
import { isPractice } from './event-transitions';
import type { PhoneSosState, SosContext } from './phone-sos';
import { getSosPhase, type SosPhase } from './sos-phase';
import { type DevicePress, isAlerting, isInProgress, type TrackedSos } from './tracked-sos';

/** Everything that a screen or a notification may claim about the walker's SOS. */
export interface PhoneSosStatus {
  /** Null when there is no SOS. */
  phase: SosPhase | null;
  /** From the press until the server confirms that a real SOS has ended. False in a practice. */
  isInProgress: boolean;
  /** True while the SOS is requested, whether or not the server has received it. */
  isAlerting: boolean;
  isPractice: boolean;
  /** False when there is no SOS, or the walker has left the screen of one that is ending. */
  isVisible: boolean;
  /** The server's last report is that the SOS is active, even if the walker has since ended it. */
  isActiveOnServer: boolean;
  hasOpenedComposer: boolean;
  /** The press that is counting down or, once the SOS is active, the repeat alert that is unsent. */
  unconfirmedPress: DevicePress | null;
  /** Why the SOS is active when the walker may not expect it. */
  cause: 'cancel_too_late' | 'newer_trigger' | 'missed_check' | null;
  refusalReason: RefusalReason | null;
  event: SosEvent | null;
  /** Null while the contacts are unknown. */
  recipients: ContactLink[] | null;
  /**
   * The delivery status, for each recipient, of the alert or, once resolved, of the "resolved"
   * message.
   */
  progress: ContactProgress[];
}

export const NO_SOS_STATUS: PhoneSosStatus = {
  phase: null,
  isInProgress: false,
  isAlerting: false,
  isPractice: false,
  isVisible: false,
  isActiveOnServer: false,
  hasOpenedComposer: false,
  unconfirmedPress: null,
  cause: null,
  refusalReason: null,
  event: null,
  recipients: null,
  progress: [],
};

function getCause({ rejection }: TrackedSos, event: SosEvent | null): PhoneSosStatus['cause'] {
  if (rejection && rejection !== 'press_refused') return rejection;
  return event?.trigger === 'check' ? 'missed_check' : null;
}

/** The unmasked state. Only the screen behind the real PIN may read it. */
export interface DuressStatus {
  /** `unsent` while a duress report has not reached the server. */
  duressState: 'unsent' | 'active' | null;
  /** An SOS is in progress, shown or concealed, so location updates must continue. */
  requiresTracking: boolean;
}

export function getDuressStatus(
  { sos, concealedSos, recentEvents }: PhoneSosState,
  { queuedCommands }: Pick<SosContext, 'queuedCommands'>,
): DuressStatus {
  // The listener reports the commit before the response, which waits for the e-mails.
  const isUnsent = queuedCommands.some(
    ({ id, kind }) =>
      kind === 'duress' && !recentEvents.some(({ lastTriggerId }) => lastTriggerId === id),
  );
  const duressState = isUnsent ? 'unsent' : concealedSos && 'active';
  return {
    duressState,
    requiresTracking: duressState !== null || (sos !== null && isInProgress(sos)),
  };
}

/** It shows a concealed SOS as the real PIN would have left it. */
export function getSosStatus(state: PhoneSosState, context: SosContext): PhoneSosStatus {
  const { sos } = state;
  if (!sos) return NO_SOS_STATUS;
  const phase = getSosPhase(sos, context);
  const reportedEvent = state.recentEvents.find(({ id }) => id === sos.sosId) ?? null;
  const event = reportedEvent && maskEvent(reportedEvent, sos);
  const deliveries =
    event && event !== reportedEvent ? maskDeliveries(state.deliveries, event) : state.deliveries;
  const recipients = context.contacts && selectRecipients(sos, context.contacts);
  const progress = isAlerting(sos)
    ? getAlertProgress(phase, recipients ?? [], deliveries, event)
    : getResolutionProgress(recipients ?? [], deliveries);
  const isListening = context.isOnline && !context.isSessionExpired && !state.areDeliveriesCached;

  return {
    phase,
    isInProgress: isInProgress(sos),
    isAlerting: isAlerting(sos),
    isPractice: isPractice(sos),
    isVisible: !sos.isDismissed,
    isActiveOnServer: sos.serverState === 'active',
    hasOpenedComposer: sos.hasOpenedComposer,
    unconfirmedPress: sos.unconfirmedPress,
    cause: getCause(sos, event),
    refusalReason: sos.refusalReason,
    event,
    recipients,
    progress: isListening ? progress : markAttemptsUnconfirmed(progress),
  };
}
