import { useState } from 'react';

import {
  CLOSED_WEEK,
  findInvalidDayIndex,
  setDays,
  type WeekDraft,
} from '@domain/editor/week-draft';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { HOURS_STRINGS } from '@/constants/strings/hours';

import { DayHoursEditor } from './DayHoursEditor';
import { DayRow } from './DayRow';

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
          return (
            <DayRow
              key={dayName}
              dayName={dayName}
              periods={week && periods}
              isSelected={dayIndex === selectedDayIndex}
              onSelect={() => setSelectedDayIndex(dayIndex)}
            >
              <DayHoursEditor
                dayName={dayName}
                periods={periods}
                onChange={(nextPeriods) => onChange(setDays(days, [dayIndex], nextPeriods))}
                onCopy={(dayIndexes) => onChange(setDays(days, dayIndexes, periods))}
              />
            </DayRow>
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
