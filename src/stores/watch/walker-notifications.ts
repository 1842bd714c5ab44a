import { getAlertKey } from '@domain/location/watch-status';
import type { SosSummary } from '@domain/schemas/contact';

import type { Services } from '@/services/create-services';
import type { ContactsStore } from '@/stores/contacts/contacts-store';
import { formatSosSummary } from '@/utils/format-sos-summary';
import { logFailure } from '@/utils/log-failure';

function isNotifiable(sos: SosSummary, previous: SosSummary | null): boolean {
  const wasActive = previous?.state === 'active';
  if (sos.state === 'resolved') return wasActive;
  return !wasActive || getAlertKey(sos) !== getAlertKey(previous);
}

/** Shows a local notification when a followed walker's SOS starts, alerts again or is resolved. */
export function startWalkerNotifications(
  { device, town }: Services,
  contacts: ContactsStore,
): void {
  contacts.subscribe((state, previous) => {
    if (state.followedWalkers === previous.followedWalkers) return;
    for (const { id, ownerName, sos } of state.followedWalkers ?? []) {
      const previousSos = previous.followedWalkers?.find((link) => link.id === id)?.sos ?? null;
      if (!sos || !isNotifiable(sos, previousSos)) continue;
      const { title, detail } = formatSosSummary(ownerName, sos, town.config.timeZone);
      if (sos.state === 'active') device.haptics.play('warning');
      device.notifier
        .schedule({ id: `walker-${id}`, title, body: detail, path: `watch/${id}` }, 0)
        .catch(logFailure('Showing a walker SOS notification'));
    }
  });
}
