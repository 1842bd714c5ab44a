import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { MAX_CONTROL_TEXT_SCALE, SIZES, SPACING, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  titleAccessory?: ReactNode;
  value?: string;
  /** Rendered outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isPadded?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  titleAccessory,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive,
  isDisabled,
  isPadded = true,
  'aria-label': accessibilityLabel,
  style,
}: ListRowProps) {
  const mainStyle = [styles.main, isPadded && styles.paddedMain, isDisabled && styles.disabled];
  const leadingElement =
    leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />);
  const isValueBelow = useWindowDimensions().fontScale > MAX_CONTROL_TEXT_SCALE;
  const valueText = value !== undefined && (
    <Text color="textSecondary" numberOfLines={1} style={!isValueBelow && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leadingElement && <View style={styles.leadingElement}>{leadingElement}</View>}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" color={isDestructive ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, isPadded && styles.paddedRow, style]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  paddedRow: { paddingHorizontal: SPACING.lg },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  paddedMain: { paddingVertical: SPACING.md },
  disabled: { opacity: 0.55 },
  // It stays beside the title when the text runs to many lines.
  leadingElement: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: { maxWidth: '40%' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '50%' },
});
