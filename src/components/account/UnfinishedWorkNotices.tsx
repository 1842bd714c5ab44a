import { UnsentCommandNotice } from '@/components/check/UnsentCommandNotice';
import { Notice } from '@/components/ui/Notice';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useAppStore } from '@/hooks/use-app-context';

const strings = SESSION_STRINGS.expired;

/** The SOS and the check that wait for the walker to sign in again. */
export function UnfinishedWorkNotices() {
  const formatTime = useClockTime();
  const { isInProgress, phase } = useAppStore('sos', (state) => state);
  const check = useAppStore('check', (state) => state.runningCheck);
  const isCommandUnsent = useAppStore('check', (state) => state.isCommandUnsent);
  const isOverdue = useAppStore('check', (state) => state.phase === 'overdue');

  return (
    <>
      {isInProgress && (
        <Notice tone="danger" {...(phase === 'refused' ? strings.unsentSos : strings.activeSos)} />
      )}
      {check && <UnsentCommandNotice check={check} />}
      {check && !isCommandUnsent && (
        <Notice
          tone="warning"
          icon="timer-outline"
          {...(isOverdue ? strings.describeMissedCheck : strings.describeCheck)(
            formatTime(check.dueAt),
          )}
        />
      )}
    </>
  );
}
