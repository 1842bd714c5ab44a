import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

const strings = CHECK_STRINGS.stillRunning;

/** Ending an SOS does not end a running check, which would start another SOS when it expires. */
export function RunningCheckNotice({ onCheckOpened }: { onCheckOpened(): void }) {
  const navigation = useNavigation();
  const formatTime = useDueTime();
  const check = useAppStore('check', (state) => state.runningCheck);
  useAnnouncement(check && strings.title);
  if (!check) return null;

  function openCheck() {
    navigation.navigate('Tabs', { screen: 'Check' }, { pop: true });
    onCheckOpened();
  }

  return (
    <Notice
      tone="warning"
      icon="timer-outline"
      title={strings.title}
      message={CHECK_STRINGS.running.describeDueTime(formatTime(check.dueAt))}
      action={{ label: strings.action, onPress: openCheck }}
    />
  );
}
