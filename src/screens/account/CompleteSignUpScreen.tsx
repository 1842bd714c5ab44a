import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { profileInputSchema } from '@domain/schemas/user';

import { FIELD_PROPS } from '@/components/account/field-props';
import { SubmitFooter } from '@/components/account/SubmitFooter';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';

const strings = ACCOUNT_STRINGS.completeSignUp;

export function CompleteSignUpScreen() {
  const completion = useAction(
    useAppStore('session', (state) => state.completeSignUp),
    { errorDisplay: 'inline' },
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: '', phone: '' },
  });
  const submitForm = handleSubmit((profile) => completion.run(profile));

  return (
    <Screen
      title={strings.title}
      navigationAction="back"
      footer={<SubmitFooter label={strings.submit} action={completion} onPress={submitForm} />}
    >
      <OfflineNotice message={ACCOUNT_STRINGS.needsConnection} />
      <Text color="textSecondary">{strings.explanation}</Text>
      <FormTextField control={control} name="displayName" {...FIELD_PROPS.name} />
      <FormTextField control={control} name="phone" {...FIELD_PROPS.phone} />
    </Screen>
  );
}
