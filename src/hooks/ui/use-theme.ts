import { createContext, use, useMemo } from 'react';

import { type ColorScheme, type Theme, THEMES } from '@/constants/theme';

/** App provides the phone's scheme, so that every component changes together. A screen may fix its own. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** `createStyles` must be declared at module scope. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
