import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  createEmergencyProfileInputSchema,
  type EmergencyProfile,
} from '@domain/schemas/emergency-profile';

import { FormScreen } from '@/components/forms/FormScreen';
import { SosButton } from '@/components/sos/SosButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { EMERGENCY_PROFILE_STRINGS as strings } from '@/constants/strings/emergency-profile';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-app-context';
import { selectChangedFields } from '@/utils/select-changed-fields';

interface EmergencyProfileFormProps {
  userId: string;
  profile: EmergencyProfile;
}

export function EmergencyProfileForm({ userId, profile }: EmergencyProfileFormProps) {
  const { users, serverClock } = useServices();
  const showToast = useToast();
  const currentYear = new Date(serverClock.now()).getFullYear();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEmergencyProfileInputSchema(currentYear)),
    defaultValues: {
      fullName: profile.fullName ?? '',
      birthYear: profile.birthYear?.toString() ?? '',
      description: profile.description ?? '',
      medicalNote: profile.medicalNote ?? '',
    },
  });
  const { dirtyFields, isDirty } = formState;
  const guard = useDiscardGuard(isDirty);
  const save = useAction(
    async (values: EmergencyProfile) => {
      // Another phone may have changed the other fields since the form opened.
      const storedProfile = await users.getEmergencyProfile(userId);
      const changes = selectChangedFields(values, dirtyFields);
      await users.saveEmergencyProfile(userId, { ...storedProfile, ...changes });
      showToast(strings.saved);
      guard.leave();
    },
    { errorDisplay: 'inline' },
  );
  const fieldProps = { control, isOptional: true };

  return (
    <FormScreen
      title={strings.title}
      trailing={<SosButton />}
      submitButton={{
        label: strings.save,
        action: save,
        onPress: handleSubmit((values) => save.run(values)),
      }}
      offlineMessage={strings.offline}
      discardGuard={guard}
    >
      <Notice icon="shield-lock" message={strings.introduction} />
      <FormTextField
        {...fieldProps}
        {...strings.fullName}
        name="fullName"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField {...fieldProps} {...strings.birthYear} name="birthYear" inputMode="numeric" />
      <FormTextField {...fieldProps} {...strings.description} name="description" multiline />
      <FormTextField {...fieldProps} {...strings.medicalNote} name="medicalNote" multiline />
    </FormScreen>
  );
}
