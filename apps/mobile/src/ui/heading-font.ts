import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';

export const HEADING_FONT_STYLE = { fontFamily: 'Fraunces_600SemiBold' };

/** Loads the font, and returns whether `HEADING_FONT_STYLE` may be applied. */
export function useHeadingFont(): boolean {
  const [isLoaded] = useFonts({ Fraunces_600SemiBold });
  return isLoaded;
}
