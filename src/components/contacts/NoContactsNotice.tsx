import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { selectHasNoContacts } from '@/stores/contacts/contacts-store';

/** Renders only when the user is known to have no contact whom an SOS would reach. */
export function NoContactsNotice({ hasAddAction = false }: { hasAddAction?: boolean }) {
  const navigation = useNavigation();
  const { emergencyNumber, emergencyAdvice } = useServices().town.config;
  const hasNoContacts = useAppStore('contacts', selectHasNoContacts);
  if (!hasNoContacts) return null;

  const { title, describeEmergency } = CONTACT_STRINGS.noContacts;
  const addAction = {
    label: CONTACT_STRINGS.add,
    onPress: () => navigation.navigate('ContactForm'),
  };
  return (
    <Notice
      tone="danger"
      title={title}
      message={`${describeEmergency(emergencyNumber)} ${emergencyAdvice ?? ''}`.trim()}
      action={hasAddAction ? addAction : undefined}
    />
  );
}
