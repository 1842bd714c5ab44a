import { StyleSheet } from 'react-native';

import { Picker } from '@/components/ui/Picker';
import { Stack } from '@/components/ui/Stack';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { type ClockTime, PICKER_STEP_MIN } from '@/hooks/check/use-check-form';
import { padTwoDigits } from '@/utils/format-time';

function createOptions(count: number, step: number) {
  return Array.from({ length: count }, (_, index) => ({
    value: index * step,
    label: padTwoDigits(index * step),
  }));
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(60 / PICKER_STEP_MIN, PICKER_STEP_MIN);

interface ClockTimeChooserProps {
  clockTime: ClockTime;
  onChange(clockTime: ClockTime): void;
}

export function ClockTimeChooser({ clockTime, onChange }: ClockTimeChooserProps) {
  return (
    <Stack direction="row">
      <Picker
        label={CHECK_STRINGS.hourLabel}
        options={HOUR_OPTIONS}
        value={clockTime.hour}
        onChange={(hour) => onChange({ ...clockTime, hour })}
        style={styles.picker}
      />
      <Picker
        label={CHECK_STRINGS.minuteLabel}
        options={MINUTE_OPTIONS}
        value={clockTime.minute}
        onChange={(minute) => onChange({ ...clockTime, minute })}
        style={styles.picker}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
