import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PIN_LENGTH } from '@domain/pin/pin-record';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_SIZE = { min: 52, max: 76, heightRatio: 0.09 };

interface PinPadProps {
  /** The dots stay filled, and the keys do nothing, until it settles. */
  onComplete(pin: string): Promise<unknown> | void;
  isDisabled?: boolean;
  /** Fills the space to the left of 0. */
  extraKey?: ReactNode;
}

/** The dots and the keys. It plays no haptic, which would let someone count the digits. */
export function PinPad({ onComplete, isDisabled = false, extraKey }: PinPadProps) {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const [digitCount, setDigitCount] = useState(0);
  // Two taps can arrive before the next render.
  const digitsRef = useRef('');
  const size = Math.min(Math.max(height * KEY_SIZE.heightRatio, KEY_SIZE.min), KEY_SIZE.max);
  const cellStyle = [styles.cell, { width: size, height: size }];

  async function changeDigits(digits: string) {
    if (digitsRef.current.length === PIN_LENGTH) return;
    digitsRef.current = digits;
    setDigitCount(digits.length);
    if (digits.length < PIN_LENGTH) return;
    await onComplete(digits);
    digitsRef.current = '';
    setDigitCount(0);
  }

  function renderKey(digit: string) {
    return (
      <Touchable
        key={digit}
        isRepeatable
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => void changeDigits(digitsRef.current + digit)}
        style={[cellStyle, styles.key, isDisabled && styles.disabled]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, { gap: size / 5 }]}>
      <View
        accessible
        role="img"
        aria-label={PIN_STRINGS.keypad.describeProgress(digitCount, PIN_LENGTH)}
        style={[styles.dots, { marginBottom: size / 5 }]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={cellStyle}>{extraKey}</View>
        {renderKey('0')}
        <Touchable
          isRepeatable
          aria-label={PIN_STRINGS.keypad.delete}
          disabled={isDisabled}
          onPress={() => void changeDigits(digitsRef.current.slice(0, -1))}
          style={[cellStyle, isDisabled && styles.disabled]}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pad: { alignItems: 'center' },
    dots: { flexDirection: 'row', gap: SPACING.lg },
    dot: {
      width: 18,
      height: 18,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.accentText,
    },
    filledDot: { backgroundColor: colors.accentText },
    row: { flexDirection: 'row', gap: SPACING.xxl },
    cell: { alignItems: 'center', justifyContent: 'center' },
    key: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
    disabled: { opacity: 0.4 },
  });
