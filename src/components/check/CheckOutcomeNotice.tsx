import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { checkStrings } from '@/constants/strings/check';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

const TONE_BY_OUTCOME = { confirmed: 'success', cancelled: 'info', expired: 'warning' } as const;

export function CheckOutcomeNotice() {
  const navigation = useNavigation();
  const outcome = useAppStore('check', (state) => state.outcome);
  const dismissOutcome = useAppStore('check', (state) => state.dismissOutcome);
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  useAnnouncement(outcome && checkStrings.outcomes[outcome].message);
  if (!outcome) return null;

  const openSosAction = {
    label: checkStrings.outcomes.openSos,
    onPress: () => navigation.navigate('Sos'),
  };
  return (
    <Notice
      tone={TONE_BY_OUTCOME[outcome]}
      {...checkStrings.outcomes[outcome]}
      action={outcome === 'expired' && isSosInProgress ? openSosAction : undefined}
      onDismiss={dismissOutcome}
    />
  );
}
