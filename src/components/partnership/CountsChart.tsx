import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CountSummary, Period } from '@domain/partnership/count-summary';
import { HOURS_PER_DAY, type Metric } from '@domain/schemas/partnership';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { SPACING } from '@/constants/theme';
import { padTwoDigits } from '@/utils/format-time';

import { BarChart } from './BarChart';

interface CountsChartProps {
  metric: Metric;
  period: Period;
  intervals: readonly string[];
  summary: CountSummary;
}

const strings = PARTNERSHIP_STRINGS.overview;

/** The hours run from noon to noon, so that a night is in one piece. */
const FIRST_HOUR = 12;
const HOUR_AXIS_OFFSETS = [0, 6, 12, 18, 24];

const formatHour = (hour: number) => `${padTwoDigits(hour % HOURS_PER_DAY)}:00`;

function buildHourChart({ metric, summary }: CountsChartProps) {
  const bars = summary.byHour.map((count, hour) => ({
    count,
    description: strings.describeBar(
      `${formatHour(hour)} to ${formatHour(hour + 1)}`,
      count,
      metric,
    ),
  }));
  return {
    bars: [...bars.slice(FIRST_HOUR), ...bars.slice(0, FIRST_HOUR)],
    axisLabels: HOUR_AXIS_OFFSETS.map((offset) => formatHour(FIRST_HOUR + offset)),
  };
}

function buildDateChart({ metric, period, intervals, summary }: CountsChartProps) {
  const dates = intervals.map((interval) => parseISO(interval));
  const isYear = period === 'year';
  return {
    bars: dates.map((date, index) => {
      const count = summary.byInterval[index] ?? 0;
      const label = format(date, isYear ? 'MMMM yyyy' : 'EEE d MMM');
      return { count, description: strings.describeBar(label, count, metric) };
    }),
    axisLabels: [...dates.slice(0, 1), ...dates.slice(-1)].map((date) =>
      format(date, isYear ? 'MMM yyyy' : 'EEE d MMM'),
    ),
  };
}

export function CountsChart(props: CountsChartProps) {
  const { metric, period } = props;
  const [isByHour, setIsByHour] = useState(true);
  const dateUnit = period === 'year' ? 'month' : 'day';
  const title = strings.describeChart(metric, isByHour ? 'hour' : dateUnit);
  return (
    <Card style={styles.card}>
      <Stack direction="row" isWrapping gap={0} style={styles.header}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Button
          variant="text"
          size="compact"
          label={strings.describeSwitch(isByHour ? dateUnit : 'hour')}
          onPress={() => setIsByHour(!isByHour)}
          style={styles.switch}
        />
      </Stack>
      <BarChart
        key={`${title} ${period}`}
        {...(isByHour ? buildHourChart(props) : buildDateChart(props))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 0, paddingTop: SPACING.xs },
  header: { justifyContent: 'space-between', marginBottom: -SPACING.sm },
  switch: { paddingHorizontal: 0 },
});
