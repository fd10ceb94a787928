import { Fraunces_600SemiBold as fontUrl } from '@expo-google-fonts/fraunces/600SemiBold';

export const HEADING_FONT_STYLE = { fontFamily: 'Fraunces, serif', fontWeight: '600' } as const;

const fontFace = new FontFace('Fraunces', `url("${fontUrl}")`, { weight: '600', display: 'swap' });
document.fonts.add(fontFace);
// Starts the download before the first heading is laid out. On failure the fallback stays.
fontFace.load().catch(() => {});

/** The browser replaces the fallback font itself, so no component has to render again. */
export function useHeadingFont(): boolean {
  return true;
}
