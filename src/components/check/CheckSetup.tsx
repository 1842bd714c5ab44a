import { MAX_NOTE_LENGTH } from '@domain/limits';

import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { checkStrings } from '@/constants/strings/check';
import { useAppStore } from '@/hooks/use-app-context';
import { type DeadlineMode, useCheckForm } from '@/hooks/use-check-form';

import { CheckOutcomeNotice } from './CheckOutcomeNotice';
import { CheckPermissionNotices } from './CheckPermissionNotices';
import { CheckRecipients } from './CheckRecipients';
import { DeadlineCard } from './DeadlineCard';

const MODE_OPTIONS = [
  { value: 'duration', label: checkStrings.modes.duration },
  { value: 'clockTime', label: checkStrings.modes.clockTime },
] as const;

export function CheckSetup() {
  const form = useCheckForm();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const hasNoContacts = useAppStore('contacts', (state) => state.contacts?.length === 0);
  const isWithdrawingStart = useAppStore('check', (state) => state.isWithdrawingStart);
  const { run, isPending, errorMessage } = form.submission;

  const footer = (
    <>
      {errorMessage && isOnline && !isWithdrawingStart && (
        <Notice tone="danger" title={checkStrings.startFailedTitle} message={errorMessage} />
      )}
      <Button
        icon="timer-outline"
        label={checkStrings.start}
        isLoading={isPending}
        isDisabled={!isOnline || !form.result.isValid}
        onPress={run}
      />
    </>
  );

  // Warnings come first, so that they are read without scrolling before a check starts.
  return (
    <Screen
      title={checkStrings.title}
      subtitle={checkStrings.subtitle}
      trailing={<SosButton />}
      footer={footer}
    >
      {isWithdrawingStart && (
        <Notice tone="danger" icon="cloud-off-outline" {...checkStrings.unconfirmedStart} />
      )}
      <CheckOutcomeNotice />
      <OfflineNotice message={checkStrings.offline} />
      {hasNoContacts && <CheckRecipients />}
      <CheckPermissionNotices />
      <SegmentedControl<DeadlineMode>
        label={checkStrings.modes.label}
        options={MODE_OPTIONS}
        value={form.mode}
        onChange={form.setMode}
      />
      <DeadlineCard form={form} />
      <SectionHeader title={checkStrings.noteTitle} />
      <TextField
        isLabelHidden
        label={checkStrings.noteTitle}
        icon="note-text-outline"
        placeholder={checkStrings.notePlaceholder}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        value={form.note}
        onChangeText={form.setNote}
      />
      {!hasNoContacts && <CheckRecipients />}
    </Screen>
  );
}
