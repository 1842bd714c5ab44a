import { StyleSheet, View } from 'react-native';

import { DAY_BY_MODE, type DayDraft, type DayMode, getDayMode } from '@domain/editor/week-draft';
import { MAX_PERIODS_PER_DAY } from '@domain/schemas/feature';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';

import { PeriodFields } from './PeriodFields';

interface DayHoursEditorProps {
  dayName: string;
  periods: DayDraft;
  onChange(periods: DayDraft): void;
  /** Offers to copy the periods to other days of the week. */
  onCopy?(dayIndexes: number[]): void;
}

const strings = EDITOR_STRINGS.hours;

const MODES: DayMode[] = ['closed', 'timed', 'all_day'];
const MODE_OPTIONS = MODES.map((value) => ({ value, label: strings.modes[value] }));
const COPY_TARGETS = [
  { label: strings.copyTargets.weekdays, dayIndexes: [0, 1, 2, 3, 4] },
  { label: strings.copyTargets.weekend, dayIndexes: [5, 6] },
  { label: strings.copyTargets.everyDay, dayIndexes: [0, 1, 2, 3, 4, 5, 6] },
];

export function DayHoursEditor({ dayName, periods, onChange, onCopy }: DayHoursEditorProps) {
  const mode = getDayMode(periods);
  const isTimed = mode === 'timed';
  return (
    <View style={styles.editor}>
      <SegmentedControl
        label={dayName}
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => onChange(nextMode === mode ? periods : DAY_BY_MODE[nextMode])}
      />
      {isTimed &&
        periods.map((period, periodIndex) => (
          <PeriodFields
            key={periodIndex}
            period={period}
            periodNumber={periodIndex + 1}
            onChange={(changed) =>
              onChange(periods.map((other, index) => (index === periodIndex ? changed : other)))
            }
            onRemove={() => onChange(periods.filter((_, index) => index !== periodIndex))}
          />
        ))}
      {isTimed && periods.length < MAX_PERIODS_PER_DAY && (
        <Button
          variant="text"
          size="compact"
          icon="plus"
          label={strings.addPeriod}
          onPress={() => onChange([...periods, ['', '']])}
          style={styles.addButton}
        />
      )}
      {onCopy && (
        <>
          <Text variant="captionStrong" color="textSecondary">
            {strings.copyTo}
          </Text>
          <ButtonRow>
            {COPY_TARGETS.map(({ label, dayIndexes }) => (
              <Button
                key={label}
                variant="secondary"
                size="compact"
                label={label}
                aria-label={strings.describeCopyLabel(label)}
                onPress={() => onCopy(dayIndexes)}
              />
            ))}
          </ButtonRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -SPACING.xs, paddingHorizontal: 0 },
});
