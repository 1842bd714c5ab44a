import { StyleSheet } from 'react-native';

import { CHECK_REMINDER_LEAD_MS } from '@domain/schemas/check';
import { MINUTE_MS } from '@domain/time';

import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { ERROR_STRINGS } from '@/constants/strings/errors';
import { SPACING } from '@/constants/theme';
import type { CheckForm } from '@/hooks/check/use-check-form';
import { useDueTime } from '@/hooks/check/use-due-time';
import { formatDuration, padTwoDigits } from '@/utils/format-time';

import { ClockTimeChooser } from './ClockTimeChooser';
import { DurationChooser } from './DurationChooser';

export function DeadlineCard({ form }: { form: CheckForm }) {
  const formatTime = useDueTime();
  const { mode, durationMin, clockTime, result } = form;

  function describeDeadline() {
    if (!result.isValid) return ERROR_STRINGS.refusals[result.reason];
    const reminderTime = formatTime(result.dueAt - CHECK_REMINDER_LEAD_MS);
    return mode === 'duration'
      ? CHECK_STRINGS.describeEnd(formatTime(result.dueAt), reminderTime)
      : CHECK_STRINGS.describeWait(formatDuration(result.durationMin * MINUTE_MS), reminderTime);
  }

  return (
    <Card style={styles.card}>
      <Stack gap={0}>
        <Stack direction="row" gap={SPACING.sm} style={styles.figure}>
          <Text variant="display" isTabular>
            {mode === 'duration'
              ? durationMin
              : `${padTwoDigits(clockTime.hour)}:${padTwoDigits(clockTime.minute)}`}
          </Text>
          {mode === 'duration' && <Text variant="heading">{CHECK_STRINGS.minuteUnit}</Text>}
        </Stack>
        <Text
          role={result.isValid ? undefined : 'alert'}
          color={result.isValid ? 'textSecondary' : 'danger'}
          align="center"
        >
          {describeDeadline()}
        </Text>
      </Stack>
      {mode === 'duration' ? (
        <DurationChooser durationMin={durationMin} onChange={form.setDurationMin} />
      ) : (
        <ClockTimeChooser clockTime={clockTime} onChange={form.setClockTime} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  figure: { alignItems: 'baseline', justifyContent: 'center' },
});
