import type { ContactLink } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-app-context';

import { LocationMessageButton } from './LocationMessageButton';

const strings = CONTACT_STRINGS.actions;
const BUTTON_STYLE = { variant: 'secondary', size: 'compact' } as const;

export function ContactActions({ contact }: { contact: ContactLink }) {
  const { id, name, phone, status } = contact;
  const canReceiveEmail = contact.emailProblem !== 'stopped';
  const { functions } = useServices();
  const { callPhone, composeText } = useMessaging();
  const showToast = useToast();
  const invitation = useAction(async () => {
    await functions.call('resendInvitation', { contactLinkId: id });
    showToast(CONTACT_STRINGS.describeInviting(name), 'info');
  });
  if (!phone && !canReceiveEmail) return null;

  return (
    <ButtonRow>
      {phone && (
        <>
          <Button
            {...BUTTON_STYLE}
            icon="phone"
            label={strings.call}
            aria-label={strings.describeCall(name)}
            onPress={() => callPhone(phone)}
          />
          <Button
            {...BUTTON_STYLE}
            icon="message-text"
            label={strings.text}
            aria-label={strings.describeText(name)}
            onPress={() => composeText([phone])}
          />
        </>
      )}
      {canReceiveEmail && (
        <LocationMessageButton
          {...BUTTON_STYLE}
          icon="map-marker"
          label={strings.sendLocation}
          aria-label={strings.describeSendLocation(name)}
          contacts={[contact]}
        />
      )}
      {canReceiveEmail && status !== 'accepted' && (
        <Button
          {...BUTTON_STYLE}
          icon="email-outline"
          label={strings.inviteAgain}
          aria-label={strings.describeInviteAgain(name)}
          isLoading={invitation.isPending}
          onPress={invitation.run}
        />
      )}
    </ButtonRow>
  );
}
