import { useState } from 'react';

import { findInvalidException } from '@domain/editor/week-draft';
import { setException } from '@domain/hours/hours-exceptions';
import { type HoursException, MAX_HOURS_EXCEPTION_COUNT } from '@domain/schemas/feature';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useTownDate } from '@/hooks/ui/use-town-date';
import { formatDate } from '@/utils/format-week-hours';

import { DateFields } from '../DateFields';
import { DayHoursEditor } from './DayHoursEditor';
import { DayRow } from './DayRow';

interface ExceptionsSheetProps {
  exceptions: readonly HoursException[];
  onChange(exceptions: HoursException[]): void;
  onClose(): void;
}

const strings = EDITOR_STRINGS.exceptions;

export function ExceptionsSheet({ exceptions, onChange, onClose }: ExceptionsSheetProps) {
  const [newDate, setNewDate] = useState(useTownDate());
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const isFull = exceptions.length >= MAX_HOURS_EXCEPTION_COUNT;

  function addDate() {
    const existing = exceptions.find(({ date }) => date === newDate);
    onChange(setException(exceptions, existing ?? { date: newDate, periods: [] }));
    setSelectedDate(newDate);
  }

  function finishEditing() {
    const invalid = findInvalidException(exceptions);
    if (invalid) setSelectedDate(invalid.date);
    else onClose();
  }

  return (
    <Sheet
      title={strings.title}
      maxHeightRatio={1}
      footer={<Button label={COMMON_STRINGS.done} onPress={finishEditing} />}
    >
      <Text variant="caption" color="textSecondary">
        {isFull ? strings.describeLimit(MAX_HOURS_EXCEPTION_COUNT) : strings.hint}
      </Text>
      <DateFields value={newDate} onChange={setNewDate} />
      <Button
        variant="secondary"
        size="compact"
        icon="plus"
        label={strings.add}
        isDisabled={isFull}
        onPress={addDate}
      />
      {exceptions.length > 0 && (
        <ListGroup variant="outlined">
          {exceptions.map(({ date, periods }) => (
            <DayRow
              key={date}
              dayName={formatDate(date)}
              periods={periods}
              isSelected={date === selectedDate}
              onSelect={() => setSelectedDate(date)}
            >
              <DayHoursEditor
                dayName={formatDate(date)}
                periods={periods}
                onChange={(next) => onChange(setException(exceptions, { date, periods: next }))}
              />
              <Button
                variant="text"
                size="compact"
                label={strings.remove}
                onPress={() => onChange(exceptions.filter((other) => other.date !== date))}
              />
            </DayRow>
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
