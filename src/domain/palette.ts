export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#F4F3EF',
  surface: '#FFFFFF',
  surfaceMuted: '#E9E7E0',
  border: '#DEDBD2',
  text: '#14161A',
  textMuted: '#585D66',
  accent: '#FFD21E',
  onAccent: '#14161A',
  danger: '#B92D16',
  dangerSurface: '#FCE5E0',
  success: '#166C37',
  successSurface: '#DFF3E5',
  info: '#1A5BBA',
  infoSurface: '#E1ECFC',
  icing: '#0A5F7C',
  icingSurface: '#DCF1F9',
  warning: '#7D5100',
  warningSurface: '#FFF0C7',
};

export type Palette = typeof LIGHT_PALETTE;

/** The colour tokens. They are in this layer because the app and the server's web page share them. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#0D0F12',
    surface: '#191C21',
    surfaceMuted: '#262A31',
    border: '#2E333C',
    text: '#F4F3EF',
    textMuted: '#A0A6B1',
    accent: '#FFD21E',
    onAccent: '#14161A',
    danger: '#FF8F7A',
    dangerSurface: '#3A1B16',
    success: '#6ED594',
    successSurface: '#14301F',
    info: '#86B6FF',
    infoSurface: '#16273F',
    icing: '#85D6F2',
    icingSurface: '#102C37',
    warning: '#FFCB5C',
    warningSurface: '#362A0D',
  },
};
