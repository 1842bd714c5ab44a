import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DayDraft, findInvalidDayIndex, normalizePeriod } from '@domain/editor/week-draft';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SIZES, SPACING } from '@/constants/theme';
import { formatDayHours } from '@/utils/format-week-hours';

interface DayRowProps {
  dayName: string;
  /** Null when the hours are not listed. */
  periods: DayDraft | null;
  isSelected: boolean;
  onSelect(): void;
  /** Rendered while the row is selected. */
  children: ReactNode;
}

const strings = EDITOR_STRINGS.hours;

export function DayRow({ dayName, periods, isSelected, onSelect, children }: DayRowProps) {
  const isInvalid = periods !== null && findInvalidDayIndex([periods]) === 0;
  const summary = periods ? formatDayHours(periods.map(normalizePeriod)) : strings.notSet;
  return (
    <View>
      <Touchable aria-expanded={isSelected} onPress={onSelect} style={styles.day}>
        <Text variant="label" color={isSelected ? 'accentText' : 'text'}>
          {dayName}
        </Text>
        <Text isTabular color={isInvalid ? 'danger' : 'textSecondary'} style={styles.summary}>
          {isInvalid ? strings.invalid : summary}
        </Text>
      </Touchable>
      {isSelected && children}
    </View>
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
