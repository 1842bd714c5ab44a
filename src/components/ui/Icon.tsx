import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type Color, resolveColor } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(theme, color)}
    />
  );
}
