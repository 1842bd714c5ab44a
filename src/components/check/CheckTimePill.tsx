import { useNavigation } from '@react-navigation/native';

import type { SecurityCheck } from '@domain/schemas/check';

import { Chip } from '@/components/ui/Chip';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';
import { formatDuration } from '@/utils/format-time';

const strings = CHECK_STRINGS.pill;

/** The time left of a running check, for the screens outside the Check tab. */
export function CheckTimePill() {
  const check = useAppStore('check', (state) => state.runningCheck);
  return check && <RunningCheckPill check={check} />;
}

function RunningCheckPill({ check }: { check: SecurityCheck }) {
  const navigation = useNavigation();
  const phase = useAppStore('check', (state) => state.phase);
  const isCommandUnsent = useAppStore('check', (state) => state.isCommandUnsent);
  const dueTime = useClockTime()(check.dueAt);
  const remainingMs = check.dueAt - useNow();

  function getLabel() {
    if (isCommandUnsent) return strings.unsent;
    return phase === 'overdue'
      ? strings.overdue
      : strings.describeEnd(dueTime, formatDuration(remainingMs));
  }

  const isUrgent = isCommandUnsent || phase !== 'running';
  return (
    <Chip
      icon={isUrgent ? 'timer-alert-outline' : 'timer-outline'}
      tone={isUrgent ? 'danger' : 'accent'}
      label={getLabel()}
      onPress={() => navigation.navigate('Tabs', { screen: 'Check' }, { pop: true })}
    />
  );
}
