import { StyleSheet } from 'react-native';

import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useAppStore } from '@/hooks/use-app-context';

import { CheckCommandButtons } from './CheckCommandButtons';
import { UnsentCommandNotice } from './UnsentCommandNotice';
import { useCheckPrompt } from './use-check-prompt';

const strings = CHECK_STRINGS.prompt;

/** Prompts for a response over any screen. It does not depend on a notification arriving. */
export function CheckPrompt() {
  const prompt = useCheckPrompt();
  const formatTime = useDueTime();
  const earliestDueAt = useAppStore('check', (state) => state.earliestDueAt);
  const isEndingOnArrival = useAppStore('check', (state) => state.isEndingOnArrival);
  if (!prompt || earliestDueAt === null) return null;

  const { check, reason, dismiss } = prompt;
  const { stillOk } = CHECK_STRINGS;
  const dueTime = formatTime(earliestDueAt);
  const describeArrival = isEndingOnArrival
    ? strings.describeAutomaticEnd
    : strings.describeArrival;
  const text = {
    arrival: { title: strings.arrivalTitle, message: describeArrival(dueTime) },
    still_ok: {
      title: stillOk.title,
      message: `${stillOk.reason} ${stillOk.describeDueTime(dueTime)}`,
    },
    due_soon: {
      title: CHECK_STRINGS.running.titles.due_soon,
      message: CHECK_STRINGS.running.describeDueTime(dueTime),
    },
    unsent: { title: CHECK_STRINGS.title, message: null },
  }[reason];

  return (
    <Dialog isVisible title={text.title} onClose={dismiss}>
      {text.message && <Text color="textSecondary">{text.message}</Text>}
      {reason === 'still_ok' && earliestDueAt < check.dueAt && (
        <OfflineNotice message={stillOk.describeOffline(formatTime(check.dueAt))} />
      )}
      <UnsentCommandNotice check={check} />
      <CheckCommandButtons check={check}>
        <Button
          variant="secondary"
          label={reason === 'arrival' ? strings.notArrived : COMMON_STRINGS.close}
          onPress={dismiss}
        />
      </CheckCommandButtons>
      <Stack direction="row">
        <Text color="textSecondary" style={styles.hint}>
          {strings.helpHint}
        </Text>
        <SosButton />
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
