import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';
import { useServices } from '@/hooks/use-app-context';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** Radio buttons drawn as a wrapping row of tiles. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices().device;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={[styles.choice, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    choice: {
      flexGrow: 1,
      justifyContent: 'center',
      minWidth: SIZES.touchTarget,
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceVariant,
    },
    selected: { backgroundColor: colors.primary },
  });
