import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { passwordFormSchema } from '@domain/schemas/credentials';

import { AccountDeletedNotice } from '@/components/account/AccountDeletedNotice';
import { SignInPasswordField } from '@/components/account/SignInPasswordField';
import { UnfinishedWorkNotices } from '@/components/account/UnfinishedWorkNotices';
import { UseAnotherAccountButton } from '@/components/account/UseAnotherAccountButton';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { SosButton } from '@/components/sos/SosButton';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { useAction } from '@/hooks/ui/use-action';
import { useHardwareBack } from '@/hooks/ui/use-hardware-back';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = SESSION_STRINGS.expired;
export function SignInAgainScreen({ navigation }: StackScreenProps<'SignInAgain'>) {
  const { session, signInAgain, status } = useAppStore('session', (state) => state);
  const email = session?.user.email ?? '';
  const signInAction = useAction(signInAgain, { errorDisplay: 'inline' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => signInAction.run(password));

  // Back leads only to an SOS beneath this screen.
  useHardwareBack(() => {
    if (navigation.getState().routes.some(({ name }) => name === 'Sos')) navigation.goBack();
  });

  if (status === 'deleted') {
    return (
      <Screen title={SESSION_STRINGS.deleted.title} trailing={<SosButton />}>
        <AccountDeletedNotice />
        <UseAnotherAccountButton />
      </Screen>
    );
  }

  return (
    <Screen
      title={strings.title}
      trailing={<SosButton />}
      footer={
        <SubmitFooter label={ACCOUNT_STRINGS.signIn} action={signInAction} onPress={submitForm} />
      }
    >
      <Notice
        tone="danger"
        icon="account-lock"
        title={strings.noticeTitle}
        message={strings.consequence}
      />
      <UnfinishedWorkNotices />
      <OfflineNotice message={ACCOUNT_STRINGS.needsConnection} />
      <Text color="textSecondary">{strings.describePassword(email)}</Text>
      <SignInPasswordField
        control={control}
        name="password"
        onSubmit={submitForm}
        onForgotPassword={() => navigation.navigate('ResetPassword', { email })}
      />
      <UseAnotherAccountButton />
    </Screen>
  );
}
