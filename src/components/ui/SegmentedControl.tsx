import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_TEXT_SCALE, RADIUS, SIZES, SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';
import { useServices } from '@/hooks/use-app-context';

import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices().device;
  const textVariant = options.length > 3 ? 'captionStrong' : 'strong';
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={textVariant}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
              >
                {option.label}
              </Text>
              {Boolean(option.count) && <Badge label={String(option.count)} tone="accent" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surfaceVariant,
    },
    target: { flexGrow: 1, minHeight: SIZES.touchTarget + 2, paddingVertical: SPACING.xs },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.pill,
    },
    selected: {
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.card,
    },
  });
