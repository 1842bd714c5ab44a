import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import {
  FONTS,
  MAX_CONTROL_TEXT_SCALE,
  RADIUS,
  SIZES,
  SPACING,
  type Theme,
  TYPOGRAPHY,
  applyAlpha,
} from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';

import { createFieldStyles } from './field-styles';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  isPassword?: boolean;
  trailing?: ReactNode;
  shape?: 'control' | 'pill';
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon,
  isPassword,
  trailing,
  shape = 'control',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const fieldStyles = useStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={[fieldStyles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="strong">
          {label}
          {isOptional && <Text color="textSecondary"> {COMMON_STRINGS.optional}</Text>}
        </Text>
      )}
      <View
        style={[
          fieldStyles.box,
          { borderRadius: RADIUS[shape] },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(error) && isFocused && styles.focusedInvalid,
        ]}
      >
        {icon && <Icon name={icon} color={isFocused ? 'accentText' : 'textSecondary'} />}
        <TextInput
          aria-label={isOptional ? `${label} ${COMMON_STRINGS.optional}` : label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? COMMON_STRINGS.hidePassword : COMMON_STRINGS.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    focused: {
      borderColor: colors.accentText,
      boxShadow: `0 0 0 3px ${applyAlpha(colors.primary, 0.35)}`,
    },
    invalid: { borderColor: colors.danger },
    focusedInvalid: { boxShadow: `0 0 0 3px ${applyAlpha(colors.danger, 0.25)}` },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.button - 4,
      paddingLeft: 0,
      paddingRight: SPACING.sm,
      fontFamily: FONTS.medium,
      fontSize: TYPOGRAPHY.label.fontSize,
      color: colors.text,
    },
    multilineInput: { maxHeight: 140, paddingVertical: 14, textAlignVertical: 'top' },
  });
