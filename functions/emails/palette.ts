/** The colours of the e-mails and the public pages. */
export const LIGHT_COLORS = {
  background: '#F4EEDF',
  surface: '#FFFBF1',
  surfaceVariant: '#EBE3CE',
  text: '#1C1A14',
  textSecondary: '#625C4B',
  accentText: '#8A4B00',
  danger: '#B81D24',
  success: '#1A6B3C',
  info: '#1B57B5',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#15140F',
  surface: '#24221B',
  surfaceVariant: '#302D23',
  text: '#F5F0E1',
  textSecondary: '#B3AC96',
  accentText: '#FFBE5C',
  danger: '#FF8F8A',
  success: '#63D693',
  info: '#86B8FF',
};

/** Fills of headers and buttons, each with its text colour. They are the same in both themes. */
export const TONES = {
  primary: { fill: '#F7A93B', text: '#231602' },
  sos: { fill: '#D0242B', text: '#FFFFFF' },
  safe: { fill: '#1F7A45', text: '#FFFFFF' },
  practice: { fill: '#2563C9', text: '#FFFFFF' },
  walker: { fill: '#8445CF', text: '#FFFFFF' },
};
export type Tone = keyof typeof TONES;
