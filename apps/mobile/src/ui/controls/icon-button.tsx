import { MIN_TOUCH_TARGET, RADII, type ColorName } from '@potluck/theme/tokens';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../images/icon';
import { useTheme } from '../theme';
import { BUTTON_VARIANTS, getButtonFillStyle, type ButtonVariant } from './button-variants';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'plain' ? 'text' : BUTTON_VARIANTS[variant].foreground,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      style={[styles.button, getButtonFillStyle(variant, colors), style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
