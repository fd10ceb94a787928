import { DARK_COLORS, LIGHT_COLORS } from '@potluck/theme/tokens';
import type { KeyboardEvent, SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveGroupFocus } from './move-group-focus';
import { createTouchReleaseHandlers } from './touch-release-handlers';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  PRESSED_SCALE,
  type TouchableProps,
} from './touchable-props';

// `!important` overrides the inline styles of callers. Without `user-select`, a tap places a caret,
// for which the browser searches the document in every later layout.
const FEEDBACK_CSS = `
:root { --highlight-color: ${LIGHT_COLORS.surfaceMuted}; --hover-color: ${LIGHT_COLORS.surfaceMuted}80 }
@media (prefers-color-scheme: dark) {
  :root { --highlight-color: ${DARK_COLORS.surfaceMuted}; --hover-color: ${DARK_COLORS.surfaceMuted}80 }
}
[data-feedback] { cursor: pointer; touch-action: manipulation; user-select: none; -webkit-user-select: none }
@media (hover: hover) {
  [data-feedback=opacity]:hover { filter: brightness(0.97) }
  [data-feedback=highlight]:hover { background-color: var(--hover-color) !important }
}
[data-feedback=opacity]:active { opacity: ${PRESSED_OPACITY}; transform: scale(${PRESSED_SCALE}) }
[data-feedback=highlight]:active { background-color: var(--highlight-color) !important }`;

document.head.append(Object.assign(document.createElement('style'), { textContent: FEEDBACK_CSS }));

/** CSS draws the hovered and pressed states. `Pressable` renders three times in each tap for them. */
export function Touchable({
  onPress,
  role = 'button',
  feedback = 'opacity',
  isDisabled = false,
  shouldPressOnRelease = false,
  style,
  ...viewProps
}: TouchableProps) {
  function handlePress(event: SyntheticEvent) {
    // React also bubbles events out of a dialog, to the control that renders it.
    event.stopPropagation();
    if (!isDisabled) onPress?.();
  }

  // A browser activates only a `<button>` from the keyboard.
  function handleKeyDown(event: KeyboardEvent<HTMLElement>) {
    moveGroupFocus(event);
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    if (!event.repeat) handlePress(event);
  }

  const isUnselectedTab = role === 'tab' && !viewProps['aria-selected'];
  const browserProps: object = {
    dataSet: isDisabled ? undefined : { feedback },
    onClick: handlePress,
    onKeyDown: role === 'button' ? undefined : handleKeyDown,
    ...(shouldPressOnRelease && onPress && !isDisabled && createTouchReleaseHandlers(onPress)),
  };
  return (
    <View
      role={role}
      aria-disabled={isDisabled}
      tabIndex={isDisabled || isUnselectedTab ? -1 : 0}
      style={[isDisabled && styles.disabled, style]}
      {...browserProps}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
