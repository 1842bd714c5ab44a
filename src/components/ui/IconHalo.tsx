import { StyleSheet, View } from 'react-native';

import { getToneColor, RADIUS, SPACING, type Tone, withAlpha } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';

/** A large icon in two rings of light: the illustration of an empty state or an explanation. */
export function IconHalo({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const theme = useTheme();
  const iconColor = getToneColor(theme, tone);
  const haloColor = tone === 'accent' ? theme.colors.primary : iconColor;
  const ringStyle = [
    styles.ring,
    { backgroundColor: withAlpha(haloColor, tone === 'accent' ? 0.16 : 0.09) },
  ];
  return (
    <View style={ringStyle}>
      <View style={ringStyle}>
        <Icon name={icon} size={52} color={iconColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: SPACING.xxl, borderRadius: RADIUS.pill },
});
