import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../theme';
import { moveRadioFocus } from './move-radio-focus';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress?: () => void;
  /** `highlight` tints the background, which suits rows; `opacity` suits filled shapes. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a pressed state and a disabled state. */
export function Touchable({
  onPress,
  role = 'button',
  feedback = 'opacity',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  function handleKeyDown(event: KeyboardEvent<HTMLElement>) {
    moveRadioFocus(event);
    // react-native-web activates only buttons with the space bar.
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    onPress?.();
  }
  const keyboardProps: object =
    Platform.OS === 'web' && role !== 'button' ? { onKeyDown: handleKeyDown } : {};
  const styles = useStyles();

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
      style={({ hovered, pressed }) => [
        isDisabled && styles.disabled,
        style,
        hovered && styles[`${feedback}Hover`],
        pressed && styles[feedback],
      ]}
      {...keyboardProps}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  opacity: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  highlight: { backgroundColor: colors.surfaceMuted },
  opacityHover: { filter: 'brightness(0.97)' },
  highlightHover: { backgroundColor: `${colors.surfaceMuted}80` },
  disabled: { opacity: 0.45 },
}));
