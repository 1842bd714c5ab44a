import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

interface Bar {
  count: number;
  /** Says what the bar counts, and how many. */
  description: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Spread evenly from the first bar to the last. */
  axisLabels: readonly string[];
}

const strings = PARTNERSHIP_STRINGS.overview;
const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

export function BarChart({ bars, axisLabels }: BarChartProps) {
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  const peak = bars.find(({ count }) => count === maxCount);
  const selected = selectedIndex === null ? undefined : bars[selectedIndex];

  function selectBar({ nativeEvent }: GestureResponderEvent) {
    setSelectedIndex(Math.floor((nativeEvent.locationX / width) * bars.length));
  }

  return (
    <View style={styles.chart}>
      <Text variant="caption" color="textSecondary">
        {selected?.description ?? (peak ? strings.describePeak(peak.description) : strings.none)}
      </Text>
      {/* The bars are too narrow to be separate touch targets. */}
      <View
        accessible
        role="img"
        aria-label={bars.map(({ description }) => description).join('. ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectBar}
      >
        <View style={styles.plot}>
          {bars.map(({ count, description }, index) => (
            <View
              key={description}
              style={[
                styles.bar,
                { height: MIN_BAR_HEIGHT + (count / maxCount) * PLOT_HEIGHT },
                count === 0 && styles.emptyBar,
                index === selectedIndex && styles.selectedBar,
              ]}
            />
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map((label, index) => (
          <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { gap: SPACING.xs },
    plot: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 3,
      height: MIN_BAR_HEIGHT + PLOT_HEIGHT,
      marginTop: SPACING.xs,
      pointerEvents: 'none',
    },
    bar: { flex: 1, borderRadius: 4, backgroundColor: colors.primary },
    emptyBar: { backgroundColor: colors.border },
    selectedBar: { backgroundColor: colors.text },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
  });
