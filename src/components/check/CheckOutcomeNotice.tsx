import { Notice } from '@/components/ui/Notice';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

const TONE_BY_OUTCOME = { confirmed: 'success', cancelled: 'info', expired: 'warning' } as const;

export function CheckOutcomeNotice() {
  const openSos = useAppStore('sos', (state) => state.open);
  const outcome = useAppStore('check', (state) => state.outcome);
  const dismissOutcome = useAppStore('check', (state) => state.dismissOutcome);
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  useAnnouncement(outcome && CHECK_STRINGS.outcomes[outcome].message);
  if (!outcome) return null;

  const openSosAction = { label: SOS_STRINGS.open, onPress: openSos };
  return (
    <Notice
      tone={TONE_BY_OUTCOME[outcome]}
      {...CHECK_STRINGS.outcomes[outcome]}
      action={outcome === 'expired' && isSosInProgress ? openSosAction : undefined}
      onDismiss={dismissOutcome}
    />
  );
}
