import { useNavigation } from '@react-navigation/native';

import type { ContactLink, ContactStatus } from '@domain/schemas/contact';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import type { Tone } from '@/constants/theme';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { ContactActions } from './ContactActions';

const TONE_BY_STATUS: Record<ContactStatus, Tone> = {
  invited: 'accent',
  accepted: 'success',
  declined: 'danger',
  removed: 'neutral',
};

function describeStatus({ status, invitationState, emailProblem }: ContactLink): {
  label: string;
  tone: Tone;
} {
  if (emailProblem)
    return { label: CONTACT_STRINGS.emailProblems[emailProblem].label, tone: 'danger' };
  if (status === 'invited' && invitationState === 'failed')
    return { label: CONTACT_STRINGS.undeliveredStatus, tone: 'danger' };
  return { label: CONTACT_STRINGS.statuses[status], tone: TONE_BY_STATUS[status] };
}

function describeAccess(contact: ContactLink) {
  const { status, invitationState, emailProblem, contactUserId, shareLocation } = contact;
  const { access, emailProblems } = CONTACT_STRINGS;
  if (emailProblem) return emailProblems[emailProblem].access;
  if (status === 'invited') {
    return {
      queued: access.invitationQueued,
      sent: access.invited,
      failed: access.invitationFailed,
    }[invitationState];
  }
  if (status !== 'accepted') return access.declined;
  if (!contactUserId) return access.withoutApp;
  return shareLocation ? access.always : access.sosOnly;
}

/** An invited person may still accept in the app. */
function canWatchInApp({ status, contactUserId }: ContactLink): boolean {
  return status === 'invited' || contactUserId !== null;
}

function describeSharingLimit({ status, contactUserId }: ContactLink): string | undefined {
  if (status === 'invited') return CONTACT_STRINGS.sharingLimits.invited;
  if (status === 'accepted' && !contactUserId) return CONTACT_STRINGS.sharingLimits.withoutApp;
}

export function ContactCard({ contact }: { contact: ContactLink }) {
  const navigation = useNavigation();
  const { functions } = useServices();
  const authorize = useAppStore('pin', (state) => state.authorize);
  // The switch moves only when the server has the change, so it never shows unconfirmed access.
  const sharing = useAction(
    async (shareLocation: boolean) =>
      (await authorize('sharing')) &&
      functions.call('setContactSharing', { contactLinkId: contact.id, shareLocation }),
  );

  const status = describeStatus(contact);
  const accessText = sharing.isPending ? CONTACT_STRINGS.access.saving : describeAccess(contact);
  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<Avatar name={contact.name} />}
        title={contact.name}
        titleAccessory={<Badge {...status} />}
        subtitle={accessText}
        aria-label={CONTACT_STRINGS.actions.describeEdit(contact.name, status.label, accessText)}
        onPress={() => navigation.navigate('ContactForm', { contactLinkId: contact.id })}
      />
      <ListRow
        isPadded={false}
        title={CONTACT_STRINGS.form.share}
        subtitle={describeSharingLimit(contact)}
        trailing={
          <Switch
            label={CONTACT_STRINGS.actions.describeSharing(contact.name)}
            value={contact.shareLocation}
            isDisabled={sharing.isPending || !(contact.shareLocation || canWatchInApp(contact))}
            onChange={sharing.run}
          />
        }
      />
      <ContactActions contact={contact} />
    </Card>
  );
}
