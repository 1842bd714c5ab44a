import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { profileInputSchema } from '@domain/schemas/user';

import { FIELD_PROPS } from '@/components/account/field-props';
import { FormScreen } from '@/components/forms/FormScreen';
import { EmailVerificationButtons } from '@/components/settings/EmailVerificationButtons';
import { SosButton } from '@/components/sos/SosButton';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore } from '@/hooks/use-app-context';
import { selectChangedFields } from '@/utils/select-changed-fields';

const strings = SETTINGS_STRINGS.profile;

export function ProfileScreen() {
  const { session, updateProfile } = useAppStore('session', (state) => state);
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: session?.user.displayName, phone: session?.user.phone ?? '' },
  });
  const { dirtyFields, isDirty } = formState;
  const guard = useDiscardGuard(isDirty);
  const save = useAction(
    async (profile: z.output<typeof profileInputSchema>) => {
      if (isDirty) await updateProfile(selectChangedFields(profile, dirtyFields));
      showToast(strings.saved);
      guard.leave();
    },
    { errorDisplay: 'inline' },
  );
  if (!session) return null;

  const { user, isEmailVerified } = session;
  return (
    <FormScreen
      title={strings.title}
      trailing={<SosButton />}
      submitButton={{
        label: strings.save,
        action: save,
        onPress: handleSubmit((profile) => save.run(profile)),
      }}
      discardGuard={guard}
    >
      <Card>
        <ListRow
          isPadded={false}
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          titleAccessory={
            isEmailVerified ? (
              <Badge tone="success" icon="check" label={strings.verified} />
            ) : (
              <Badge tone="accent" label={strings.unverified} />
            )
          }
          subtitle={user.email}
        />
        {!isEmailVerified && <EmailVerificationButtons />}
      </Card>
      <FormTextField control={control} name="displayName" {...FIELD_PROPS.name} />
      <FormTextField control={control} name="phone" {...FIELD_PROPS.phone} />
    </FormScreen>
  );
}
