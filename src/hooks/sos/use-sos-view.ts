import type { ContactLink } from '@domain/schemas/contact';
import type { AlertDelivery, SosEvent } from '@domain/schemas/sos';
import { selectRecipients } from '@domain/sos/delivery-progress';
import { isPractice } from '@domain/sos/event-transitions';
import type { SosPhase } from '@domain/sos/sos-phase';
import { type TrackedSos } from '@domain/sos/tracked-sos';

import { SOS_STRINGS } from '@/constants/strings/sos';

import { useAppStore } from '@/hooks/use-app-context';

export interface SosView {
  sos: TrackedSos;
  phase: SosPhase;
  title: string;
  isPractice: boolean;
  /** Null until the listener has delivered it. */
  event: SosEvent | null;
  deliveries: AlertDelivery[];
  /** Null while the contacts are unknown, which is not the same as having none. */
  recipients: ContactLink[] | null;
}

/** Returns what the SOS screen shows, or null when it has nothing to show. */
export function useSosView(): SosView | null {
  const { sos, phase, recentEvents, deliveries } = useAppStore('sos', (state) => state);
  const contacts = useAppStore('contacts', (state) => state.contacts);
  if (!sos || !phase || sos.isDismissed) return null;
  return {
    sos,
    phase,
    deliveries,
    title: (isPractice(sos) ? SOS_STRINGS.practice : SOS_STRINGS).titles[phase],
    isPractice: isPractice(sos),
    event: recentEvents.find(({ id }) => id === sos.sosId) ?? null,
    recipients: contacts && selectRecipients(sos, contacts),
  };
}
