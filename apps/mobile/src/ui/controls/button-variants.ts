import type { ColorName, ColorPalette } from '@potluck/theme/tokens';
import type { ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'plain' | 'danger';

export const BUTTON_VARIANTS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tonal: { foreground: 'accent', background: 'accentSurface' },
  plain: { foreground: 'accent' },
  danger: { foreground: 'onAccent', background: 'danger' },
};

function getButtonFillStyle(variant: ButtonVariant, colors: ColorPalette): ViewStyle {
  const { background, border = background } = BUTTON_VARIANTS[variant];
  return {
    backgroundColor: background ? colors[background] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
    borderWidth: 1,
  };
}

/** A neutral fill at full opacity, which keeps a label such as a countdown readable. */
function getDisabledFillStyle(variant: ButtonVariant, colors: ColorPalette): ViewStyle {
  const { background, border } = BUTTON_VARIANTS[variant];
  return {
    backgroundColor: background && !border ? colors.border : 'transparent',
    borderColor: background ? colors.border : 'transparent',
    borderWidth: 1,
    opacity: 1,
  };
}

function createVariantStyles(getStyle: typeof getButtonFillStyle) {
  return createThemedStyles((colors) => ({
    primary: getStyle('primary', colors),
    secondary: getStyle('secondary', colors),
    tonal: getStyle('tonal', colors),
    plain: getStyle('plain', colors),
    danger: getStyle('danger', colors),
  }));
}

export const useButtonFillStyles = createVariantStyles(getButtonFillStyle);
export const useDisabledFillStyles = createVariantStyles(getDisabledFillStyle);
