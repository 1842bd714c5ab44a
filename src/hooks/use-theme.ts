import { createContext, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from '@/constants/theme';

/** Fixes the scheme of a subtree. Without it the theme follows the phone. */
export const ColorSchemeOverrideContext = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[use(ColorSchemeOverrideContext) ?? systemScheme];
}

/** `createStyles` must be declared at module scope. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
