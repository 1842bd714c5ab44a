import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/import/import-messages';
import {
  listIntervals,
  type Period,
  PERIODS,
  summarizeCounts,
} from '@domain/partnership/count-summary';
import { type DailyCounts, type Metric, METRICS } from '@domain/schemas/partnership';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { MAX_CONTROL_TEXT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';

import { CountsChart } from './CountsChart';

const strings = PARTNERSHIP_STRINGS.overview;
const OVERVIEW_HEIGHT = 348;
/** With their gaps, they add up to OVERVIEW_HEIGHT. */
const SKELETON_HEIGHTS = [46, 76, 202];
const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: strings.periods[value] }));

function CountTotals({ days, now }: { days: readonly DailyCounts[]; now: number }) {
  const { timeZone } = useServices().town.config;
  const totalVariant = useIsNarrowScreen() ? 'heading' : 'title';
  const [period, setPeriod] = useState<Period>('month');
  const [selectedMetric, setSelectedMetric] = useState<Metric>('walks');
  const intervals = useMemo(() => listIntervals(period, now, timeZone), [period, now, timeZone]);
  const totals = useMemo(
    () => METRICS.map((metric) => ({ metric, summary: summarizeCounts(days, intervals, metric) })),
    [days, intervals],
  );
  const selected = totals.find(({ metric }) => metric === selectedMetric);

  return (
    <>
      <SegmentedControl<Period>
        label={strings.period}
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <View role="radiogroup" aria-label={strings.chartOf} style={styles.totals}>
        {totals.map(({ metric, summary }) => (
          <Card
            key={metric}
            role="radio"
            aria-checked={metric === selectedMetric}
            variant={metric === selectedMetric ? 'selected' : 'raised'}
            onPress={() => setSelectedMetric(metric)}
            style={[styles.total, metric !== selectedMetric && styles.unselectedTotal]}
          >
            <Text variant={totalVariant} isTabular maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
              {formatCount(summary.total)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
            >
              {strings.metrics[metric]}
            </Text>
          </Card>
        ))}
      </View>
      {selected && <CountsChart {...selected} period={period} intervals={intervals} />}
    </>
  );
}

function CountsContent() {
  const { partnership, serverClock, town } = useServices();
  const [now] = useState(() => serverClock.now());
  const {
    value: days,
    errorMessage,
    reload,
  } = useServerData(() =>
    partnership.listDailyCounts(listIntervals('year', now, town.config.timeZone)[0]),
  );

  if (errorMessage) {
    const action = { label: COMMON_STRINGS.retry, onPress: reload };
    return (
      <EmptyState
        isCompact
        icon="alert-circle-outline"
        tone="danger"
        title={strings.failed}
        message={errorMessage}
        action={action}
        style={styles.placeholder}
      />
    );
  }
  if (!days) {
    return SKELETON_HEIGHTS.map((height) => (
      <Skeleton key={height} height={height} radius={RADIUS.card} />
    ));
  }
  if (days.length > 0) return <CountTotals days={days} now={now} />;
  const { title, subtitle } = strings.empty;
  return (
    <EmptyState icon="chart-bar" title={title} message={subtitle} style={styles.placeholder} />
  );
}

/** Every state has the same height, so that the menu below does not move during a tap. */
export function CountsOverview() {
  return (
    <View style={styles.overview}>
      <CountsContent />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { minHeight: OVERVIEW_HEIGHT, gap: SPACING.md },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  total: {
    flexGrow: 1,
    minWidth: '28%',
    gap: 0,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  // It keeps the size of the selected card, which has a border.
  unselectedTotal: { borderWidth: 2, borderColor: 'transparent' },
});
