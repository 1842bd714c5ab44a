import { useNavigation } from '@react-navigation/native';

import type { SecurityCheck } from '@domain/schemas/check';

import { Chip } from '@/components/ui/Chip';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useDueTime } from '@/hooks/check/use-due-time';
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
  const isPrompting = useAppStore('check', (state) => state.promptDueAt !== null);
  const earliestDueAt = useAppStore('check', (state) => state.earliestDueAt ?? check.dueAt);
  const formatTime = useDueTime();
  const remainingMs = check.dueAt - useNow();

  function getLabel() {
    if (isCommandUnsent) return strings.unsent;
    if (phase === 'overdue') return strings.overdue;
    return isPrompting
      ? strings.describePrompt(formatTime(earliestDueAt))
      : strings.describeEnd(formatTime(check.dueAt), formatDuration(remainingMs));
  }

  const isUrgent = isCommandUnsent || isPrompting || phase !== 'running';
  return (
    <Chip
      icon={isUrgent ? 'timer-alert-outline' : 'timer-outline'}
      tone={isUrgent ? 'danger' : 'accent'}
      label={getLabel()}
      onPress={() => navigation.navigate('Tabs', { screen: 'Check' }, { pop: true })}
    />
  );
}
