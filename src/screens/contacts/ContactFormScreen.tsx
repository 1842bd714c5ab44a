import { useState } from 'react';

import { ContactFields } from '@/components/contacts/ContactFields';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useContactForm } from '@/hooks/contacts/use-contact-form';
import { useAppContext } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = CONTACT_STRINGS.form;

export function ContactFormScreen({ route }: StackScreenProps<'ContactForm'>) {
  const { stores } = useAppContext();
  // Read once, so that the form does not change while a save or removal replaces the link.
  const [contact] = useState(
    () =>
      stores.contacts.getState().contacts?.find(({ id }) => id === route.params?.contactLinkId) ??
      null,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, setFocus, guard, submission, removal } = useContactForm(contact);

  const footer = (
    <>
      {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
      <Button
        icon={contact ? undefined : 'send'}
        label={contact ? strings.save : strings.send}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );

  return (
    <Screen
      title={contact ? strings.editTitle : strings.addTitle}
      navigationAction="close"
      trailing={<SosButton />}
      footer={footer}
    >
      <OfflineNotice message={strings.offline} />
      <ContactFields control={control} setFocus={setFocus} contact={contact} />
      {contact && (
        <Card isPadded={false}>
          <ListRow
            isDestructive
            icon="delete"
            title={strings.remove}
            hasChevron={false}
            onPress={() => setIsConfirming(true)}
          />
          <ConfirmDialog
            isVisible={isConfirming}
            isDestructive
            title={strings.describeRemoveTitle(contact.name)}
            message={strings.removeMessage}
            confirmLabel={strings.removeConfirm}
            isPending={removal.isPending}
            errorMessage={removal.errorMessage}
            onConfirm={() => removal.run(contact)}
            onCancel={() => setIsConfirming(false)}
          />
        </Card>
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
