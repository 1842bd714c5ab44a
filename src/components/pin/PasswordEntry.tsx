import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { passwordFormSchema } from '@domain/schemas/credentials';

import { FIELD_PROPS } from '@/components/account/field-props';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Stack } from '@/components/ui/Stack';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';

import { PinHeading } from './PinHeading';

const strings = PIN_STRINGS.password;

/** `onUsePin` is absent on a phone that has no PIN. */
export function PasswordEntry({ subtitle, onUsePin }: { subtitle: string; onUsePin?(): void }) {
  const enterPassword = useAppStore('pin', (state) => state.enterPassword);
  const action = useAction(enterPassword, { errorDisplay: 'inline' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(({ password }) => action.run(password));

  return (
    <>
      <PinHeading icon="key-variant" title={strings.title} subtitle={subtitle} />
      <Stack>
        <OfflineNotice message={strings.offline} />
        <FormTextField
          control={control}
          name="password"
          {...FIELD_PROPS.currentPassword}
          // Autofill would expose the password to whoever holds the unlocked phone.
          autoComplete="off"
          textContentType="none"
          hint={onUsePin ? strings.forgotHint : strings.missingHint}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
        <SubmitFooter label={strings.submit} action={action} onPress={submit} />
        {onUsePin && (
          <Button variant="text" size="compact" label={strings.usePin} onPress={onUsePin} />
        )}
      </Stack>
    </>
  );
}
