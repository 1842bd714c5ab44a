import type { TextFieldProps } from '@/components/ui/TextField';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';

const { fields } = ACCOUNT_STRINGS;

/** The label, keyboard and autofill settings of each account field. */
export const FIELD_PROPS = {
  name: {
    label: fields.name,
    hint: fields.nameHint,
    autoCapitalize: 'words',
    autoComplete: 'name',
  },
  email: {
    label: fields.email,
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {
    label: fields.phone,
    hint: fields.phoneHint,
    isOptional: true,
    inputMode: 'tel',
    autoComplete: 'tel',
  },
  currentPassword: { label: fields.password, isPassword: true, autoComplete: 'current-password' },
  newPassword: {
    label: fields.password,
    hint: fields.passwordHint,
    isPassword: true,
    autoComplete: 'new-password',
  },
} as const satisfies Record<string, TextFieldProps>;
