import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useAppStore } from '@/hooks/use-app-context';
import { canLocateInBackground } from '@/stores/permissions-store';

import { ContactCard } from './ContactCard';
import { LinksLoadingState } from './LinksLoadingState';
import { NoContactsNotice } from './NoContactsNotice';

export function ContactList() {
  const navigation = useNavigation();
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const hasBackgroundLocation = useAppStore('permissions', canLocateInBackground);
  const requestPermission = usePermissionRequest();
  if (!contacts) return <LinksLoadingState />;

  if (contacts.length === 0) {
    return (
      <>
        <EmptyState
          icon="account-multiple"
          {...CONTACT_STRINGS.empty}
          action={{
            icon: 'account-plus',
            label: CONTACT_STRINGS.add,
            onPress: () => navigation.navigate('ContactForm'),
          }}
        />
        <NoContactsNotice />
      </>
    );
  }

  const { paused, pausedAdvice, change } = CONTACT_STRINGS.sharing;
  return (
    <>
      <OfflineNotice message={CONTACT_STRINGS.offline} />
      {!hasBackgroundLocation && contacts.some((link) => link.canWatch && link.shareLocation) && (
        <Notice
          tone="warning"
          title={paused}
          message={pausedAdvice}
          action={{ label: change, onPress: () => requestPermission('backgroundLocation') }}
        />
      )}
      {contacts.map((contact) => (
        <ContactCard key={contact.id} contact={contact} />
      ))}
    </>
  );
}
