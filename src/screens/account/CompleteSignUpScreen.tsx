import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { profileInputSchema } from '@domain/schemas/user';

import { FIELD_PROPS } from '@/components/account/field-props';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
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
    <FormScreen
      title={strings.title}
      submitButton={{ label: strings.submit, action: completion, onPress: submitForm }}
    >
      <Text color="textSecondary">{strings.explanation}</Text>
      <FormTextField control={control} name="displayName" {...FIELD_PROPS.name} />
      <FormTextField control={control} name="phone" {...FIELD_PROPS.phone} />
    </FormScreen>
  );
}
