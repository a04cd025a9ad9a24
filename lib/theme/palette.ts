import tokens from './tokens.json';

export type Palette = typeof tokens.shared & typeof tokens.light;
export type ColorToken = keyof Palette;

/** The values behind the Tailwind colour classes, for SVG, icons and gradients. */
export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: { ...tokens.shared, ...tokens.light },
  dark: { ...tokens.shared, ...tokens.dark },
};

/** Indexed by zone; index 0 is "below zone 1". */
export const ZONE_COLOR_TOKENS: readonly ColorToken[] = ['border', 'zone1', 'zone2', 'zone3', 'zone4', 'zone5'];
