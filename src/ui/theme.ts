import { createContext, use } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '../domain/palette';

export const SPACING = { screen: 16, gap: 12, card: 16 };
export const RADIUS = { plate: 24, card: 16, button: 14, control: 12, chip: 8 };
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** The colours that only the app uses. `paper` and `ink` are the pure black and white of Track mode. */
const APP_COLORS = {
  light: {
    backdrop: 'rgba(13, 15, 18, 0.6)',
    accentBorder: 'rgba(20, 22, 26, 0.18)',
    paper: '#FFFFFF',
    ink: '#000000',
  },
  dark: { backdrop: 'rgba(0, 0, 0, 0.72)', accentBorder: 'rgba(20, 22, 26, 0.18)', paper: '#000000', ink: '#FFFFFF' },
};

export type Colors = Palette & typeof APP_COLORS.light;
export type ColorName = keyof Colors;

export const THEME_COLORS: Record<ColorScheme, Colors> = {
  light: { ...PALETTES.light, ...APP_COLORS.light },
  dark: { ...PALETTES.dark, ...APP_COLORS.dark },
};

export type Tone = 'neutral' | 'danger' | 'success' | 'info' | 'icing' | 'warning';

export function getToneColors(tone: Tone): { foreground: ColorName; background: ColorName } {
  return tone === 'neutral'
    ? { foreground: 'text', background: 'surfaceMuted' }
    : { foreground: tone, background: `${tone}Surface` };
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return THEME_COLORS[use(ColorSchemeContext)];
}
