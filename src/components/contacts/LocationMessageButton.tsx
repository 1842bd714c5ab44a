import { useState } from 'react';

import { isLocationStale } from '@domain/location/ping-policy';
import type { ContactLink, LocationMessage } from '@domain/schemas/contact';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppContext } from '@/hooks/use-app-context';
import { sendLocationMessage } from '@/services/contacts/send-location-message';
import { getPhones } from '@/services/sos/sos-text';
import { selectDisplayName } from '@/stores/account/session-selectors';
import { formatLocationText } from '@/utils/format-location-text';
import { formatContactNames } from '@/utils/format-names';
import { formatAge } from '@/utils/format-time';

const strings = CONTACT_STRINGS.locationMessage;

interface LocationMessageButtonProps extends Omit<ButtonProps, 'onPress'> {
  contacts: ContactLink[];
  safeSpace?: LocationMessage['safeSpace'];
}

interface TextFallbackPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/**
 * Sends the walker's position or safe space by e-mail, and offers a text for the contacts that it
 * does not reach.
 */
export function LocationMessageButton(props: LocationMessageButtonProps) {
  const { contacts, safeSpace = null, ...buttonProps } = props;
  const { services, stores } = useAppContext();
  const { composeText } = useMessaging();
  const showToast = useToast();
  const [prompt, setPrompt] = useState<TextFallbackPrompt | null>(null);

  function showTextFallback(title: string, recipients: ContactLink[], message: LocationMessage) {
    const contactsWithPhone = recipients.filter(({ phone }) => phone);
    const contactsWithoutPhone = recipients.filter(({ phone }) => !phone);
    const omission =
      contactsWithoutPhone.length > 0
        ? strings.describeNoNumber(formatContactNames(contactsWithoutPhone))
        : null;
    if (contactsWithPhone.length === 0) return showToast(`${title}. ${omission}`, 'danger');
    const walkerName = selectDisplayName(stores.session.getState());
    setPrompt({
      title,
      message: omission ?? strings.textAdvice,
      confirmLabel: strings.describeTextAction(formatContactNames(contactsWithPhone)),
      onConfirm: () =>
        composeText(getPhones(recipients), formatLocationText(services.town, walkerName, message)),
    });
  }

  const sending = useAction(async (message: LocationMessage) => {
    const { isOnline } = stores.deviceStatus.getState();
    const unsentContacts = isOnline
      ? await sendLocationMessage(services, contacts, message)
      : contacts;
    if (unsentContacts === 'unknown')
      return showTextFallback(strings.unconfirmed, contacts, message);
    if (unsentContacts.length === 0)
      return showToast(strings.describeSent(formatContactNames(contacts)), 'success');
    showTextFallback(
      strings.describeNotSent(formatContactNames(unsentContacts)),
      unsentContacts,
      message,
    );
  });

  function handlePress() {
    const { fix } = stores.position.getState();
    const now = services.serverClock.now();
    if (contacts.length === 0) return showToast(strings.noContacts, 'danger');
    if (!fix && !safeSpace) return showToast(strings.noPosition, 'danger');
    const sendMessage = () => void sending.run({ fix, safeSpace });
    if (!fix || !isLocationStale(fix.recordedAt, now)) return sendMessage();
    setPrompt({
      ...strings.stalePosition,
      title: strings.describeStalePosition(formatAge(now - fix.recordedAt)),
      onConfirm: sendMessage,
    });
  }

  return (
    <>
      <Button {...buttonProps} isLoading={sending.isPending} onPress={handlePress} />
      {prompt && (
        <ConfirmDialog
          {...prompt}
          isVisible
          onConfirm={() => {
            setPrompt(null);
            prompt.onConfirm();
          }}
          onCancel={() => setPrompt(null)}
        />
      )}
    </>
  );
}
