import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { RefusalError } from '@domain/refusal';
import { contactInputSchema, type ContactLink } from '@domain/schemas/contact';

import { CONTACT_STRINGS } from '@/constants/strings/contacts';

import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { formatError } from '@/utils/format-error';
import { selectChangedFields } from '@/utils/select-changed-fields';

function isEmailRefusal(error: unknown): boolean {
  return (
    error instanceof RefusalError && ['contact_duplicate', 'contact_is_self'].includes(error.reason)
  );
}

/** Edits `contact`, or adds one when it is null. */
export function useContactForm(contact: ContactLink | null) {
  const { device, functions } = useServices();
  const [requestId] = useState(device.createId);
  const authorize = useAppStore('pin', (state) => state.authorize);
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(contactInputSchema),
    defaultValues: {
      name: contact?.name ?? '',
      email: contact?.email ?? '',
      phone: contact?.phone ?? '',
      shareLocation: false,
    },
  });
  const { dirtyFields, isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty);

  async function saveContact(input: z.output<typeof contactInputSchema>) {
    if (!(await authorize('contacts'))) return;
    const changes = selectChangedFields(input, dirtyFields);
    try {
      if (contact) await functions.call('updateContact', { ...changes, contactLinkId: contact.id });
      else await functions.call('addContact', { ...input, requestId });
    } catch (error) {
      if (!isEmailRefusal(error)) throw error;
      return form.setError('email', { message: formatError(error) }, { shouldFocus: true });
    }
    showToast(CONTACT_STRINGS.form.saved, 'success');
    guard.leave();
  }

  const submission = useAction(() => form.handleSubmit(saveContact)(), { errorDisplay: 'inline' });

  const removal = useAction(
    async ({ id, name }: ContactLink) => {
      if (!(await authorize('contacts'))) return;
      await functions.call('removeContact', { contactLinkId: id });
      showToast(CONTACT_STRINGS.form.describeRemoved(name), 'success');
      guard.leave();
    },
    { errorDisplay: 'inline' },
  );

  return { control: form.control, setFocus: form.setFocus, guard, submission, removal };
}
