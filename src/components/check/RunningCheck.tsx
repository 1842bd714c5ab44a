import { useState } from 'react';

import { getExtensionMinutes } from '@domain/check/deadline';
import { CHECK_REMINDER_LEAD_MS, type SecurityCheck } from '@domain/schemas/check';

import { OtherPhoneNotice } from '@/components/contacts/OtherPhoneNotice';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsOtherPhonePublishing } from '@/stores/account/session-selectors';

import { CheckCommandButtons } from './CheckCommandButtons';
import { CheckCountdown } from './CheckCountdown';
import { CheckPermissionNotices } from './CheckPermissionNotices';
import { CheckRecipients } from './CheckRecipients';
import { LowBatteryNotice } from './LowBatteryNotice';
import { UnsentCommandNotice } from './UnsentCommandNotice';

const strings = CHECK_STRINGS.running;

export function RunningCheck({ check }: { check: SecurityCheck }) {
  const formatTime = useDueTime();
  const phase = useAppStore('check', (state) => state.phase ?? 'running');
  const pendingAction = useAppStore('check', (state) => state.pendingAction);
  const submitCommand = useAppStore('pin', (state) => state.submitCheckCommand);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPrompting =
    useAppStore('check', (state) => state.promptDueAt !== null) && phase !== 'overdue';
  const earliestDueAt = useAppStore('check', (state) => state.earliestDueAt ?? check.dueAt);
  const isFollowingWalk = useAppStore('check', (state) => Boolean(state.monitor?.walk));
  const isCommandUnsent = useAppStore('check', (state) => state.isCommandUnsent);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isBatteryLow = useAppStore('battery', (state) => Boolean(state.warning));
  const isOtherPhonePublishing = useAppStore('session', selectIsOtherPhonePublishing);
  const hasNotice = isCommandUnsent || !isOnline || isBatteryLow || isOtherPhonePublishing;

  const phaseSubtitle = {
    running: isFollowingWalk
      ? strings.followsWalk
      : strings.describeReminder(formatTime(check.dueAt - CHECK_REMINDER_LEAD_MS)),
    due_soon: strings.describeDueTime(formatTime(check.dueAt)),
    overdue: strings.overdue,
  }[phase];
  const title = isPrompting ? CHECK_STRINGS.stillOk.title : strings.titles[phase];
  const subtitle = isPrompting
    ? CHECK_STRINGS.stillOk.describeDueTime(formatTime(earliestDueAt))
    : phaseSubtitle;
  useAnnouncement(`${title} ${subtitle}`);

  const footer = (
    <CheckCommandButtons check={check}>
      <Button
        variant="secondary"
        label={strings.cancel}
        isLoading={pendingAction === 'cancel'}
        onPress={() => setIsConfirming(true)}
      />
    </CheckCommandButtons>
  );

  return (
    <Screen title={title} subtitle={subtitle} trailing={<SosButton />} footer={footer}>
      <UnsentCommandNotice check={check} />
      {!pendingAction && <OfflineNotice message={strings.offline} />}
      <LowBatteryNotice />
      <OtherPhoneNotice />
      <CheckCountdown
        check={check}
        isUrgent={isPrompting || phase !== 'running'}
        isBelowNotice={hasNotice}
      />
      {getExtensionMinutes(check) === 0 && <Notice message={strings.atMaximum} />}
      {check.note && (
        <Card isPadded={false}>
          <ListRow icon="note-text-outline" title={strings.noteTitle} subtitle={check.note} />
        </Card>
      )}
      <CheckRecipients />
      <CheckPermissionNotices />
      <ConfirmDialog
        isVisible={isConfirming}
        title={strings.cancelDialog.title}
        message={strings.cancelDialog.message}
        confirmLabel={strings.cancelDialog.confirm}
        cancelLabel={strings.cancelDialog.cancel}
        onConfirm={() => {
          setIsConfirming(false);
          void submitCommand('cancel');
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
