export type ColorScheme = 'light' | 'dark';

export const LIGHT_COLORS = {
  background: '#FBF6EF',
  surface: '#FFFFFF',
  /** Neutral fill on a surface or the background: pressed rows, neutral badges, skeletons. */
  surfaceMuted: '#F4ECE1',
  border: '#EADFD2',
  /** Outline of inputs and checkboxes, which needs a contrast ratio of 3 against the surface. */
  borderStrong: '#9A8A7D',
  text: '#2A1F1A',
  textMuted: '#6B5D54',
  accent: '#BC3E1C',
  onAccent: '#FFFFFF',
  accentSurface: '#FDEDE5',
  success: '#276444',
  successSurface: '#E2F1E6',
  warning: '#855400',
  warningSurface: '#FDF0D2',
  danger: '#B3261E',
  dangerSurface: '#FCE9E7',
  scrim: '#2A1F1A80',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ColorPalette = Record<ColorName, string>;

export const DARK_COLORS: ColorPalette = {
  background: '#191412',
  surface: '#262019',
  surfaceMuted: '#352C25',
  border: '#3A312A',
  borderStrong: '#7D6F64',
  text: '#F7EFE7',
  textMuted: '#B9AB9F',
  accent: '#FF9068',
  onAccent: '#2A1208',
  accentSurface: '#3E251B',
  success: '#8FD3A8',
  successSurface: '#1D3327',
  warning: '#F2C56B',
  warningSurface: '#3A2D12',
  danger: '#FF9C94',
  dangerSurface: '#43201D',
  scrim: '#000000A6',
};

export const COLOR_PALETTES: Record<ColorScheme, ColorPalette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Fills behind initials. They are the same in both schemes, under `AVATAR_TEXT_COLOR`. */
export const AVATAR_COLORS = [
  '#DCD7F5',
  '#CFE5F0',
  '#D5E8D1',
  '#FBE5AE',
  '#FAD4C3',
  '#F5D0DE',
] as const;
export const AVATAR_TEXT_COLOR = LIGHT_COLORS.text;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 8, medium: 12, card: 18, sheet: 28, pill: 999 } as const;

export const FONT_SIZES = {
  display: 30,
  title: 22,
  heading: 18,
  body: 16,
  caption: 14,
  small: 12,
} as const;

export const MIN_TOUCH_TARGET = 44;

/** Width of the centred column on tablets and in wide browser windows. */
export const MAX_CONTENT_WIDTH = 640;
