// Turns what the server reports about a concealed SOS into what it would have reported had the
// walker entered the real PIN.
import type { ContactLink } from '../schemas/contact';
import type { AlertDelivery, SosEvent, SosStatus } from '../schemas/sos';
import { isConcealedSos } from './event-transitions';
import type { TrackedSos } from './tracked-sos';

function isRevealed(sos: TrackedSos | null, sosId: string): boolean {
  return sos?.isRevealed === true && sos.sosId === sosId;
}

export function maskStatus(status: SosStatus, sos: TrackedSos | null): SosStatus {
  return status.isConcealed && !isRevealed(sos, status.sosId)
    ? { ...status, state: 'resolved' }
    : status;
}

export function maskEvent(event: SosEvent, sos: TrackedSos | null): SosEvent {
  return isConcealedSos(event) && !isRevealed(sos, event.id)
    ? { ...event, state: 'resolved' }
    : event;
}

/**
 * Presents the duress warnings as the "resolved" messages, which would have been sent at the same
 * time. An SOS whose first round is the warning had alerted no one, so it would have had none.
 */
export function maskDeliveries(deliveries: AlertDelivery[], event: SosEvent): AlertDelivery[] {
  return deliveries
    .filter(({ alertRound }) => alertRound === event.alertRound && alertRound > 1)
    .map((delivery) => {
      const isSent = delivery.state === 'viewed' || delivery.isSpaced || delivery.reminderCount > 0;
      return {
        ...delivery,
        kind: 'resolved',
        state: isSent ? 'sent' : delivery.state,
        seenAt: null,
      };
    });
}

/** Removes from the walker's own link the access that a concealed SOS gives. */
export function maskContactLink(link: ContactLink): ContactLink {
  if (!link.sos?.isConcealed) return link;
  return { ...link, sos: null, canWatch: link.canWatch && link.shareLocation };
}
