import { SPACING } from '@potluck/theme/tokens';
import { useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useWindowDimensions,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** For a list that stays on screen while the user types. An iPhone's keyboard has no key that hides it. */
export const KEYBOARD_DISMISS_MODE: ScrollViewProps['keyboardDismissMode'] = 'on-drag';

// The keyboard covers the bottom safe area, so both containers subtract that inset while it is open.

/**
 * Fills its parent, which must reach the window's bottom edge, and shrinks above the keyboard.
 * Its last child pads the bottom safe area.
 */
export function KeyboardAvoidingContainer({ style, ...viewProps }: Omit<ViewProps, 'onLayout'>) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  // `automaticOffset` measures the view's position only on layout, when a preloaded tab or a
  // covered screen is detached from the window and has none.
  const [parentHeight, setParentHeight] = useState(windowHeight);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={windowHeight - parentHeight - insets.bottom}
      onLayout={({ nativeEvent: { layout } }) => setParentHeight(layout.y + layout.height)}
      style={[{ flex: 1 }, style]}
      {...viewProps}
    />
  );
}

/** Moves with the keyboard. Its content pads the bottom safe area. */
export function KeyboardStickyContainer(viewProps: ViewProps) {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: insets.bottom }} {...viewProps} />;
}

/** Scrolls the focused field above the keyboard and a sticky footer of `footerHeight`. */
export function KeyboardScrollView({
  footerHeight,
  ...scrollViewProps
}: ScrollViewProps & { footerHeight: number }) {
  return <KeyboardAwareScrollView bottomOffset={footerHeight + SPACING.xxl} {...scrollViewProps} />;
}
