import { Pressable } from 'react-native';
import { createThemedStyles } from '../theme';
import { acceptPress, recordTouchStart } from './double-tap';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  PRESSED_SCALE,
  type TouchableProps,
} from './touchable-props';

/** The base of every control: it has a role, a pressed state and a disabled state. */
export function Touchable({
  onPress,
  role = 'button',
  feedback = 'opacity',
  isDisabled = false,
  shouldPressOnRelease: _shouldPressOnRelease,
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPressIn={({ nativeEvent }) => recordTouchStart(nativeEvent)}
      onPress={onPress && (() => acceptPress() && onPress())}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  opacity: { opacity: PRESSED_OPACITY, transform: [{ scale: PRESSED_SCALE }] },
  highlight: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: DISABLED_OPACITY },
}));
