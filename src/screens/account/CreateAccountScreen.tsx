import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createAccountFormSchema } from '@domain/schemas/credentials';

import { FIELD_PROPS } from '@/components/account/field-props';
import { PrivacyPolicyButton } from '@/components/account/PrivacyPolicyButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useAppStore } from '@/hooks/use-app-context';

export function CreateAccountScreen() {
  const createAccount = useAction(
    useAppStore('session', (state) => state.createAccount),
    { errorDisplay: 'inline' },
  );
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createAccountFormSchema),
    defaultValues: { displayName: '', email: '', password: '', phone: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ email, password, ...profile }) =>
    createAccount.run(email, password, profile),
  );

  return (
    <FormScreen
      title={ACCOUNT_STRINGS.createAccount}
      submitButton={{
        label: ACCOUNT_STRINGS.createAccount,
        action: createAccount,
        onPress: submitForm,
      }}
      discardGuard={guard}
    >
      <FormTextField
        control={control}
        name="displayName"
        {...FIELD_PROPS.name}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        {...FIELD_PROPS.email}
        hint={ACCOUNT_STRINGS.fields.emailHint}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        {...FIELD_PROPS.newPassword}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField control={control} name="phone" {...FIELD_PROPS.phone} />
      <PrivacyPolicyButton />
    </FormScreen>
  );
}
