import { buildMapLink } from '@domain/geometry/map-link';
import type { ContactLink } from '@domain/schemas/contact';
import type { LocationFix } from '@domain/schemas/location';

import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useAction } from '@/hooks/ui/use-action';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppContext } from '@/hooks/use-app-context';
import { getPhones } from '@/services/sos/sos-text';
import { selectDisplayName } from '@/stores/account/session-selectors';
import { formatContactNames } from '@/utils/format-names';

import { useMessaging } from './use-messaging';

const strings = CONTACT_STRINGS.locationMessage;

/** Sends the walker's position through the server or, offline, opens it as a text. */
export function useLocationMessage() {
  const { services, stores } = useAppContext();
  const formatTime = useClockTime();
  const { composeText } = useMessaging();
  const showToast = useToast();

  function composeLocationText(fix: LocationFix, safeSpaceName: string | null) {
    return strings.composeText({
      name: selectDisplayName(stores.session.getState()),
      street: services.town.findNearestStreetName(fix),
      time: formatTime(fix.recordedAt),
      safeSpaceName,
      link: buildMapLink(fix),
    });
  }

  return useAction(async (contacts: ContactLink[], safeSpaceName: string | null) => {
    const { fix } = stores.position.getState();
    if (contacts.length === 0) return showToast(strings.noContacts, 'danger');
    if (!fix) return showToast(strings.noPosition, 'danger');

    const phones = getPhones(contacts);
    if (!stores.deviceStatus.getState().isOnline && phones.length > 0) {
      return composeText(phones, composeLocationText(fix, safeSpaceName));
    }

    const contactLinkIds = contacts.map(({ id }) => id);
    const { sentContactLinkIds } = await services.functions.call('sendLocationMessage', {
      contactLinkIds,
      fix,
      safeSpaceName,
    });
    const unsentContacts = contacts.filter(({ id }) => !sentContactLinkIds.includes(id));
    if (unsentContacts.length > 0)
      showToast(strings.describeNotSent(formatContactNames(unsentContacts)), 'danger');
    else showToast(strings.describeSent(formatContactNames(contacts)), 'success');
  });
}
