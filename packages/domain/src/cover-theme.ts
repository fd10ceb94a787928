export const COVER_THEMES = [
  'harvest',
  'citrus',
  'gingham',
  'stringLights',
  'birthday',
  'barbecue',
  'winter',
  'brunch',
  'plain',
] as const;
export type CoverTheme = (typeof COVER_THEMES)[number];
