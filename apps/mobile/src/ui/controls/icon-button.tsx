import { MIN_TOUCH_TARGET, RADII, type ColorName } from '@potluck/theme/tokens';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../images/icon';
import { BUTTON_VARIANTS, useButtonFillStyles, type ButtonVariant } from './button-variants';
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
  const fillStyles = useButtonFillStyles();
  return (
    <Touchable
      aria-label={label}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      style={[styles.button, fillStyles[variant], style]}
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
