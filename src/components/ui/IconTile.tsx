import { StyleSheet, View } from 'react-native';

import { getToneColor, getToneTint, RADIUS, SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = SIZES.touchTarget }: IconTileProps) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: getToneTint(theme, tone) },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={getToneColor(theme, tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
