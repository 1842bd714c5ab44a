export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { control: 14, card: 20, sheet: 28, pill: 999 } as const;
export const SIZES = { touchTarget: 44, roundButton: 48, button: 54, tabBar: 62 } as const;
export const SPRING = { damping: 20, stiffness: 240, mass: 0.8 } as const;

export const MAX_BODY_TEXT_SCALE = 2;
/** The labels of controls grow less than body text, so that pinned buttons leave room for it. */
export const MAX_CONTROL_TEXT_SCALE = 1.5;

export const FONTS = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 56, lineHeight: 64, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
} as const;

/** Backgrounds for white text and icons. They are the same in both themes. */
export const FILLS = {
  sos: '#D0242B',
  sosDeep: '#8F1218',
  safeSpace: '#1F7A45',
  safeSpaceDeep: '#15532F',
  cctv: '#2563C9',
  guardian: '#8445CF',
  white: '#FFFFFF',
} as const;

export const AVATAR_FILLS = [
  '#B5482A',
  FILLS.cctv,
  FILLS.safeSpace,
  FILLS.guardian,
  '#0F7078',
  '#A8326E',
] as const;

const LIGHT_TOKENS = {
  colors: {
    background: '#F4EEDF',
    surface: '#FFFBF1',
    surfaceVariant: '#EBE3CE',
    /** A control on a tinted background. */
    surfaceRaised: '#FFFBF1',
    border: '#E0D7BF',
    text: '#1C1A14',
    textSecondary: '#625C4B',
    primary: '#F7A93B',
    onPrimary: '#231602',
    accentText: '#8A4B00',
    danger: '#B81D24',
    success: '#1A6B3C',
    info: '#1B57B5',
    guardian: '#7338B8',
    scrim: '#1C1A148C',
  },
  map: {
    land: '#F0E9D6',
    building: '#E4DAC1',
    road: '#FFFDF6',
    park: '#D5E2B8',
    water: '#BFDCE6',
    lampGlow: '#FFC94D1A',
    litStreet: '#F6CD77',
    route: '#F58A07',
    routeOutline: '#7A3E00',
    routeAlternative: '#9A9587',
  },
  shadows: {
    card: '0 2px 8px rgba(60, 44, 10, 0.07)',
    floating: '0 4px 16px rgba(60, 44, 10, 0.18)',
  },
};

export type ColorScheme = 'light' | 'dark';
export type Theme = typeof LIGHT_TOKENS & { scheme: ColorScheme };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', ...LIGHT_TOKENS },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#15140F',
      surface: '#24221B',
      surfaceVariant: '#302D23',
      surfaceRaised: '#F5F0E129',
      border: '#3A372B',
      text: '#F5F0E1',
      textSecondary: '#B3AC96',
      primary: '#F7A93B',
      onPrimary: '#231602',
      accentText: '#FFBE5C',
      danger: '#FF8F8A',
      success: '#63D693',
      info: '#86B8FF',
      guardian: '#C9A2FF',
      scrim: '#000000B3',
    },
    map: {
      land: '#191811',
      building: '#232119',
      road: '#3B382C',
      park: '#1D2A1A',
      water: '#16262E',
      lampGlow: '#FFB5470D',
      litStreet: '#8A672C',
      route: '#FFB547',
      routeOutline: '#3D2100',
      routeAlternative: '#858072',
    },
    shadows: {
      card: '0 2px 8px rgba(0, 0, 0, 0.2)',
      floating: '0 4px 16px rgba(0, 0, 0, 0.45)',
    },
  },
};

export type ColorName = keyof Theme['colors'];
/** A theme colour's name or a literal colour. The intersection keeps the names in autocompletion. */
export type Color = ColorName | (string & {});
export type Tone = 'accent' | 'danger' | 'success' | 'info' | 'guardian' | 'neutral';

export const COLOR_NAME_BY_TONE: Record<Tone, ColorName> = {
  accent: 'accentText',
  danger: 'danger',
  success: 'success',
  info: 'info',
  guardian: 'guardian',
  neutral: 'textSecondary',
};

const TINT_ALPHA = 0.13;

/** `hexColor` has six digits, and `alpha` is from 0 to 1. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

/** Returns the theme's colour named `color`, or `color` itself when it is a literal colour. */
export function resolveColor(theme: Theme, color: Color): string {
  const colors: Record<string, string> = theme.colors;
  return colors[color] ?? color;
}

export function getToneColor(theme: Theme, tone: Tone): string {
  return theme.colors[COLOR_NAME_BY_TONE[tone]];
}

/** Returns the translucent background of a tile or badge. */
export function getToneTint(theme: Theme, tone: Tone): string {
  return applyAlpha(getToneColor(theme, tone), TINT_ALPHA);
}
