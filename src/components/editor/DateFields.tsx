import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';

import { Picker } from '@/components/ui/Picker';
import { Stack } from '@/components/ui/Stack';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { useTownDate } from '@/hooks/ui/use-town-date';

const MONTH_COUNT = 13;

/** Chooses a date, as "2027-12-25", from today to the end of this month next year. */
export function DateFields({ value, onChange }: { value: string; onChange(date: string): void }) {
  const today = useTownDate();
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const date = addMonths(parseISO(today), index);
    return { value: format(date, 'yyyy-MM'), label: format(date, 'MMM yyyy') };
  });
  const getFirstDate = (month: string) => (today.startsWith(month) ? today : `${month}-01`);
  const month = value.slice(0, 7);
  const start = parseISO(getFirstDate(month));
  const days = eachDayOfInterval({ start, end: endOfMonth(start) }).map((date) => ({
    value: format(date, 'yyyy-MM-dd'),
    label: format(date, 'EEE d'),
  }));

  return (
    <Stack direction="row" gap={SPACING.sm}>
      <Picker
        isLabelHidden
        label={EDITOR_STRINGS.date.month}
        options={months}
        value={month}
        onChange={(next) => next !== month && onChange(getFirstDate(next))}
        style={styles.field}
      />
      <Picker
        isLabelHidden
        label={EDITOR_STRINGS.date.day}
        options={days}
        value={value}
        onChange={onChange}
        style={styles.field}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
