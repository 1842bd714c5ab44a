import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { passwordFormSchema } from '@domain/schemas/credentials';

import { FIELD_PROPS } from '@/components/account/field-props';
import { FormScreen } from '@/components/forms/FormScreen';
import { SosButton } from '@/components/sos/SosButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAccountBlocker } from '@/hooks/account/use-account-blocker';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore } from '@/hooks/use-app-context';

const strings = SETTINGS_STRINGS.deleteAccount;

export function DeleteAccountScreen() {
  const deleteAccount = useAppStore('session', (state) => state.deleteAccount);
  const blocker = useAccountBlocker();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const deletion = useAction(
    async () => {
      setIsConfirming(false);
      await deleteAccount(getValues('password'));
      showToast(strings.done);
    },
    { errorDisplay: 'inline' },
  );

  return (
    <FormScreen
      title={strings.title}
      trailing={<SosButton />}
      submitButton={{
        label: strings.title,
        variant: 'danger',
        action: deletion,
        isDisabled: blocker !== null,
        onPress: handleSubmit(() => setIsConfirming(true)),
      }}
    >
      <Notice tone="warning" {...(blocker ?? strings.warning)} />
      {!blocker && (
        <FormTextField
          control={control}
          name="password"
          {...FIELD_PROPS.currentPassword}
          hint={strings.passwordHint}
        />
      )}
      <SectionHeader title={strings.consequencesTitle} />
      <ListGroup>
        <ListRow icon="account-multiple-remove" tone="danger" {...strings.consequences.contacts} />
        <ListRow icon="history" tone="danger" {...strings.consequences.history} />
        <ListRow icon="eye-off" tone="danger" {...strings.consequences.followed} />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={strings.question}
        message={strings.message}
        confirmLabel={strings.confirm}
        cancelLabel={strings.cancel}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </FormScreen>
  );
}
