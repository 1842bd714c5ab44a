import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getToneColor, RADIUS, SPACING, type Tone, applyAlpha } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';

const SHORT_WINDOW_HEIGHT = 700;

/** A large icon in two rings of light: the illustration of an empty state or an explanation. */
export function IconHalo({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const theme = useTheme();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const iconColor = getToneColor(theme, tone);
  const haloColor = tone === 'accent' ? theme.colors.primary : iconColor;
  const ringStyle = [
    styles.ring,
    { padding: isWindowShort ? SPACING.md : SPACING.xxl },
    { backgroundColor: applyAlpha(haloColor, tone === 'accent' ? 0.16 : 0.09) },
  ];
  return (
    <View style={ringStyle}>
      <View style={ringStyle}>
        <Icon name={icon} size={isWindowShort ? 40 : 52} color={iconColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', borderRadius: RADIUS.pill },
});
