import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CLOSED_WEEK,
  findInvalidDayIndex,
  normalizePeriod,
  setDays,
  type WeekDraft,
} from '@domain/editor/week-draft';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { HOURS_STRINGS } from '@/constants/strings/hours';
import { SIZES, SPACING } from '@/constants/theme';
import { formatDayHours } from '@/utils/format-week-hours';

import { DayHoursEditor } from './DayHoursEditor';

interface HoursSheetProps {
  title: string;
  /** Null when the hours are not listed. */
  week: WeekDraft | null;
  onChange(week: WeekDraft | null): void;
  onClose(): void;
}

const strings = EDITOR_STRINGS.hours;

export function HoursSheet({ title, week, onChange, onClose }: HoursSheetProps) {
  const [selectedDayIndex, setSelectedDayIndex] = useState(0);
  const days = week ?? CLOSED_WEEK;

  function finishEditing() {
    const invalidDayIndex = findInvalidDayIndex(days);
    if (invalidDayIndex < 0) onClose();
    else setSelectedDayIndex(invalidDayIndex);
  }

  return (
    <Sheet
      title={title}
      titleAccessory={
        week && (
          <Button
            variant="text"
            size="compact"
            label={strings.clear}
            onPress={() => onChange(null)}
          />
        )
      }
      maxHeightRatio={1}
      footer={<Button label={COMMON_STRINGS.done} onPress={finishEditing} />}
    >
      <ListGroup variant="outlined">
        {days.map((periods, dayIndex) => {
          const dayName = HOURS_STRINGS.dayNames[dayIndex] ?? '';
          const isSelected = dayIndex === selectedDayIndex;
          const isInvalid = findInvalidDayIndex([periods]) === 0;
          const summary = week ? formatDayHours(periods.map(normalizePeriod)) : strings.notSet;
          return (
            <View key={dayName}>
              <Touchable
                aria-expanded={isSelected}
                onPress={() => setSelectedDayIndex(dayIndex)}
                style={styles.day}
              >
                <Text variant="label" color={isSelected ? 'accentText' : 'text'}>
                  {dayName}
                </Text>
                <Text
                  isTabular
                  color={isInvalid ? 'danger' : 'textSecondary'}
                  style={styles.summary}
                >
                  {isInvalid ? strings.invalid : summary}
                </Text>
              </Touchable>
              {isSelected && (
                <DayHoursEditor
                  dayName={dayName}
                  periods={periods}
                  onChange={(nextPeriods) => onChange(setDays(days, [dayIndex], nextPeriods))}
                  onCopy={(dayIndexes) => onChange(setDays(days, dayIndexes, periods))}
                />
              )}
            </View>
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
  },
  summary: { flexShrink: 1 },
});
