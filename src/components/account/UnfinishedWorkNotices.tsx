import { UnsentAnswerNotice } from '@/components/check/UnsentAnswerNotice';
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
  const isAnswerUnsent = useAppStore('check', (state) => state.isAnswerUnsent);
  const isOverdue = useAppStore('check', (state) => state.phase === 'overdue');

  return (
    <>
      {isInProgress && (
        <Notice tone="danger" {...(phase === 'refused' ? strings.unsentSos : strings.activeSos)} />
      )}
      {check && <UnsentAnswerNotice check={check} />}
      {check && !isAnswerUnsent && (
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
