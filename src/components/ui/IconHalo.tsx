import { StyleSheet, View } from 'react-native';

import { getToneColor, RADIUS, SPACING, type Tone, applyAlpha } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/ui/use-screen-size';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';

interface IconHaloProps {
  icon: IconName;
  tone?: Tone;
  isCompact?: boolean;
}

/** A large icon in two rings of light: the illustration of an empty state or an explanation. */
export function IconHalo({ icon, tone = 'accent', isCompact }: IconHaloProps) {
  const theme = useTheme();
  const isSmall = useIsShortScreen() || isCompact;
  const iconColor = getToneColor(theme, tone);
  const haloColor = tone === 'accent' ? theme.colors.primary : iconColor;
  const ringStyle = [
    styles.ring,
    { padding: isSmall ? SPACING.md : SPACING.xxl },
    { backgroundColor: applyAlpha(haloColor, tone === 'accent' ? 0.16 : 0.09) },
  ];
  return (
    <View style={ringStyle}>
      <View style={ringStyle}>
        <Icon name={icon} size={isSmall ? 40 : 52} color={iconColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', borderRadius: RADIUS.pill },
});
