import { useController, useWatch } from 'react-hook-form';

import type { ContactLink } from '@domain/schemas/contact';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import type { useContactForm } from '@/hooks/contacts/use-contact-form';

const strings = CONTACT_STRINGS.form;

interface ContactFieldsProps extends Pick<
  ReturnType<typeof useContactForm>,
  'control' | 'setFocus'
> {
  contact: ContactLink | null;
}

export function ContactFields({ control, setFocus, contact }: ContactFieldsProps) {
  const [name, email] = useWatch({ control, name: ['name', 'email'] });
  const { field: sharing } = useController({ control, name: 'shareLocation' });
  const isEmailChanged = contact !== null && email.trim().toLowerCase() !== contact.email;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={strings.name}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={strings.email}
        hint={isEmailChanged ? strings.emailChanged : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={strings.phone}
        hint={strings.phoneHint}
        isOptional
        inputMode="tel"
        autoComplete="off"
      />
      {!contact && (
        <Card isPadded={false}>
          <ListRow
            icon="eye-outline"
            tone="info"
            title={strings.share}
            subtitle={sharing.value ? strings.shareOn : strings.shareOff}
            trailing={
              <Switch label={strings.share} value={sharing.value} onChange={sharing.onChange} />
            }
          />
        </Card>
      )}
      <Notice tone="warning" icon="email-outline" message={strings.describeDelivery(name.trim())} />
    </>
  );
}
