import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';

import { FIELD_PROPS } from './field-props';

interface SignInPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmit(): void;
  onForgotPassword(): void;
}

/** The last field of a sign-in form, with the link that resets the password. */
export function SignInPasswordField<Values extends FieldValues>({
  control,
  name,
  onSubmit,
  onForgotPassword,
}: SignInPasswordFieldProps<Values>) {
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        {...FIELD_PROPS.currentPassword}
        enterKeyHint="go"
        onSubmitEditing={() => onSubmit()}
      />
      <Button
        variant="text"
        size="compact"
        label={ACCOUNT_STRINGS.forgotPassword}
        onPress={onForgotPassword}
      />
    </>
  );
}
