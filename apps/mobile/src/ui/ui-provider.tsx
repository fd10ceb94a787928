import { COLOR_PALETTES } from '@potluck/theme/tokens';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useDoubleTapGuard } from './controls/use-double-tap-guard';
import { useFocusRecovery } from './focus/use-focus-recovery';
import { useHeadingFont } from './heading-font';
import { KeyboardProvider } from './layout/keyboard';
import { OverlayProvider } from './overlay/overlay-provider';
import { ThemeContext, type Theme } from './theme';
import { ReducedMotionContext, useReducedMotionSetting } from './use-reduced-motion';

export function UiProvider({ children }: PropsWithChildren) {
  useDoubleTapGuard();
  useFocusRecovery();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotionSetting();
  // Headings use the system serif until the font has loaded, so the first paint does not wait.
  const isHeadingFontLoaded = useHeadingFont();
  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: COLOR_PALETTES[colorScheme], isHeadingFontLoaded }),
    [colorScheme, isHeadingFontLoaded],
  );

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <KeyboardProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </KeyboardProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
