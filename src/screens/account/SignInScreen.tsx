import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AuthError } from '@domain/auth-error';
import { signInFormSchema } from '@domain/schemas/credentials';

import { FIELD_PROPS } from '@/components/account/field-props';
import { PrivacyPolicyButton } from '@/components/account/PrivacyPolicyButton';
import { SignInPasswordField } from '@/components/account/SignInPasswordField';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { useAction } from '@/hooks/ui/use-action';
import { useAppContext } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { session } = useAppContext().stores;
  const signIn = useAction(
    async (email: string, password: string) => {
      try {
        await session.getState().signIn(email, password);
      } catch (error) {
        if (!(error instanceof AuthError && error.failure === 'profile_missing')) throw error;
        navigation.navigate('CompleteSignUp');
      }
    },
    { errorDisplay: 'inline' },
  );
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(({ email, password }) => signIn.run(email, password));

  return (
    <FormScreen
      title={ACCOUNT_STRINGS.signIn}
      submitButton={{ label: ACCOUNT_STRINGS.signIn, action: signIn, onPress: submitForm }}
    >
      <FormTextField
        control={control}
        name="email"
        {...FIELD_PROPS.email}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <SignInPasswordField
        control={control}
        name="password"
        onSubmit={submitForm}
        onForgotPassword={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
      />
      <PrivacyPolicyButton />
    </FormScreen>
  );
}
