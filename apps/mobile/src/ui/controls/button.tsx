import { MIN_TOUCH_TARGET, RADII, SPACING } from '@potluck/theme/tokens';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../images/icon';
import { Text } from '../text';
import { useTheme } from '../theme';
import {
  BUTTON_VARIANTS,
  useButtonFillStyles,
  useDisabledFillStyles,
  type ButtonVariant,
} from './button-variants';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses, while the button keeps the keyboard focus. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const fillStyles = useButtonFillStyles();
  const disabledFillStyles = useDisabledFillStyles();
  const { isDisabled } = touchableProps;
  const foreground = isDisabled ? 'textMuted' : BUTTON_VARIANTS[variant].foreground;
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        (isDisabled ? disabledFillStyles : fillStyles)[variant],
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  regular: { minHeight: 48 },
  small: { minHeight: MIN_TOUCH_TARGET },
  label: { flexShrink: 1 },
});
