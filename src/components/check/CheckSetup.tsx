import { MAX_NOTE_LENGTH } from '@domain/limits';

import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { type DeadlineMode, useCheckForm } from '@/hooks/check/use-check-form';
import { useAppStore } from '@/hooks/use-app-context';
import { selectHasNoContacts } from '@/stores/contacts/contacts-store';

import { CheckOutcomeNotice } from './CheckOutcomeNotice';
import { CheckPermissionNotices } from './CheckPermissionNotices';
import { CheckRecipients } from './CheckRecipients';
import { DeadlineCard } from './DeadlineCard';

const MODE_OPTIONS = [
  { value: 'duration', label: CHECK_STRINGS.modes.duration },
  { value: 'clockTime', label: CHECK_STRINGS.modes.clockTime },
] as const;

export function CheckSetup() {
  const form = useCheckForm();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const hasNoContacts = useAppStore('contacts', selectHasNoContacts);
  const isStartCancellationPending = useAppStore(
    'check',
    (state) => state.isStartCancellationPending,
  );
  const { run, isPending, errorMessage } = form.submission;

  const footer = (
    <>
      {errorMessage && isOnline && !isStartCancellationPending && (
        <Notice tone="danger" title={CHECK_STRINGS.startFailedTitle} message={errorMessage} />
      )}
      <Button
        icon="timer-outline"
        label={CHECK_STRINGS.start}
        isLoading={isPending}
        isDisabled={!isOnline || !form.result.isValid}
        onPress={run}
      />
    </>
  );

  // Warnings come first, so that they are read without scrolling before a check starts.
  return (
    <Screen
      title={CHECK_STRINGS.title}
      subtitle={CHECK_STRINGS.subtitle}
      trailing={<SosButton />}
      footer={footer}
    >
      {isStartCancellationPending && (
        <Notice tone="danger" icon="cloud-off-outline" {...CHECK_STRINGS.unconfirmedStart} />
      )}
      <CheckOutcomeNotice />
      <OfflineNotice message={CHECK_STRINGS.offline} />
      {hasNoContacts && <CheckRecipients />}
      <CheckPermissionNotices />
      <SegmentedControl<DeadlineMode>
        label={CHECK_STRINGS.modes.label}
        options={MODE_OPTIONS}
        value={form.mode}
        onChange={form.setMode}
      />
      <DeadlineCard form={form} />
      <SectionHeader title={CHECK_STRINGS.noteTitle} />
      <TextField
        isLabelHidden
        label={CHECK_STRINGS.noteTitle}
        icon="note-text-outline"
        placeholder={CHECK_STRINGS.notePlaceholder}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        value={form.note}
        onChangeText={form.setNote}
      />
      {!hasNoContacts && <CheckRecipients />}
    </Screen>
  );
}
