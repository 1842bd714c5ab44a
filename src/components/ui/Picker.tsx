import { Picker as NativePicker } from '@react-native-picker/picker';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { FONTS, MAX_CONTROL_TEXT_SCALE, type Theme } from '@/constants/theme';
import { useSosStart } from '@/hooks/sos/use-sos-start';
import { useStyles } from '@/hooks/ui/use-theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { createFieldStyles } from './field-styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  isLabelHidden?: boolean;
  /** Replaces the labelled field that opens the picker. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The iOS wheel opens in a dialog. Android's own control lies, transparent, over the field. */
export function Picker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isLabelHidden,
  children,
  style,
}: PickerProps<Value>) {
  const styles = useStyles(createStyles);
  const fieldStyles = useStyles(createFieldStyles);
  const [isOpen, setIsOpen] = useState(false);
  const pickerRef = useRef<NativePicker<Value>>(null);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const hasWheel = Platform.OS === 'ios';
  // Android's open list is a native dialog, which would cover the SOS screen.
  useSosStart(() => {
    if (isOpen) pickerRef.current?.blur();
  });

  const nativePicker = (
    <NativePicker
      ref={pickerRef}
      aria-label={label}
      prompt={label}
      onFocus={() => setIsOpen(true)}
      onBlur={() => setIsOpen(false)}
      selectedValue={value}
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
      itemStyle={styles.wheelItem}
      style={!hasWheel && styles.overlay}
    >
      {options.map((option) => (
        <NativePicker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </NativePicker>
  );

  const field = children ?? (
    <View style={fieldStyles.field}>
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      <View style={fieldStyles.box}>
        <Text
          variant="label"
          isTabular
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={styles.value}
        >
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </View>
    </View>
  );

  if (!hasWheel) {
    return (
      <View style={style}>
        {/* TalkBack skips the transparent control, so it opens it through the field. */}
        <View
          accessible
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => pickerRef.current?.focus()}
        >
          {field}
        </View>
        {nativePicker}
      </View>
    );
  }
  return (
    <View style={style}>
      <Touchable aria-label={label} aria-valuetext={selectedLabel} onPress={() => setIsOpen(true)}>
        {field}
      </Touchable>
      <Dialog isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {nativePicker}
        <Button label={COMMON_STRINGS.done} onPress={() => setIsOpen(false)} />
      </Dialog>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    value: { flexGrow: 1, flexShrink: 1, fontFamily: FONTS.medium },
    overlay: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0,
      color: colors.text,
      backgroundColor: colors.surface,
    },
    wheelItem: { fontFamily: FONTS.medium, color: colors.text },
  });
