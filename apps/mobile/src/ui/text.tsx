import { FONT_SIZES, type ColorName } from '@potluck/theme/tokens';
import { memo } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { HEADING_FONT_STYLE } from './heading-font';
import { createThemedStyles, useTheme } from './theme';

const variantStyles = StyleSheet.create({
  display: { fontSize: FONT_SIZES.display, lineHeight: 36, letterSpacing: -0.3 },
  title: { fontSize: FONT_SIZES.title, lineHeight: 28 },
  heading: { fontSize: FONT_SIZES.heading, lineHeight: 24 },
  body: { fontSize: FONT_SIZES.body, lineHeight: 22 },
  bodyStrong: { fontSize: FONT_SIZES.body, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: FONT_SIZES.caption, lineHeight: 20 },
  captionStrong: { fontSize: FONT_SIZES.caption, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: FONT_SIZES.small, lineHeight: 16 },
  smallStrong: { fontSize: FONT_SIZES.small, lineHeight: 16, fontWeight: '600' },
});

const fontStyles = StyleSheet.create({
  heading: HEADING_FONT_STYLE,
  fallback: { fontFamily: Platform.OS === 'ios' ? 'Georgia' : 'serif', fontWeight: '600' },
});

// react-native-web caches the classes of a style sheet, but compiles an inline style in each render.
const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([colorName, color]) => [colorName, { color }])),
);

const layoutStyles = StyleSheet.create({
  base: {
    // In a browser, a flex item is otherwise at least as wide as its longest word.
    minWidth: 0,
    // An English sentence that starts with a right-to-left name would otherwise be reordered.
    writingDirection: 'ltr',
  },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export type TextVariant = keyof typeof variantStyles;

const SERIF_VARIANTS = new Set<TextVariant>(['display', 'title', 'heading']);

// iOS scales text up to 3.6 times, at which a word of a heading is wider than the screen.
export const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Marks the text as a heading for assistive technology. A screen has one of level 1. */
  headingLevel?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps) {
  const { isHeadingFontLoaded } = useTheme();
  const colorStyles = useColorStyles();
  const serifStyle = isHeadingFontLoaded ? fontStyles.heading : fontStyles.fallback;
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        layoutStyles.base,
        variantStyles[variant],
        SERIF_VARIANTS.has(variant) && serifStyle,
        colorStyles[color],
        align && layoutStyles[align],
        style,
      ]}
      {...textProps}
    />
  );
});
