import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { resetPasswordFormSchema } from '@domain/schemas/credentials';

import { FIELD_PROPS } from '@/components/account/field-props';
import { FormScreen } from '@/components/forms/FormScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { useAction } from '@/hooks/ui/use-action';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = ACCOUNT_STRINGS.resetPassword;

export function ResetPasswordScreen({ navigation, route }: StackScreenProps<'ResetPassword'>) {
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: { email: route.params.email },
  });
  const sendLink = useAction(
    async (email: string) => {
      await auth.sendPasswordResetEmail(email);
      setRecipient(email);
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = handleSubmit(({ email }) => sendLink.run(email));
  useAnnouncement(recipient && strings.sentTitle);

  if (recipient) {
    return (
      <Screen title={strings.title} navigationAction="back">
        <EmptyState
          icon="email-fast-outline"
          title={strings.sentTitle}
          message={strings.describeSentMessage(recipient)}
          action={{ label: strings.backToSignIn, onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={strings.title}
      submitButton={{ label: strings.submit, action: sendLink, onPress: submitForm }}
    >
      <Text color="textSecondary">{strings.explanation}</Text>
      <FormTextField
        control={control}
        name="email"
        {...FIELD_PROPS.email}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
