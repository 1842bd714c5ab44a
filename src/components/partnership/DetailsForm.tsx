import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Edit } from '@domain/editor/plan-edit';
import { resolveDetailsConflict } from '@domain/partnership/details-edit';
import { detailsFormSchema, type PartnershipDetails } from '@domain/schemas/partnership';

import { ConflictDialog } from '@/components/editor/ConflictDialog';
import { FormScreen } from '@/components/forms/FormScreen';
import { SosButton } from '@/components/sos/SosButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-app-context';
import type { DetailsConflict } from '@/services/partnership/partnership-repository';

type DetailsEdit = Edit<PartnershipDetails>;

const strings = PARTNERSHIP_STRINGS.details;
const EMAIL_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  isOptional: true,
} as const;

export function DetailsForm({ details }: { details: PartnershipDetails }) {
  const { partnership } = useServices();
  const showToast = useToast();
  const [conflict, setConflict] = useState<(DetailsConflict & { edit: DetailsEdit }) | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: {
      name: details.name,
      email: details.email ?? '',
      phone: details.phone ?? '',
      privacyEmail: details.privacyEmail ?? '',
    },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    async (edit: DetailsEdit) => {
      setConflict(null);
      const newConflict = await partnership.saveDetails(edit);
      if (newConflict) return setConflict({ ...newConflict, edit });
      showToast(strings.saved);
      guard.leave();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <FormScreen
      title={strings.title}
      trailing={<SosButton />}
      submitButton={{
        label: strings.save,
        action: save,
        onPress: handleSubmit((edited) => save.run({ base: details, edited })),
      }}
      offlineMessage={EDITOR_STRINGS.offline}
      discardGuard={guard}
    >
      <Notice icon="earth" message={strings.introduction} />
      <FormTextField
        control={control}
        name="name"
        {...strings.fields.name}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="email" {...strings.fields.email} {...EMAIL_PROPS} />
      <FormTextField
        control={control}
        name="phone"
        {...strings.fields.phone}
        inputMode="tel"
        isOptional
      />
      <FormTextField
        control={control}
        name="privacyEmail"
        {...strings.fields.privacyEmail}
        {...EMAIL_PROPS}
      />
      {conflict && (
        <ConflictDialog
          editorId={conflict.current.updatedBy}
          describeMessage={EDITOR_STRINGS.conflict.describeFeature}
          onKeepTheirs={() =>
            save.run(resolveDetailsConflict(conflict.edit, conflict.current, 'theirs'))
          }
          onSaveMine={() =>
            save.run(resolveDetailsConflict(conflict.edit, conflict.current, 'mine'))
          }
          onClose={() => setConflict(null)}
        >
          {conflict.fields.map((field) => (
            <ListRow
              key={field}
              isPadded={false}
              title={strings.fields[field].label}
              subtitle={EDITOR_STRINGS.conflict.describeVersions(
                conflict.current[field],
                conflict.edit.edited[field],
              )}
            />
          ))}
        </ConflictDialog>
      )}
    </FormScreen>
  );
}
