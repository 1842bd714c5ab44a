import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LANTERN } from '@domain/logo';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

export function Logo({ size = 52 }: { size?: number }) {
  const { colors } = useTheme();
  const { canvasSize, path } = LANTERN;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
        <Rect width={canvasSize} height={canvasSize} rx={RADIUS.control} fill={colors.primary} />
        <Path d={path} fill={colors.onPrimary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
