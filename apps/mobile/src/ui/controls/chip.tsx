import { MIN_TOUCH_TARGET, RADII, SPACING } from '@potluck/theme/tokens';
import { Icon, type IconComponent } from '../images/icon';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      style={[styles.chip, isSelected && styles.selected, role === 'radio' && styles.radio, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The thicker border shows the selection without color; the padding keeps the width constant.
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACING.lg - 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  // The options of a single choice share one row, also at 320 px.
  radio: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
}));
