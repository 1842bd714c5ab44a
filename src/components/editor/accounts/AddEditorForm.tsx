import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { editorCallables } from '@domain/schemas/editor';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';

const formSchema = editorCallables.setEditorRole.request.pick({ email: true });
const strings = EDITOR_STRINGS.accounts;

export function AddEditorForm({ onAdded }: { onAdded(): void }) {
  const { functions } = useServices();
  const showToast = useToast();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(formSchema),
  });
  const guard = useDiscardGuard(formState.isDirty);

  const granting = useAction(
    async (email: string) => {
      await functions.call('setEditorRole', { email, isEditor: true });
      showToast(strings.describeAdded(email), 'success');
      reset();
      onAdded();
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = handleSubmit(({ email }) => granting.run(email));

  return (
    <Card>
      <FormTextField
        control={control}
        name="email"
        label={strings.email}
        hint={strings.emailHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {granting.errorMessage && <Notice tone="danger" message={granting.errorMessage} />}
      <Button
        icon="account-plus"
        label={strings.add}
        isLoading={granting.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      <DiscardDialog guard={guard} />
    </Card>
  );
}
